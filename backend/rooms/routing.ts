import type {
  ClientMessage,
  StateMessage,
} from '../../protocol/clientMessages';
import { tryChargeRequest } from '../limits/requestRate';
import type { Member, RelayEnvironment } from './connection';
import type { Room } from './room';

/** Asks the host for its state on behalf of `guest`. */
export function requestState(
  room: Room,
  guest: Member,
  type: 'joined' | 'resync',
  nowMs: number,
): void {
  if (room.host && tryChargeRequest(guest.connection, 'stateRefillMs', nowMs)) {
    room.sendToHost({ type, from: guest.connectionId });
  }
}

function forwardPing(
  room: Room,
  guest: Member,
  t0: number,
  nowMs: number,
): void {
  if (room.host && tryChargeRequest(guest.connection, 'pongRefillMs', nowMs)) {
    room.host.unansweredCount += 1;
    room.sendToHost({
      type: 'ping',
      t0,
      from: guest.connectionId,
      relayPingTime: nowMs,
    });
  }
}

function routeGuestMessage(
  room: Room,
  guest: Member,
  message: ClientMessage,
  environment: RelayEnvironment,
): boolean {
  const { participant, connectionId: from } = guest;
  switch (message.type) {
    case 'ping':
      forwardPing(room, guest, message.t0, environment.getNowMs());
      return true;
    case 'control':
      room.sendToHost({
        type: 'control',
        event: { ...message.event, byDeviceId: participant.deviceId },
        author: {
          id: participant.participantId,
          displayName: participant.displayName,
        },
        from,
      });
      return true;
    case 'resync':
      requestState(room, guest, 'resync', environment.getNowMs());
      return true;
    default:
      return false;
  }
}

function routeState(
  room: Room,
  { state, baseVersion, to }: StateMessage,
): void {
  if (baseVersion !== undefined) {
    room.sendToGuestsByProtocol({ type: 'state', state, baseVersion }, true);
  } else if (to === 'unversioned') {
    room.sendToGuestsByProtocol({ type: 'state', state }, false);
  } else {
    room.sendToGuests({ type: 'state', state }, to);
  }
}

function routeHostMessage(
  room: Room,
  message: ClientMessage,
  environment: RelayEnvironment,
): boolean {
  switch (message.type) {
    case 'state':
      routeState(room, message);
      return true;
    case 'pong':
      room.sendToGuests(
        // The spread goes last: on Node 20, adding properties after one allocates in the old generation.
        {
          relayId: environment.relayId,
          relayPongTime: environment.getNowMs(),
          ...message,
        },
        message.to === undefined ? undefined : [message.to],
      );
      return true;

    default:
      return false;
  }
}

/** Returns false when the sender's role may not send `message`. */
export function routeMessage(
  room: Room,
  sender: Member,
  message: ClientMessage,
  environment: RelayEnvironment,
): boolean {
  return sender.participant.role === 'host'
    ? routeHostMessage(room, message, environment)
    : routeGuestMessage(room, sender, message, environment);
}
