import { MAX_PRESENCE_LIST_LENGTH } from '../../protocol/limits';
import type {
  Participant,
  RelayMessage,
  RelayMessageOf,
} from '../../protocol/relayMessages';
import type { Frame, Member, RelayEnvironment } from './connection';

/** Larger rooms batch presence for longer, which keeps joining roughly linear. */
const PRESENCE_DELAY_PER_MEMBER_MS = 10;
const MAX_PRESENCE_DELAY_MS = 2000;

/** The sockets of one session. It holds no timer state. */
export class Room {
  host: Member | null = null;
  /** While false, only `hostTag` leads here. */
  acceptsNewGuests = false;
  /** Keyed by connection id, in join order. */
  readonly guests = new Map<string, Member>();
  readonly guestsByClientId = new Map<string, Member>();
  private unversionedCount = 0;
  private listFragment: Frame | null = null;
  private isListUnannounced = false;
  private cancelPresenceUpdate: (() => void) | null = null;

  constructor(
    readonly code: string,
    readonly hostTag: string,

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
      this.unversionedCount += member.isVersioned ? 0 : 1;
      if (member.clientId) {
        this.guestsByClientId.set(member.clientId, member);
      }
    }
    if (member === this.host || this.memberCount <= MAX_PRESENCE_LIST_LENGTH) {
      this.invalidateList();
    }
    if (this.memberCount > 1) {
      this.schedulePresenceUpdate();
    }
  }

  removeMember(member: Member): void {
    if (this.listParticipants().includes(member.participant)) {
      this.invalidateList();
    }
    if (member === this.host) {
      this.host = null;
    } else {
      this.guests.delete(member.connectionId);
      this.unversionedCount -= member.isVersioned ? 0 : 1;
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

  renameMember({ participant }: Member, displayName: string): void {
    participant.displayName = displayName;
    if (this.listParticipants().includes(participant)) {
      this.invalidateList();
      this.schedulePresenceUpdate();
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
    this.host?.connection.send(JSON.stringify(message));
  }

  /** Sends to every guest when `connectionIds` is undefined. */
  sendToGuests(message: RelayMessage, connectionIds?: readonly string[]): void {
    const text = JSON.stringify(message);
    const frame =
      connectionIds?.length === 1
        ? text
        : this.environment.encodeBroadcast(text);
    const recipients = connectionIds
      ? [...new Set(connectionIds)].map(connectionId =>
          this.guests.get(connectionId),
        )
      : this.guests.values();
    for (const guest of recipients) {
      guest?.connection.send(frame);
    }
  }

  sendToGuestsByProtocol(message: RelayMessage, isVersioned: boolean): void {
    const frame = this.environment.encodeBroadcast(JSON.stringify(message));
    for (const guest of this.guests.values()) {
      if (guest.isVersioned === isVersioned) {
        guest.connection.send(frame);
      }
    }
  }

  /** Answers a joiner. The list is encoded once and sent as a fragment, because most joiners get the same one. */
  sendPresence({ connection, participant }: Member): void {
    const { publicUrl, encodeBroadcast } = this.environment;
    this.listFragment ??= encodeBroadcast(
      `,"participants":${JSON.stringify(this.listParticipants())}}`,
    );
    const summary = JSON.stringify({
      publicUrl,
      participantId: participant.participantId,
      ...this.createPresenceSummary(),
    });
    connection.sendInFragments(summary.slice(0, -1), this.listFragment);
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
    const hasList =
      this.isListUnannounced || this.memberCount <= MAX_PRESENCE_LIST_LENGTH;
    const update = {
      ...this.createPresenceSummary(),
      participants: hasList ? this.listParticipants() : undefined,
    };
    this.cancelPresenceUpdate = null;
    this.isListUnannounced = false;
    this.sendToHost(update);
    this.sendToGuests(update);
  }

  private createPresenceSummary(): RelayMessageOf<'presence'> {
    return {
      type: 'presence',
      count: this.memberCount,
      unversionedCount: this.unversionedCount,
      hostTag: this.hostTag,
      hostConnected: this.host !== null,
      acceptsNewGuests: this.acceptsNewGuests,
    };
  }

  private listParticipants(): Participant[] {
    const participants: Participant[] = [];
    for (const member of this.iterateMembers()) {
      if (participants.push(member.participant) === MAX_PRESENCE_LIST_LENGTH) {
        break;
      }
    }
    return participants;
  }

  private invalidateList(): void {
    this.listFragment = null;
    this.isListUnannounced = true;
  }

  private *iterateMembers(): Generator<Member> {
    if (this.host) {
      yield this.host;
    }
    yield* this.guests.values();
  }
}
