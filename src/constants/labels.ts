import type { ControlType } from '../../protocol/controlEvent';
import type { TimerStatus } from '../../protocol/run';
import type { TimerMode } from '../../protocol/timerSetup';
import type { PhaseKind } from '../timer/workout';
import type { ConnectionStatus } from '../types/realtime';

export const MODE_LABELS: Record<TimerMode, string> = {
  stopwatch: 'Stopwatch',
  countdown: 'Countdown',
  interval: 'Interval',
  pomodoro: 'Pomodoro',
  lap: 'Lap timer',
};

export const PHASE_LABELS: Record<PhaseKind, string> = {
  countdown: 'Time left',
  ready: 'Get ready',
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

export const CONTROL_LABELS: Record<ControlType, string> = {
  start: 'Start',
  pause: 'Pause',
  reset: 'Reset',
  undo: 'Undo',
  config: 'Change timer',
  lap: 'Lap',
  correctLap: 'Your change',
  retimeLap: 'Lap',
  skip: 'Skip phase',
  previous: 'Previous phase',
  extend: 'Add 15 seconds',
};

export const CONNECTION_LABELS: Record<ConnectionStatus, string> = {
  connecting: 'Offline',
  offline: 'Offline',
  live: 'Live',
  reconnecting: 'Reconnecting',
};

export const HIDDEN_ALERTS_LABEL = 'Alert when this tab is hidden';
export const GUEST_CONTROL_LABEL = 'Guests can control';
export const GUEST_CONTROL_HINT =
  'Everyone who joins can start, pause, reset and edit laps. To allow just one person, leave it off and tap the number of people.';
export const LOCKED_NOTE = 'Host controls this timer';
