import type { ControlEvent } from '../../../protocol/controlEvent';
import type { SessionState } from '../../../protocol/sessionState';
import { getElapsedMs } from '../../timer/elapsed';
import { getPhaseAt } from '../../timer/phases';
import type { TimerAction } from '../../types/session';

export type TapEvent = ControlEvent & { type: TimerAction; runId: number };

/** Describes a tap on the timer as the user saw it in `state`. */
export function createTapEvent(
  state: SessionState,
  action: TimerAction,
  tapHostMs: number,
  deviceId: string,
): TapEvent {
  return {
    type: action,
    byDeviceId: deviceId,
    sentAtHostMs: Math.round(tapHostMs),
    baseVersion: state.version,
    runId: state.runId,
    phaseStartMs:
      action === 'skip'
        ? getPhaseAt(state, getElapsedMs(state, tapHostMs))?.startMs
        : undefined,
  };
}
