import type { TimerMode } from '../../protocol/timerSetup';

/** These modes show elapsed time and record laps. */
export function isCountUpMode(mode: TimerMode): boolean {
  return mode === 'stopwatch' || mode === 'lap';
}

/** These modes name their phases and allow a skip. */
export function isMultiPhaseMode(mode: TimerMode): boolean {
  return mode === 'interval' || mode === 'pomodoro';
}
