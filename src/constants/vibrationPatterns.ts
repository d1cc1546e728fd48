import type { VibrationKind } from '../types/services';

/** Alternating on and off durations in milliseconds, starting with on. */
export const VIBRATION_PATTERNS: Record<VibrationKind, number[]> = {
  work: [180, 80, 180],
  rest: [500],
  break: [500, 120, 500],
  finish: [300, 120, 300, 120, 700],
  warning: [60],
  halfway: [60, 80, 60],
  closing: [60, 60, 60, 60, 60],
  lap: [35],
};
