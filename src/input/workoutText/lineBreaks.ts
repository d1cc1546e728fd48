/** Decides whether a count on a line of steps reaches past the end of that line. */
import { isBlock, type Block } from '../../../protocol/workout';
import { hasKind, isRecovery } from './kinds';
import { listItems, rejectLine, type Line } from './lines';
import { parseLine } from './parseLine';

/** The block that ends `line`, unless brackets show where it ends. */
function findOpenBlock(line: Line): Block | undefined {
  const item = listItems([line]).at(-1);
  const hasBrackets = /[x×] ?[([]|[)\]] ?[x×]/i.test(line.text);
  return item && isBlock(item) && !hasBrackets ? item : undefined;
}

function repeatsOneStep(block: Block | undefined): boolean {
  return block?.items.length === 1 && !block.items.some(isBlock);
}

function hasTrailingSeparator(line: Line | undefined): boolean {
  return /(?:[,+/]|\bthen)$/i.test(line?.text ?? '');
}

function runsIntoNextLine(line: Line, nextLine: Line | undefined): boolean {
  return (
    hasTrailingSeparator(line) &&
    hasKind(listItems([nextLine])[0], 'work', 'rest')
  );
}

/** Joins "3 x 30 s fast," to the step below, unless the lines around it end in separators too. */
export function joinWrappedLines(lines: readonly Line[]): Line[] {
  const isWrapped = lines.map(
    (line, index) =>
      repeatsOneStep(findOpenBlock(line)) &&
      runsIntoNextLine(line, lines[index + 1]) &&
      !lines[index + 1]?.isListItem &&
      !hasTrailingSeparator(lines[index - 1]) &&
      !hasTrailingSeparator(lines[index + 1]),
  );
  return joinLinePairs(lines, isWrapped, ' ');
}

/** Parses each line that `isFirstOfPair` marks together with the next one. */
export function joinLinePairs(
  lines: readonly Line[],
  isFirstOfPair: readonly boolean[],
  separator: string,
): Line[] {
  return lines.flatMap((line, index) => {
    if (isFirstOfPair[index]) {
      const text = `${line.text}${separator}${lines[index + 1]?.text}`;
      return { ...parseLine(text, line.lineNumber), depth: line.depth };
    }
    return isFirstOfPair[index - 1] ? [] : line;
  });
}

/** Refuses a count whose next line may or may not repeat with it, as "4 x 5 min hard" above "2 min rest". */
export function rejectDetachedSteps(lines: readonly Line[]): Line[] {
  return lines.map((line, index) => {
    const block = findOpenBlock(line);
    const nextLine = lines[index + 1];
    const isAmbiguous =
      (repeatsOneStep(block) && isRecovery(listItems([nextLine])[0])) ||
      (block !== undefined && runsIntoNextLine(line, nextLine));
    return isAmbiguous ? rejectLine(line, 'inlineScope') : line;
  });
}
