import type { ControlType } from '../../protocol/controlEvent';
import { MAX_LAP_COUNT } from '../../protocol/limits';
import { CONTROL_LABELS } from '../constants/labels';
import type { RefusalReason } from '../session/controls/control';
import type { DeliveryProblem } from '../session/lapEntries';
import type { Notice } from '../session/session';
import type { SessionSnapshot } from '../session/snapshot';
import { formatElapsed } from '../timer/durationFormat';
import { describeBoundary } from './descriptions';
import { getPersonName, isolateText } from './phrases';

const CONTROL_ANNOUNCEMENTS: Partial<Record<ControlType, string>> = {
  pause: 'paused the timer',
  reset: 'reset the timer',
  undo: 'used Undo',
  config: 'changed the timer',
  skip: 'skipped a phase',
  previous: 'went back',
  extend: 'added 15 seconds',
};

const REFUSAL_CAUSES: Record<RefusalReason, string> = {
  locked: 'the host locked the controls',
  'not-running': 'the timer was paused',
  'lap-limit': `the limit is ${MAX_LAP_COUNT} laps`,
  'name-limit': 'this run has no room for more names',
  'extension-limit': 'too many phases were lengthened',
  'unknown-lap': 'the host doesn’t have that lap',
  'unseen-laps': 'a new lap came in first',
  'run-ended': 'the timer was reset',
  'session-ended': 'the session ended',
  'timed-out': 'it didn’t reach the host in time',
  superseded: 'someone else was first',
};

/** Null for a notice that needs no words. */
export function describeNotice(
  notice: Notice,
  { plan, state }: SessionSnapshot,
): string | null {
  switch (notice.type) {
    case 'cue':
      return describeBoundary(plan, state.run.setup.mode, notice.cue.atMs);
    case 'control': {
      const { type, author } = notice.control;
      const action = CONTROL_ANNOUNCEMENTS[type];
      return action
        ? `${isolateText(getPersonName(author.displayName))} ${action}`
        : null;
    }
    case 'refusal': {
      const outcome =
        notice.controlType === 'lap'
          ? 'kept on this device'
          : 'didn’t go through';
      return `${CONTROL_LABELS[notice.controlType]} ${outcome}: ${REFUSAL_CAUSES[notice.reason]}`;
    }
    case 'pause-kept':
      return `Pause didn’t go through, so ${formatElapsed(notice.totalMs)} is kept as a lap`;
  }
}

export function describeDeliveryProblem(problem: DeliveryProblem): string {
  switch (problem) {
    case 'unconfirmed':
      return 'Not confirmed yet';
    case 'host-lost':
      return 'Not confirmed: the host lost it';
    default:
      return `Not confirmed: ${REFUSAL_CAUSES[problem]}`;
  }
}
