/** The effects of the controls that start, stop and replace a run. */
import { MAX_LAP_COUNT } from '../../../protocol/limits';
import { HOST_PARTICIPANT_ID } from '../../../protocol/run';
import type { AppliedControl } from '../../../protocol/sessionState';
import type { TimerSetup } from '../../../protocol/timerSetup';
import { isCountUpMode } from '../../timer/modes';
import {
  createRun,
  getStatusAt,
  getTiming,
  getTimingAt,
  hasEventAfter,
  insertEvent,
  replaceEvents,
  type Run,
} from '../../timer/run';
import { putAuthor, putLap } from '../../timer/runLaps';
import { setGuestsCanControl, type SharedState } from '../sharedState';
import type { Control, ControlEffect } from './control';

/** The new run takes the event's id, so that a guest can predict it. */
function createNextRun(
  { eventId, sentAtHostMs }: Control,
  setup: TimerSetup,
): Run {
  return createRun(eventId, setup, sentAtHostMs);
}

/** After the finish, it runs the same setup again. */
export function applyStart(
  state: SharedState,
  control: Control<'start'>,
): ControlEffect {
  const atMs = control.sentAtHostMs;
  const status = getStatusAt(state.run, atMs);
  if (status === 'running' || hasEventAfter(state.run, 'start', atMs)) {
    return 'superseded';
  }
  const run =
    status === 'finished' ? createNextRun(control, state.run.setup) : state.run;
  return {
    ...state,
    run: insertEvent(run, { type: 'start', atMs }),
    previousRun: null,
  };
}

/** Of two pauses, the earlier tap wins. */
export function applyPause(
  state: SharedState,
  { sentAtHostMs: atMs }: Control<'pause'>,
): ControlEffect {
  const { run } = state;
  if (getTimingAt(run, atMs).status !== 'running') {
    return 'superseded';
  }
  if (hasEventAfter(run, 'start', atMs)) {
    return 'timed-out';
  }
  if (run.laps.some(lap => lap.atMs > atMs && !lap.isStruck)) {
    return 'unseen-laps';
  }
  const keptEvents = run.history.events.filter(
    event => event.type !== 'pause' || event.atMs <= atMs,
  );
  return {
    ...state,
    run: insertEvent(replaceEvents(run, keptEvents), { type: 'pause', atMs }),
  };
}

export function applyReset(
  state: SharedState,
  control: Control<'reset'>,
): ControlEffect {
  const { run } = state;
  if (getTiming(run).status === 'idle') {
    return 'superseded';
  }
  if (hasEventAfter(run, 'start', control.sentAtHostMs)) {
    return 'timed-out';
  }
  if (run.laps.length > (control.lapCount ?? Infinity)) {
    return 'unseen-laps';
  }
  return { ...state, run: createNextRun(control, run.setup), previousRun: run };
}

export function applyConfig(
  state: SharedState,
  control: Control<'config'>,
): ControlEffect {
  const { options, author } = control;
  if (!options || author.id !== HOST_PARTICIPANT_ID) {
    return 'locked';
  }
  return {
    ...setGuestsCanControl(state, options.guestsCanControl),
    title: options.title,
    run: createNextRun(control, options),
    previousRun: null,
  };
}

/** The control that Undo would take back. */
export function getUndoableControl({
  lastControl,
  run,
}: SharedState): AppliedControl | null {
  const isUndoable =
    lastControl?.type === 'reset' ||
    (lastControl?.type === 'pause' && isCountUpMode(run.setup.mode));
  return isUndoable ? lastControl : null;
}

/** Removes the pause, which is the run's last event, and keeps its time as a struck lap. */
function undoPause(
  run: Run,
  { eventId, author, byDeviceId }: AppliedControl,
): Run {
  const { anchorMs, accumulatedMs } = getTiming(run);
  const resumedRun = replaceEvents(run, run.history.events.slice(0, -1));
  if (run.laps.length >= MAX_LAP_COUNT) {
    return resumedRun;
  }
  return putLap(putAuthor(resumedRun, author), {
    id: eventId,
    atMs: anchorMs,
    totalMs: accumulatedMs,
    authorId: author.id,
    byDeviceId,
    isStruck: true,
  });
}

export function applyUndo(
  state: SharedState,
  { undoneEventId }: Control<'undo'>,
): ControlEffect {
  const undoneControl = getUndoableControl(state);
  if (!undoneControl || undoneControl.eventId !== undoneEventId) {
    return 'superseded';
  }
  if (undoneControl.type === 'pause') {
    return { ...state, run: undoPause(state.run, undoneControl) };
  }
  // A guest that joined after the reset has no previous run to predict with.
  return { ...state, run: state.previousRun ?? state.run, previousRun: null };
}
