import type { Scheduler } from '../../types/time';
import type { TimerCommand } from './timerWorker';
import TimerWorker from './timerWorker?worker&inline';

/**
 * A hidden tab throttles its own timers, but not a worker's. Only delays are sent,
 * because the two time origins differ after a sleep or a change of the system clock.
 */
export function createWorkerScheduler(): Scheduler {
  const worker = new TimerWorker();
  const callbacksById = new Map<number, () => void>();
  let timerCount = 0;

  worker.onmessage = ({ data: timerId }: MessageEvent<number>) => {
    const callback = callbacksById.get(timerId);
    callbacksById.delete(timerId);
    callback?.();
  };

  return {
    setTimer(callback, delayMs) {
      const timerId = timerCount++;
      callbacksById.set(timerId, callback);
      worker.postMessage({ timerId, delayMs } satisfies TimerCommand);
      return () => {
        callbacksById.delete(timerId);
        worker.postMessage({ timerId, delayMs: null } satisfies TimerCommand);
      };
    },
  };
}
