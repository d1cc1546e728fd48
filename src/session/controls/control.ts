import type {
  ControlEventOf,
  ControlType,
} from '../../../protocol/controlEvent';
import type { Author, TimerStatus } from '../../../protocol/run';
import { getPhaseAt, type Phase } from '../../timer/phases';
import { getElapsedAt, getRunPlan, getStatusAt } from '../../timer/run';
import type { SharedState } from '../sharedState';

export const REFUSAL_REASONS = [
  'locked',
  'not-running',
  'lap-limit',
  'name-limit',
  'extension-limit',
  'unknown-lap',
  'unseen-laps',
  'run-ended',
  'session-ended',
  'timed-out',
  /** Another control has made this one meaningless, so nobody needs to be told. */
  'superseded',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** A control event with its verified sender, an id, a run and a time that is not in the future. */
export type Control<Type extends ControlType = ControlType> =
  ControlEventOf<Type> & {
    eventId: string;
    runId: string;
    author: Author;
  };

/** The state itself means that it already reflects the control. */
export type ControlEffect = SharedState | RefusalReason;

/** What a button asks for. The reducer adds the rest. */
export type ControlRequest = {
  [Type in ControlType]: Omit<
    ControlEventOf<Type>,
    'byDeviceId' | 'sentAtHostMs' | 'baseVersion'
  >;
}[ControlType];

/** The timer as a user sees it at one instant. */
export interface TimerView {
  state: SharedState;
  status: TimerStatus;
  phase: Phase | null;
}

export function getTimerView(state: SharedState, hostMs: number): TimerView {
  const { run } = state;
  return {
    state,
    status: getStatusAt(run, hostMs),
    phase: getPhaseAt(getRunPlan(run), getElapsedAt(run, hostMs)),
  };
}
