import {
  PROTOCOL_VERSION,
  type ClientMessage,
  type JoinMessage,
  type Role,
} from '../../protocol/clientMessages';
import type { ErrorReason, RelayMessage } from '../../protocol/relayMessages';
import type { Connection, Member, RelayEnvironment } from './connection';
import type { Room } from './room';
import { RoomRegistry } from './roomRegistry';
import { routeMessage } from './routing';

/** Limits how many distinct codes one address can probe. */
export interface CodeLimiter {
  isBlocked(address: string, role: Role, code: string): boolean;
  /** Records a guest's unknown code or a host's new claim. */
  recordProbe(address: string, role: Role, code: string): void;
}

/** Admits connections to rooms and dispatches their messages. It performs no I/O itself. */
export class Relay {
  private readonly registry: RoomRegistry;
  private joinCount = 0;

  constructor(
    private readonly environment: RelayEnvironment,
    private readonly codeLimiter: CodeLimiter,
  ) {
    this.registry = new RoomRegistry(environment);
  }

  get codeCount(): number {
    return this.registry.codeCount;
  }

  /** `message` is null for a frame that failed to parse. */
  handleMessage(connection: Connection, message: ClientMessage | null): void {
    if (!message) {
      this.sendError(connection, 'malformed-message');
    } else if (message.type === 'join') {
      this.handleJoin(connection, message);
    } else if (message.type === 'heartbeat') {
      this.sendHeartbeat(connection, message.t0);
    } else if (message.type === 'leave') {
      this.removeConnection(connection);
    } else if (!connection.member) {
      this.sendError(connection, 'not-joined');
    } else if (!routeMessage(connection.member, message, this.environment)) {
      this.sendError(connection, 'not-allowed');
    }
  }

  sendHeartbeat(connection: Connection, t0?: number): void {
    const { relayId } = this.environment;
    this.sendMessage(connection, {
      type: 'heartbeat',
      relayId,
      relayTime: this.environment.getNowMs(),
      t0,
    });
  }

  refuseConnection(connection: Connection, reason: ErrorReason): void {
    this.sendError(connection, reason);
    this.removeConnection(connection);
    connection.close();
  }

  removeConnection(connection: Connection): void {
    const { member } = connection;
    if (!member) {
      return;
    }
    this.removeMember(member);
    if (member.room.memberCount === 0) {
      this.registry.deleteRoom(member.room);
    }
  }

  private handleJoin(connection: Connection, join: JoinMessage): void {
    const { member } = connection;
    if (member) {
      // Clients repeat a join until it is answered. The room and the role never change.
      if (
        member.room.code === join.code &&
        member.participant.role === join.role
      ) {
        this.answerJoin(member);
      } else {
        this.sendError(connection, 'already-joined');
      }
      return;
    }
    if ((join.protocol ?? PROTOCOL_VERSION) !== PROTOCOL_VERSION) {
      this.sendError(connection, 'unsupported-protocol');
      return;
    }

    const { address } = connection;
    const { code, role } = join;
    const claimedTag = role === 'host' ? this.deriveHostTag(join) : undefined;
    const hostTag = claimedTag ?? join.hostTag;
    const room = this.registry.findRoom(code, hostTag);

    if (this.codeLimiter.isBlocked(address, role, code)) {
      // A matching tag, or a member behind the same router, shows that this is not a guess.
      const isKnownRoom =
        room && (hostTag !== undefined || room.hasMemberAtAddress(address));
      if (!isKnownRoom) {
        this.sendError(connection, 'too-many-codes');
        return;
      }
    }
    if (room) {
      this.admitMember(connection, join, room);
      return;
    }
    this.codeLimiter.recordProbe(address, role, code);
    if (claimedTag) {
      this.admitMember(
        connection,
        join,
        this.registry.createRoom(code, claimedTag),
      );
    } else {
      this.sendError(connection, 'unknown-code');
    }
  }

  private deriveHostTag({ hostKey, deviceId }: JoinMessage): string {
    return this.environment.hashSecret(
      hostKey ? `key:${hostKey}` : `device:${deviceId}`,
    );
  }

  private admitMember(
    connection: Connection,
    join: JoinMessage,
    room: Room,
  ): void {
    const { deviceId, displayName, role, clientId } = join;
    const replacedMember =
      role === 'host'
        ? room.host
        : clientId && room.guestsByClientId.get(clientId);
    if (replacedMember) {
      this.removeMember(replacedMember);
      this.refuseConnection(replacedMember.connection, 'replaced');
    }

    this.joinCount += 1;
    const connectionId = this.joinCount.toString(36);
    const joinedAt = Math.round(this.environment.getNowMs());
    connection.member = {
      connectionId,
      clientId,
      connection,
      room,
      participant: { deviceId, displayName, role, joinedAt },
      unansweredCount: 0,
    };
    room.addMember(connection.member);
    this.answerJoin(connection.member);
  }

  private answerJoin(member: Member): void {
    const { connection, connectionId, room } = member;
    const { role } = member.participant;
    if (role === 'host' && !room.acceptsNewGuests) {
      // The host keeps this room, so that its own guests can rejoin by tag.
      this.sendError(connection, 'code-taken');
      return;
    }
    room.sendPresence(member);
    if (role === 'guest') {
      room.sendToHost({ type: 'joined', from: connectionId });
    }
  }

  private removeMember(member: Member): void {
    member.connection.member = null;
    member.room.removeMember(member);
    member.room.sendToHost({ type: 'leave', from: member.connectionId });
  }

  private sendError(connection: Connection, reason: ErrorReason): void {
    this.sendMessage(connection, { type: 'error', reason });
  }

  private sendMessage(connection: Connection, message: RelayMessage): void {
    connection.send(JSON.stringify(message));
  }
}
