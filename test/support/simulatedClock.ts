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

/** One device's skewed clocks and timers. The timers stop in sleep, and so may the monotonic clock. */
export class SimulatedClock implements Scheduler {
  readonly timeSource: TimeSource;
  private wallStepMs = 0;
  private sleptMs = 0;
  private sleepStartMs: number | null = null;
  private areTimersSuspended = false;
  private readonly overdueCallbacks = new Set<() => void>();

  constructor(
    private readonly timeline: Timeline,
    readonly clockParameters: ClockParameters,
    countsSleep: boolean = false,
  ) {
    this.timeSource = {
      readMonotonicMs: () => {
        const monotonicMs = countsSleep
          ? this.convertToLocalMs(timeline.getNowMs())
          : this.readUptimeMs();
        return clockParameters.isCoarse
          ? Math.floor(monotonicMs + (clockParameters.wallOriginMs % 1))
          : monotonicMs;
      },
      readWallMs: () => Math.floor(this.getExactWallMs()),
      countsSleep,
    };
  }

  /** The time spent awake, with which touches are stamped. */
  readUptimeMs(): number {
    return (
      this.convertToLocalMs(this.sleepStartMs ?? this.timeline.getNowMs()) -
      this.sleptMs
    );
  }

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
        this.sleepStartMs === null && !this.areTimersSuspended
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

  suspendTimers(areSuspended: boolean): void {
    this.areTimersSuspended = areSuspended;
    this.runOverdueTimers();
  }

  wake(): void {
    const nowMs = this.timeline.getNowMs();
    this.sleptMs +=
      this.convertToLocalMs(nowMs) -
      this.convertToLocalMs(this.sleepStartMs ?? nowMs);
    this.sleepStartMs = null;
    this.runOverdueTimers();
  }

  /** They fire together, as soon as timers run again. */
  private runOverdueTimers(): void {
    if (this.sleepStartMs !== null || this.areTimersSuspended) {
      return;
    }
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
