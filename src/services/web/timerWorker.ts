/** Starts the timer `timerId`, or cancels it when `delayMs` is null. */
export interface TimerCommand {
  timerId: number;
  delayMs: number | null;
}

const timeoutsById = new Map<number, ReturnType<typeof setTimeout>>();

self.onmessage = ({
  data: { timerId, delayMs },
}: MessageEvent<TimerCommand>) => {
  if (delayMs === null) {
    clearTimeout(timeoutsById.get(timerId));
    timeoutsById.delete(timerId);
    return;
  }
  const timeout = setTimeout(() => {
    timeoutsById.delete(timerId);
    self.postMessage(timerId);
  }, delayMs);
  timeoutsById.set(timerId, timeout);
};
