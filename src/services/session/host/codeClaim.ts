import type { RelayMessage } from '../../../../protocol/relayMessages';
import type { JoinRequest, RealtimeChannel } from '../../../types/realtime';
import type { ShareStatus } from '../../../types/session';
import type { Scheduler } from '../../../types/time';
import { RestartableTimer } from '../../../primitives/restartableTimer';
import { isCodeClaimed } from '../../../session/sessionRules';

const JOIN_RETRY_DELAY_MS = 3000;

export interface CodeClaimDelegate {
  createJoinRequest(): JoinRequest;
  /** The code is in use and has never been shown, so it must be replaced. */
  onCollision(): void;
  /** The host entered its room, for the first time or after a reconnect. */
  onRoomEntered(): void;
}

/** Claims the session's code at the first Share and reclaims it after each reconnect. */
export class CodeClaim {
  status: ShareStatus;
  isInRoom = false;
  private readonly retryTimer: RestartableTimer;

  constructor(
    private readonly channel: RealtimeChannel,
    scheduler: Scheduler,
    isShared: boolean,
    private readonly delegate: CodeClaimDelegate,
  ) {
    this.status = isShared ? 'shared' : 'private';
    this.retryTimer = new RestartableTimer(scheduler, () => this.sendJoin());
    channel.onMessage(message => this.handleMessage(message));
    channel.onStatus(status => {
      this.isInRoom = false;
      if (status === 'live' && this.status !== 'private') {
        this.sendJoin();
      }
    });
  }

  get isClaimed(): boolean {
    return isCodeClaimed(this.status);
  }

  start(): void {
    if (this.status === 'private') {
      this.status = 'claiming';
      this.sendJoin();
    }
  }

  stop(): void {
    this.retryTimer.stop();
  }

  private sendJoin(): void {
    this.retryTimer.start(JOIN_RETRY_DELAY_MS);
    this.channel.join(this.delegate.createJoinRequest());
  }

  private handleMessage(message: RelayMessage): void {
    if (message.type === 'presence') {
      this.enterRoom(message.acceptsNewGuests ? 'shared' : 'contested');
    } else if (message.type === 'error' && message.reason === 'code-taken') {
      if (this.isClaimed) {
        this.enterRoom('contested');
      } else {
        this.delegate.onCollision();
        this.sendJoin();
      }
    }
  }

  private enterRoom(status: ShareStatus): void {
    this.status = status;
    this.retryTimer.stop();
    if (!this.isInRoom) {
      this.isInRoom = true;
      this.delegate.onRoomEntered();
    }
  }
}
