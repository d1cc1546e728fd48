import type { ClockReading } from '../../timer/clock/deviceClock';
import { readRawClocks } from '../../timer/clock/timeSource';
import type { Services } from '../../types/services';

/** Reads again if the thread was preempted between the two clocks, which would look like a step. */
export function readClocks({
  timeSource,
  visibility,
}: Pick<Services, 'timeSource' | 'visibility'>): ClockReading {
  const reading = readRawClocks(timeSource);
  const wasPreempted = timeSource.readMonotonicMs() - reading.monotonicMs > 1;
  const { monotonicMs, wallMs } = wasPreempted
    ? readRawClocks(timeSource)
    : reading;
  return { monotonicMs, wallMs, isForeground: visibility.isForeground() };
}
