import type { ModeConfig, TimerSetup } from '../../protocol/sessionState';
import { getPhaseAt, type Phase } from './phases';

export function listWorkoutPhases(config: ModeConfig): Phase[] {
  const setup: TimerSetup = { mode: 'interval', config };
  const phases: Phase[] = [];
  let phase = getPhaseAt(setup, 0);
  while (phase) {
    phases.push(phase);
    phase = getPhaseAt(setup, phase.endMs);
  }
  return phases;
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
