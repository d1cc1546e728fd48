/**
 * A device's clock is its monotonic clock plus an adjustment for each sleep. The wall clock
 * alone gets corrected, and the monotonic clock alone stops in sleep on most platforms.
 */
import { MIN_FOREGROUND_SLEEP_MS, type RawClockReading } from './timeBase';

/** Above the resolution of the raw clocks. */
const MIN_WALL_STEP_MS = 20;
const MIN_BACKGROUND_SLEEP_MS = 50;

export interface ClockReading extends RawClockReading {
  isForeground: boolean;
}

/** A forward step of the device clock. */
export interface ClockAdjustment {
  /** The device time just before the step. */
  fromDeviceMs: number;
  amountMs: number;
}

export interface DeviceClock {
  /** This clock minus the monotonic clock. */
  originMs: number;
  /** The wall clock minus the monotonic clock. */
  wallOriginMs: number;
  countsSleep: boolean;
  isForeground: boolean;
  /** Oldest first. Each is either a sleep or a wall clock that was set forward. */
  unverifiedAdjustments: ClockAdjustment[];
}

/** The clock starts `skewMs` ahead of the wall clock. */
export function createDeviceClock(
  { wallMs, monotonicMs, isForeground }: ClockReading,
  skewMs: number,
  countsSleep: boolean,
): DeviceClock {
  const wallOriginMs = wallMs - monotonicMs;
  return {
    originMs: wallOriginMs + skewMs,
    wallOriginMs,
    countsSleep,
    isForeground,
    unverifiedAdjustments: [],
  };
}

/** Valid for instants since the last sleep. */
export function getDeviceMs(clock: DeviceClock, monotonicMs: number): number {
  return monotonicMs + clock.originMs;
}

export function isClockVerified(clock: DeviceClock): boolean {
  return clock.unverifiedAdjustments.length === 0;
}

/** Takes a gain of the wall clock as sleep. Returns `clock` itself when `reading` shows nothing new. */
export function observeClockReading(
  clock: DeviceClock,
  reading: ClockReading,
): DeviceClock {
  const { wallMs, monotonicMs, isForeground } = reading;
  const wallOriginMs = wallMs - monotonicMs;
  const gainMs = wallOriginMs - clock.wallOriginMs;
  if (
    Math.abs(gainMs) < MIN_WALL_STEP_MS &&
    isForeground === clock.isForeground
  ) {
    return clock;
  }
  const observedClock = { ...clock, wallOriginMs, isForeground };
  const minSleepMs = clock.isForeground
    ? MIN_FOREGROUND_SLEEP_MS
    : MIN_BACKGROUND_SLEEP_MS;
  if (clock.countsSleep || gainMs < minSleepMs) {
    return observedClock;
  }
  return {
    ...observedClock,
    originMs: clock.originMs + gainMs,
    unverifiedAdjustments: [
      ...clock.unverifiedAdjustments,
      { fromDeviceMs: getDeviceMs(clock, monotonicMs), amountMs: gainMs },
    ],
  };
}

/**
 * The adjustments, or parts of them, that explain why the clock is `excessMs` ahead. One
 * is nearly always wholly real or wholly false, and snapping to the nearer case within
 * `toleranceMs` keeps network delay out of the clock.
 */
export function findFalseAdjustments(
  adjustments: readonly ClockAdjustment[],
  excessMs: number,
  toleranceMs: number,
): ClockAdjustment[] {
  const [nearest, ...others] = [...adjustments].sort(
    (first, second) =>
      Math.abs(first.amountMs - excessMs) -
      Math.abs(second.amountMs - excessMs),
  );
  if (!nearest || excessMs <= Math.min(toleranceMs, nearest.amountMs / 2)) {
    return [];
  }
  return excessMs < nearest.amountMs - toleranceMs
    ? [{ ...nearest, amountMs: excessMs }]
    : [
        nearest,
        ...findFalseAdjustments(
          others,
          excessMs - nearest.amountMs,
          toleranceMs,
        ),
      ];
}

/** How much of the device time `deviceMs` is due to `adjustments`. */
export function getAdjustedAmountMs(
  adjustments: readonly ClockAdjustment[],
  deviceMs: number,
): number {
  return adjustments
    .filter(
      ({ fromDeviceMs, amountMs }) => deviceMs > fromDeviceMs + amountMs / 2,
    )
    .reduce((sum, { amountMs }) => sum + amountMs, 0);
}

/** Reverts `falseAdjustments` and makes the others final. */
export function verifyClock(
  clock: DeviceClock,
  falseAdjustments: readonly ClockAdjustment[],
): DeviceClock {
  return {
    ...clock,
    originMs: clock.originMs - getAdjustedAmountMs(falseAdjustments, Infinity),
    unverifiedAdjustments: [],
  };
}
