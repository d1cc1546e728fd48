import type { IntegerRange } from '../../protocol/limits';
import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './normalization';

/** Code points of zero in the Arabic, Persian, Devanagari, Bengali and Thai keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

export function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** The value is null for a blank box. */
export function parseWholeNumber(input: string): ParseResult<number | null> {
  const text = Array.from(normalizeTypedText(input), convertToAsciiDigit).join(
    '',
  );
  if (text === '') {
    return { value: null };
  }
  // "5.000" is excluded because it can mean five thousand.
  const digits = /^\+?(\d+)([.,]0{0,2})?$/.exec(text)?.[1];
  if (digits) {
    return { value: Number(digits) };
  }
  if (/^[-\u2010-\u2015\u2212]\s*\d/.test(text)) {
    return { error: 'The number can’t be negative.' };
  }
  if (/^[\d.,]+$/.test(text)) {
    return { error: 'Use a whole number, with no point or comma.' };
  }
  if (text.includes(':')) {
    return { error: 'Put one number in each box, with no colon.' };
  }
  return { error: 'Use a number only, with no letters, spaces or symbols.' };
}

export function parseCount(
  input: string,
  { min, max }: IntegerRange,
): ParseResult<number> {
  const { value, error } = parseWholeNumber(input);
  if (error !== undefined) {
    return { error };
  }
  return value === null || value < min || value > max
    ? { error: `Enter a number from ${min} to ${max}.` }
    : { value };
}
