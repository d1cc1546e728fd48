import { MAX_APPLIED_EVENT_ID_COUNT } from '../../../protocol/limits';
import type { RelayMessageOf } from '../../../protocol/relayMessages';
import { findLap } from '../../timer/runLaps';
import { canParticipantControl, type SharedState } from '../sharedState';
import type { Control, ControlEffect, RefusalReason } from './control';
import { canControlExpire, getControlRule } from './controlRules';

export interface ControlOutcome {
  /** The same object when nothing changed. */
  state: SharedState;
  /** What was applied or refused. A pause that could not take effect has become a lap. */
  control: Control;
  refusal: RefusalReason | null;
}

function isApplied(state: SharedState, { type, eventId }: Control): boolean {
  return (
    state.appliedEventIds.includes(eventId) ||
    (type === 'lap' && findLap(state.run, eventId) !== undefined)
  );
}

function getEffect(
  state: SharedState,
  control: Control,
  hostNowMs: number,
): ControlEffect {
  if (isApplied(state, control)) {
    return state;
  }
  if (control.runId !== state.run.id) {
    return 'run-ended';
  }
  if (state.isEnded) {
    return 'session-ended';
  }
  if (!canParticipantControl(state, control.author.id)) {
    return 'locked';
  }
  const { apply, maxAgeMs } = getControlRule(control.type);
  const sentAtHostMs = Math.round(control.sentAtHostMs);
  const effect = apply(
    state,
    { ...control, sentAtHostMs },
    Math.max(hostNowMs, sentAtHostMs),
  );
  return effect !== 'superseded' && hostNowMs - sentAtHostMs > maxAgeMs
    ? 'timed-out'
    : effect;
}

/** Applies `control` at its own time. The host and a guest's prediction get the same outcome. */
export function applyControl(
  state: SharedState,
  control: Control,
  hostNowMs: number,
): ControlOutcome {
  const effect = getEffect(state, control, hostNowMs);
  if (typeof effect === 'string') {
    const isFinishTime =
      control.type === 'pause' && control.totalMs !== undefined;
    return isFinishTime && effect !== 'superseded'
      ? applyControl(state, { ...control, type: 'lap' }, hostNowMs)
      : { state, control, refusal: effect };
  }
  return {
    state:
      effect === state
        ? state
        : recordControl(effect, control, state.version + 1),
    control,
    refusal: null,
  };
}

function recordControl(
  state: SharedState,
  { type, eventId, author, byDeviceId }: Control,
  version: number,
): SharedState {
  const { lastControl, appliedEventIds } = state;
  return {
    ...state,
    version,
    lastControl: canControlExpire(type)
      ? { type, eventId, author, byDeviceId }
      : lastControl,
    appliedEventIds:
      type === 'lap'
        ? appliedEventIds
        : [...appliedEventIds, eventId].slice(-MAX_APPLIED_EVENT_ID_COUNT),
  };
}

/** Applies a guest's event on the host. An event with no id has only its version to show that it is still meant. */
export function applyGuestEvent(
  state: SharedState,
  { event, author }: Pick<RelayMessageOf<'control'>, 'event' | 'author'>,
  hostNowMs: number,
): SharedState {
  const hasId = event.eventId !== undefined;
  const needsCurrentVersion =
    !hasId || getControlRule(event.type).needsCurrentVersion;
  if (needsCurrentVersion && event.baseVersion < state.version) {
    return state;
  }
  const countsFromArrival = !hasId && canControlExpire(event.type);
  const control = {
    ...event,
    author,
    eventId: event.eventId ?? `${state.hostEpoch}-${state.version}`,
    runId: event.runId ?? state.run.id,
    sentAtHostMs: countsFromArrival
      ? hostNowMs
      : Math.min(event.sentAtHostMs, hostNowMs),
  };
  return applyControl(state, control, hostNowMs).state;
}
