import {
  MAX_CODE_UNITS_PER_GRAPHEME,
  MAX_STEP_NAME_LENGTH,
} from '../../../protocol/limits';
import type { Step } from '../../../protocol/workout';
import { truncateText } from '../textInput';
import { parseDurationMs } from './durations';
import { inferKind, isKindName } from './kinds';
import { LineError } from './problems';
import { findToken, joinTokens, splitClauses, type Token } from './tokens';

/** Case-sensitive, so that "A skips" and "Grip A" keep their letter. */
const FILLER_PATTERN = /^(?:[Ff]or|FOR|[Oo]f|OF|an?|x|[Dd]o)$/;
const UNTIMED_STEP_PATTERN =
  /^(?:(?:and )?then|followed by|plus) .|^\/ ?(?:easy|float|off)$|\b(?:rest|recover|recovery|(?:jog|walk) (?:back|down)|cool[ -]?down|warm[ -]?up|switch$)\b/i;

/** Shortens at a word boundary, where the name has one. */
export function shortenName(name: string): string {
  const prefix = truncateText(
    name.slice(0, MAX_STEP_NAME_LENGTH * MAX_CODE_UNITS_PER_GRAPHEME),
    MAX_STEP_NAME_LENGTH,
  );
  if (prefix === name) {
    return name;
  }
  const boundaryIndex = name.lastIndexOf(' ', prefix.length);
  return boundaryIndex > 0 ? name.slice(0, boundaryIndex) : prefix;
}

/** Drops the punctuation and filler words at both ends. */
export function trimName(tokens: readonly Token[]): Token[] {
  const isWord = tokens.map(
    ({ type, text }) =>
      type !== 'separator' &&
      type !== 'punctuation' &&
      !FILLER_PATTERN.test(text),
  );
  return tokens.slice(isWord.indexOf(true), isWord.lastIndexOf(true) + 1);
}

/** Refuses a step with no time that would vanish into a name, as in "30 s sprint, walk back". */
function assertNoUntimedStep(tokens: readonly Token[]): void {
  const clauses = splitClauses(tokens);
  const timedIndex = clauses.findIndex(clause => findToken(clause, 'duration'));
  // In "Rest, 1 min" the words before the time are its own name.
  const isNamedBefore = trimName(clauses[timedIndex] ?? []).length === 1;
  const startIndex = isNamedBefore ? 0 : timedIndex;
  const timedKind = inferKind(
    joinTokens(clauses.slice(startIndex, timedIndex + 1).flat()),
  );
  for (const clause of [
    ...clauses.slice(0, startIndex),
    ...clauses.slice(timedIndex + 1),
  ]) {
    const text = joinTokens(clause);
    const repeatsKind =
      timedKind !== 'work' &&
      inferKind(text) === timedKind &&
      !/then/i.test(text);
    if (!repeatsKind && UNTIMED_STEP_PATTERN.test(text)) {
      throw new LineError('noTime', joinTokens(trimName(clause)));
    }
  }
}

/** `duration` is the only duration among `tokens`. The other tokens are its name. */
export function parseStep(tokens: readonly Token[], duration: Token): Step {
  const durationMs = parseDurationMs(duration.text);
  const tag = findToken(tokens, 'kindTag');
  const untagged = tokens.filter(token => token !== tag);
  assertNoUntimedStep(untagged);

  const durationIndex = untagged.indexOf(duration);
  const before = trimName(untagged.slice(0, durationIndex));
  const after = trimName(untagged.slice(durationIndex + 1));
  const phrases = [joinTokens(before), joinTokens(after)].filter(Boolean);
  const kind = inferKind(tag?.text ?? phrases.join(' '));

  const [firstWord, ...otherWords] = [...before, ...after];
  const name =
    firstWord?.type === 'quoted' && otherWords.length === 0
      ? firstWord.text.slice(1, -1).replace(/""/g, '"').trim()
      : phrases.filter(phrase => !isKindName(phrase, kind)).join(' ');
  return name
    ? { kind, durationMs, name: shortenName(name) }
    : { kind, durationMs };
}
