/** The effects of the controls that record and change laps. */
import { MAX_LAP_COUNT } from '../../../protocol/limits';
import type { RunLap } from '../../../protocol/run';
import { isCountUpMode } from '../../timer/modes';
import {
  getElapsedAt,
  getTimingAt,
  precedesHistory,
  type Run,
} from '../../timer/run';
import {
  applyCorrection,
  findLap,
  hasRoomForNames,
  putAuthor,
  putLap,
} from '../../timer/runLaps';
import type { SharedState } from '../sharedState';
import type { Control, ControlEffect } from './control';

function createLap(control: Control<'lap'>, totalMs: number): RunLap {
  const { eventId, sentAtHostMs, author, byDeviceId, correction } = control;
  return {
    id: eventId,
    atMs: sentAtHostMs,
    totalMs,
    authorId: author.id,
    byDeviceId,
    ...correction,
  };
}

/** Null when the timer was not running at `atMs`. */
function findLapTotalMs(
  run: Run,
  atMs: number,
  senderTotalMs?: number,
): number | null {
  if (precedesHistory(run, atMs)) {
    return senderTotalMs === undefined
      ? null
      : Math.min(senderTotalMs, run.history.origin.accumulatedMs);
  }
  // A lap in the same millisecond as a pause still counts.
  const wasRunning = [atMs, atMs - 1].some(
    hostMs => getTimingAt(run, hostMs).status === 'running',
  );
  return wasRunning ? getElapsedAt(run, atMs) : null;
}

export function applyLap(
  state: SharedState,
  control: Control<'lap'>,
): ControlEffect {
  const { run } = state;
  const totalMs = findLapTotalMs(run, control.sentAtHostMs, control.totalMs);
  if (totalMs === null || !isCountUpMode(run.setup.mode)) {
    return 'not-running';
  }
  if (run.laps.length >= MAX_LAP_COUNT) {
    return 'lap-limit';
  }
  return putNamedLap(
    { ...state, run: putAuthor(run, control.author) },
    createLap(control, totalMs),
  );
}

function putNamedLap(state: SharedState, lap: RunLap): ControlEffect {
  const run = putLap(state.run, lap);
  return !lap.name || hasRoomForNames(run) ? { ...state, run } : 'name-limit';
}

export function applyCorrectLap(
  state: SharedState,
  { lapId, correction }: Control<'correctLap'>,
): ControlEffect {
  const lap = findLap(state.run, lapId);
  if (!lap) {
    return 'unknown-lap';
  }
  const correctedLap = applyCorrection(lap, correction);
  const isUnchanged =
    correctedLap.name === lap.name && correctedLap.isStruck === lap.isStruck;
  return isUnchanged ? state : putNamedLap(state, correctedLap);
}

/** A lap keeps its time if the timer was not running at the better one. */
export function applyRetimeLap(
  state: SharedState,
  { lapId, sentAtHostMs: atMs, author }: Control<'retimeLap'>,
): ControlEffect {
  const lap = findLap(state.run, lapId);
  if (!lap) {
    return 'unknown-lap';
  }
  const totalMs = findLapTotalMs(state.run, atMs);
  return lap.authorId !== author.id || lap.atMs === atMs || totalMs === null
    ? state
    : { ...state, run: putLap(state.run, { ...lap, atMs, totalMs }) };
}
