import type { StateMessage } from '../../../../protocol/clientMessages';
import { MAX_STATE_RECIPIENT_COUNT } from '../../../../protocol/limits';
import type { RelayMessage } from '../../../../protocol/relayMessages';
import { Throttle } from '../../../primitives/throttle';
import type { Session } from '../../../session/session';
import type { SharedState } from '../../../session/sharedState';
import { encodeState, encodeStateChanges } from '../../../session/stateCodec';
import { isClockVerified } from '../../../timer/clock/deviceClock';
import type { ChannelContext, SessionEffect } from '../sessionEffect';

/** A longer lap list is broadcast as its changes. */
const MAX_WHOLE_LAP_COUNT = 8;
const MIN_COOLDOWN_MS = 50;
const MAX_COOLDOWN_MS = 3000;
/** What the relay may write for one room. */
const ROOM_BYTES_PER_MS = 4000;
/** What replies may take of the host's uplink: about half of 1 Mbit/s. */
const REPLY_BYTES_PER_MS = 60;

function clampCooldown(cooldownMs: number): number {
  return Math.min(Math.max(cooldownMs, MIN_COOLDOWN_MS), MAX_COOLDOWN_MS);
}

/** Null while nobody would receive the state, or a clock check could still change its times. */
function getSendableState({
  state,
  room,
  deviceClock,
}: Session): SharedState | null {
  return room.isEntered && isClockVerified(deviceClock) ? state : null;
}

/** Sends the host's state at a pace that no burst of controls or joins can exceed. */
export class StateSender implements SessionEffect {
  // Separate throttles, so that a stream of joiners never delays a Start.
  private readonly broadcastThrottle: Throttle;
  private readonly replyThrottle: Throttle;
  private readonly waitingConnectionIds = new Set<string>();
  private areUnversionedGuestsBehind = false;
  private broadcastState: SharedState | null = null;

  constructor(private readonly context: ChannelContext) {
    this.broadcastThrottle = new Throttle(context.services, () =>
      this.sendBroadcast(),
    );
    this.replyThrottle = new Throttle(context.services, () =>
      this.sendReplies(),
    );
  }

  get broadcastVersion(): number | undefined {
    return this.broadcastState?.version;
  }

  handleChange(session: Session, previous: Session): void {
    if (getSendableState(session) !== getSendableState(previous)) {
      this.broadcastThrottle.requestRun();
    }
    this.requestReplies();
  }

  handleMessage(message: RelayMessage): void {
    if (message.type === 'joined' || message.type === 'resync') {
      this.waitingConnectionIds.add(message.from);
      this.requestReplies();
    }
  }

  stop(): void {
    if (this.broadcastState !== this.context.getSession().state) {
      this.sendBroadcast();
    }
    this.broadcastThrottle.stop();
    this.replyThrottle.stop();
  }

  /** Returns the cooldown. */
  private sendBroadcast(): number {
    const session = this.context.getSession();
    const state = getSendableState(session);
    const baseState = this.broadcastState;
    if (!state || session.lifecycle === 'replaced') {
      return 0;
    }
    const sendsChanges =
      baseState?.run.id === state.run.id &&
      state.run.laps.length > MAX_WHOLE_LAP_COUNT;
    const byteCount = this.sendMessage(
      sendsChanges
        ? {
            type: 'state',
            state: encodeStateChanges(state, baseState.run),
            baseVersion: baseState.version,
          }
        : { type: 'state', state: encodeState(state) },
    );
    this.broadcastState = state;
    this.areUnversionedGuestsBehind = sendsChanges;
    this.requestReplies();
    return clampCooldown(
      (byteCount * session.room.participantCount) / ROOM_BYTES_PER_MS,
    );
  }

  private countUnversionedRecipients(): number {
    return this.areUnversionedGuestsBehind
      ? this.context.getSession().room.unversionedCount
      : 0;
  }

  private requestReplies(): void {
    if (
      this.waitingConnectionIds.size + this.countUnversionedRecipients() >
      0
    ) {
      this.replyThrottle.requestRun();
    }
  }

  /** Sends the whole state to the guests that lack it. Returns the cooldown. */
  private sendReplies(): number {
    const state = getSendableState(this.context.getSession());
    if (!state) {
      return 0;
    }
    const connectionIds = [...this.waitingConnectionIds];
    const unversionedCount = this.countUnversionedRecipients();
    const recipientCount = connectionIds.length + unversionedCount;
    const audiences: StateMessage['to'][] =
      unversionedCount > 0 ? ['unversioned'] : [];
    while (connectionIds.length > 0) {
      audiences.push(connectionIds.splice(0, MAX_STATE_RECIPIENT_COUNT));
    }
    this.waitingConnectionIds.clear();
    this.areUnversionedGuestsBehind &&= unversionedCount === 0;

    const encodedState = encodeState(state);
    const [byteCount = 0] = audiences.map(to =>
      this.sendMessage({ type: 'state', state: encodedState, to }),
    );
    return clampCooldown(
      byteCount *
        Math.max(
          recipientCount / ROOM_BYTES_PER_MS,
          audiences.length / REPLY_BYTES_PER_MS,
        ),
    );
  }

  /** Returns the approximate size of the state in bytes. */
  private sendMessage(message: StateMessage): number {
    this.context.channel.send(message);
    return JSON.stringify(message.state).length;
  }
}
