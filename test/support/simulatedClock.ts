import type { TimeSource } from '../../src/timer/clock/timeSource';
import type { Cancel, Scheduler } from '../../src/types/time';
import type { Timeline } from './virtualTime';

export interface ClockParameters {
  /** The wall clock's reading at true time 0. */
  wallOriginMs: number;
  /** 50e-6 runs 50 ppm fast. */
  rateError: number;
  /** Truncates both clocks to whole milliseconds. */
  isCoarse?: boolean;
  /** If set, the rate also varies by 10 ppm over 10 minutes, starting at this angle. */
  wanderPhase?: number;
}

const WANDER_RATE = 10e-6;
const WANDER_RADIANS_PER_MS = (2 * Math.PI) / (10 * 60 * 1000);

/** One device's skewed clocks and timers. The monotonic clock and the timers stop in sleep. */
export class SimulatedClock implements Scheduler {
  readonly timeSource: TimeSource = {
    readMonotonicMs: () => {
      const monotonicMs =
        this.convertToLocalMs(this.sleepStartMs ?? this.timeline.getNowMs()) -
        this.sleptMs;
      return this.clockParameters.isCoarse
        ? Math.floor(monotonicMs + (this.clockParameters.wallOriginMs % 1))
        : monotonicMs;
    },
    readWallMs: () => Math.floor(this.getExactWallMs()),
    countsSleep: false,
    hasMonotonicInputTimestamps: true,
  };
  private wallStepMs = 0;
  private sleptMs = 0;
  private sleepStartMs: number | null = null;
  private readonly overdueCallbacks = new Set<() => void>();

  constructor(
    private readonly timeline: Timeline,
    private readonly clockParameters: ClockParameters,
  ) {}

  getExactWallMs(): number {
    return (
      this.clockParameters.wallOriginMs +
      this.wallStepMs +
      this.convertToLocalMs(this.timeline.getNowMs())
    );
  }

  setTimer(callback: () => void, delayMs: number): Cancel {
    const cancelTimer = this.timeline.setTimer(
      () =>
        this.sleepStartMs === null
          ? callback()
          : this.overdueCallbacks.add(callback),
      delayMs,
    );
    return () => {
      cancelTimer();
      this.overdueCallbacks.delete(callback);
    };
  }

  stepWallClock(stepMs: number): void {
    this.wallStepMs += stepMs;
  }

  sleep(): void {
    this.sleepStartMs = this.timeline.getNowMs();
  }

  /** The overdue timers fire together, just after waking. */
  wake(): void {
    const nowMs = this.timeline.getNowMs();
    this.sleptMs +=
      this.convertToLocalMs(nowMs) -
      this.convertToLocalMs(this.sleepStartMs ?? nowMs);
    this.sleepStartMs = null;
    for (const callback of this.overdueCallbacks) {
      this.timeline.setTimer(
        () => this.overdueCallbacks.delete(callback) && callback(),
        0,
      );
    }
  }

  private convertToLocalMs(trueMs: number): number {
    const { rateError, wanderPhase } = this.clockParameters;
    const wanderMs =
      wanderPhase === undefined
        ? 0
        : (WANDER_RATE / WANDER_RADIANS_PER_MS) *
          Math.sin(wanderPhase + trueMs * WANDER_RADIANS_PER_MS);
    return trueMs * (1 + rateError) + wanderMs;
  }
}
