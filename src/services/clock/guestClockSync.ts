import type { RelayMessage } from '../../../protocol/relayMessages';
import { isHostReachable, type Session } from '../../session/session';
import { getTimelineId } from '../../session/sharedState';
import { isClockVerified } from '../../timer/clock/deviceClock';
import {
  readDeviceMs,
  type ChannelContext,
  type SessionEffect,
} from '../session/sessionEffect';
import { ClockSync } from './clockSync';

const BURST_INTERVAL_MS = 30_000;

/** Pings the host, and reports each new estimate of its clock. */
export class GuestClockSync implements SessionEffect {
  private readonly clockSync: ClockSync;

  constructor(context: ChannelContext) {
    const { services, channel, dispatch } = context;
    this.clockSync = new ClockSync({
      ...services,
      burstIntervalMs: BURST_INTERVAL_MS,
      getDeviceNowMs: () => readDeviceMs(context),
      sendPing: t0 => channel.send({ type: 'ping', t0 }),
      onEstimate: estimate =>
        dispatch({
          type: 'clockEstimated',
          estimate,
          quality: this.clockSync.quality,
        }),
    });
  }

  handleChange(session: Session, previous: Session): void {
    const { state, deviceClock } = session;
    const isNewTimeline =
      state &&
      previous.state &&
      getTimelineId(state) !== getTimelineId(previous.state);
    if (!isHostReachable(session) || !isClockVerified(deviceClock)) {
      this.clockSync.stop();
    } else if (!this.clockSync.isStarted) {
      this.clockSync.start();
    }
    if (isNewTimeline || !isClockVerified(deviceClock)) {
      this.clockSync.reset();
    }
  }

  handleMessage(message: RelayMessage): void {
    if (message.type === 'pong') {
      this.clockSync.handlePong(message);
    }
  }

  stop(): void {
    this.clockSync.stop();
  }
}
