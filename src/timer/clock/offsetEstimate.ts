/** Estimates the host's clock minus a guest's clock from round trips. */
import { fitLinkOffset } from './linkOffset';
import {
  getGuaranteedRange,
  getMidpointMs,
  getOffsetMs,
  getWidthMs,
  MAX_DRIFT_RATE,
  QUANTIZATION_MS,
  type LinkSample,
  type OffsetLine,
  type OffsetRange,
} from './linkSamples';
import { clampValue } from './statistics';

export const PINGS_PER_BURST = 5;

export interface ClockSamples {
  /** The host's clock minus the guest's, from each pong. */
  path: readonly LinkSample[];
  /** The relay's clock minus the guest's, from pongs and probes. */
  guestLink: readonly LinkSample[];
  /** The host's clock minus the relay's. Empty if the host echoes no relay timestamps. */
  hostLink: readonly LinkSample[];
  /** The host's own fit of its link, which has more samples than `hostLink`. */
  reportedHostLink: OffsetLine | null;
}

export interface OffsetEstimate extends OffsetLine {
  /** The true offset at the reference time is within this distance of `offsetMs`. */
  boundMs: number;
}

/** A line and the range that contains the true offset at its reference time. */
export type BoundedOffset = OffsetLine & OffsetRange;

/** The base formula: hostTime - (t0 + t1) / 2, from the last burst's smallest round trip. */
export function estimateBaseOffset(
  pathSamples: readonly LinkSample[],
): OffsetLine {
  const fastestSample = pathSamples
    .slice(-PINGS_PER_BURST)
    .reduce((best, sample) =>
      getWidthMs(sample) < getWidthMs(best) ? sample : best,
    );
  return {
    referenceDeviceMs: fastestSample.deviceMs,
    offsetMs: getMidpointMs(fastestSample),
    rate: 0,
  };
}

function constrainToSamples(
  line: OffsetLine,
  samples: readonly LinkSample[],
  nowDeviceMs: number,
): BoundedOffset {
  const { lowerMs, upperMs } = getGuaranteedRange(samples, nowDeviceMs);
  return {
    referenceDeviceMs: nowDeviceMs,
    offsetMs: clampValue(getOffsetMs(line, nowDeviceMs), lowerMs, upperMs),
    rate: line.rate,
    lowerMs,
    upperMs,
  };
}

/** Refines the base formula by fitting each link alone. `samples` must hold a pong. */
export function estimateOffset(
  { path, guestLink, hostLink, reportedHostLink }: ClockSamples,
  nowDeviceMs: number,
): BoundedOffset {
  if (hostLink.length === 0) {
    return constrainToSamples(estimateBaseOffset(path), path, nowDeviceMs);
  }
  const guest = constrainToSamples(
    fitLinkOffset(guestLink, nowDeviceMs),
    guestLink,
    nowDeviceMs,
  );
  const host = constrainToSamples(
    reportedHostLink ?? fitLinkOffset(hostLink, nowDeviceMs),
    hostLink,
    nowDeviceMs,
  );
  return {
    referenceDeviceMs: nowDeviceMs,
    offsetMs: guest.offsetMs + host.offsetMs,
    rate: guest.rate + host.rate,
    lowerMs: guest.lowerMs + host.lowerMs,
    upperMs: guest.upperMs + host.upperMs,
  };
}

/** The number of round trips that cover the whole path. */
export function countSamples({
  path,
  guestLink,
  hostLink,
}: ClockSamples): number {
  return hostLink.length === 0
    ? path.length
    : Math.min(guestLink.length, hostLink.length);
}

/** `line` as an estimate, with the bound that the range of `latest` gives it. */
export function createEstimate(
  line: OffsetLine,
  { referenceDeviceMs, lowerMs, upperMs }: BoundedOffset,
): OffsetEstimate {
  const offsetMs = getOffsetMs(line, referenceDeviceMs);
  const boundMs =
    Math.max(offsetMs - lowerMs, upperMs - offsetMs, 0) + QUANTIZATION_MS;
  return { referenceDeviceMs, offsetMs, rate: line.rate, boundMs };
}

/** The bound widens with the time since the last sample. */
export function getErrorBoundMs(
  estimate: OffsetEstimate,
  deviceMs: number,
): number {
  const ageMs = Math.abs(deviceMs - estimate.referenceDeviceMs);
  return estimate.boundMs + ageMs * (MAX_DRIFT_RATE + Math.abs(estimate.rate));
}
