/** What the host owns and every guest mirrors. `stateCodec` converts it to and from the wire. */
import { MAX_CONTROLLER_COUNT } from '../../protocol/limits';
import { HOST_PARTICIPANT_ID } from '../../protocol/run';
import type { SessionFields } from '../../protocol/sessionState';
import type { SessionOptions } from '../../protocol/timerSetup';
import { getStatusAt, insertEvent, type Run } from '../timer/run';

export interface SharedState extends SessionFields {
  run: Run;
  /** The run that Undo would bring back. Each device keeps its own copy. */
  previousRun: Run | null;
}

export function createSharedState(
  { title, guestsCanControl }: SessionOptions,
  run: Run,
  code: string,
  hostId: string,
): SharedState {
  return {
    code,
    title,
    guestsCanControl,
    version: 0,
    hostId,
    hostEpoch: 0,
    clockEpoch: 0,
    controllerIds: [],
    lastControl: null,
    appliedEventIds: [],
    isEnded: false,
    run,
    previousRun: null,
  };
}

/** Applies `changes` and increments the version. */
export function updateState(
  state: SharedState,
  changes: Partial<SharedState>,
): SharedState {
  return { ...state, ...changes, version: state.version + 1 };
}

export function canParticipantControl(
  { guestsCanControl, controllerIds }: SharedState,
  participantId: string,
): boolean {
  return (
    participantId === HOST_PARTICIPANT_ID ||
    guestsCanControl ||
    controllerIds.includes(participantId)
  );
}

/** Either value replaces the rights that were given to single people. */
export function setGuestsCanControl(
  state: SharedState,
  guestsCanControl: boolean,
): SharedState {
  return guestsCanControl === state.guestsCanControl
    ? state
    : updateState(state, { guestsCanControl, controllerIds: [] });
}

export function setParticipantCanControl(
  state: SharedState,
  participantId: string,
  canControl: boolean,
): SharedState {
  const otherIds = state.controllerIds.filter(id => id !== participantId);
  return updateState(state, {
    controllerIds: canControl
      ? [...otherIds, participantId].slice(-MAX_CONTROLLER_COUNT)
      : otherIds,
  });
}

/** Returns `state` itself unless its end has passed and is not yet recorded. */
export function commitFinish(
  state: SharedState,
  hostNowMs: number,
): SharedState {
  const { run } = state;
  return !run.isFinished && getStatusAt(run, hostNowMs) === 'finished'
    ? updateState(state, { run: { ...run, isFinished: true } })
    : state;
}

/** Stops the timer for good. */
export function endState(state: SharedState, hostNowMs: number): SharedState {
  const { run } = state;
  const atMs = Math.round(hostNowMs);
  return updateState(state, {
    isEnded: true,
    run:
      getStatusAt(run, atMs) === 'running'
        ? insertEvent(run, { type: 'pause', atMs })
        : run,
  });
}

export function getTimelineId({ hostEpoch, clockEpoch }: SharedState): string {
  return `${hostEpoch}-${clockEpoch}`;
}

export function getSessionOptions({
  run,
  title,
  guestsCanControl,
}: SharedState): SessionOptions {
  return { ...run.setup, title, guestsCanControl };
}
