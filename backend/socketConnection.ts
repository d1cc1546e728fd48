import type { Duplex } from 'node:stream';
import { WebSocket } from 'ws';
import { parseClientMessage } from '../protocol/clientMessages';
import { MAX_GUEST_FRAME_BYTES } from '../protocol/limits';
import { chargeMessage, createMessageBucket } from './limits/messageRate';
import type { Connection, Frame, Member } from './rooms/connection';
import type { Relay } from './rooms/relay';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_UNANSWERED_PING_COUNT = 2;
const CLOSE_POLICY_VIOLATION = 1008;
const TEXT_FRAME = { binary: false };

/** Connects one WebSocket to the relay and enforces the per-socket limits. */
export class SocketConnection implements Connection {
  member: Member | null = null;
  private readonly messageBucket = createMessageBucket();
  private unansweredPingCount = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly stream: Duplex,
    readonly address: string,
    private readonly relay: Relay,
  ) {}

  send(frame: Frame): void {
    if (this.checkBacklog()) {
      this.socket.send(frame, TEXT_FRAME);
    }
  }

  sendInFragments(head: Frame, tail: Frame): void {
    if (this.checkBacklog()) {
      this.stream.cork();
      this.socket.send(head, { fin: false, ...TEXT_FRAME });
      this.socket.send(tail, TEXT_FRAME);
      this.stream.uncork();
    }
  }

  close(): void {
    this.socket.close(CLOSE_POLICY_VIOLATION);
  }

  private get isHost(): boolean {
    return this.member?.participant.role === 'host';
  }

  /** Returns whether the buffer can take another frame. Disconnects a guest that has fallen behind. */
  private checkBacklog(): boolean {
    const hasCapacity = this.socket.bufferedAmount <= MAX_BUFFERED_BYTES;
    // A slow host only loses the frame: its guests cause the backlog, and they retry.
    if (!hasCapacity && !this.isHost) {
      this.socket.terminate();
    }
    return hasCapacity;
  }

  handleFrame(frame: Buffer): void {
    if (this.socket.readyState !== WebSocket.OPEN) {
      return;
    }
    if (frame.length > MAX_GUEST_FRAME_BYTES && !this.isHost) {
      this.relay.refuseConnection(this, 'frame-too-large');
      return;
    }
    const message = parseClientMessage(frame.toString());
    if (chargeMessage(this.messageBucket, this.member, message)) {
      this.relay.handleMessage(this, message);
    } else {
      this.relay.refuseConnection(this, 'rate-limited');
    }
  }

  /** ws answers each protocol ping, so pings count toward the message rate. */
  chargePing(): void {
    if (!this.messageBucket.tryRemoveTokens(1)) {
      this.socket.terminate();
    }
  }

  handlePong(): void {
    this.unansweredPingCount = 0;
  }

  checkLiveness(): void {
    if (this.unansweredPingCount >= MAX_UNANSWERED_PING_COUNT) {
      this.socket.terminate();
      return;
    }
    this.unansweredPingCount += 1;
    // Clients answer protocol pings but cannot observe them, so they also get a
    // heartbeat message. Corking writes both frames in one system call.
    this.stream.cork();
    this.socket.ping();
    this.relay.sendHeartbeat(this);
    this.stream.uncork();
  }
}
