import { MAX_PRESENCE_LIST_LENGTH } from '../../protocol/limits';
import type {
  Participant,
  RelayMessage,
  RelayMessageOf,
} from '../../protocol/relayMessages';
import type { Member, RelayEnvironment } from './connection';

/** Larger rooms batch presence for longer, which keeps joining roughly linear. */
const PRESENCE_DELAY_PER_MEMBER_MS = 10;
const MAX_PRESENCE_DELAY_MS = 2000;

/** The sockets of one session. It holds no timer state. */
export class Room {
  host: Member | null = null;
  /** Keyed by connection id, in join order. */
  readonly guests = new Map<string, Member>();
  readonly guestsByClientId = new Map<string, Member>();
  private announcedParticipants: Participant[] = [];
  private cancelPresenceUpdate: (() => void) | null = null;

  constructor(
    readonly code: string,
    readonly hostTag: string,
    public acceptsNewcomers: boolean,
    private readonly environment: RelayEnvironment,
  ) {}

  get memberCount(): number {
    return this.guests.size + (this.host ? 1 : 0);
  }

  addMember(member: Member): void {
    if (member.participant.role === 'host') {
      this.host = member;
    } else {
      this.guests.set(member.connectionId, member);
      if (member.clientId) {
        this.guestsByClientId.set(member.clientId, member);
      }
    }
    if (this.memberCount > 1) {
      this.schedulePresenceUpdate();
    }
  }

  removeMember(member: Member): void {
    if (member === this.host) {
      this.host = null;
    } else {
      this.guests.delete(member.connectionId);
      if (member.clientId) {
        this.guestsByClientId.delete(member.clientId);
      }
    }
    if (this.memberCount > 0) {
      this.schedulePresenceUpdate();
    } else {
      this.cancelPresenceUpdate?.();
      this.cancelPresenceUpdate = null;
    }
  }

  hasMemberAtAddress(address: string): boolean {
    for (const member of this.iterateMembers()) {
      if (member.connection.address === address) {
        return true;
      }
    }
    return false;
  }

  sendToHost(message: RelayMessage): void {
    this.host?.connection.send(this.environment.encodeMessage(message));
  }

  /** Sends to every guest when `connectionIds` is undefined. */
  sendToGuests(message: RelayMessage, connectionIds?: readonly string[]): void {
    const frame = this.environment.encodeMessage(message);
    const recipients = connectionIds
      ? [...new Set(connectionIds)].map(connectionId =>
          this.guests.get(connectionId),
        )
      : this.guests.values();
    for (const guest of recipients) {
      guest?.connection.send(frame);
    }
  }

  createPresence(): RelayMessageOf<'presence'> & {
    participants: Participant[];
  } {
    const participants: Participant[] = [];
    for (const member of this.iterateMembers()) {
      if (participants.length === MAX_PRESENCE_LIST_LENGTH) {
        break;
      }
      participants.push(member.participant);
    }
    return {
      type: 'presence',
      participants,
      count: this.memberCount,
      hostTag: this.hostTag,
      hostConnected: this.host !== null,
      acceptsNewcomers: this.acceptsNewcomers,
    };
  }

  schedulePresenceUpdate(): void {
    this.cancelPresenceUpdate ??= this.environment.setTimer(
      () => this.sendPresenceUpdate(),
      Math.min(
        this.memberCount * PRESENCE_DELAY_PER_MEMBER_MS,
        MAX_PRESENCE_DELAY_MS,
      ),
    );
  }

  private sendPresenceUpdate(): void {
    this.cancelPresenceUpdate = null;
    const { participants, ...summary } = this.createPresence();
    const isListUnchanged =
      participants.length === this.announcedParticipants.length &&
      participants.every(
        (participant, index) =>
          participant === this.announcedParticipants[index],
      );
    this.announcedParticipants = participants;

    const canOmitList =
      isListUnchanged && participants.length === MAX_PRESENCE_LIST_LENGTH;
    const update = canOmitList ? summary : { ...summary, participants };
    this.sendToHost(update);
    this.sendToGuests(update);
  }

  private *iterateMembers(): Generator<Member> {
    if (this.host) {
      yield this.host;
    }
    yield* this.guests.values();
  }
}
