import {
  PROTOCOL_VERSION,
  type ClientMessage,
  type JoinMessage,
  type Role,
} from '../../protocol/clientMessages';
import type { ErrorReason, RelayMessage } from '../../protocol/relayMessages';
import { HOST_PARTICIPANT_ID } from '../../protocol/run';
import type { Connection, Member, RelayEnvironment } from './connection';
import type { Room } from './room';
import { RoomRegistry } from './roomRegistry';
import { requestState, routeMessage } from './routing';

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
    } else {
      this.handleMemberMessage(connection, message);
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
    const room = this.findMemberRoom(member);
    if (member && room) {
      this.removeMember(room, member);
      if (room.memberCount === 0) {
        this.registry.deleteRoom(room);
      }
    }
  }

  private findMemberRoom(member: Member | null): Room | undefined {
    return member
      ? this.registry.findRoom(member.code, member.hostTag)
      : undefined;
  }

  private handleMemberMessage(
    connection: Connection,
    message: ClientMessage,
  ): void {
    const { member } = connection;
    const room = this.findMemberRoom(member);
    if (!member || !room) {
      this.sendError(connection, 'not-joined');
    } else if (message.type === 'rename') {
      room.renameMember(member, message.displayName);
    } else if (!routeMessage(room, member, message, this.environment)) {
      this.sendError(connection, 'not-allowed');
    }
  }

  private handleJoin(connection: Connection, join: JoinMessage): void {
    const { member } = connection;
    const room = this.findMemberRoom(member);
    if (member && room) {
      // Clients repeat a join until it succeeds. The room and the role never change.
      if (member.code === join.code && member.participant.role === join.role) {
        this.answerJoin(room, member);
      } else {
        this.sendError(connection, 'already-joined');
      }
    } else if ((join.protocol ?? PROTOCOL_VERSION) !== PROTOCOL_VERSION) {
      this.sendError(connection, 'unsupported-protocol');
    } else if (join.role === 'host') {
      this.admitHost(connection, join);
    } else {
      this.admitGuest(connection, join);
    }
  }

  private admitHost(connection: Connection, join: JoinMessage): void {
    const hostTag = this.deriveHostTag(join);
    const room =
      this.registry.findRoom(join.code, hostTag) ??
      this.registry.createRoom(join.code, hostTag);
    if (room.host && room.host.hostEpoch > (join.hostEpoch ?? 0)) {
      this.refuseConnection(connection, 'replaced');
    } else {
      this.admitMember(connection, join, room);
    }
  }

  private admitGuest(connection: Connection, join: JoinMessage): void {
    const { address } = connection;
    const { code, hostTag } = join;
    const room = this.registry.findRoom(code, hostTag);
    // A tag, or a member behind the same router, shows that this is not a guess.
    const isGuess = hostTag === undefined;
    if (
      isGuess &&
      this.codeLimiter.isBlocked(address, 'guest', code) &&
      !room?.hasMemberAtAddress(address)
    ) {
      this.sendError(connection, 'too-many-codes');
    } else if (room) {
      this.admitMember(connection, join, room);
    } else {
      if (isGuess) {
        this.codeLimiter.recordProbe(address, 'guest', code);
      }
      this.sendError(connection, 'unknown-code');
    }
  }

  /** Opens `room` to new guests. Returns the reason if that fails. Past the limit, the reason reveals nothing about the code. */
  private claimCode(room: Room, address: string): ErrorReason | null {
    if (room.acceptsNewGuests) {
      return null;
    }
    if (this.codeLimiter.isBlocked(address, 'host', room.code)) {
      return 'too-many-codes';
    }
    this.codeLimiter.recordProbe(address, 'host', room.code);
    room.acceptsNewGuests = !this.registry.findRoom(room.code);
    return room.acceptsNewGuests ? null : 'code-taken';
  }

  private deriveHostTag({ hostKey, deviceId }: JoinMessage): string {
    return this.environment.hashSecret(
      hostKey ? `key:${hostKey}` : `device:${deviceId}`,
    );
  }

  /** Without a secret there is nothing to prove, so the id lasts only as long as the connection. */
  private deriveParticipantId(
    { role, code, deviceSecret }: JoinMessage,
    connectionId: string,
  ): string {
    if (role === 'host') {
      return HOST_PARTICIPANT_ID;
    }
    const { hashSecret, relayId } = this.environment;
    return hashSecret(
      deviceSecret
        ? `guest:${code}:${deviceSecret}`
        : `connection:${relayId}:${connectionId}`,
    );
  }

  private admitMember(
    connection: Connection,
    join: JoinMessage,
    room: Room,
  ): void {
    const { deviceId, displayName, role, clientId, hostEpoch = 0 } = join;

    const replacedMember =
      role === 'host'
        ? room.host
        : clientId && room.guestsByClientId.get(clientId);
    if (replacedMember) {
      this.removeMember(room, replacedMember);
      this.refuseConnection(replacedMember.connection, 'replaced');
    }

    this.joinCount += 1;
    const connectionId = this.joinCount.toString(36);
    const joinedAt = Math.round(this.environment.getNowMs());
    connection.member = {
      connectionId,
      clientId,
      connection,
      code: room.code,
      hostTag: room.hostTag,
      participant: {
        participantId: this.deriveParticipantId(join, connectionId),
        deviceId,
        displayName,
        role,
        joinedAt,
      },
      isVersioned: join.protocol !== undefined,
      hostEpoch,
      unansweredCount: 0,
    };
    room.addMember(connection.member);
    this.answerJoin(room, connection.member);
  }

  private answerJoin(room: Room, member: Member): void {
    const { connection, participant } = member;
    if (participant.role === 'guest') {
      room.sendPresence(member);
      requestState(room, member, 'joined', this.environment.getNowMs());
      return;
    }
    // A host whose claim fails keeps its room, so that its own guests can rejoin by tag.
    const claimError = this.claimCode(room, connection.address);
    if (claimError) {
      this.sendError(connection, claimError);
    }
    if (!claimError || room.guests.size > 0) {
      room.sendPresence(member);
    }
  }

  private removeMember(room: Room, member: Member): void {
    member.connection.member = null;
    room.removeMember(member);
    room.sendToHost({ type: 'leave', from: member.connectionId });
  }

  private sendError(connection: Connection, reason: ErrorReason): void {
    this.sendMessage(connection, { type: 'error', reason });
  }

  private sendMessage(connection: Connection, message: RelayMessage): void {
    connection.send(JSON.stringify(message));
  }
}
