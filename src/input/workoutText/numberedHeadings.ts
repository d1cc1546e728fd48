/** Accepts a heading with a number in it where the lines below show that it is no exercise. */
import { findSectionKind, isRest } from './kinds';
import { findNextLine, listItems, takeLines, type Line } from './lines';
import { parseLine } from './parseLine';
import { findToken, tokenize } from './tokens';

/** 4x4, 30/30 or 10-20-30. A single number may count repetitions. */
const INTERVAL_NOTATION_PATTERN = /\d ?[x×/] ?\d|\d-\d+-\d/i;

/** As "Norwegian 4x4" above a warm-up. */
function isTitleAboveWarmup(lines: readonly Line[], title: Line): boolean {
  return (
    !title.isListItem &&
    INTERVAL_NOTATION_PATTERN.test(title.text) &&
    !findToken(tokenize(title.text), 'duration', 'distance', 'instruction') &&
    findSectionKind(findNextLine(lines, 0)?.text ?? '') === 'warmup'
  );
}

/** As "Strides 3x" above a list of its steps. */
function hasStepSublist(
  lines: readonly Line[],
  index: number,
  parent: Line,
): boolean {
  const items = listItems(
    takeLines(lines, index + 1, ({ depth }) => depth > parent.depth),
  );
  return items.length > 1 && !isRest(items[0]);
}

export function resolveNumberedHeadings(lines: readonly Line[]): Line[] {
  return lines.map((line, index): Line => {
    if (line.type !== 'problem') {
      return line;
    }
    if (line.cause === 'repetitions') {
      const isCountedHeading =
        !findToken(tokenize(line.text), 'duration') &&
        !/\breps?\b/i.test(line.text) &&
        hasStepSublist(lines, index, line);
      return isCountedHeading
        ? { ...parseLine(`${line.text}:`, line.lineNumber), depth: line.depth }
        : line;
    }
    return index === 0 && isTitleAboveWarmup(lines, line)
      ? { ...line, type: 'heading' }
      : line;
  });
}
