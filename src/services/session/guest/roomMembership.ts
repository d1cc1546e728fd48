import type {
  ErrorReason,
  RelayMessage,
} from '../../../../protocol/relayMessages';
import type { HostStatus } from '../../../types/session';
import { Emitter } from '../../../primitives/emitter';
import { applyJitter } from '../../../primitives/random';
import { RestartableTimer } from '../../../primitives/restartableTimer';
import type { SessionContext } from '../sessionContext';
import type { SessionLink } from '../sessionLink';

const JOIN_RETRY_DELAY_MS = 1000;
const HOST_TIMEOUT_MS = 5 * 60 * 1000;

/** Keeps a guest in its room across reconnects and tracks whether the host is there. */
export class RoomMembership {
  readonly changes = new Emitter();
  hostTag: string | undefined;
  isHostReachable = false;
  /** The relay's reason for refusing the latest `join`. */
  joinError: ErrorReason | null = null;
  /** Device time at which the session ends unless the host returns. */
  endDeviceMs: number | null = null;
  private readonly retryTimer: RestartableTimer;
  private readonly endTimer: RestartableTimer;

  constructor(
    private readonly context: SessionContext,
    private readonly link: SessionLink,
    private readonly code: string,
  ) {
    this.retryTimer = new RestartableTimer(context.scheduler, () =>
      this.sendJoin(),
    );
    this.endTimer = new RestartableTimer(context.scheduler, () =>
      this.reportChange(),
    );
    link.channel.onMessage(message => this.handleMessage(message));
    link.channel.onStatus(status => {
      this.isHostReachable = false;
      this.retryTimer.stop();
      if (status === 'live') {
        this.sendJoin();
      }
      this.reportChange();
    });
    link.clock.steps.subscribe(() => this.reportChange());
    link.verifier.settlements.subscribe(() => this.reportChange());
  }

  getHostStatus(): HostStatus {
    if (this.endDeviceMs === null) {
      return 'connected';
    }
    const hasEnded =
      this.link.clock.getNowMs() >= this.endDeviceMs &&
      this.link.verifier.isVerified();
    return hasEnded ? 'ended' : 'disconnected';
  }

  stop(): void {
    this.retryTimer.stop();
    this.endTimer.stop();
  }

  private sendJoin(): void {
    const { profile, random } = this.context;
    this.retryTimer.start(applyJitter(random, JOIN_RETRY_DELAY_MS, 0.3));
    this.link.channel.join({
      ...profile,
      role: 'guest',
      code: this.code,
      hostTag: this.hostTag,
    });
  }

  private handleMessage(message: RelayMessage): void {
    if (message.type === 'presence') {
      this.retryTimer.stop();
      this.hostTag = message.hostTag;
      this.joinError = null;
      this.setHostConnected(message.hostConnected);
      this.reportChange();
    } else if (message.type === 'error' && this.retryTimer.isPending) {
      this.joinError = message.reason;
      if (message.reason === 'unknown-code') {
        this.setHostConnected(false);
      }
      this.reportChange();
    }
  }

  private setHostConnected(isConnected: boolean): void {
    this.isHostReachable = isConnected;
    this.endDeviceMs = isConnected
      ? null
      : (this.endDeviceMs ?? this.link.clock.getNowMs() + HOST_TIMEOUT_MS);
  }

  private reportChange(): void {
    const remainingMs =
      this.endDeviceMs === null
        ? 0
        : this.endDeviceMs - this.link.clock.getNowMs();
    if (remainingMs > 0) {
      this.endTimer.start(remainingMs);
    } else {
      this.endTimer.stop();
    }
    this.changes.emit();
  }
}
