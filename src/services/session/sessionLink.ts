import type { SessionState } from '../../../protocol/sessionState';
import { getHostMsAtElapsed } from '../../timer/elapsed';
import { getTotalMs } from '../../timer/phases';
import type { ConnectionStatus, RealtimeChannel } from '../../types/realtime';
import type { SessionSnapshot } from '../../types/session';
import { CreditVerifier } from '../clock/creditVerifier';
import { DeviceClock } from '../clock/deviceClock';
import type { HostClock } from '../clock/hostClock';
import type { SessionContext } from './sessionContext';

type RoleSnapshot = Pick<
  SessionSnapshot,
  | 'id'
  | 'role'
  | 'state'
  | 'unconfirmedLapTotals'
  | 'hostStatus'
  | 'shareStatus'
>;

/** The last instant before the finish, or null if there is none. */
function getPreFinishHostMs(state: SessionState): number | null {
  const totalMs = getTotalMs(state);
  return Number.isFinite(totalMs)
    ? getHostMsAtElapsed(state, totalMs) - 1
    : null;
}

/** What host and guest have in common: the channel, the verified device clock and presence. */
export class SessionLink {
  readonly channel: RealtimeChannel;
  readonly clock: DeviceClock;
  readonly verifier: CreditVerifier;
  status: ConnectionStatus = 'connecting';
  isClosed = false;
  private participantCount = 1;
  private linkOrigin: string;

  constructor(
    private readonly context: SessionContext,
    code: string,
    clockSkewMs: number,
  ) {
    this.linkOrigin = context.serverOrigin;
    this.clock = new DeviceClock(context, clockSkewMs);
    this.channel = context.openChannel(code);
    this.channel.onStatus(status => {
      this.status = status;
    });
    this.channel.onMessage(message => {
      if (message.type === 'presence') {
        this.participantCount = message.count;
        this.linkOrigin = message.publicUrl ?? this.linkOrigin;
      }
    });
    this.verifier = new CreditVerifier(this.clock, this.channel);
  }

  publishSnapshot(
    roleSnapshot: RoleSnapshot,
    hostClock: HostClock,
    frozenAtHostMs: number | null,
  ): void {
    const isClockVerified = this.verifier.isVerified();
    const limitHostMs =
      frozenAtHostMs ??
      (isClockVerified ? null : getPreFinishHostMs(roleSnapshot.state));
    this.context.listener.onSnapshot({
      ...roleSnapshot,
      timeBase: {
        ...hostClock.createTimeBase(),
        limitHostMs,
        countsSleep: this.context.timeSource.countsSleep,
      },
      isClockVerified,
      connection: this.status,
      participantCount: this.participantCount,
      linkOrigin: this.linkOrigin,
    });
  }

  close(): void {
    this.isClosed = true;
    this.status = 'offline';
    this.channel.leave();
    this.clock.stop();
  }
}
