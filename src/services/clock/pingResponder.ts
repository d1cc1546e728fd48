import type {
  RelayMessage,
  RelayMessageOf,
} from '../../../protocol/relayMessages';
import type { Session } from '../../session/session';
import { getTimelineId } from '../../session/sharedState';
import { isClockVerified } from '../../timer/clock/deviceClock';
import {
  getOffsetMs,
  type OffsetEstimate,
} from '../../timer/clock/offsetEstimate';
import {
  readDeviceMs,
  type ChannelContext,
  type SessionEffect,
} from '../session/sessionEffect';
import { ClockSync } from './clockSync';

const BURST_INTERVAL_MS = 10_000;

/** Answers the guests' pings with the host's time and its own measurement of its link to the relay. */
export class PingResponder implements SessionEffect {
  private readonly relaySync: ClockSync;
  /** The relay's clock minus this device's. */
  private relayEstimate: OffsetEstimate | null = null;

  constructor(
    private readonly context: ChannelContext,
    private readonly getBroadcastVersion: () => number | undefined,
  ) {
    this.relaySync = new ClockSync({
      ...context.services,
      burstIntervalMs: BURST_INTERVAL_MS,
      getDeviceNowMs: () => readDeviceMs(context),
      sendPing: t0 => context.channel.send({ type: 'heartbeat', t0 }),
      onEstimate: estimate => {
        this.relayEstimate = this.relaySync.hasFullBurst ? estimate : null;
      },
    });
  }

  handleChange({ room, deviceClock }: Session): void {
    if (!room.isEntered || !isClockVerified(deviceClock)) {
      this.stop();
    } else if (!this.relaySync.isStarted) {
      this.relaySync.start();
    }
    if (!isClockVerified(deviceClock)) {
      this.relaySync.reset();
    }
  }

  handleMessage(message: RelayMessage): void {
    if (message.type === 'ping') {
      this.sendPong(message);
    } else if (message.type === 'heartbeat' && message.t0 !== undefined) {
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

  stop(): void {
    this.relaySync.stop();
    this.relayEstimate = null;
  }

  private sendPong({ t0, from, relayPingTime }: RelayMessageOf<'ping'>): void {
    const hostTime = readDeviceMs(this.context);
    const { state } = this.context.getSession();
    const estimate = this.relayEstimate;
    this.context.channel.send({
      type: 'pong',
      to: from,
      t0,
      hostTime,
      relayPingTime,
      hostLink: estimate
        ? { offsetMs: -getOffsetMs(estimate, hostTime), rate: -estimate.rate }
        : undefined,
      timelineId: state ? getTimelineId(state) : undefined,
      version: this.getBroadcastVersion(),
    });
  }
}
