/** What an action would cost. Null means that it needs no question. */
import type { TimerView } from '../session/controls/control';
import { isCodeClaimed } from '../session/session';
import type { SessionRecord } from '../session/sessionRecord';
import type { SessionSnapshot } from '../session/snapshot';
import { isUnderWay } from '../timer/elapsed';
import { numberLaps } from '../timer/laps';
import { isMultiPhaseMode } from '../timer/modes';
import { formatCount } from './phrases';

export function getResetWarning({
  state: { run },
  status,
}: TimerView): string | null {
  const lapCount = numberLaps(run.laps).length;
  if (lapCount > 0) {
    return `This clears ${formatCount(lapCount, 'lap')} on every device. The run is kept under Results on Home.`;
  }
  return isMultiPhaseMode(run.setup.mode) && isUnderWay(status)
    ? 'The timer goes back to the beginning on every device.'
    : null;
}

export function isSharedHost({
  role,
  shareStatus,
  access,
}: SessionSnapshot): boolean {
  return role === 'host' && isCodeClaimed(shareStatus) && access !== 'inactive';
}

export function getLeaveWarning(snapshot: SessionSnapshot): string | null {
  const { role, access, timing, laps, undeliveredLaps } = snapshot;
  if (access === 'inactive') {
    return null;
  }
  if (isSharedHost(snapshot)) {
    return 'If you leave, your guests run on without you and you can resume from Home. Ending it stops the timer on every device.';
  }
  if (undeliveredLaps.length > 0) {
    return `The host doesn’t have ${formatCount(undeliveredLaps.length, 'lap')} of yours yet. This device keeps them, and sends them if you come back.`;
  }
  if (role === 'guest' || !isUnderWay(timing.status)) {
    return null;
  }
  return laps.length > 0
    ? 'This ends the timer. Its laps are kept under Results on Home.'
    : 'This ends the timer.';
}

/** For opening another session in place of this one. */
export function getSwitchWarning(snapshot: SessionSnapshot): string | null {
  if (isSharedHost(snapshot)) {
    return 'You are hosting a timer. Nobody can join or control it until you resume it from Home.';
  }
  return snapshot.access !== 'inactive' && isUnderWay(snapshot.timing.status)
    ? 'Your open timer stops alerting you. You can resume it from Home.'
    : null;
}

export function getDiscardWarning(
  { role, shareStatus, state }: SessionRecord,
  isOpenElsewhere: boolean,
): string {
  const ownEffect = isCodeClaimed(shareStatus)
    ? 'This ends it for everyone.'
    : 'This ends the timer.';
  return [
    isOpenElsewhere && 'It is live in another tab.',
    role === 'host'
      ? ownEffect
      : 'It goes on without you, and you can join it again.',
    state.run.laps.length > 0 && 'Its laps are kept under Results.',
  ]
    .filter(Boolean)
    .join(' ');
}
