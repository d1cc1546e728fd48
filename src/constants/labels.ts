import type { TimerMode, TimerStatus } from '../../protocol/sessionState';
import type { PhaseKind } from '../timer/phases';
import type { TimerAction } from '../types/session';

export const MODE_LABELS: Record<TimerMode, string> = {
  stopwatch: 'Stopwatch',
  countdown: 'Countdown',
  interval: 'Interval',
  pomodoro: 'Pomodoro',
  lap: 'Lap timer',
};

export const PHASE_LABELS: Record<PhaseKind, string> = {
  countdown: 'Time left',
  warmup: 'Warm-up',
  work: 'Work',
  rest: 'Rest',
  setBreak: 'Set break',
  cooldown: 'Cool-down',
  focus: 'Focus',
  shortBreak: 'Short break',
  longBreak: 'Long break',
};

export const STATUS_LABELS: Record<TimerStatus, string> = {
  idle: 'Ready',
  running: 'Running',
  paused: 'Paused',
  finished: 'Finished',
};

export const ACTION_LABELS: Record<TimerAction, string> = {
  start: 'Start',
  pause: 'Pause',
  reset: 'Reset',
  lap: 'Lap',
  skip: 'Skip phase',
};

export const HIDDEN_ALERTS_LABEL = 'Alert when this tab is hidden';
export const GUEST_CONTROL_LABEL = 'Guests can control';
