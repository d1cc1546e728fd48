/** What round trips prove about the offset between the clocks at the two ends of a link. */

/** Two quartz clocks, each within 50 ppm. */
export const MAX_FITTED_RATE = 100e-6;
/** MAX_FITTED_RATE plus a margin for a rate that varies with temperature. */
export const MAX_DRIFT_RATE = 125e-6;
/** Allows for two clocks that are each truncated to 1 ms. */
export const QUANTIZATION_MS = 2;
const HISTORY_DURATION_MS = 25 * 60 * 1000;

export interface OffsetRange {
  lowerMs: number;
  upperMs: number;
}

/** One round trip. Delays are never negative, so it bounds the offset on both sides. */
export interface LinkSample extends OffsetRange {
  /** The middle of the round trip. */
  deviceMs: number;
  /** Changes when the clock at either end restarts or is adjusted. */
  timelineId: string;
}

/** A request and its reply, with each time on the clock of the end that took it. */
export interface RoundTrip {
  sentMs: number;
  remoteReceivedMs: number;
  remoteSentMs: number;
  receivedMs: number;
}

/** An offset as a linear function of the device time. */
export interface OffsetLine {
  referenceDeviceMs: number;
  offsetMs: number;
  /** Change of the offset per millisecond. */
  rate: number;
}

export interface OffsetFit extends OffsetLine {
  /** The expected squared error of `offsetMs`. */
  variance: number;
}

/** Bounds the remote clock minus this device's. */
export function createLinkSample(
  { sentMs, remoteReceivedMs, remoteSentMs, receivedMs }: RoundTrip,
  timelineId: string,
): LinkSample {
  return {
    lowerMs: remoteSentMs - receivedMs,
    upperMs: remoteReceivedMs - sentMs,
    deviceMs: (sentMs + receivedMs) / 2,
    timelineId,
  };
}

export function getOffsetMs(line: OffsetLine, deviceMs: number): number {
  return line.offsetMs + line.rate * (deviceMs - line.referenceDeviceMs);
}

export function getMidpointMs({ lowerMs, upperMs }: OffsetRange): number {
  return (lowerMs + upperMs) / 2;
}

/** For a sample, this is its round-trip time. */
export function getWidthMs({ lowerMs, upperMs }: OffsetRange): number {
  return upperMs - lowerMs;
}

/** The tightest bounds at `deviceMs` if the offset changes at a rate from `minRate` to `maxRate`. */
export function intersectBounds(
  samples: readonly LinkSample[],
  deviceMs: number,
  minRate: number,
  maxRate: number,
): OffsetRange {
  let lowerMs = -Infinity;
  let upperMs = Infinity;
  for (const sample of samples) {
    const ageMs = deviceMs - sample.deviceMs;
    const sampleLowerMs = sample.lowerMs + minRate * ageMs;
    const sampleUpperMs = sample.upperMs + maxRate * ageMs;
    // This is the hottest loop, and without a JIT `Math.max` is a function call.
    lowerMs = sampleLowerMs > lowerMs ? sampleLowerMs : lowerMs;
    upperMs = sampleUpperMs < upperMs ? sampleUpperMs : upperMs;
  }
  return { lowerMs, upperMs };
}

/** Contains the true offset whatever the delays were. Inverted if the samples contradict. */
export function getGuaranteedRange(
  samples: readonly LinkSample[],
  deviceMs: number,
): OffsetRange {
  return intersectBounds(samples, deviceMs, -MAX_DRIFT_RATE, MAX_DRIFT_RATE);
}

/** Drops expired samples, and the whole history if `sample` contradicts it or is on another timeline. */
export function addLinkSample(
  history: readonly LinkSample[],
  sample: LinkSample,
): LinkSample[] {
  const firstIndex = history.findIndex(
    ({ deviceMs }) => sample.deviceMs - deviceMs <= HISTORY_DURATION_MS,
  );
  if (history[firstIndex]?.timelineId !== sample.timelineId) {
    return [sample];
  }
  const samples = history.slice(firstIndex).concat(sample);
  const range = getGuaranteedRange(samples, sample.deviceMs);
  return getWidthMs(range) >= -QUANTIZATION_MS ? samples : [sample];
}
