import type { Role } from '../../protocol/clientMessages';
import type { ControlType, RefusalReason } from '../../protocol/controlEvent';
import type { SessionState } from '../../protocol/sessionState';
import type { TimeBase } from '../timer/clock/timeBase';
import type { ConnectionStatus } from './realtime';

export type TimerAction = Exclude<ControlType, 'config'>;

/** `contested`: another host claimed the code first after a relay restart. */
export type ShareStatus = 'private' | 'claiming' | 'shared' | 'contested';

/** `ended`: the host has been gone for 5 minutes. `replaced`: another tab took over. */
export type HostStatus = 'connected' | 'disconnected' | 'ended' | 'replaced';

/** Everything the screens show of a session. It changes on events, never per frame. */
export interface SessionSnapshot {
  /** The id of a host's recovery record, or a guest's code. */
  id: string;
  role: Role;
  /** On a guest, this includes the predicted effect of its unconfirmed taps. */
  state: SessionState;
  /** The `totalMs` of each lap in `state` that the host has not confirmed. */
  unconfirmedLapTotals: number[];
  timeBase: TimeBase;
  /** False while the relay checks a clock jump. */
  isClockVerified: boolean;
  connection: ConnectionStatus;
  hostStatus: HostStatus;
  shareStatus: ShareStatus;
  participantCount: number;
  linkOrigin: string;
}

export type JoinStatus =
  'joining' | 'not-found' | 'no-connection' | 'too-many-attempts' | 'outdated';

/** A join that has not produced a snapshot yet. It keeps retrying in every status. */
export interface JoinAttempt {
  status: JoinStatus;
}

export interface ControlFailure {
  action: TimerAction;
  reason: RefusalReason | 'unconfirmed';
}

export interface SessionListener {
  /** A guest's first snapshot follows its first state and first pong. */
  onSnapshot(snapshot: SessionSnapshot): void;
  onJoinProgress(attempt: JoinAttempt): void;
  onControlFailure(failure: ControlFailure): void;
}

export interface Session {
  sendControl(action: TimerAction, tapMonotonicMs: number): void;
  /** Bound on this device's distance from the host's clock. Null while syncing. */
  getSyncBoundMs(): number | null;
  /** Stops the session and keeps what it stored. */
  close(): void;
  /** Stops the session and deletes what it stored. */
  leave(): void;
}
