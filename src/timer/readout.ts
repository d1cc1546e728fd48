/** The values that change every frame, as worklets of the elapsed time. */
import { formatElapsed, formatRemaining } from './durationFormat';
import { getPhaseAt } from './phases';
import type { Plan } from './plan';

/** The large time: elapsed when counting up, otherwise the remainder of the phase. */
export function formatMainTime(plan: Plan, elapsedMs: number): string {
  'worklet';
  if (!plan.root) {
    return formatElapsed(elapsedMs);
  }
  const phase = getPhaseAt(plan, elapsedMs);
  return formatRemaining(phase ? phase.endMs - elapsedMs : 0);
}

/** From 1 at the start of a phase to 0 at its end. */
export function getRemainingFraction(plan: Plan, elapsedMs: number): number {
  'worklet';
  const phase = getPhaseAt(plan, elapsedMs);
  return phase ? (phase.endMs - elapsedMs) / (phase.endMs - phase.startMs) : 0;
}

/** The large time without hundredths. */
export function formatTimeToSecond(plan: Plan, elapsedMs: number): string {
  return formatMainTime(plan, elapsedMs).replace(/\.\d+$/, '');
}
