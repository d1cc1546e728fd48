import type { ClientMessage } from '../../protocol/clientMessages';
import type { RelayMessage } from '../../protocol/relayMessages';
import type { Member, RelayEnvironment } from './connection';
import type { Room } from './room';

function forwardRequest(room: Room, message: RelayMessage): void {
  if (room.host) {
    room.host.unansweredCount += 1;
    room.sendToHost(message);
  }
}

function routeGuestMessage(
  guest: Member,
  message: ClientMessage,
  environment: RelayEnvironment,
): boolean {
  const { room, participant, connectionId: from } = guest;
  switch (message.type) {
    case 'ping':
      forwardRequest(room, {
        type: 'ping',
        t0: message.t0,
        from,
        relayPingTime: environment.getNowMs(),
      });
      return true;
    case 'control':
      forwardRequest(room, {
        type: 'control',
        event: { ...message.event, byDeviceId: participant.deviceId },
        displayName: participant.displayName,
        from,
      });
      return true;
    case 'resync':
      room.sendToHost({ type: 'resync', from });
      return true;
    default:
      return false;
  }
}

function routeHostMessage(
  { room }: Member,
  message: ClientMessage,
  environment: RelayEnvironment,
): boolean {
  switch (message.type) {
    case 'state':
      room.sendToGuests({ type: 'state', state: message.state }, message.to);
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
    case 'ack':
      room.sendToGuests(message, [message.to]);
      return true;
    default:
      return false;
  }
}

/** Returns false when the sender's role may not send `message`. */
export function routeMessage(
  sender: Member,
  message: ClientMessage,
  environment: RelayEnvironment,
): boolean {
  return sender.participant.role === 'host'
    ? routeHostMessage(sender, message, environment)
    : routeGuestMessage(sender, message, environment);
}
