/** The values that change every frame, as worklets of the elapsed time. */
import type { TimerSetup } from '../../protocol/sessionState';
import { formatElapsed, formatRemaining } from './durationFormat';
import { isCountUpMode } from './modes';
import { getPhaseAt } from './phases';

/** The large time: elapsed when counting up, otherwise the remainder of the phase. */
export function formatMainTime(setup: TimerSetup, elapsedMs: number): string {
  'worklet';
  if (isCountUpMode(setup.mode)) {
    return formatElapsed(elapsedMs);
  }
  const phase = getPhaseAt(setup, elapsedMs);
  return formatRemaining(phase ? phase.endMs - elapsedMs : 0);
}

/** From 1 at the start of a phase to 0 at its end. */
export function getRemainingFraction(
  setup: TimerSetup,
  elapsedMs: number,
): number {
  'worklet';
  const phase = getPhaseAt(setup, elapsedMs);
  return phase ? (phase.endMs - elapsedMs) / (phase.endMs - phase.startMs) : 0;
}
