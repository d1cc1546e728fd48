/** The one table of controls. The host, a guest's prediction and the buttons all read it. */
import type {
  ControlEventOf,
  ControlType,
} from '../../../protocol/controlEvent';
import { MAX_LAP_COUNT } from '../../../protocol/limits';
import type { ClockQuality } from '../../timer/clock/hostClock';
import { isUnderWay } from '../../timer/elapsed';
import { isCountUpMode } from '../../timer/modes';
import { getElapsedAt } from '../../timer/run';
import type { SharedState } from '../sharedState';
import type { Control, ControlEffect, TimerView } from './control';
import { applyCorrectLap, applyLap, applyRetimeLap } from './lapControls';
import {
  applyExtend,
  applyPrevious,
  applySkip,
  canSkipPhase,
} from './phaseControls';
import {
  applyConfig,
  applyPause,
  applyReset,
  applyStart,
  applyUndo,
  getUndoableControl,
} from './timerControls';

export interface ControlRule<Type extends ControlType> {
  /** When its button is enabled, for someone who may control. */
  isEnabled(view: TimerView): boolean;
  /** What the sender saw, from which `apply` judges whether the control is still meant. */
  captureContext?(
    state: SharedState,
    tapHostMs: number,
  ): Partial<ControlEventOf<Type>>;
  apply(
    state: SharedState,
    control: Control<Type>,
    hostNowMs: number,
  ): ControlEffect;
  /** It is sent again until this age and refused afterwards. */
  maxAgeMs: number;
  /** Whether the host drops it when its `baseVersion` is behind. */
  needsCurrentVersion: boolean;
  /** A guest holds it, and improves its time, until the clock is known this well. */
  minClockQuality: ClockQuality;
}

/** Changes the timer, so it is useless once it is late. */
const TIMER_DELIVERY = {
  maxAgeMs: 15_000,
  needsCurrentVersion: true,
  minClockQuality: 'good',
} as const;
/** Records something, so it is kept until the host can take it. */
const LAP_DELIVERY = {
  maxAgeMs: Infinity,
  needsCurrentVersion: false,
  minClockQuality: 'good',
} as const;

function captureTotal(
  { run }: SharedState,
  tapHostMs: number,
): { totalMs?: number } {
  return isCountUpMode(run.setup.mode)
    ? { totalMs: getElapsedAt(run, tapHostMs) }
    : {};
}

function captureJumpCount({ run }: SharedState): { jumpCount: number } {
  return { jumpCount: run.history.jumpCount };
}

function isWorkoutUnderWay({ state, status }: TimerView): boolean {
  return state.run.setup.mode === 'interval' && isUnderWay(status);
}

const CONTROL_RULES: { [Type in ControlType]: ControlRule<Type> } = {
  start: {
    ...TIMER_DELIVERY,
    isEnabled: ({ status }) => status !== 'running',
    apply: applyStart,
  },
  pause: {
    ...TIMER_DELIVERY,
    needsCurrentVersion: false,
    isEnabled: ({ status }) => status === 'running',
    captureContext: captureTotal,
    apply: applyPause,
  },
  reset: {
    ...TIMER_DELIVERY,
    isEnabled: ({ status }) => status !== 'idle',
    captureContext: ({ run }) => ({ lapCount: run.laps.length }),
    apply: applyReset,
  },
  undo: {
    ...TIMER_DELIVERY,
    isEnabled: ({ state }) => getUndoableControl(state) !== null,
    captureContext: ({ lastControl }) => ({
      undoneEventId: lastControl?.eventId,
    }),
    apply: applyUndo,
  },
  config: { ...TIMER_DELIVERY, isEnabled: () => true, apply: applyConfig },
  skip: {
    ...TIMER_DELIVERY,
    isEnabled: canSkipPhase,
    captureContext: captureJumpCount,
    apply: applySkip,
  },
  previous: {
    ...TIMER_DELIVERY,
    isEnabled: isWorkoutUnderWay,
    captureContext: captureJumpCount,
    apply: applyPrevious,
  },
  extend: {
    ...TIMER_DELIVERY,
    isEnabled: isWorkoutUnderWay,
    captureContext: captureJumpCount,
    apply: applyExtend,
  },
  lap: {
    ...LAP_DELIVERY,
    isEnabled: ({ state: { run }, status }) =>
      isCountUpMode(run.setup.mode) &&
      status === 'running' &&
      run.laps.length < MAX_LAP_COUNT,
    captureContext: captureTotal,
    apply: applyLap,
  },
  correctLap: {
    ...LAP_DELIVERY,
    isEnabled: () => true,
    apply: applyCorrectLap,
  },
  retimeLap: {
    ...LAP_DELIVERY,
    minClockQuality: 'converged',
    isEnabled: () => false,
    apply: applyRetimeLap,
  },
};

export function getControlRule<Type extends ControlType>(
  type: Type,
): ControlRule<Type> {
  return CONTROL_RULES[type];
}

export function canControlExpire(type: ControlType): boolean {
  return CONTROL_RULES[type].maxAgeMs < Infinity;
}
