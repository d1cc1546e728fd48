/** A stated total is no step. It must match the steps, or it could mean "repeat for this long". */
import type { WorkoutItem } from '../../../protocol/workout';
import { getTotalMs } from './blocks';
import { DURATION, parseDurationMs } from './durations';

/** Authors round their totals to the minute. */
const MAX_ROUNDING_MS = 59_000;
const MAX_ROUNDING_FRACTION = 0.1;
const TOTAL_LABEL =
  'total(?: workout| session)?(?: time| duration| length| of)?';
/** The whole line, or a bracket at its end. */
const STATED_TOTAL_PATTERN = new RegExp(
  `(?:^|\\()(?:${TOTAL_LABEL}[ :=~–—-]+(${DURATION})|(${DURATION}) (?:in )?total)\\)?\\.?$`,
  'i',
);

export interface StatedTotal {
  precedingText: string;
  totalMs: number;
}

/** Separates "Total: 20 min" or "(20 min total)" from the text before it. */
export function splitStatedTotal(text: string): StatedTotal | null {
  const match = STATED_TOTAL_PATTERN.exec(text);
  return (
    match && {
      precedingText: text.slice(0, match.index).trim(),
      totalMs: parseDurationMs(match[1] ?? match[2] ?? ''),
    }
  );
}

export function isTotalOf(
  totalMs: number,
  items: readonly WorkoutItem[],
): boolean {
  return (
    Math.abs(getTotalMs(items) - totalMs) <=
    Math.min(MAX_ROUNDING_MS, totalMs * MAX_ROUNDING_FRACTION)
  );
}
