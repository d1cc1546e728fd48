import { parseRepeatCount } from './blocks';
import { parseItems } from './brackets';
import { parseDurationMs } from './durations';
import { applySectionKind, findSectionKind } from './kinds';
import {
  hasHeadingWord,
  TITLE_PATTERN,
  type Line,
  type LineContent,
} from './lines';
import { removeMarkup, type PlainLine } from './markup';
import { LineError } from './problems';
import { isTotalOf, splitStatedTotal, type StatedTotal } from './statedTotals';
import { findToken, joinTokens, tokenize, type Token } from './tokens';

const SECTION_LABEL_PATTERN =
  /^(?:warm[ -]?up|(?:cool|warm)[ -]?down|main(?: set)?|workout|wu|cd|ms)(?: ?:| [-–—]) ?/i;
/** Words that may surround a count, as in "Do the whole circuit 3 times". */
const COUNT_FILLER_PATTERN =
  /^(?:repeat|do|complete|perform|go|through|for|of|in|a|the|this|these|that|it|all|whole|entire|total|following|above|below|circuit|sequence|cycle|set|block|steps|exercises|moves|intervals?|quality)$/i;

function assertReadable(tokens: readonly Token[]): void {
  for (const { type, text } of tokens) {
    if (type === 'duration') {
      parseDurationMs(text);
    } else if (
      type === 'distance' ||
      type === 'range' ||
      type === 'number' ||
      type === 'instruction'
    ) {
      throw new LineError(type, text);
    }
  }
}

function parseStepsLine(text: string, tokens: readonly Token[]): LineContent {
  const label = SECTION_LABEL_PATTERN.exec(text)?.[0] ?? '';
  const stepTokens = label ? tokenize(text.slice(label.length)) : tokens;
  assertReadable(stepTokens);
  const outerSkip = findToken(tokens, 'count')
    ? undefined
    : findToken(stepTokens, 'skip');
  return {
    type: 'steps',
    items: applySectionKind(
      parseItems(stepTokens.filter(token => token !== outerSkip)),
      findSectionKind(label),
    ),
    unquotedText: joinTokens(tokens.filter(({ type }) => type !== 'quoted')),
    hasSectionLabel: label !== '',
    hasOuterSkip: outerSkip !== undefined,
    hasKindTag: findToken(tokens, 'kindTag') !== undefined,
  };
}

function parseTotalLine(
  line: PlainLine,
  { precedingText, totalMs }: StatedTotal,
): LineContent {
  if (precedingText === '') {
    return { type: 'total', totalMs };
  }
  const tokens = tokenize(precedingText);
  const content =
    findToken(tokens, 'duration') && parseStepsLine(precedingText, tokens);
  if (content?.type !== 'steps') {
    throw new LineError('total', line.text);
  }
  if (!isTotalOf(totalMs, content.items)) {
    throw new LineError('wrongTotal', line.text);
  }
  return content;
}

function parseCountLine(
  { text, hasHeadingMark }: PlainLine,
  tokens: readonly Token[],
  count: Token,
): LineContent {
  const others = tokens.filter(
    token => token !== count && !COUNT_FILLER_PATTERN.test(token.text),
  );
  assertReadable(others);
  const hasLabel = findToken(others, 'word', 'quoted') !== undefined;
  const label = joinTokens(tokens.slice(0, tokens.indexOf(count)));
  const isHeading =
    hasHeadingMark ||
    hasHeadingWord(label) ||
    findSectionKind(label) !== undefined;
  if (hasLabel && /^repeat/i.test(text)) {
    throw new LineError('instruction', text);
  }
  if (
    findToken(others, 'count') ||
    (!isHeading && (hasLabel || /\d ?reps?\b/i.test(text)))
  ) {
    throw new LineError('repetitions', text);
  }
  return {
    type: 'count',
    repeatCount: parseRepeatCount(count),
    skipsLastRest: findToken(tokens, 'skip') !== undefined,
    hasLabel,
  };
}

function parseContent(line: PlainLine): LineContent {
  const statedTotal = splitStatedTotal(line.text);
  if (statedTotal) {
    return parseTotalLine(line, statedTotal);
  }
  const tokens = tokenize(line.text);
  if (tokens.length === 0) {
    return { type: 'blank' };
  }
  if (findToken(tokens, 'duration')) {
    return parseStepsLine(line.text, tokens);
  }
  const count = findToken(tokens, 'count');
  if (count) {
    return parseCountLine(line, tokens, count);
  }
  // A title may hold numbers, as "30-20-10 workout" does.
  const isTitle = TITLE_PATTERN.test(
    line.text.slice(line.text.lastIndexOf(' ') + 1),
  );
  assertReadable(
    isTitle ? tokens.filter(({ type }) => type === 'instruction') : tokens,
  );
  if (tokens.some(({ type, text }) => type === 'quoted' && /\d/.test(text))) {
    throw new LineError('instruction', line.text);
  }
  if (!findToken(tokens, 'skip')) {
    return { type: 'heading' };
  }
  if (findToken(tokens, 'word')) {
    throw new LineError('instruction', line.text);
  }
  return { type: 'skip' };
}

/** A line with no time is a heading here. `resolveHeadings` confirms or rejects it. */
export function parseLine(text: string, lineNumber: number): Line {
  const line = { ...removeMarkup(text), lineNumber };
  try {
    return { ...line, ...parseContent(line) };
  } catch (error) {
    if (error instanceof LineError) {
      return {
        ...line,
        type: 'problem',
        cause: error.problemCause,
        value: error.value,
      };
    }
    throw error;
  }
}
