import type { RelayMessage } from '../../../protocol/relayMessages';
import type { Session } from '../../session/session';
import {
  findFalseAdjustments,
  isClockVerified,
} from '../../timer/clock/deviceClock';
import { MAX_DRIFT_RATE } from '../../timer/clock/linkSamples';
import {
  readDeviceMs,
  type ChannelContext,
  type SessionEffect,
} from '../session/sessionEffect';

const BASELINE_SAMPLE_COUNT = 4;
/** Allows for the one-way delay of the baseline's heartbeats. */
const BASELINE_TOLERANCE_MS = 250;

/** Checks each adjustment of the device clock against the relay's clock. */
export class ClockVerifier implements SessionEffect {
  private relayId: string | null = null;
  /** Relay time minus device time at recent heartbeats. The largest had the least delay. */
  private baselineOffsets: number[] = [];
  private baselineRelayMs = 0;
  private probeSentMs: number | null = null;

  constructor(private readonly context: ChannelContext) {}

  handleChange({ deviceClock }: Session, previous: Session): void {
    const isAdjusted =
      deviceClock.unverifiedAdjustments.length >
      previous.deviceClock.unverifiedAdjustments.length;
    if (isAdjusted) {
      this.sendProbe();
    }
  }

  handleMessage(message: RelayMessage): void {
    if (message.type !== 'heartbeat') {
      return;
    }
    const { relayId, relayTime, t0 } = message;
    if (relayId !== this.relayId) {
      this.relayId = relayId;
      this.baselineOffsets = [];
    }
    if (isClockVerified(this.context.getSession().deviceClock)) {
      this.addBaselineSample(relayTime);
    } else if (t0 === undefined) {
      this.sendProbe();
    } else if (t0 === this.probeSentMs) {
      this.reportFalseAdjustments(relayTime, t0);
      this.baselineOffsets = [];
      this.addBaselineSample(relayTime);
    }
  }

  /** An unsolicited heartbeat may have been queued during the sleep, so the check needs a round trip. */
  private sendProbe(): void {
    this.probeSentMs = readDeviceMs(this.context);
    this.context.channel.send({ type: 'heartbeat', t0: this.probeSentMs });
    // The socket may have died during the sleep without closing.
    this.context.channel.expectReply();
  }

  private addBaselineSample(relayMs: number): void {
    this.baselineRelayMs = relayMs;
    this.baselineOffsets = [
      ...this.baselineOffsets,
      relayMs - readDeviceMs(this.context),
    ].slice(-BASELINE_SAMPLE_COUNT);
  }

  /** With no baseline the excess is -Infinity, so every adjustment is accepted. */
  private reportFalseAdjustments(relayMs: number, sentDeviceMs: number): void {
    const { getSession, dispatch } = this.context;
    // Network delay can only lower this figure, so a real sleep is never reverted.
    const excessMs =
      Math.max(...this.baselineOffsets) - (relayMs - sentDeviceMs);
    const roundTripMs = readDeviceMs(this.context) - sentDeviceMs;
    const driftMs = (relayMs - this.baselineRelayMs) * MAX_DRIFT_RATE;
    dispatch({
      type: 'clockVerified',
      falseAdjustments: findFalseAdjustments(
        getSession().deviceClock.unverifiedAdjustments,
        excessMs,
        roundTripMs + driftMs + BASELINE_TOLERANCE_MS,
      ),
    });
  }
}
