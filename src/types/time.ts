/** Cancels a timer or a subscription. Safe to call more than once. */
export type Cancel = () => void;

export interface Scheduler {
  /** Timers can fire early or late, so `callback` must read the clock again. */
  setTimer(callback: () => void, delayMs: number): Cancel;
}
