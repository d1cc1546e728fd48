/** Splits a line into parts that each hold one duration or one bracketed group. */
import { isBlock, type WorkoutItem } from '../../../protocol/workout';
import { hasKind, inferKind, isRecovery } from './kinds';
import { LineError } from './problems';
import { parseStep, shortenName, trimName } from './steps';
import {
  findToken,
  isTimed,
  joinTokens,
  splitClauses,
  type Token,
} from './tokens';

export interface Part {
  items: WorkoutItem[];
  isGroup: boolean;
  /** Whether the part has a time and no words. */
  isBare: boolean;
  /** Of the separator before this part. */
  strength: number;
  leadingCounts: Token[];
  trailingCounts: Token[];
  skip: Token | undefined;
}

/** How firmly a separator divides two steps. */
export const STRENGTH = {
  none: 0,
  and: 1,
  plus: 2,
  slash: 3,
  comma: 4,
  sentence: 5,
};
const STRENGTH_PATTERNS: [number, RegExp][] = [
  [STRENGTH.sentence, /then|[;.!]/i],
  [STRENGTH.comma, /[,、،|→>]|followed/i],
  [STRENGTH.slash, /^\//],
  [STRENGTH.plus, /\+|plus/i],
  [STRENGTH.and, /and|&/i],
];

function getStrength(token: Token | undefined): number {
  const text = token?.type === 'separator' ? token.text : '';
  return (
    STRENGTH_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ??
    STRENGTH.none
  );
}

/** Where the part that holds `secondIndex` begins: at the firmest separator between the two times. */
function findSplitIndex(
  tokens: readonly Token[],
  firstIndex: number,
  secondIndex: number,
): number {
  const gap = tokens.slice(firstIndex + 1, secondIndex);
  const isSecondNamedAfter = ['word', 'quoted', 'kindTag'].includes(
    tokens[secondIndex + 1]?.type ?? '',
  );
  const strengths = gap.map(getStrength);
  const maxStrength = strengths.reduce(
    (max, value) => Math.max(max, value),
    STRENGTH.none,
  );
  if (maxStrength === STRENGTH.none) {
    return isSecondNamedAfter ? secondIndex : firstIndex + 1;
  }
  const splitsLate = isSecondNamedAfter || findToken(gap, 'count', 'skip');
  return (
    firstIndex +
    1 +
    (splitsLate
      ? strengths.lastIndexOf(maxStrength)
      : strengths.indexOf(maxStrength))
  );
}

function labelWorkSteps(items: WorkoutItem[], label: string): WorkoutItem[] {
  return items.map(item => {
    if (isBlock(item)) {
      return { ...item, items: labelWorkSteps(item.items, label) };
    }
    return label && item.kind === 'work'
      ? { ...item, name: shortenName(`${label} ${item.name ?? ''}`.trim()) }
      : item;
  });
}

/** The words around a group name its work steps, as in "Sloper 6 × (7 s on, 3 s off)". */
function parseGroupLabel(
  tokens: readonly Token[],
  group: Token,
): WorkoutItem[] {
  const [, ...laterClauses] = splitClauses(tokens.slice(tokens.indexOf(group)));
  const untimedText = joinTokens(trimName(laterClauses.flat()));
  if (untimedText) {
    throw new LineError('noTime', untimedText);
  }
  const label = joinTokens(trimName(tokens.filter(token => token !== group)));
  return labelWorkSteps(group.items ?? [], shortenName(label));
}

/** Refuses a count that belongs to an exercise, as in "Burpees x10, 30 s rest". */
function assertNoRepetitions(tokens: readonly Token[]): void {
  const clause = splitClauses(tokens).find(
    candidate =>
      findToken(candidate, 'count') &&
      !candidate.some(isTimed) &&
      trimName(candidate.filter(({ type }) => type === 'word')).length > 0,
  );
  if (clause) {
    throw new LineError('repetitions', joinTokens(trimName(clause)));
  }
  // In "Bridge 10 reps (hold 2 s)" the time is only a part of each repetition.
  const before = tokens.slice(
    0,
    tokens.findIndex(
      ({ type, items }) => type === 'duration' || items?.length === 1,
    ) + 1,
  );
  const count = before.find(
    ({ type, text }, index) =>
      type === 'count' &&
      index > 0 &&
      /^[x×]|reps?$/i.test(text) &&
      before[index + 1]?.text !== ':',
  );
  if (count) {
    throw new LineError('repetitions', count.text);
  }
}

/** Refuses the total in "30 s on, 30 s off for 10 min" and in "For 10 min:". */
function assertNotTotal(
  tokens: readonly Token[],
  timed: Token,
  followsStep: boolean,
): void {
  const before = joinTokens(tokens.slice(0, tokens.indexOf(timed)));
  const isUnseparated = followsStep && getStrength(tokens[0]) === STRENGTH.none;
  const isUnnamed = trimName(tokens).length === 1 || /continue/i.test(before);
  if (/\bfor$/i.test(before) && (isUnseparated || isUnnamed)) {
    throw new LineError('instruction', `for ${timed.text}`);
  }
}

function parsePart(tokens: readonly Token[], timed: Token): Part {
  assertNoRepetitions(tokens);
  const before = tokens.slice(0, tokens.indexOf(timed));
  const after = tokens.slice(before.length + 1);
  // "Run 2 min 30 s rest" may be one step or two.
  const isCompound =
    timed.type === 'duration' && /[a-z'’′] \d/i.test(timed.text);
  if (
    isCompound &&
    trimName(before).length > 0 &&
    inferKind(joinTokens(after)) === 'rest'
  ) {
    throw new LineError('ambiguousDuration', timed.text);
  }
  const stepTokens = tokens.filter(
    ({ type }) => type !== 'count' && type !== 'skip',
  );
  return {
    items:
      timed.type === 'group'
        ? parseGroupLabel(stepTokens, timed)
        : [parseStep(stepTokens, timed)],
    isGroup: timed.type === 'group',
    isBare: trimName(stepTokens).length === 1,
    strength: getStrength(tokens[0]),
    leadingCounts: before.filter(({ type }) => type === 'count'),
    trailingCounts: after.filter(({ type }) => type === 'count'),
    skip: findToken(tokens, 'skip'),
  };
}

/**
 * With no separator, only work and its rest are two steps: "30 s on 30 s off".
 * Any other time may lie within the first: "20 min run with 30 s surges".
 */
function isSeparateStep(part: Part, index: number, parts: Part[]): boolean {
  if (index === 0 || part.strength !== STRENGTH.none) {
    return true;
  }
  const next = parts[index + 1];
  const endsPair =
    !next ||
    next.leadingCounts.length > 0 ||
    hasKind(next.items[0], 'cooldown') ||
    parts[index + 2]?.strength === STRENGTH.none;
  return (
    hasKind(parts[index - 1]?.items.at(-1), 'work') &&
    part.items.every(isRecovery) &&
    endsPair
  );
}

export function parseParts(tokens: readonly Token[]): Part[] {
  const times = tokens.flatMap((token, index) =>
    isTimed(token) ? { token, index } : [],
  );
  let startIndex = 0;
  const parts = times.map(({ token, index }, timeIndex) => {
    const nextIndex = times[timeIndex + 1]?.index;
    const endIndex =
      nextIndex === undefined
        ? tokens.length
        : findSplitIndex(tokens, index, nextIndex);
    assertNotTotal(tokens.slice(startIndex, endIndex), token, timeIndex > 0);
    const part = parsePart(tokens.slice(startIndex, endIndex), token);
    startIndex = endIndex;
    return part;
  });
  if (!parts.every(isSeparateStep)) {
    throw new LineError(
      'unseparatedTimes',
      times.map(({ token }) => token.text).join(', '),
    );
  }
  return parts;
}
