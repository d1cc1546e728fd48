import type { Participant } from '../../protocol/relayMessages';
import type { RequestAllowance } from '../limits/requestRate';

/** A serialised message, in whichever form the transport writes fastest. */
export type Frame = string | Uint8Array;

/** One socket, as the room logic sees it. */
export interface Connection extends RequestAllowance {
  /** The key under which per-address limits count this socket. */
  readonly address: string;
  /** Set by a successful `join`. */
  member: Member | null;
  send(frame: Frame): void;
  /** Sends one message that is the concatenation of both parts. */
  sendInFragments(head: Frame, tail: Frame): void;
  close(): void;
}

export interface Member {
  /** The `from` and `to` of routed messages. */
  readonly connectionId: string;
  readonly clientId: string | undefined;
  readonly connection: Connection;
  readonly participant: Participant;
  /** With `hostTag`, the key of its room. */
  readonly code: string;
  readonly hostTag: string;
  /** Whether its `join` named a protocol version. */
  readonly isVersioned: boolean;
  readonly hostEpoch: number;
  /** For a host: forwarded pings that it has not answered yet. */
  unansweredCount: number;
}

/** The I/O that the room logic depends on. */
export interface RelayEnvironment {
  /** Unique to this process, so that clients can detect a restart. */
  relayId: string;
  publicUrl?: string;
  /** Monotonic. */
  getNowMs(): number;
  setTimer(callback: () => void, delayMs: number): () => void;
  /** Prepares a frame once for many recipients. */
  encodeBroadcast(text: string): Frame;
  /** One-way; the result is disclosed to guests. */
  hashSecret(secret: string): string;
}
