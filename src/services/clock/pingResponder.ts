import type {
  RelayMessage,
  RelayMessageOf,
} from '../../../protocol/relayMessages';
import type { Session } from '../../session/session';
import { getTimelineId } from '../../session/sharedState';
import { isClockVerified } from '../../timer/clock/deviceClock';
import { fitLinkOffset } from '../../timer/clock/linkOffset';
import {
  getOffsetMs,
  type LinkSample,
  type OffsetLine,
} from '../../timer/clock/linkSamples';
import { PINGS_PER_BURST } from '../../timer/clock/offsetEstimate';
import {
  readDeviceMs,
  type ChannelContext,
  type SessionEffect,
} from '../session/sessionEffect';
import { RelayProber } from './relayProber';

const PROBE_BURST_INTERVAL_MS = 6000;

/** Answers the guests' pings with the host's time and its own measurement of its link to the relay. */
export class PingResponder implements SessionEffect {
  private readonly relayProber: RelayProber;
  /** The relay's clock minus this device's. It is fitted ahead, so that no pong waits for it. */
  private relayFit: { line: OffsetLine; lastSample: LinkSample } | null = null;

  constructor(
    private readonly context: ChannelContext,
    private readonly getBroadcastVersion: () => number | undefined,
  ) {
    this.relayProber = new RelayProber(context, PROBE_BURST_INTERVAL_MS, () =>
      this.fitRelayOffset(),
    );
  }

  handleChange({ room, deviceClock }: Session): void {
    this.relayProber.setRunning(room.isEntered && isClockVerified(deviceClock));
  }

  handleMessage(message: RelayMessage): void {
    if (message.type === 'ping') {
      this.sendPong(message);
    } else if (message.type === 'heartbeat') {
      this.relayProber.handleHeartbeat(message);
    }
  }

  stop(): void {
    this.relayProber.setRunning(false);
  }

  private fitRelayOffset(): void {
    const { samples } = this.relayProber;
    const lastSample = samples[samples.length - 1];
    if (lastSample && samples.length >= PINGS_PER_BURST) {
      this.relayFit = {
        line: fitLinkOffset(samples, lastSample.deviceMs),
        lastSample,
      };
    }
  }

  /** Null once the samples of the latest fit have been discarded. */
  private getRelayOffset(): OffsetLine | null {
    const { relayFit, relayProber } = this;
    return relayFit && relayProber.samples.includes(relayFit.lastSample)
      ? relayFit.line
      : null;
  }

  private sendPong({ t0, from, relayPingTime }: RelayMessageOf<'ping'>): void {
    const hostTime = readDeviceMs(this.context);
    const { state } = this.context.getSession();
    const relayOffset = this.getRelayOffset();
    this.context.channel.send({
      type: 'pong',
      to: from,
      t0,
      hostTime,
      relayPingTime,
      hostLink: relayOffset
        ? {
            offsetMs: -getOffsetMs(relayOffset, hostTime),
            rate: -relayOffset.rate,
          }
        : undefined,
      timelineId: state ? getTimelineId(state) : undefined,
      version: this.getBroadcastVersion(),
    });
  }
}
