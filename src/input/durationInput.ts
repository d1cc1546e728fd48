import { MAX_DURATION_MS } from '../../protocol/limits';
import type { ParseResult } from './parseResult';
import { parseWholeNumber } from './numberInput';

export type DurationUnit = 'hours' | 'minutes' | 'seconds';
export type DurationInput = Record<DurationUnit, string>;

const UNIT_MS: [DurationUnit, number][] = [
  ['hours', 3_600_000],
  ['minutes', 60_000],
  ['seconds', 1000],
];

/** A box may overflow, so 90 seconds is 01:30. The value is undefined for blank or zero. */
export function parseOptionalDuration(
  input: DurationInput,
): ParseResult<number | undefined> {
  let totalMs = 0;
  for (const [unit, unitMs] of UNIT_MS) {
    const { value, error } = parseWholeNumber(input[unit]);
    if (error !== undefined) {
      return { error };
    }
    totalMs += (value ?? 0) * unitMs;
  }
  return totalMs > MAX_DURATION_MS
    ? { error: 'Enter at most 24 hours.' }
    : { value: totalMs || undefined };
}

export function parseDuration(
  input: DurationInput,
  emptyError: string = 'Enter at least 1 second.',
): ParseResult<number> {
  const { value, error } = parseOptionalDuration(input);
  return value === undefined ? { error: error ?? emptyError } : { value };
}

export function createDurationInput(
  durationMs: number | undefined,
  hasHours: boolean = false,
): DurationInput {
  if (durationMs === undefined) {
    return { hours: '', minutes: '', seconds: '' };
  }
  const totalMinutes = Math.floor(durationMs / 60_000);
  return {
    hours: hasHours ? String(Math.floor(totalMinutes / 60)) : '',
    minutes: String(hasHours ? totalMinutes % 60 : totalMinutes),
    seconds: String(Math.floor(durationMs / 1000) % 60),
  };
}
