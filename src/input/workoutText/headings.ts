/** Tells a heading from an exercise that has no time, and applies headings to their steps. */
import { isBlock, type StepKind } from '../../../protocol/workout';
import { applySectionKind, findSectionKind, isRest } from './kinds';
import {
  findNextLine,
  hasHeadingWord,
  listItems,
  rejectLine,
  TITLE_PATTERN,
  type Line,
} from './lines';

const MAX_HEADING_WORD_COUNT = 10;

function isHeading(line: Line, index: number, lines: readonly Line[]): boolean {
  const next = findNextLine(lines, index);
  if (
    !next ||
    (line.isListItem && next.depth <= line.depth && !line.hasHeadingMark)
  ) {
    return false;
  }
  const hasContents =
    next.type !== 'heading' && !(next.type === 'steps' && next.hasSectionLabel);
  const isSentence =
    line.text.split(' ').length > MAX_HEADING_WORD_COUNT ||
    line.text.endsWith('.');
  if (findSectionKind(line.text)) {
    return hasContents && !isSentence;
  }
  // In "Burpees / 30 s rest" the first line is the work.
  const [nextItem] = listItems([next]);
  if (
    isSentence ||
    (nextItem && !isBlock(nextItem) && isRest(nextItem) && !nextItem.name)
  ) {
    return false;
  }
  const isTitle = TITLE_PATTERN.test(line.text);
  if (index === 0) {
    return hasContents || !/^round \d/i.test(line.text);
  }
  if (line.hasHeadingMark || hasHeadingWord(line.text)) {
    return hasContents || isTitle || /^main/i.test(line.text);
  }
  const introducesList =
    next.depth > line.depth ||
    (next.type === 'count' && !/^repeat/i.test(next.text));
  const startsParagraph = lines[index - 1]?.type === 'blank';
  return (
    hasContents &&
    (startsParagraph
      ? introducesList || next === lines[index + 1]
      : next.depth > line.depth)
  );
}

export function resolveHeadings(lines: readonly Line[]): Line[] {
  return lines.map((line, index) =>
    line.type === 'heading' && !isHeading(line, index, lines)
      ? rejectLine(line, 'noTime')
      : line,
  );
}

/** Warm-up and Cool-down reach to the next heading. A warm-up also ends at a blank line after a step. */
export function applySectionKinds(lines: readonly Line[]): Line[] {
  let kind: StepKind | undefined;
  return lines.map((line, index) => {
    if (line.type === 'heading') {
      kind = findSectionKind(line.text);
    } else if (line.type === 'steps' && line.hasSectionLabel) {
      kind = undefined;
    } else if (
      line.type === 'blank' &&
      kind === 'warmup' &&
      lines[index - 1]?.type === 'steps'
    ) {
      kind = undefined;
    }
    return line.type === 'steps' && !line.hasKindTag
      ? { ...line, items: applySectionKind(line.items, kind) }
      : line;
  });
}
