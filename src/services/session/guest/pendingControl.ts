/** The rules for a guest's control between its tap and the host's confirmation. */
import type { SessionState } from '../../../../protocol/sessionState';
import { getElapsedMs } from '../../../timer/elapsed';
import { insertLap } from '../../../timer/laps';
import { getPhaseAt } from '../../../timer/phases';
import type { Revision } from '../../../timer/run';
import { applyControl } from '../../../timer/transitions';
import type { TapEvent } from '../tapEvent';

export const LAP_TIMEOUT_MS = 5 * 60 * 1000;
const CONTROL_TIMEOUT_MS = 10_000;

export interface PendingControl {
  event: TapEvent & { eventId: string };
  /** The timer as the user saw it at the tap. */
  seen: { elapsedMs: number; startCount: number; lapCount: number };
  wasSent: boolean;
  /** From the ack. The prediction stays until a state of this revision arrives. */
  appliedRevision: Revision | null;
}

export function createPendingControl(
  state: SessionState,
  event: PendingControl['event'],
  elapsedMs: number,
): PendingControl {
  return {
    event,
    seen: {
      elapsedMs,
      startCount: state.startCount,
      lapCount: state.laps.length,
    },
    wasSent: false,
    appliedRevision: null,
  };
}

export function hasTimedOut(
  { event }: PendingControl,
  hostNowMs: number,
): boolean {
  return (
    hostNowMs - event.sentAtHostMs >
    (event.type === 'lap' ? LAP_TIMEOUT_MS : CONTROL_TIMEOUT_MS)
  );
}

/** Whether applying the control to `state` would still do what the user intended. */
export function isIntentValid(
  { event, seen, wasSent }: PendingControl,
  state: SessionState,
  hostNowMs: number,
): boolean {
  const isSameRun = state.runId === event.runId;
  switch (event.type) {
    case 'lap':
      return true;
    case 'pause':
      return (
        isSameRun &&
        (state.startCount <= seen.startCount ||
          state.anchorMs <= event.sentAtHostMs)
      );
    case 'start':
      return (
        isSameRun &&
        state.startCount === seen.startCount &&
        state.accumulatedMs <= seen.elapsedMs
      );
    case 'skip':
      return (
        isSameRun &&
        getPhaseAt(state, getElapsedMs(state, hostNowMs))?.startMs ===
          event.phaseStartMs
      );
    case 'reset':
      return (
        isSameRun &&
        !wasSent &&
        state.laps.length <= seen.lapCount &&
        state.startCount <= seen.startCount
      );
  }
}

/** Whether `state` shows that a lap or reset took effect, even though its ack was lost. */
export function isReflectedInState(
  { event, seen }: PendingControl,
  state: SessionState,
): boolean {
  if (event.type === 'reset') {
    return state.runId > event.runId;
  }
  return (
    event.type === 'lap' &&
    state.laps.some(
      lap =>
        lap.totalMs === seen.elapsedMs && lap.byDeviceId === event.byDeviceId,
    )
  );
}

export interface Prediction {
  state: SessionState;
  unconfirmedLapTotals: number[];
}

/** Applies `controls` to the host's state. A control that it already reflects changes nothing. */
export function predictState(
  hostState: SessionState,
  controls: readonly PendingControl[],
  hostNowMs: number,
): Prediction {
  let state = hostState;
  const unconfirmedLapTotals: number[] = [];
  for (const control of controls) {
    const { event, seen } = control;
    if (event.type === 'lap') {
      if (
        event.runId === state.runId &&
        !isReflectedInState(control, hostState)
      ) {
        state = {
          ...state,
          laps: insertLap(state.laps, {
            totalMs: seen.elapsedMs,
            byDeviceId: event.byDeviceId,
          }),
        };
        unconfirmedLapTotals.push(seen.elapsedMs);
      }
    } else if (
      isIntentValid({ ...control, wasSent: false }, state, hostNowMs)
    ) {
      state = applyControl(
        { state, segments: [] },
        event,
        '',
        Math.max(hostNowMs, event.sentAtHostMs),
      ).run.state;
    }
  }
  return { state, unconfirmedLapTotals };
}
