import { timeoutScheduler } from '../../src/services/phone/timeoutScheduler';
import type { Timeline } from './virtualTime';

export const realTime: Timeline = {
  ...timeoutScheduler,
  getNowMs: () => performance.now(),
};
