/** The effects of the controls that move between phases or lengthen one. */
import { MAX_EXTENDED_PHASE_COUNT } from '../../../protocol/limits';
import { isMultiPhaseMode } from '../../timer/modes';
import { getPhaseAt, type Phase } from '../../timer/phases';
import {
  getElapsedAt,
  getRunPlan,
  getStatusAt,
  insertEvent,
  type Run,
} from '../../timer/run';
import type { SharedState } from '../sharedState';
import {
  getTimerView,
  type Control,
  type ControlEffect,
  type TimerView,
} from './control';

const EXTENSION_MS = 15_000;
/** This early in a phase, Previous goes to the phase before instead of restarting. */
const PREVIOUS_PHASE_WINDOW_MS = 3000;

type PhaseControl = Control<'skip' | 'previous' | 'extend'>;

/** Null if the run has jumped since its sender saw it, so that people who press together move once. */
function findTappedPhase(
  run: Run,
  { sentAtHostMs, jumpCount = run.history.jumpCount }: PhaseControl,
): Phase | null {
  const isCurrent =
    isMultiPhaseMode(run.setup.mode) &&
    jumpCount === run.history.jumpCount &&
    getStatusAt(run, sentAtHostMs) !== 'idle';
  return isCurrent
    ? getPhaseAt(getRunPlan(run), getElapsedAt(run, sentAtHostMs))
    : null;
}

function insertJump(
  state: SharedState,
  atMs: number,
  toMs: number,
): SharedState {
  const run = insertEvent(state.run, { type: 'jump', atMs, toMs });
  const history = { ...run.history, jumpCount: run.history.jumpCount + 1 };
  return { ...state, run: { ...run, history } };
}

/** A paused timer cannot finish. */
export function canSkipPhase({ state, status, phase }: TimerView): boolean {
  return (
    isMultiPhaseMode(state.run.setup.mode) &&
    (status === 'running' ||
      (status === 'paused' && phase?.endMs !== getRunPlan(state.run).totalMs))
  );
}

export function applySkip(
  state: SharedState,
  control: Control<'skip'>,
  hostNowMs: number,
): ControlEffect {
  const phase = findTappedPhase(state.run, control);
  const view = getTimerView(state, hostNowMs);
  return phase && phase.index === view.phase?.index && canSkipPhase(view)
    ? insertJump(state, control.sentAtHostMs, phase.endMs)
    : 'superseded';
}

export function applyPrevious(
  state: SharedState,
  control: Control<'previous'>,
): ControlEffect {
  const { run } = state;
  const phase = findTappedPhase(run, control);
  if (!phase) {
    return 'superseded';
  }
  const isEarly =
    getElapsedAt(run, control.sentAtHostMs) - phase.startMs <
    PREVIOUS_PHASE_WINDOW_MS;
  const earlierPhase =
    isEarly && phase.index > 0
      ? getPhaseAt(getRunPlan(run), phase.startMs - 1)
      : null;
  return insertJump(
    state,
    control.sentAtHostMs,
    (earlierPhase ?? phase).startMs,
  );
}

export function applyExtend(
  state: SharedState,
  control: Control<'extend'>,
): ControlEffect {
  const { run } = state;
  const phaseIndex = findTappedPhase(run, control)?.index;
  if (phaseIndex === undefined) {
    return 'superseded';
  }
  const addedMs =
    run.extensions.find(extension => extension.phaseIndex === phaseIndex)
      ?.addedMs ?? 0;
  const extensions = [
    ...run.extensions.filter(extension => extension.phaseIndex < phaseIndex),
    { phaseIndex, addedMs: addedMs + EXTENSION_MS },
    ...run.extensions.filter(extension => extension.phaseIndex > phaseIndex),
  ];
  return extensions.length > MAX_EXTENDED_PHASE_COUNT
    ? 'extension-limit'
    : { ...state, run: { ...run, extensions, isFinished: false } };
}
