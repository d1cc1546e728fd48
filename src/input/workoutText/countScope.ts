/** Decides which lines a count on a line of its own repeats. */
import { hasKind, isRest } from './kinds';
import {
  findNextLine,
  listItems,
  takeLines,
  type Line,
  type LineOfType,
} from './lines';

function isRepeatable(line: Line | undefined): boolean {
  return (
    line?.type === 'steps' &&
    !hasKind(line.items[0], 'warmup', 'cooldown', 'ready')
  );
}

/** The lines that `count`, at `index`, would repeat below it. Empty when that is ambiguous. */
export function findLinesBelow(
  lines: readonly Line[],
  index: number,
  count: Line,
  isNested: boolean,
): Line[] {
  const isSpaced = lines[index + 1]?.type === 'blank';
  const startIndex = index + (isSpaced ? 2 : 1);
  const isIndented = (lines[startIndex]?.depth ?? 0) > count.depth;
  const body = takeLines(lines, startIndex, line => {
    if (
      line.type === 'blank' ||
      (line.type === 'steps' &&
        !line.hasKindTag &&
        hasKind(line.items[0], 'cooldown'))
    ) {
      return false;
    }
    return isIndented
      ? line.depth > count.depth
      : line.type !== 'heading' &&
          line.type !== 'count' &&
          line.depth >= (lines[startIndex]?.depth ?? 0);
  });
  // In double-spaced text a blank line does not show where the block ends.
  const isDoubleSpaced =
    body.length === 1 &&
    (isSpaced ||
      (hasKind(listItems(body).at(-1), 'work') &&
        listItems(body).length === 1)) &&
    isRepeatable(findNextLine(lines, startIndex));
  // A closing rest that is outdented from the list may still be meant for every round.
  const endIndex = startIndex + body.length;
  const hasOutdentedRest =
    !isNested &&
    isRest(listItems([lines[endIndex]])[0]) &&
    !findNextLine(lines, endIndex);
  return isDoubleSpaced || hasOutdentedRest ? [] : body;
}

/** Two or more work steps after an earlier block form a block of their own. */
function omitEarlierBlocks(lines: Line[]): Line[] {
  const isFolded = lines.map(
    line => line.type === 'steps' && line.countDirection !== undefined,
  );
  const laterLines = lines.slice(isFolded.lastIndexOf(true) + 1);
  const items = listItems(laterLines);
  return !isRest(items[0]) && items.filter(item => !isRest(item)).length > 1
    ? laterLines
    : lines;
}

/** The lines at the end of `resolved` that `count` would repeat. Empty when that is ambiguous. */
export function findLinesAbove(resolved: readonly Line[], count: Line): Line[] {
  const isSpaced = resolved.at(-1)?.type === 'blank';
  const endIndex = resolved.length - Number(isSpaced);
  const minDepth = Math.min(count.depth, resolved[endIndex - 1]?.depth ?? 0);
  let startIndex = endIndex;
  while (
    isRepeatable(resolved[startIndex - 1]) &&
    (resolved[startIndex - 1]?.depth ?? 0) >= minDepth
  ) {
    startIndex -= 1;
  }
  const body = omitEarlierBlocks(resolved.slice(startIndex, endIndex));
  const items = listItems(body);
  const isOneOfSeveralParagraphs =
    isSpaced &&
    resolved[startIndex - 1]?.type === 'blank' &&
    isRepeatable(resolved[startIndex - 2]);
  // An opening rest is more likely a lead-in than a part of the block.
  const hasRestAtBothEnds = isRest(items[0]) && isRest(items.at(-1));
  // A second count may repeat only its own steps, or the first block too.
  const hasWorkAfterBlock =
    body.some(line => line.type === 'steps' && line.countDirection) &&
    items.filter(item => !isRest(item)).length > 1;
  const [first] = body;
  const restatesCount =
    body.length === 1 &&
    first?.type === 'steps' &&
    first.countDirection === 'below';
  return isOneOfSeveralParagraphs ||
    hasRestAtBothEnds ||
    hasWorkAfterBlock ||
    restatesCount
    ? []
    : body;
}

/** Undefined when the steps above and the steps below are equally likely. */
export function findDirection(
  lines: readonly Line[],
  index: number,
  count: LineOfType<'count'>,
  resolved: readonly Line[],
): 'above' | 'below' | undefined {
  if (/\babove\b/i.test(count.text)) {
    return 'above';
  }
  const touchesAbove = resolved.at(-1)?.type !== 'blank';
  const previous = resolved.at(touchesAbove ? -1 : -2);
  if (
    count.hasHeadingMark ||
    count.hasLabel ||
    /\b(?:following|below|of$)/i.test(count.text) ||
    !isRepeatable(previous)
  ) {
    return 'below';
  }
  const next = findNextLine(lines, index);
  if (!next || !isRepeatable(next)) {
    return 'above';
  }
  const touchesBelow = next === lines[index + 1];
  const isTrailingForm = /^(?:repeat|[x×])/i.test(count.text);
  if (!touchesBelow) {
    if (!touchesAbove && !isTrailingForm && next.depth > count.depth) {
      return 'below';
    }
    return touchesAbove && isTrailingForm ? 'above' : undefined;
  }
  if (
    next.depth > count.depth &&
    (!touchesAbove || next.depth > (previous?.depth ?? 0))
  ) {
    return 'below';
  }
  // A single line beside a count is a lead-in or an ending, not its block.
  const hasOneLineAbove = !isRepeatable(resolved.at(-2));
  const hasOneLineBelow = !isRepeatable(lines[index + 2]);
  const [nextItem, ...otherNextItems] = listItems([next]);
  if (touchesAbove && isTrailingForm) {
    const endsWithCount =
      takeLines(lines, index + 1, ({ type }) => type !== 'blank').at(-1)
        ?.type === 'count';
    const isBetweenRests =
      isRest(nextItem) && isRest(listItems([previous]).at(-1));
    const hasOneStepBelow = hasOneLineBelow && otherNextItems.length === 0;
    return isBetweenRests ||
      (!hasOneLineAbove && (hasOneStepBelow || endsWithCount))
      ? 'above'
      : undefined;
  }
  const followsLeadIn = hasOneLineAbove && listItems([previous]).length === 1;
  const followsBlock =
    previous?.type === 'steps' && previous.countDirection === 'below';
  return !isRest(nextItem) && (!touchesAbove || followsLeadIn || followsBlock)
    ? 'below'
    : undefined;
}
