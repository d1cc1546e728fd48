/** The host's time as one device knows it: its own clock plus an offset estimate. */
import { getDeviceMs, type DeviceClock } from './deviceClock';
import { getOffsetMs } from './linkSamples';
import type { OffsetEstimate } from './offsetEstimate';
import {
  easeResidual,
  MAX_EASED_CORRECTION_MS,
  type TimeBase,
} from './timeBase';

/** Worst first: no sample, less than a burst, one burst, and enough to stop improving quickly. */
const CLOCK_QUALITIES = ['unknown', 'rough', 'good', 'converged'] as const;
export type ClockQuality = (typeof CLOCK_QUALITIES)[number];

export interface HostClock {
  estimate: OffsetEstimate;
  quality: ClockQuality;
  /** Displayed time minus estimated time at `updatedMonotonicMs`. */
  residualMs: number;
  updatedMonotonicMs: number;
}

/** Takes the device's clock for the host's. */
export function createHostClock(
  quality: ClockQuality,
  monotonicMs: number,
): HostClock {
  return {
    estimate: { referenceDeviceMs: 0, offsetMs: 0, rate: 0, boundMs: 0 },
    quality,
    residualMs: 0,
    updatedMonotonicMs: monotonicMs,
  };
}

export function hasClockQuality(
  { quality }: HostClock,
  minQuality: ClockQuality,
): boolean {
  return (
    CLOCK_QUALITIES.indexOf(quality) >= CLOCK_QUALITIES.indexOf(minQuality)
  );
}

export function convertToHostMs(
  { estimate }: Pick<HostClock, 'estimate'>,
  deviceMs: number,
): number {
  return deviceMs + getOffsetMs(estimate, deviceMs);
}

export function convertToDeviceMs(
  { estimate }: HostClock,
  hostMs: number,
): number {
  return hostMs - getOffsetMs(estimate, hostMs - estimate.offsetMs);
}

/** Timestamps use the new estimate at once; the display eases toward it unless the change is large. */
export function updateHostClock(
  clock: HostClock,
  update: Pick<HostClock, 'estimate' | 'quality'>,
  deviceClock: DeviceClock,
  monotonicMs: number,
): HostClock {
  const deviceMs = getDeviceMs(deviceClock, monotonicMs);
  const displayedMs =
    convertToHostMs(clock, deviceMs) +
    easeResidual(clock.residualMs, monotonicMs - clock.updatedMonotonicMs);
  const residualMs = displayedMs - convertToHostMs(update, deviceMs);
  return {
    estimate: update.estimate,
    quality: update.quality,
    residualMs:
      Math.abs(residualMs) <= MAX_EASED_CORRECTION_MS ? residualMs : 0,
    updatedMonotonicMs: monotonicMs,
  };
}

export function createTimeBase(
  deviceClock: DeviceClock,
  hostClock: HostClock,
  limitHostMs: number,
): TimeBase {
  const monotonicMs = hostClock.updatedMonotonicMs;
  return {
    monotonicMs,
    wallMs: monotonicMs + deviceClock.wallOriginMs,
    hostMs: convertToHostMs(hostClock, getDeviceMs(deviceClock, monotonicMs)),
    rate: hostClock.estimate.rate,
    residualMs: hostClock.residualMs,
    limitHostMs,
    countsSleep: deviceClock.countsSleep,
  };
}
