import {
  PROTOCOL_VERSION,
  type ClientMessage,
} from '../../../protocol/clientMessages';
import { HEARTBEAT_INTERVAL_MS } from '../../../protocol/limits';
import {
  parseRelayMessage,
  type RelayMessage,
} from '../../../protocol/relayMessages';
import type {
  ConnectionStatus,
  JoinRequest,
  RealtimeChannel,
  RelaySocket,
} from '../../types/realtime';
import type { Services } from '../../types/services';
import type { Cancel } from '../../types/time';
import { Emitter } from '../../primitives/emitter';
import { applyJitter } from '../../primitives/random';
import { RestartableTimer } from '../../primitives/restartableTimer';

const CONNECT_TIMEOUT_MS = 7000;
const SILENCE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const REPLY_TIMEOUT_MS = 4000;
const OFFLINE_DELAY_MS = 10_000;
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4000;

export type ChannelServices = Pick<
  Services,
  'openSocket' | 'scheduler' | 'timeSource' | 'visibility' | 'random'
>;

/** A RealtimeChannel over a socket that it replaces, with backoff, whenever it closes or falls silent. */
export class SocketChannel implements RealtimeChannel {
  private readonly messages = new Emitter<RelayMessage>();
  private readonly statuses = new Emitter<ConnectionStatus>();
  private readonly retryTimer: RestartableTimer;
  private readonly offlineTimer: RestartableTimer;
  private readonly watchdogTimer: RestartableTimer;
  private readonly unsubscribeVisibility: Cancel;
  private socket: RelaySocket | null = null;
  private status: ConnectionStatus = 'connecting';
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private hasRequestedJoin = false;
  private attemptStartMs = 0;
  private silenceDeadlineMs = 0;

  constructor(
    private readonly services: ChannelServices,
    private code: string,
  ) {
    const { scheduler, visibility } = services;
    this.retryTimer = new RestartableTimer(scheduler, () => this.openSocket());
    this.offlineTimer = new RestartableTimer(scheduler, () =>
      this.setStatus('offline'),
    );
    this.watchdogTimer = new RestartableTimer(scheduler, () =>
      this.checkSilence(),
    );
    this.unsubscribeVisibility = visibility.onChange(isForeground => {
      if (isForeground && this.retryTimer.isPending) {
        this.openSocket();
      }
    });
    this.openSocket();
  }

  join(request: JoinRequest): void {
    this.hasRequestedJoin = true;
    if (request.code === this.code) {
      this.send({ type: 'join', protocol: PROTOCOL_VERSION, ...request });
      return;
    }
    // A load balancer routes by the code in the socket's URL.
    this.code = request.code;
    this.openSocket();
    this.setStatus('connecting');
  }

  send(message: ClientMessage): void {
    if (this.status === 'live') {
      this.socket?.send(JSON.stringify(message));
    }
  }

  expectReply(): void {
    if (this.status === 'live') {
      this.startWatchdog(
        Math.min(REPLY_TIMEOUT_MS, this.silenceDeadlineMs - this.getNowMs()),
      );
    }
  }

  onMessage(listener: (message: RelayMessage) => void): Cancel {
    return this.messages.subscribe(listener);
  }

  onStatus(listener: (status: ConnectionStatus) => void): Cancel {
    return this.statuses.subscribe(listener);
  }

  leave(): void {
    if (this.hasRequestedJoin) {
      this.send({ type: 'leave' });
    }
    this.closeSocket();
    this.offlineTimer.stop();
    this.unsubscribeVisibility();
  }

  private openSocket(): void {
    this.closeSocket();
    this.attemptStartMs = this.getNowMs();
    this.startWatchdog(CONNECT_TIMEOUT_MS);
    this.socket = this.services.openSocket(this.code, {
      onOpen: () => {
        this.offlineTimer.stop();
        this.startWatchdog(SILENCE_TIMEOUT_MS);
        this.setStatus('live');
      },
      onFrame: frame => this.handleFrame(frame),
      onClose: () => this.handleLoss(),
    });
  }

  private closeSocket(): void {
    this.socket?.close();
    this.socket = null;
    this.retryTimer.stop();
    this.watchdogTimer.stop();
  }

  private handleFrame(frame: string): void {
    this.silenceDeadlineMs = this.getNowMs() + SILENCE_TIMEOUT_MS;
    const message = parseRelayMessage(frame);
    if (message) {
      this.messages.emit(message);
    }
  }

  private handleLoss(): void {
    this.closeSocket();
    // A socket that the relay accepts and then refuses must not reset the backoff.
    if (
      this.status === 'live' &&
      this.getNowMs() - this.attemptStartMs > MAX_RETRY_DELAY_MS
    ) {
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
    }
    this.retryTimer.start(
      applyJitter(this.services.random, this.retryDelayMs, 0.5),
    );
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);

    if (this.status === 'live') {
      this.offlineTimer.start(OFFLINE_DELAY_MS);
      this.setStatus('reconnecting');
    } else if (this.status === 'connecting') {
      this.setStatus('offline');
    }
  }

  private startWatchdog(timeoutMs: number): void {
    this.silenceDeadlineMs = this.getNowMs() + timeoutMs;
    this.watchdogTimer.start(timeoutMs);
  }

  private checkSilence(): void {
    const remainingMs = this.silenceDeadlineMs - this.getNowMs();
    if (remainingMs > 0) {
      this.watchdogTimer.start(remainingMs);
    } else {
      this.handleLoss();
    }
  }

  private setStatus(status: ConnectionStatus): void {
    this.status = status;
    this.statuses.emit(status);
  }

  private getNowMs(): number {
    return this.services.timeSource.readMonotonicMs();
  }
}
