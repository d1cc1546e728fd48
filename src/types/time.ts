/** Cancels a timer or a subscription. Safe to call more than once. */
export type Cancel = () => void;

/** The platform's raw clocks. Both readers are worklets, so the UI thread can call them. */
export interface TimeSource {
  readMonotonicMs: () => number;
  readWallMs: () => number;
  /** Whether the monotonic clock is known to keep running while the device sleeps. */
  countsSleep: boolean;
  /** Whether input event timestamps are on the monotonic clock. */
  hasMonotonicInputTimestamps: boolean;
}

export interface Scheduler {
  /** Timers can fire early or late, so `callback` must read the clock again. */
  setTimer(callback: () => void, delayMs: number): Cancel;
}
