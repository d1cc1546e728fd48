/** Estimates the host's clock minus a guest's clock from ping round trips. */
import {
  fitLinkOffset,
  getGuaranteedRange,
  MAX_DRIFT_RATE,
  type LinkOffset,
  type OffsetBounds,
  type OffsetRange,
} from './linkOffset';

export const PINGS_PER_BURST = 5;
const HISTORY_DURATION_MS = 15 * 60 * 1000;
const MAX_SAMPLE_COUNT = 300;
/** Allows for two clocks that are each truncated to 1 ms. */
const QUANTIZATION_MS = 2;

export interface ClockSample {
  sentDeviceMs: number;
  hostMs: number;
  receivedDeviceMs: number;
  /** The relay's clock as the ping and the pong passed. Null if the host echoed none. */
  relayStamps: { pingMs: number; pongMs: number } | null;
  /** The host's own estimate of its clock minus the relay's. */
  hostLink?: LinkOffset;
  /** Changes when the relay's or the host's clock restarts. */
  timelineId: string;
}

export interface OffsetEstimate {
  referenceDeviceMs: number;
  offsetMs: number;
  /** Change of the offset per millisecond. */
  rate: number;
  /** The true offset at the reference time is within this distance of `offsetMs`. */
  boundMs: number;
}

/** Splits the stamped round trips into two links: guest to relay, and relay to host. */
function splitIntoLinks(
  samples: readonly ClockSample[],
  nowDeviceMs: number,
): [OffsetBounds[], OffsetBounds[]] {
  const guestLink: OffsetBounds[] = [];
  const hostLink: OffsetBounds[] = [];
  for (const {
    sentDeviceMs,
    hostMs,
    receivedDeviceMs,
    relayStamps,
  } of samples) {
    if (relayStamps) {
      const { pingMs, pongMs } = relayStamps;
      const ageMs = nowDeviceMs - (sentDeviceMs + receivedDeviceMs) / 2;
      guestLink.push({
        ageMs,
        lowerMs: pongMs - receivedDeviceMs,
        upperMs: pingMs - sentDeviceMs,
      });
      hostLink.push({
        ageMs,
        lowerMs: hostMs - pongMs,
        upperMs: hostMs - pingMs,
      });
    }
  }
  return [guestLink, hostLink];
}

/** Drops expired samples, and the whole history if `sample` contradicts it. */
export function addClockSample(
  history: readonly ClockSample[],
  sample: ClockSample,
): ClockSample[] {
  const nowDeviceMs = sample.receivedDeviceMs;
  const samples = [...history, sample]
    .filter(({ timelineId }) => timelineId === sample.timelineId)
    .filter(
      ({ receivedDeviceMs }) =>
        nowDeviceMs - receivedDeviceMs <= HISTORY_DURATION_MS,
    )
    .slice(-MAX_SAMPLE_COUNT);
  const isConsistent = splitIntoLinks(samples, nowDeviceMs)
    .map(getGuaranteedRange)
    .every(({ lowerMs, upperMs }) => lowerMs <= upperMs + QUANTIZATION_MS);
  return isConsistent ? samples : [sample];
}

function getRoundTripMs(sample: ClockSample): number {
  return sample.receivedDeviceMs - sample.sentDeviceMs;
}

/** The base formula: hostTime - (t0 + t1) / 2, from the last burst's smallest round trip. */
export function estimateBaseOffset(
  samples: readonly ClockSample[],
): OffsetEstimate {
  const fastestSample = samples
    .slice(-PINGS_PER_BURST)
    .reduce((best, sample) =>
      getRoundTripMs(sample) < getRoundTripMs(best) ? sample : best,
    );
  const referenceDeviceMs =
    (fastestSample.sentDeviceMs + fastestSample.receivedDeviceMs) / 2;
  return {
    referenceDeviceMs,
    offsetMs: fastestSample.hostMs - referenceDeviceMs,
    rate: 0,
    boundMs: getRoundTripMs(fastestSample) / 2 + QUANTIZATION_MS,
  };
}

function constrainToRange(
  { offsetMs, rate }: LinkOffset,
  samples: readonly OffsetBounds[],
): LinkOffset & OffsetRange {
  const { lowerMs, upperMs } = getGuaranteedRange(samples);
  return {
    offsetMs: Math.min(Math.max(offsetMs, lowerMs), upperMs),
    rate,
    lowerMs,
    upperMs,
  };
}

/** Refines the base formula by fitting each link alone. `samples` must not be empty. */
export function estimateOffset(
  samples: readonly ClockSample[],
  nowDeviceMs: number,
): OffsetEstimate {
  if (samples.length === 1 || samples.some(({ relayStamps }) => !relayStamps)) {
    return estimateBaseOffset(samples);
  }
  const [guestSamples, hostSamples] = splitIntoLinks(samples, nowDeviceMs);
  const guestLink = constrainToRange(fitLinkOffset(guestSamples), guestSamples);
  // Many guests' pings queue on the host's link, so the host's own estimate is the better one.
  const hostLink = constrainToRange(
    samples[samples.length - 1]?.hostLink ?? fitLinkOffset(hostSamples),
    hostSamples,
  );

  const offsetMs = guestLink.offsetMs + hostLink.offsetMs;
  const rate = guestLink.rate + hostLink.rate;
  const lowerMs = guestLink.lowerMs + hostLink.lowerMs;
  const upperMs = guestLink.upperMs + hostLink.upperMs;
  const boundMs =
    Math.max(offsetMs - lowerMs, upperMs - offsetMs, 0) + QUANTIZATION_MS;
  return { referenceDeviceMs: nowDeviceMs, offsetMs, rate, boundMs };
}

export function getOffsetMs(
  estimate: OffsetEstimate,
  deviceMs: number,
): number {
  return (
    estimate.offsetMs + estimate.rate * (deviceMs - estimate.referenceDeviceMs)
  );
}

/** The bound widens with the time since the last sample. */
export function getErrorBoundMs(
  estimate: OffsetEstimate,
  deviceMs: number,
): number {
  const ageMs = Math.abs(deviceMs - estimate.referenceDeviceMs);
  return estimate.boundMs + ageMs * (MAX_DRIFT_RATE + Math.abs(estimate.rate));
}
