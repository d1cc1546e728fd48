import type { Role } from '../../../protocol/clientMessages';
import type { RelayMessage } from '../../../protocol/relayMessages';
import { isSessionActive, type Session } from '../../session/session';
import { isClockVerified } from '../../timer/clock/deviceClock';
import type { RealtimeChannel } from '../../types/realtime';
import type { Cancel } from '../../types/time';
import { ClockVerifier } from '../clock/clockVerifier';
import { GuestClockSync } from '../clock/guestClockSync';
import { PingResponder } from '../clock/pingResponder';
import { SocketChannel } from '../realtime/socketChannel';
import { ControlSender } from './guest/controlSender';
import { StateRequester } from './guest/stateRequester';
import { announceEnd, mustAnnounceEnd } from './host/announceEnd';
import { StateSender } from './host/stateSender';
import { RoomEntry } from './roomEntry';
import type {
  ChannelContext,
  EffectContext,
  SessionEffect,
} from './sessionEffect';

/** Feeds the socket's events to the reducer, and runs the effects that send, while the session is active. */
export class RelayConnection implements SessionEffect {
  private readonly channel: RealtimeChannel;
  private readonly effects: SessionEffect[];
  private readonly subscriptions: Cancel[];
  /** Messages that wait for a clock check, since they would be judged or stamped by a false time. */
  private inbox: RelayMessage[] = [];
  private isStopped = false;

  constructor(
    private readonly context: EffectContext,
    checkRecord: () => Promise<unknown>,
  ) {
    const { code, role } = context.getSession();
    this.channel = new SocketChannel(context.services, code);
    const channelContext = { ...context, channel: this.channel };
    this.effects = [
      new RoomEntry(channelContext, checkRecord),
      new ClockVerifier(channelContext),
      ...createRoleEffects(role, channelContext),
    ];
    this.subscriptions = [
      this.channel.onStatus(status => {
        this.inbox = [];
        context.dispatch({ type: 'connection', status });
      }),
      this.channel.onMessage(message => this.receiveMessage(message)),
    ];
  }

  handleChange(session: Session, previous: Session): void {
    if (isSessionActive(session)) {
      this.effects.forEach(effect => effect.handleChange?.(session, previous));
    } else {
      this.stop();
    }
  }

  stop(): void {
    if (this.isStopped) {
      return;
    }
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.effects.forEach(effect => effect.stop?.());
    const session = this.context.getSession();
    if (mustAnnounceEnd(session)) {
      announceEnd(this.channel, this.context.services.scheduler, session);
    } else {
      this.channel.leave();
    }
  }

  private receiveMessage(message: RelayMessage): void {
    const { dispatch, getSession } = this.context;
    if (message.type === 'heartbeat' || message.type === 'error') {
      this.deliverMessage(message);
    } else {
      this.inbox.push(message);
      dispatch({ type: 'tick' });
    }
    if (isClockVerified(getSession().deviceClock)) {
      this.inbox
        .splice(0)
        .forEach(heldMessage => this.deliverMessage(heldMessage));
    }
  }

  private deliverMessage(message: RelayMessage): void {
    this.context.dispatch({ type: 'message', message });
    if (!this.isStopped) {
      this.effects.forEach(effect => effect.handleMessage?.(message));
    }
  }
}

function createRoleEffects(
  role: Role,
  context: ChannelContext,
): SessionEffect[] {
  if (role === 'guest') {
    return [
      new ControlSender(context),
      new StateRequester(context),
      new GuestClockSync(context),
    ];
  }
  const stateSender = new StateSender(context);
  return [
    stateSender,
    new PingResponder(context, () => stateSender.broadcastVersion),
  ];
}
