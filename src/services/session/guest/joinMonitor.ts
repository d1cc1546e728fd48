import type { ErrorReason } from '../../../../protocol/relayMessages';
import type { ConnectionStatus } from '../../../types/realtime';
import type { JoinStatus } from '../../../types/session';
import type { Scheduler } from '../../../types/time';
import { RestartableTimer } from '../../../primitives/restartableTimer';

const JOIN_TIMEOUT_MS = 8000;

/** Reduces a pending join's progress and its deadline to the status that the user sees. */
export class JoinMonitor {
  private readonly deadlineTimer: RestartableTimer;
  private connection: ConnectionStatus = 'connecting';
  private joinError: ErrorReason | null = null;

  constructor(
    scheduler: Scheduler,
    private readonly onStatus: (status: JoinStatus) => void,
  ) {
    this.deadlineTimer = new RestartableTimer(scheduler, () =>
      onStatus(this.getStatus()),
    );
    this.deadlineTimer.start(JOIN_TIMEOUT_MS);
    onStatus('joining');
  }

  reportProgress(
    connection: ConnectionStatus,
    joinError: ErrorReason | null,
  ): void {
    this.connection = connection;
    this.joinError = joinError;
    this.onStatus(this.getStatus());
  }

  stop(): void {
    this.deadlineTimer.stop();
  }

  private getStatus(): JoinStatus {
    if (this.connection === 'offline') {
      return 'no-connection';
    }
    if (
      this.joinError === 'too-many-codes' ||
      this.joinError === 'too-many-sockets'
    ) {
      return 'too-many-attempts';
    }
    if (this.joinError === 'unsupported-protocol') {
      return 'outdated';
    }
    if (this.deadlineTimer.isPending) {
      return 'joining';
    }
    return this.connection === 'live' ? 'not-found' : 'no-connection';
  }
}
