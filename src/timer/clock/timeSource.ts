import {
  getDisplayedHostMs,
  type RawClockReading,
  type TimeBase,
} from './timeBase';
import { getElapsedMs, type TimingState } from '../elapsed';

/** The platform's raw clocks. Both readers are worklets, so the UI thread can call them. */
export interface TimeSource {
  readMonotonicMs: () => number;
  readWallMs: () => number;
  /** Whether the monotonic clock is known to keep running while the device sleeps. */
  countsSleep: boolean;
  /** Whether input event timestamps are on the monotonic clock. */
  hasMonotonicInputTimestamps: boolean;
}

const MAX_INPUT_AGE_MS = 500;

export function readRawClocks(timeSource: TimeSource): RawClockReading {
  'worklet';
  return {
    monotonicMs: timeSource.readMonotonicMs(),
    wallMs: timeSource.readWallMs(),
  };
}

/** The input event's own timestamp where it is plausible, otherwise the current time. */
export function getTapMonotonicMs(
  timeSource: TimeSource,
  inputTimestampMs?: number,
): number {
  const nowMs = timeSource.readMonotonicMs();
  if (
    inputTimestampMs === undefined ||
    !timeSource.hasMonotonicInputTimestamps
  ) {
    return nowMs;
  }
  const ageMs = nowMs - inputTimestampMs;
  return ageMs >= 0 && ageMs <= MAX_INPUT_AGE_MS ? inputTimestampMs : nowMs;
}

/** The elapsed time to display at this instant. */
export function readElapsedMs(
  { state, timeBase }: { state: TimingState; timeBase: TimeBase },
  timeSource: TimeSource,
): number {
  'worklet';
  return getElapsedMs(
    state,
    getDisplayedHostMs(timeBase, readRawClocks(timeSource)),
  );
}
