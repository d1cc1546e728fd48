import type { Scheduler } from '../types/time';
import { RestartableTimer } from './restartableTimer';

/** Runs a task at once, then merges further requests until its cooldown has passed. */
export class Throttle {
  private readonly cooldownTimer: RestartableTimer;
  private isRequested = false;

  /** `task` returns the cooldown in milliseconds. */
  constructor(
    scheduler: Scheduler,
    private readonly task: () => number,
  ) {
    this.cooldownTimer = new RestartableTimer(scheduler, () => {
      if (this.isRequested) {
        this.requestRun();
      }
    });
  }

  requestRun(): void {
    this.isRequested = this.cooldownTimer.isPending;
    if (!this.isRequested) {
      this.cooldownTimer.start(this.task());
    }
  }

  stop(): void {
    this.cooldownTimer.stop();
  }
}
