import type { Services } from '../types/services';
import { RestartableTimer } from './restartableTimer';

/** Runs a task at once, then merges further requests until its cooldown has passed. */
export class Throttle {
  private readonly trailingTimer: RestartableTimer;
  private cooldownEndMs = -Infinity;

  /** `task` returns the cooldown in milliseconds. */
  constructor(
    private readonly services: Pick<Services, 'scheduler' | 'timeSource'>,
    private readonly task: () => number,
  ) {
    this.trailingTimer = new RestartableTimer(services.scheduler, () =>
      this.requestRun(),
    );
  }

  /** The cooldown is read from the clock, because Android stops timers under the share dialog. */
  requestRun(): void {
    const nowMs = this.services.timeSource.readMonotonicMs();
    if (nowMs >= this.cooldownEndMs) {
      this.trailingTimer.stop();
      this.cooldownEndMs = nowMs + this.task();
    } else if (!this.trailingTimer.isPending) {
      this.trailingTimer.start(this.cooldownEndMs - nowMs);
    }
  }

  stop(): void {
    this.trailingTimer.stop();
  }
}
