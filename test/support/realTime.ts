import type { Timeline } from './virtualTime';

export const realTime: Timeline = {
  getNowMs: () => performance.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
