import {
  MIN_FOREGROUND_SLEEP_MS,
  type RawClockReading,
} from '../../timer/clock/timeBase';
import type { Services } from '../../types/services';
import type { Cancel } from '../../types/time';
import { Emitter } from '../../primitives/emitter';
import { RestartableTimer } from '../../primitives/restartableTimer';
import { readRawClocks } from '../../timer/clock/timeSource';

const POLL_INTERVAL_MS = 500;
/** Above the resolution of the raw clocks. */
const MIN_STEP_MS = 25;

export interface ClockReading extends RawClockReading {
  deviceMs: number;
}

export type ClockServices = Pick<
  Services,
  'timeSource' | 'scheduler' | 'visibility'
>;

/**
 * The wall time at creation, plus monotonic time, plus credited sleep. The wall clock
 * alone gets corrected, and the monotonic clock alone stops in sleep on most platforms.
 */
export class DeviceClock {
  /** Emits when the wall clock steps relative to the monotonic clock. */
  readonly steps = new Emitter();
  /** Sleep credited since the last `settleCredit`. It may be a clock that was set forward. */
  unsettledCreditMs = 0;
  private readonly pollTimer: RestartableTimer;
  private readonly unsubscribeVisibility: Cancel;
  /** This clock minus the monotonic clock. */
  private originMs: number;
  /** The wall clock minus the monotonic clock, at the last reading and at the last step. */
  private lastWallOriginMs: number;
  private reportedWallOriginMs: number;
  private wasInBackground: boolean;

  /** The clock starts `skewMs` ahead of the wall clock. */
  constructor(
    private readonly services: ClockServices,
    skewMs: number,
  ) {
    const { wallMs, monotonicMs } = this.readBothClocks();
    this.lastWallOriginMs = wallMs - monotonicMs;
    this.reportedWallOriginMs = this.lastWallOriginMs;
    this.originMs = this.lastWallOriginMs + skewMs;
    this.wasInBackground = !services.visibility.isForeground();
    this.unsubscribeVisibility = services.visibility.onChange(() =>
      this.readTime(),
    );
    this.pollTimer = new RestartableTimer(services.scheduler, () => {
      this.pollTimer.start(POLL_INTERVAL_MS);
      this.readTime();
    });
    this.pollTimer.start(POLL_INTERVAL_MS);
  }

  readTime(): ClockReading {
    const reading = this.readBothClocks();
    const wallOriginMs = reading.wallMs - reading.monotonicMs;
    const gainMs = wallOriginMs - this.lastWallOriginMs;
    const minSleepMs = this.wasInBackground
      ? MIN_STEP_MS
      : MIN_FOREGROUND_SLEEP_MS;
    const isSleep =
      gainMs >= minSleepMs && !this.services.timeSource.countsSleep;
    this.lastWallOriginMs = wallOriginMs;
    this.wasInBackground = !this.services.visibility.isForeground();

    if (isSleep) {
      this.originMs += gainMs;
      this.unsettledCreditMs += gainMs;
    }
    if (
      isSleep ||
      Math.abs(wallOriginMs - this.reportedWallOriginMs) >= MIN_STEP_MS
    ) {
      this.reportedWallOriginMs = wallOriginMs;
      this.steps.emit();
    }
    return {
      ...reading,
      deviceMs: this.convertToDeviceMs(reading.monotonicMs),
    };
  }

  getNowMs(): number {
    return this.readTime().deviceMs;
  }

  /** Valid for instants since the last sleep. */
  convertToDeviceMs(monotonicMs: number): number {
    return monotonicMs + this.originMs;
  }

  /** Subtracts `falseCreditMs` and makes the rest of the credit final. */
  settleCredit(falseCreditMs: number): void {
    this.originMs -= falseCreditMs;
    this.unsettledCreditMs = 0;
  }

  stop(): void {
    this.pollTimer.stop();
    this.unsubscribeVisibility();
  }

  /** Reads again if the thread was preempted between the two clocks, which would look like a step. */
  private readBothClocks(): RawClockReading {
    const { timeSource } = this.services;
    const reading = readRawClocks(timeSource);
    const wasPreempted = timeSource.readMonotonicMs() - reading.monotonicMs > 1;
    return wasPreempted ? readRawClocks(timeSource) : reading;
  }
}
