import type { ModeConfig, TimerSetup } from '../../protocol/sessionState';
import { getPhaseAt, type Phase } from './phases';

/** The phase at `fromMs` and those after it, up to `maxCount` in all. */
export function listPhases(
  setup: TimerSetup,
  fromMs: number,
  maxCount: number,
): Phase[] {
  const phases: Phase[] = [];
  let phase = getPhaseAt(setup, fromMs);
  while (phase && phases.length < maxCount) {
    phases.push(phase);
    phase = getPhaseAt(setup, phase.endMs);
  }
  return phases;
}

export function listWorkoutPhases(config: ModeConfig): Phase[] {
  return listPhases({ mode: 'interval', config }, 0, Infinity);
}

/** The names repeat over the rounds and restart with each set. */
export function getExerciseName(
  { exercises = [] }: ModeConfig,
  phase: Phase,
): string | null {
  if (phase.kind !== 'work' || exercises.length === 0) {
    return null;
  }
  return exercises[(phase.round - 1) % exercises.length] ?? null;
}
