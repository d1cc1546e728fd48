import type { RelayMessageOf } from '../../../protocol/relayMessages';
import type { RealtimeChannel } from '../../types/realtime';
import { Emitter } from '../../primitives/emitter';
import type { DeviceClock } from './deviceClock';

const BASELINE_SAMPLE_COUNT = 4;
/** Allows for the one-way delay of the baseline's heartbeats. */
const BASELINE_TOLERANCE_MS = 250;

/**
 * A credit is nearly always wholly real or wholly false. Snapping to the nearer case
 * keeps network delay out of the device clock.
 */
function resolveFalseCreditMs(
  measuredMs: number,
  creditMs: number,
  roundTripMs: number,
): number {
  const toleranceMs = roundTripMs + BASELINE_TOLERANCE_MS;
  if (measuredMs > toleranceMs && measuredMs < creditMs - toleranceMs) {
    return measuredMs;
  }
  // The reply's own delay inflates the measurement by up to a round trip.
  return measuredMs > Math.max(roundTripMs, creditMs / 2) ? creditMs : 0;
}

/** Checks credited sleep against the relay's clock and reverts the part that was not real. */
export class CreditVerifier {
  /** Emits after a credit becomes final. */
  readonly settlements = new Emitter();
  private deferredTasks: (() => void)[] = [];
  private isLive = false;
  private relayId: string | null = null;
  /** Relay time minus device time at recent heartbeats. The largest had the least delay. */
  private baselineOffsets: number[] = [];
  private probeSentMs: number | null = null;

  constructor(
    private readonly clock: DeviceClock,
    private readonly channel: RealtimeChannel,
  ) {
    clock.steps.subscribe(() => this.sendProbe());
    channel.onStatus(status => {
      this.isLive = status === 'live';
      this.sendProbe();
      this.runDeferredTasks();
    });
    channel.onMessage(message => {
      if (message.type === 'heartbeat') {
        this.handleHeartbeat(message);
      }
    });
  }

  /** Offline there is nothing to check against, so the clock counts as verified. */
  isVerified(): boolean {
    this.clock.readTime();
    return !this.isLive || this.clock.unsettledCreditMs === 0;
  }

  runWhenVerified(task: () => void): void {
    this.deferredTasks.push(task);
    this.runDeferredTasks();
  }

  /** Makes an offline credit final, because a timestamp now depends on it. Returns whether there was one. */
  acceptCredit(): boolean {
    if (this.isLive || this.clock.unsettledCreditMs === 0) {
      return false;
    }
    this.clock.settleCredit(0);
    this.baselineOffsets = [];
    return true;
  }

  private runDeferredTasks(): void {
    while (this.deferredTasks.length > 0 && this.isVerified()) {
      this.deferredTasks.shift()?.();
    }
  }

  /** An unsolicited heartbeat may have been queued during the sleep, so the check needs a round trip. */
  private sendProbe(): void {
    if (this.isLive && this.clock.unsettledCreditMs > 0) {
      this.probeSentMs = this.clock.getNowMs();
      this.channel.send({ type: 'heartbeat', t0: this.probeSentMs });
    }
  }

  private handleHeartbeat({
    relayId,
    relayTime,
    t0,
  }: RelayMessageOf<'heartbeat'>): void {
    const nowMs = this.clock.getNowMs();
    if (relayId !== this.relayId) {
      this.relayId = relayId;
      this.baselineOffsets = [];
    }
    if (this.clock.unsettledCreditMs === 0) {
      this.baselineOffsets = [...this.baselineOffsets, relayTime - nowMs].slice(
        -BASELINE_SAMPLE_COUNT,
      );
    } else if (t0 === undefined) {
      this.sendProbe();
    } else if (t0 === this.probeSentMs) {
      this.settleCredit(relayTime, t0, nowMs);
    }
  }

  private settleCredit(
    relayMs: number,
    sentMs: number,
    receivedMs: number,
  ): void {
    const probeOffsetMs = relayMs - receivedMs;
    const falseCreditMs =
      this.baselineOffsets.length === 0
        ? 0
        : resolveFalseCreditMs(
            Math.max(...this.baselineOffsets) - probeOffsetMs,
            this.clock.unsettledCreditMs,
            receivedMs - sentMs,
          );
    this.clock.settleCredit(falseCreditMs);
    this.baselineOffsets = [probeOffsetMs + falseCreditMs];
    this.settlements.emit();
    this.runDeferredTasks();
  }
}
