import { MAX_LAP_COUNT } from '../../protocol/limits';
import type { TimerStatus } from '../../protocol/sessionState';
import { getStatusAtElapsed } from '../timer/elapsed';
import { getTotalMs, type Phase } from '../timer/phases';
import type {
  HostStatus,
  SessionSnapshot,
  ShareStatus,
  TimerAction,
} from '../types/session';

function isSessionOver(hostStatus: HostStatus): boolean {
  return hostStatus === 'ended' || hostStatus === 'replaced';
}

/** A timer that was running when its session ended is shown as paused. */
export function getDisplayedStatus(
  { state, hostStatus }: Pick<SessionSnapshot, 'state' | 'hostStatus'>,
  elapsedMs: number,
): TimerStatus {
  const status = getStatusAtElapsed(state, elapsedMs);
  return status === 'running' && isSessionOver(hostStatus) ? 'paused' : status;
}

export function isCodeClaimed(shareStatus: ShareStatus): boolean {
  return shareStatus === 'shared' || shareStatus === 'contested';
}

export function hasControlRights({ role, state }: SessionSnapshot): boolean {
  return role === 'host' || state.guestsCanControl;
}

export function getEnabledActions(
  snapshot: SessionSnapshot,
  status: TimerStatus,
  phase: Phase | null,
): Record<TimerAction, boolean> {
  const { role, state, hostStatus, connection } = snapshot;
  const hasRights = hasControlRights(snapshot) && !isSessionOver(hostStatus);
  // A guest resends a lap for minutes, but other controls only across a brief outage.
  const canSend =
    hasRights &&
    (role === 'host' ||
      (hostStatus === 'connected' && connection !== 'offline'));
  const isLastPhase = phase?.endMs === getTotalMs(state);
  return {
    start: canSend && (status === 'idle' || status === 'paused'),
    pause: canSend && status === 'running',
    reset: canSend && status !== 'idle',
    skip:
      canSend &&
      (status === 'running' || (status === 'paused' && !isLastPhase)),
    lap: hasRights && status === 'running' && state.laps.length < MAX_LAP_COUNT,
  };
}
