import type { Cancel, Scheduler } from '../../src/types/time';

/** The true time that every simulated clock and link derives from. */
export interface Timeline extends Scheduler {
  getNowMs(): number;
}

interface PendingTimer {
  dueMs: number;
  callback: () => void;
}

/** A Timeline that moves only when told to. */
export class VirtualTime implements Timeline {
  private nowMs = 0;
  /** Latest first, so that the next timer is popped from the end. */
  private timers: PendingTimer[] = [];

  getNowMs(): number {
    return this.nowMs;
  }

  setTimer(callback: () => void, delayMs: number): Cancel {
    const timer = { dueMs: this.nowMs + Math.max(0, delayMs), callback };
    this.timers.splice(
      this.timers.findLastIndex(({ dueMs }) => dueMs > timer.dueMs) + 1,
      0,
      timer,
    );
    return () => {
      const index = this.timers.lastIndexOf(timer);
      if (index !== -1) {
        this.timers.splice(index, 1);
      }
    };
  }

  /** Runs the due timers in order and lets promises settle after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    do {
      await new Promise(resolve => process.nextTick(resolve));
    } while (this.runNextTimer(endMs));
    this.nowMs = endMs;
  }

  private runNextTimer(endMs: number): boolean {
    const timer = this.timers.at(-1);
    if (!timer || timer.dueMs > endMs) {
      return false;
    }
    this.timers.pop();
    this.nowMs = timer.dueMs;
    timer.callback();
    return true;
  }
}
