import type { RelayMessageOf } from '../../../protocol/relayMessages';
import { applyJitter } from '../../primitives/random';
import { RestartableTimer } from '../../primitives/restartableTimer';
import type { ClockQuality } from '../../timer/clock/hostClock';
import {
  addClockSample,
  estimateOffset,
  PINGS_PER_BURST,
  type ClockSample,
  type OffsetEstimate,
} from '../../timer/clock/offsetEstimate';
import type { Services } from '../../types/services';

/** Start-to-start intervals that put the early bursts about 3 s and 7 s after joining. */
const EARLY_BURST_INTERVALS_MS = [3000, 4000];
const PONG_TIMEOUT_MS = 2000;

type Pong = Omit<RelayMessageOf<'pong'>, 'type'>;

export interface ClockSyncOptions extends Pick<
  Services,
  'scheduler' | 'random'
> {
  burstIntervalMs: number;
  getDeviceNowMs(): number;
  sendPing(t0: number): void;
  onEstimate(estimate: OffsetEstimate): void;
}

/** Sends bursts of pings and turns the pongs into offset estimates. */
export class ClockSync {
  private readonly pingTimer: RestartableTimer;
  private samples: ClockSample[] = [];
  /** The `t0` of each recent unanswered ping, oldest first. */
  private unansweredPings: number[] = [];
  private pingCount = 0;
  private burstStartMs = 0;

  constructor(private readonly options: ClockSyncOptions) {
    this.pingTimer = new RestartableTimer(options.scheduler, () =>
      this.sendPing(),
    );
  }

  get isStarted(): boolean {
    return this.pingTimer.isPending;
  }

  get hasFullBurst(): boolean {
    return this.samples.length >= PINGS_PER_BURST;
  }

  get quality(): ClockQuality {
    const earlyPingCount =
      (EARLY_BURST_INTERVALS_MS.length + 1) * PINGS_PER_BURST;
    if (this.samples.length >= earlyPingCount) {
      return 'converged';
    }
    return this.hasFullBurst ? 'good' : 'rough';
  }

  /** Begins the burst schedule again and keeps the samples. */
  start(): void {
    this.pingCount = 0;
    this.sendPing();
  }

  stop(): void {
    this.pingTimer.stop();
    this.unansweredPings = [];
  }

  /** Discards every sample after a clock step, and begins again if started. */
  reset(): void {
    this.samples = [];
    this.unansweredPings = [];
    if (this.isStarted) {
      this.start();
    }
  }

  handlePong(pong: Pong): void {
    const receivedDeviceMs = this.options.getDeviceNowMs();
    const pingIndex = this.unansweredPings.indexOf(pong.t0);
    if (pingIndex === -1) {
      return;
    }
    this.unansweredPings = this.unansweredPings.slice(pingIndex + 1);

    const hadFullBurst = this.hasFullBurst;
    this.samples = addClockSample(
      this.samples,
      createClockSample(pong, receivedDeviceMs),
    );
    if (hadFullBurst && !this.hasFullBurst) {
      this.start();
    } else if (this.unansweredPings.length === 0 && !this.isBurstComplete()) {
      // Pings sent together would queue behind each other and act as one sample.
      this.sendPing();
    }
    this.options.onEstimate(estimateOffset(this.samples, receivedDeviceMs));
  }

  private isBurstComplete(): boolean {
    return this.pingCount % PINGS_PER_BURST === 0;
  }

  private sendPing(): void {
    const t0 = this.options.getDeviceNowMs();
    this.options.sendPing(t0);
    if (this.isBurstComplete()) {
      this.burstStartMs = t0;
    }
    this.pingCount += 1;
    this.unansweredPings = [...this.unansweredPings, t0].slice(
      -PINGS_PER_BURST,
    );
    this.pingTimer.start(
      this.isBurstComplete() ? this.getNextBurstDelayMs(t0) : PONG_TIMEOUT_MS,
    );
  }

  private getNextBurstDelayMs(nowMs: number): number {
    const burstIndex = this.pingCount / PINGS_PER_BURST - 1;
    const intervalMs = applyJitter(
      this.options.random,
      EARLY_BURST_INTERVALS_MS[burstIndex] ?? this.options.burstIntervalMs,
      0.1,
    );
    return Math.max(0, this.burstStartMs + intervalMs - nowMs);
  }
}

export function createClockSample(
  pong: Pong,
  receivedDeviceMs: number,
): ClockSample {
  const { t0, hostTime, relayPingTime, relayPongTime, relayId, timelineId } =
    pong;
  return {
    sentDeviceMs: t0,
    hostMs: hostTime,
    receivedDeviceMs,
    relayStamps:
      relayPingTime === undefined
        ? null
        : { pingMs: relayPingTime, pongMs: relayPongTime },
    hostLink: pong.hostLink,
    timelineId: `${relayId}/${timelineId}`,
  };
}
