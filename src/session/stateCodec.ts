import * as v from 'valibot';
import type { RunLap } from '../../protocol/run';
import {
  sessionFieldsSchema,
  type SessionState,
} from '../../protocol/sessionState';
import { numberLaps } from '../timer/laps';
import { createHistory, getTiming, type Run } from '../timer/run';
import { mergeLaps } from '../timer/runLaps';
import type { SharedState } from './sharedState';

export function encodeState(state: SharedState): SessionState {
  const { run } = state;
  const { status, anchorMs, accumulatedMs } = getTiming(run);
  return {
    ...v.parse(sessionFieldsSchema, state),
    ...run.setup,
    status,
    anchorMs,
    accumulatedMs,
    laps: numberLaps(run.laps),
    struckLaps: run.laps.filter(lap => lap.isStruck),
    authors: run.authors,
    extensions: run.extensions,
    runId: run.id,
    history: run.history,
  };
}

/** The ids of the `items` that are not in `baseItems`. An item is replaced whenever it changes. */
function getChangedIds(
  items: readonly { id: string }[],
  baseItems: readonly { id: string }[],
): Set<string> {
  const unchangedItems = new Set(baseItems);
  return new Set(
    items.filter(item => !unchangedItems.has(item)).map(({ id }) => id),
  );
}

/** Omits the laps and authors that `baseRun` already has. */
export function encodeStateChanges(
  state: SharedState,
  baseRun: Run,
): SessionState {
  const lapIds = getChangedIds(state.run.laps, baseRun.laps);
  const authorIds = getChangedIds(state.run.authors, baseRun.authors);
  const encodedState = encodeState(state);
  return {
    ...encodedState,
    laps: encodedState.laps.filter(({ id = '' }) => lapIds.has(id)),
    struckLaps: encodedState.struckLaps.filter(({ id }) => lapIds.has(id)),
    authors: encodedState.authors.filter(({ id }) => authorIds.has(id)),
  };
}

function decodeLap(lap: SessionState['laps'][number]): RunLap {
  const { totalMs, byDeviceId, name, isStruck } = lap;
  const { id = String(lap.index), atMs = 0, authorId = byDeviceId } = lap;
  return { id, atMs, totalMs, authorId, byDeviceId, name, isStruck };
}

export function decodeState(state: SessionState): SharedState {
  return {
    ...v.parse(sessionFieldsSchema, state),
    previousRun: null,
    run: {
      id: state.runId,
      setup: { mode: state.mode, config: state.config },
      history: state.history ?? createHistory(state),
      extensions: state.extensions,
      isFinished: state.status === 'finished',
      laps: mergeLaps(state.laps.map(decodeLap), state.struckLaps),
      authors: state.authors,
    },
  };
}
