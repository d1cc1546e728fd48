import * as v from 'valibot';
import {
  MAX_CODE_UNITS_PER_GRAPHEME,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_DURATION_MS,
  MAX_LAP_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_DURATION_MS,
  NAME_BUDGET_CODE_UNITS,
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

export function createListSchema<Item extends v.GenericSchema>(
  itemSchema: Item,
  maxLength: number,
): v.GenericSchema<v.InferInput<Item>[], v.InferOutput<Item>[]> {
  return v.pipe(v.array(itemSchema), v.maxLength(maxLength));
}

export function fitsNameBudget(
  names: readonly (string | undefined)[],
): boolean {
  return JSON.stringify(names.join('')).length <= NAME_BUDGET_CODE_UNITS;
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
export const lapNameSchema = createTextSchema(MAX_LAP_NAME_LENGTH);
export const titleSchema = v.nullable(createTextSchema(MAX_TITLE_LENGTH));
