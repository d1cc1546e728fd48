/** Decides between an earlier measurement of the host's clock and the latest one. */
import type { ClockQuality } from './hostClock';
import { getOffsetMs } from './linkSamples';
import {
  createEstimate,
  getErrorBoundMs,
  PINGS_PER_BURST,
  type BoundedOffset,
} from './offsetEstimate';

export const CONVERGED_SAMPLE_COUNT = 3 * PINGS_PER_BURST;
/** A clock may have moved slightly between two timelines, so a converged measurement must win. */
const MAX_CARRIED_SAMPLE_COUNT = 2 * PINGS_PER_BURST;
/** The usual error of a fitted rate. */
const RATE_ERROR = 10e-6;

export interface Measurement extends BoundedOffset {
  sampleCount: number;
  /** Changes when the host's or the guest's clock restarts or is adjusted, but not the relay's. */
  timelineId: string;
}

/** The rough error of `measurement` at the time of `latest`. It serves only to compare the two. */
function getExpectedErrorMs(
  measurement: Measurement,
  latest: Measurement,
): number {
  const nowDeviceMs = latest.referenceDeviceMs;
  const boundMs = getErrorBoundMs(
    createEstimate(measurement, measurement),
    nowDeviceMs,
  );
  const sampleCount =
    measurement.timelineId === latest.timelineId
      ? measurement.sampleCount
      : Math.min(measurement.sampleCount, MAX_CARRIED_SAMPLE_COUNT);
  return (
    boundMs / sampleCount +
    (nowDeviceMs - measurement.referenceDeviceMs) * RATE_ERROR
  );
}

/** Keeps `previous` until `latest` is better or its range contradicts it. */
export function selectMeasurement(
  previous: Measurement | null,
  latest: Measurement,
): Measurement {
  if (!previous) {
    return latest;
  }
  const offsetMs = getOffsetMs(previous, latest.referenceDeviceMs);
  const isConsistent = offsetMs >= latest.lowerMs && offsetMs <= latest.upperMs;
  return isConsistent &&
    getExpectedErrorMs(previous, latest) < getExpectedErrorMs(latest, latest)
    ? previous
    : latest;
}

/** A measurement from another timeline is only as trustworthy as the samples that agree with it. */
export function getClockQuality(
  selected: Measurement,
  latest: Measurement,
): ClockQuality {
  const sampleCount = Math.max(
    latest.sampleCount,
    selected.timelineId === latest.timelineId ? selected.sampleCount : 0,
  );
  if (sampleCount >= CONVERGED_SAMPLE_COUNT) {
    return 'converged';
  }
  return sampleCount >= PINGS_PER_BURST ? 'good' : 'rough';
}
