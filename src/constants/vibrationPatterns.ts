import type { CueKind } from '../timer/cues';

/** Alternating on and off durations in milliseconds, starting with on. */
export const VIBRATION_PATTERNS: Record<CueKind, number[]> = {
  work: [180, 80, 180],
  rest: [500],
  finish: [300, 120, 300, 120, 700],
  warning: [60],
  halfway: [60, 80, 60],
};
