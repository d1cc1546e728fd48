import type { Scheduler } from '../../types/time';

export const timeoutScheduler: Scheduler = {
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
