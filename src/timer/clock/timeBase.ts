/** Extrapolates the host's time from the raw clocks, on either thread. */

/** In the foreground, a smaller gain of the wall clock is a correction, not sleep. */
export const MIN_FOREGROUND_SLEEP_MS = 2000;
/** A larger correction is applied as a jump. */
export const MAX_EASED_CORRECTION_MS = 500;
/** Milliseconds of correction absorbed per millisecond. Below 1, so time never reverses. */
const EASING_RATE = 0.25;

export interface RawClockReading {
  monotonicMs: number;
  wallMs: number;
}

/** The host's time at one reading of the raw clocks. Plain data, valid until replaced. */
export interface TimeBase extends RawClockReading {
  hostMs: number;
  /** Rate difference between the host's clock and this device's. */
  rate: number;
  /** Displayed time minus estimated time, eased to zero. */
  residualMs: number;
  /** The displayed time stops here. */
  limitHostMs: number;
  countsSleep: boolean;
}

/** Sleep since `base`. Adding it here makes the first frame after waking correct. */
export function getSleepMs(base: TimeBase, reading: RawClockReading): number {
  'worklet';
  const wallGainMs =
    reading.wallMs - base.wallMs - (reading.monotonicMs - base.monotonicMs);
  return !base.countsSleep && wallGainMs >= MIN_FOREGROUND_SLEEP_MS
    ? wallGainMs
    : 0;
}

/** The best estimate, for cues. */
export function getEstimatedHostMs(
  base: TimeBase,
  reading: RawClockReading,
): number {
  'worklet';
  const awakeMs = reading.monotonicMs - base.monotonicMs;
  return base.hostMs + awakeMs * (1 + base.rate) + getSleepMs(base, reading);
}

export function easeResidual(residualMs: number, durationMs: number): number {
  'worklet';
  return (
    Math.sign(residualMs) *
    Math.max(0, Math.abs(residualMs) - durationMs * EASING_RATE)
  );
}

/** The estimate with corrections eased in, for the display. */
export function getDisplayedHostMs(
  base: TimeBase,
  reading: RawClockReading,
): number {
  'worklet';
  const residualMs = easeResidual(
    base.residualMs,
    reading.monotonicMs - base.monotonicMs,
  );
  return Math.min(
    getEstimatedHostMs(base, reading) + residualMs,
    base.limitHostMs,
  );
}

export function convertToWallMs(base: TimeBase, hostMs: number): number {
  return base.wallMs + hostMs - base.hostMs;
}
