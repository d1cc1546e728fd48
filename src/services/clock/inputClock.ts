import type { TimeSource } from '../../timer/clock/timeSource';
import type { Services, Visibility } from '../../types/services';

/**
 * Converts timestamps from an input clock that stops in sleep to a monotonic clock that does not,
 * as on iOS. The offset is that of the event that was handled soonest since the app last resumed.
 */
export function createInputTimestampConverter(
  timeSource: TimeSource,
  visibility: Visibility,
): Services['convertInputTimestamp'] {
  let offsetMs = Infinity;
  visibility.onChange(() => {
    offsetMs = Infinity;
  });
  return inputTimestampMs => {
    offsetMs = Math.min(
      offsetMs,
      timeSource.readMonotonicMs() - inputTimestampMs,
    );
    return inputTimestampMs + offsetMs;
  };
}
