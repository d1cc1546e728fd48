import type {
  RelayMessage,
  RelayMessageOf,
} from '../../../../protocol/relayMessages';
import {
  getOffsetMs,
  type OffsetEstimate,
} from '../../../timer/clock/offsetEstimate';
import type { Revision } from '../../../timer/run';
import { ClockSync } from '../../clock/clockSync';
import type { SessionContext } from '../sessionContext';
import type { SessionLink } from '../sessionLink';

const BURST_INTERVAL_MS = 10_000;

/** Answers the guests' pings with the host's time and its own measurement of its link to the relay. */
export class PingResponder {
  private readonly relaySync: ClockSync;
  /** The relay's clock minus this device's. */
  private relayEstimate: OffsetEstimate | null = null;

  constructor(
    { scheduler, random }: SessionContext,
    private readonly link: SessionLink,
    private readonly getRevision: () => Revision,
  ) {
    const { channel, clock, verifier } = link;
    this.relaySync = new ClockSync({
      scheduler,
      random,
      burstIntervalMs: BURST_INTERVAL_MS,
      getDeviceNowMs: () => clock.getNowMs(),
      sendPing: t0 => channel.send({ type: 'heartbeat', t0 }),
      onEstimate: estimate => {
        this.relayEstimate = this.relaySync.hasFullBurst ? estimate : null;
      },
    });
    channel.onStatus(() => this.stopRelaySync());
    channel.onMessage(message => this.handleMessage(message));
    verifier.settlements.subscribe(() => this.resetRelaySync());
  }

  startRelaySync(): void {
    this.relaySync.start();
  }

  stopRelaySync(): void {
    this.relaySync.stop();
    this.relayEstimate = null;
  }

  private resetRelaySync(): void {
    this.relaySync.reset();
    this.relayEstimate = null;
  }

  private handleMessage(message: RelayMessage): void {
    const { verifier } = this.link;
    if (message.type === 'ping') {
      verifier.runWhenVerified(() => this.sendPong(message));
    } else if (
      message.type === 'heartbeat' &&
      message.t0 !== undefined &&
      verifier.isVerified()
    ) {
      // The relay is both the midpoint and the far end of this round trip.
      const { t0, relayId, relayTime } = message;
      this.relaySync.handlePong({
        t0,
        relayId,
        hostTime: relayTime,
        relayPingTime: relayTime,
        relayPongTime: relayTime,
      });
    }
  }

  private sendPong({ t0, from, relayPingTime }: RelayMessageOf<'ping'>): void {
    const hostTime = this.link.clock.getNowMs();
    const { epoch, version } = this.getRevision();
    const estimate = this.relayEstimate;
    const hostLink = estimate
      ? { offsetMs: -getOffsetMs(estimate, hostTime), rate: -estimate.rate }
      : undefined;
    this.link.channel.send({
      type: 'pong',
      to: from,
      t0,
      hostTime,
      relayPingTime,
      hostLink,
      epoch,
      version,
    });
  }
}
