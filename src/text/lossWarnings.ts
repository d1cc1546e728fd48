import type { SessionState, TimerStatus } from '../../protocol/sessionState';
import { isMultiPhaseMode } from '../timer/modes';
import type { SessionSnapshot } from '../types/session';
import { formatCount } from './descriptions';

/** What a reset would lose. Null when it needs no confirmation. */
export function getResetWarning(
  { laps, mode }: SessionState,
  status: TimerStatus,
): string | null {
  if (laps.length > 0) {
    return `This erases ${formatCount(laps.length, 'lap')} on every device.`;
  }
  const isUnderWay = status === 'running' || status === 'paused';
  return isMultiPhaseMode(mode) && isUnderWay
    ? 'The timer goes back to the beginning on every device.'
    : null;
}

/** What leaving would lose. Null when it needs no confirmation. */
export function getLeaveWarning({
  role,
  state,
  hostStatus,
  participantCount,
  unconfirmedLapTotals,
}: SessionSnapshot): string | null {
  const lapCount = state.laps.length;
  if (hostStatus === 'replaced') {
    return null;
  }
  if (unconfirmedLapTotals.length > 0) {
    return `You would lose ${formatCount(unconfirmedLapTotals.length, 'lap')} that the host hasn’t confirmed.`;
  }
  if (role === 'guest') {
    return lapCount > 0
      ? 'The laps aren’t kept on this device. Export them first if you need them.'
      : null;
  }
  if (lapCount > 0) {
    return `This ends the session and erases ${formatCount(lapCount, 'lap')}.`;
  }
  if (participantCount > 1) {
    return 'This ends the session for everyone.';
  }
  return state.status === 'running' || state.status === 'paused'
    ? 'This ends the timer.'
    : null;
}
