import * as v from 'valibot';
import {
  MAX_CODE_UNITS_PER_GRAPHEME,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_DURATION_MS,
  MIN_DURATION_MS,
  type IntegerRange,
} from './limits';
import { isSessionCode } from './sessionCode';

export function createIntegerSchema({
  min,
  max,
}: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** Bounds the encoded size only. The forms count grapheme clusters. */
export function createTextSchema(
  maxGraphemeCount: number,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxLength(maxGraphemeCount * MAX_CODE_UNITS_PER_GRAPHEME),
  );
}

export const counterSchema = createIntegerSchema({
  min: 0,
  max: Number.MAX_SAFE_INTEGER,
});

export const durationSchema = createIntegerSchema({
  min: MIN_DURATION_MS,
  max: MAX_DURATION_MS,
});

/** A clock reading in milliseconds. It may be fractional. */
export const timestampSchema = v.pipe(
  v.number(),
  v.finite(),
  v.minValue(Number.MIN_SAFE_INTEGER),
  v.maxValue(Number.MAX_SAFE_INTEGER),
);

export const identifierSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const codeSchema = v.pipe(v.string(), v.check(isSessionCode));
export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);
