/** What the screens show of a session. */
import type { TimerStatus } from '../../protocol/run';
import { getDeviceMs } from '../timer/clock/deviceClock';
import {
  convertToHostMs,
  createTimeBase,
  hasClockQuality,
} from '../timer/clock/hostClock';
import { getErrorBoundMs } from '../timer/clock/offsetEstimate';
import type { TimeBase } from '../timer/clock/timeBase';
import type { TimingState } from '../timer/elapsed';
import type { Plan } from '../timer/plan';
import { getTiming } from '../timer/run';
import { getControlAccess, type ControlAccess } from './controls/controlAccess';
import type { LapEntry } from './lapEntries';
import { listUndeliveredLaps } from './outbox';
import {
  getFinishLimitHostMs,
  isSessionActive,
  type PendingControl,
  type Session,
} from './session';
import type { SharedState } from './sharedState';

/** `timed-out`: the host has been away for 5 minutes. `discarded`: another tab closed the session. */
export type HostStatus =
  | 'connected'
  | 'disconnected'
  | 'timed-out'
  | 'ended'
  | 'replaced'
  | 'discarded';

/** The costly parts of a snapshot, which the store memoizes one by one. */
export interface SnapshotParts {
  plan: Plan;
  laps: LapEntry[];
}

/** It changes on events, never per frame. */
export interface SessionSnapshot
  extends
    SnapshotParts,
    Pick<
      Session,
      | 'id'
      | 'role'
      | 'participantId'
      | 'shareStatus'
      | 'keepsGoing'
      | 'connection'
      | 'room'
      | 'isClockTrusted'
    > {
  /** On a guest, this includes the predicted effect of its unconfirmed taps. */
  state: SharedState;
  timing: TimingState;
  timeBase: TimeBase;
  isClockSynced: boolean;
  hostStatus: HostStatus;
  access: ControlAccess;
  undeliveredLaps: PendingControl[];
}

export type JoinStatus = 'joining' | 'not-found' | RelayProblem;
export type RelayProblem = 'no-connection' | 'too-many-attempts' | 'outdated';

function getHostStatus({
  lifecycle,
  state,
  room,
  isHostOverdue,
  keepsGoing,
}: Session): HostStatus {
  if (state?.isEnded) {
    return 'ended';
  }
  if (lifecycle === 'replaced' || lifecycle === 'discarded') {
    return lifecycle;
  }
  if (room.isHostConnected) {
    return 'connected';
  }
  return isHostOverdue && !keepsGoing ? 'timed-out' : 'disconnected';
}

/** The host time at which the display stops. */
function getLimitHostMs(session: Session): number {
  const { hostDeadlineMs, keepsGoing, hostClock, lifecycle } = session;
  const hasDeadline =
    hostDeadlineMs !== null && (!keepsGoing || lifecycle === 'discarded');
  return Math.min(
    getFinishLimitHostMs(session),
    hasDeadline ? convertToHostMs(hostClock, hostDeadlineMs) : Infinity,
  );
}

export function createSnapshot(
  session: Session,
  state: SharedState,
  parts: SnapshotParts,
): SessionSnapshot {
  const {
    id,
    role,
    participantId,
    shareStatus,
    keepsGoing,
    room,
    isClockTrusted,
    deviceClock,
    hostClock,
  } = session;
  return {
    ...parts,
    id,
    role,
    participantId,
    shareStatus,
    keepsGoing,
    room,
    isClockTrusted,
    state,
    connection: isSessionActive(session) ? session.connection : 'offline',
    timing: getTiming(state.run),
    timeBase: createTimeBase(deviceClock, hostClock, getLimitHostMs(session)),
    isClockSynced: hasClockQuality(hostClock, 'good'),
    hostStatus: getHostStatus(session),
    access: getControlAccess(session),
    undeliveredLaps: listUndeliveredLaps(session),
  };
}

/** A timer whose display has stopped is shown as paused, although its state says that it runs. */
export function getDisplayedStatus(
  { hostStatus }: Pick<SessionSnapshot, 'hostStatus'>,
  status: TimerStatus,
): TimerStatus {
  const isFrozen = hostStatus === 'timed-out' || hostStatus === 'discarded';
  return isFrozen && status === 'running' ? 'paused' : status;
}

/** What keeps this device out of its room, other than an absent host. */
export function getRelayProblem({
  connection,
  room,
}: Pick<Session, 'connection' | 'room'>): RelayProblem | null {
  if (
    room.joinError === 'too-many-codes' ||
    room.joinError === 'too-many-sockets'
  ) {
    return 'too-many-attempts';
  }
  if (room.joinError === 'unsupported-protocol') {
    return 'outdated';
  }
  return connection === 'offline' ? 'no-connection' : null;
}

/** A join keeps retrying in every status. */
export function getJoinStatus(session: Session): JoinStatus {
  const timeoutStatus =
    session.connection === 'live' ? 'not-found' : 'no-connection';
  return (
    getRelayProblem(session) ??
    (session.isHostOverdue ? timeoutStatus : 'joining')
  );
}

/** Bound on this device's distance from the host's clock. Null while syncing. */
export function getSyncBoundMs(
  { role, deviceClock, hostClock }: Session,
  monotonicMs: number,
): number | null {
  if (role === 'host') {
    return 0;
  }
  return hasClockQuality(hostClock, 'good')
    ? getErrorBoundMs(hostClock.estimate, getDeviceMs(deviceClock, monotonicMs))
    : null;
}
