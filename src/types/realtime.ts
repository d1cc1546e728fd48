import type { ClientMessage, JoinMessage } from '../../protocol/clientMessages';
import type { RelayMessage } from '../../protocol/relayMessages';
import type { Cancel } from './time';

/** `connecting` lasts until the first attempt succeeds or fails. */
export type ConnectionStatus =
  'connecting' | 'live' | 'reconnecting' | 'offline';

export type JoinRequest = Omit<JoinMessage, 'type' | 'protocol'>;

/** One session's connection to the relay. It reconnects until `leave`. */
export interface RealtimeChannel {
  /** Must be repeated each time the status becomes `live`. */
  join(request: JoinRequest): void;
  /** Drops `message` unless the status is `live`. */
  send(message: ClientMessage): void;
  /** Shortens the wait for the next message, after which the socket is replaced. */
  expectReply(): void;
  onMessage(listener: (message: RelayMessage) => void): Cancel;
  onStatus(listener: (status: ConnectionStatus) => void): Cancel;
  leave(): void;
}

export interface SocketHandlers {
  onOpen(): void;
  onFrame(frame: string): void;
  /** Also called when the connection attempt fails. */
  onClose(): void;
}

export interface RelaySocket {
  send(frame: string): void;
  /** No handler is called after `close`. */
  close(): void;
}

/** Starts one connection attempt. Never calls a handler synchronously. */
export type OpenSocket = (
  code: string,
  handlers: SocketHandlers,
) => RelaySocket;
