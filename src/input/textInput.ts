import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import {
  MAX_CODE_UNITS_PER_GRAPHEME,
  MAX_EXERCISE_COUNT,
  MAX_EXERCISE_NAME_LENGTH,
} from '../../protocol/limits';
import { parseListItem } from './listItem';
import { cleanPastedText, splitLines } from './normalization';
import type { ParseResult } from './parseResult';

/** Trims the text. `maxLength` counts grapheme clusters, so any emoji is one character. */
export function parseText(
  input: string,
  maxLength: number,
): ParseResult<string> {
  const value = input.trim();
  const isTooLong =
    value.length > maxLength * MAX_CODE_UNITS_PER_GRAPHEME ||
    countGraphemes(value) > maxLength;
  return isTooLong
    ? { error: `Use at most ${maxLength} characters.` }
    : { value };
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(splitGraphemes(text))
    .slice(0, maxLength)
    .join('')
    .trimEnd();
}

/** One name per line, without its list marker. The value is undefined when there are none. */
export function parseExerciseList(
  input: string,
): ParseResult<string[] | undefined> {
  const lines = splitLines(input).map(line =>
    cleanPastedText(parseListItem(line).text).trim(),
  );
  const names = lines.filter(Boolean);
  if (names.length > MAX_EXERCISE_COUNT) {
    return {
      error: `Use at most ${MAX_EXERCISE_COUNT} exercises. This list has ${names.length}.`,
    };
  }
  const longLineIndex = lines.findIndex(
    line => parseText(line, MAX_EXERCISE_NAME_LENGTH).error,
  );
  if (longLineIndex !== -1) {
    return {
      error: `Line ${longLineIndex + 1} is longer than ${MAX_EXERCISE_NAME_LENGTH} characters.`,
    };
  }
  return { value: names.length > 0 ? names : undefined };
}

export function parseRequiredText(
  input: string,
  maxLength: number,
): ParseResult<string> {
  const result = parseText(input, maxLength);
  return result.value === '' ? { error: 'Enter a name.' } : result;
}
