import type { Cancel, Scheduler } from '../types/time';

/** Longer delays overflow `setTimeout` and fire at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** A one-shot timer for a fixed callback. Starting it replaces the pending timeout. */
export class RestartableTimer {
  private cancelTimeout: Cancel | null = null;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly callback: () => void,
  ) {}

  get isPending(): boolean {
    return this.cancelTimeout !== null;
  }

  start(delayMs: number): void {
    this.stop();
    this.cancelTimeout = this.scheduler.setTimer(
      () => {
        this.cancelTimeout = null;
        this.callback();
      },
      Math.min(Math.ceil(delayMs), MAX_DELAY_MS),
    );
  }

  stop(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
  }
}
