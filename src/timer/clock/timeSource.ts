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
}

/** Longer than any stall of the thread. An older timestamp is on another clock. */
const MAX_INPUT_AGE_MS = 10_000;

export function readRawClocks(timeSource: TimeSource): RawClockReading {
  'worklet';
  return {
    monotonicMs: timeSource.readMonotonicMs(),
    wallMs: timeSource.readWallMs(),
  };
}

/** The input event's own time where it is plausible, otherwise the current time. */
export function getTapMonotonicMs(
  timeSource: TimeSource,
  inputMonotonicMs: number = Infinity,
): number {
  const nowMs = timeSource.readMonotonicMs();
  const ageMs = nowMs - inputMonotonicMs;
  return ageMs >= 0 && ageMs <= MAX_INPUT_AGE_MS ? inputMonotonicMs : nowMs;
}

/** The elapsed time to display at this instant. */
export function readElapsedMs(
  { timing, timeBase }: { timing: TimingState; timeBase: TimeBase },
  timeSource: TimeSource,
): number {
  'worklet';
  return getElapsedMs(
    timing,
    getDisplayedHostMs(timeBase, readRawClocks(timeSource)),
  );
}
