import {
  getDisplayedHostMs,
  type RawClockReading,
  type TimeBase,
} from '../timer/clock/timeBase';
import { getElapsedMs, type TimingState } from '../timer/elapsed';
import type { TimeSource } from '../types/time';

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
