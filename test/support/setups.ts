import type { ModeConfig, TimerSetup } from '../../protocol/timerSetup';
import { DEFAULT_CONFIGS } from '../../src/constants/defaults';
import { listPhases, type Phase } from '../../src/timer/phases';
import { compilePlan } from '../../src/timer/plan';

export const STOPWATCH: TimerSetup = { mode: 'stopwatch', config: {} };
export const POMODORO: TimerSetup = {
  mode: 'pomodoro',
  config: DEFAULT_CONFIGS.pomodoro,
};
export const TABATA = createInterval({
  workMs: 20_000,
  restMs: 10_000,
  rounds: 8,
});

export function createInterval(config: ModeConfig): TimerSetup {
  return { mode: 'interval', config };
}

export function createCountdown(durationMs: number): TimerSetup {
  return { mode: 'countdown', config: { durationMs } };
}

export function listWorkoutPhases(config: ModeConfig): Phase[] {
  return listPhases(compilePlan(createInterval(config)), 0, Infinity);
}
