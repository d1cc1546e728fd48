import type { RelayMessage } from '../../../../protocol/relayMessages';
import type { SessionState } from '../../../../protocol/sessionState';
import type { OffsetEstimate } from '../../../timer/clock/offsetEstimate';
import { compareRevisions, type Revision } from '../../../timer/run';
import type { Session, TimerAction } from '../../../types/session';
import { RestartableTimer } from '../../../primitives/restartableTimer';
import { ClockSync } from '../../clock/clockSync';
import { HostClock } from '../../clock/hostClock';
import type { SessionContext } from '../sessionContext';
import { SessionLink } from '../sessionLink';
import { JoinMonitor } from './joinMonitor';
import { RoomMembership } from './roomMembership';
import { StateReplica } from './stateReplica';

/** Longer than the host's longest broadcast cooldown, so that only a lost state is requested. */
const RESYNC_DELAY_MS = 2500;
const BURST_INTERVAL_MS = 30_000;

/** Follows a host's state and clock. It publishes nothing until it has both. */
export class GuestSession implements Session {
  private readonly link: SessionLink;
  private readonly membership: RoomMembership;
  private readonly joinMonitor: JoinMonitor;
  private readonly clockSync: ClockSync;
  private readonly resyncTimer: RestartableTimer;
  private hostState: SessionState | null = null;
  private hostClock: HostClock | null = null;
  private replica: StateReplica | null = null;
  /** The newest revision that a pong or an ack has named. */
  private announcedRevision: Revision = { epoch: 0, version: 0 };

  constructor(
    private readonly context: SessionContext,
    private readonly code: string,
  ) {
    this.joinMonitor = new JoinMonitor(context.scheduler, status =>
      context.listener.onJoinProgress({ status }),
    );
    this.link = new SessionLink(context, code, 0);
    const { channel, clock, verifier } = this.link;
    this.clockSync = new ClockSync({
      scheduler: context.scheduler,
      random: context.random,
      burstIntervalMs: BURST_INTERVAL_MS,
      getDeviceNowMs: () => clock.getNowMs(),
      sendPing: t0 => channel.send({ type: 'ping', t0 }),
      onEstimate: estimate => this.handleEstimate(estimate),
    });
    verifier.settlements.subscribe(() => this.clockSync.reset());
    this.resyncTimer = new RestartableTimer(context.scheduler, () =>
      this.requestMissingState(),
    );
    this.membership = new RoomMembership(context, this.link, code);
    this.membership.changes.subscribe(() => this.handleMembershipChange());
    channel.onMessage(message => this.handleMessage(message));
  }

  sendControl(action: TimerAction, tapMonotonicMs: number): void {
    this.link.verifier.runWhenVerified(() =>
      this.replica?.addTap(action, tapMonotonicMs),
    );
  }

  getSyncBoundMs(): number | null {
    const isSynced =
      this.clockSync.hasFullBurst && this.link.clock.unsettledCreditMs === 0;
    return this.hostClock && isSynced ? this.hostClock.getErrorBoundMs() : null;
  }

  close(): void {
    this.link.close();
    this.joinMonitor.stop();
    this.membership.stop();
    this.clockSync.stop();
    this.resyncTimer.stop();
    this.replica?.outbox.stop();
  }

  leave(): void {
    this.close();
    this.replica?.discardPendingLaps();
  }

  private handleMembershipChange(): void {
    const canSync =
      this.membership.isHostReachable && this.link.verifier.isVerified();
    if (!canSync) {
      this.clockSync.stop();
    } else if (!this.clockSync.isStarted) {
      this.clockSync.start();
      this.replica?.outbox.restartSending();
    }
    if (!this.replica) {
      this.joinMonitor.reportProgress(
        this.link.status,
        this.membership.joinError,
      );
    }
    this.publishSnapshot();
  }

  private handleMessage(message: RelayMessage): void {
    if (message.type === 'state') {
      this.handleState(message.state);
    } else if (message.type === 'ack') {
      this.replica?.outbox.handleAck(message);
      this.noteRevision(message);
    } else if (message.type === 'pong' && this.link.verifier.isVerified()) {
      this.clockSync.handlePong(message);
      this.noteRevision(message);
    }
  }

  private handleState(state: SessionState): void {
    const previousState = this.hostState;
    if (
      state.code !== this.code ||
      (previousState && compareRevisions(state, previousState) < 0)
    ) {
      return;
    }
    this.hostState = state;
    if (previousState && state.epoch > previousState.epoch) {
      this.clockSync.reset();
    }
    this.replica?.outbox.processQueue();
    this.publishSnapshot();
  }

  private handleEstimate(estimate: OffsetEstimate): void {
    this.hostClock ??= new HostClock(this.link.clock, estimate);
    this.hostClock.setEstimate(estimate);
    this.publishSnapshot();
  }

  private isStateMissing(): boolean {
    return (
      !this.hostState ||
      compareRevisions(this.hostState, this.announcedRevision) < 0
    );
  }

  private noteRevision({ epoch = 0, version = 0 }: Partial<Revision>): void {
    if (!this.resyncTimer.isPending || !this.isStateMissing()) {
      this.announcedRevision = { epoch, version };
      this.resyncTimer.start(RESYNC_DELAY_MS);
    }
  }

  private requestMissingState(): void {
    if (this.isStateMissing() && this.membership.isHostReachable) {
      this.link.channel.send({ type: 'resync' });
      this.resyncTimer.start(RESYNC_DELAY_MS);
    }
  }

  private publishSnapshot(): void {
    const { context, link, membership, hostState, hostClock } = this;
    const { hostTag, endDeviceMs } = membership;
    if (!hostState || !hostClock || !hostTag) {
      return;
    }
    this.joinMonitor.stop();
    this.replica ??= new StateReplica({
      context,
      link,
      hostClock,
      hostTag,
      getHostState: () => this.hostState ?? hostState,
      isHostReachable: () => membership.isHostReachable,
      onChange: () => this.publishSnapshot(),
    });
    const hostStatus = membership.getHostStatus();
    link.publishSnapshot(
      {
        ...this.replica.getPrediction(),
        id: this.code,
        role: 'guest',
        hostStatus,
        shareStatus: 'shared',
      },
      hostClock,
      endDeviceMs === null ? null : hostClock.convertDeviceMs(endDeviceMs),
    );
  }
}
