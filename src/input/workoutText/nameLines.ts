/** Joins a name on a line of its own to the times on the next line. */
import { isBlock, listSteps } from '../../../protocol/workout';
import { findSectionKind } from './kinds';
import { joinLinePairs } from './lineBreaks';
import { hasHeadingWord, listItems, type Line } from './lines';
import { tokenize } from './tokens';

function isBareDuration(line: Line | undefined): boolean {
  return line?.type === 'steps' && tokenize(line.text).length === 1;
}

/** Whether the line is a block that names no exercise, as "6 x (7 s hang, 3 s rest)". */
function isUnnamedBlock(line: Line | undefined): boolean {
  const items = listItems([line]);
  return (
    items.length === 1 &&
    items.every(isBlock) &&
    listSteps(items).every(
      ({ kind, name = '' }) =>
        kind !== 'work' || /^(?:hangs?|hold)?$/i.test(name),
    )
  );
}

export function joinNameLines(lines: readonly Line[]): Line[] {
  const isName = lines.map(
    (line, index) =>
      line.type === 'heading' &&
      !hasHeadingWord(line.text) &&
      !findSectionKind(line.text) &&
      (isUnnamedBlock(lines[index + 1]) ||
        (isBareDuration(lines[index + 1]) &&
          !isBareDuration(lines[index + 2]))),
  );
  // With no other name like it, the first line is the title.
  if (isName.lastIndexOf(true) === 0) {
    return [...lines];
  }
  return joinLinePairs(lines, isName, ': ');
}
