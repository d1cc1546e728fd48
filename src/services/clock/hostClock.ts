import {
  getErrorBoundMs,
  getOffsetMs,
  type OffsetEstimate,
} from '../../timer/clock/offsetEstimate';
import {
  easeResidual,
  MAX_EASED_CORRECTION_MS,
  type TimeBase,
} from '../../timer/clock/timeBase';
import type { DeviceClock } from './deviceClock';

/** The host's estimate of its own clock. */
export const ZERO_OFFSET: OffsetEstimate = {
  referenceDeviceMs: 0,
  offsetMs: 0,
  rate: 0,
  boundMs: 0,
};

/** The host's time as one device knows it: its own clock plus an offset estimate. */
export class HostClock {
  private residualMs = 0;
  private residualMonotonicMs: number;

  constructor(
    private readonly deviceClock: DeviceClock,
    private estimate: OffsetEstimate,
  ) {
    this.residualMonotonicMs = deviceClock.readTime().monotonicMs;
  }

  getNowMs(): number {
    return this.convertDeviceMs(this.deviceClock.getNowMs());
  }

  convertDeviceMs(deviceMs: number): number {
    return deviceMs + getOffsetMs(this.estimate, deviceMs);
  }

  convertMonotonicMs(monotonicMs: number): number {
    return this.convertDeviceMs(
      this.deviceClock.convertToDeviceMs(monotonicMs),
    );
  }

  getErrorBoundMs(): number {
    return getErrorBoundMs(this.estimate, this.deviceClock.getNowMs());
  }

  /** Timestamps use `estimate` at once; the display eases toward it unless the change is large. */
  setEstimate(estimate: OffsetEstimate): void {
    const { deviceMs, monotonicMs } = this.deviceClock.readTime();
    const displayedMs =
      this.convertDeviceMs(deviceMs) + this.getResidualMs(monotonicMs);
    const residualMs =
      displayedMs - (deviceMs + getOffsetMs(estimate, deviceMs));
    this.residualMs =
      Math.abs(residualMs) <= MAX_EASED_CORRECTION_MS ? residualMs : 0;
    this.residualMonotonicMs = monotonicMs;
    this.estimate = estimate;
  }

  createTimeBase(): Omit<TimeBase, 'limitHostMs' | 'countsSleep'> {
    const { deviceMs, monotonicMs, wallMs } = this.deviceClock.readTime();
    return {
      monotonicMs,
      wallMs,
      hostMs: this.convertDeviceMs(deviceMs),
      rate: this.estimate.rate,
      residualMs: this.getResidualMs(monotonicMs),
    };
  }

  private getResidualMs(monotonicMs: number): number {
    return easeResidual(
      this.residualMs,
      monotonicMs - this.residualMonotonicMs,
    );
  }
}
