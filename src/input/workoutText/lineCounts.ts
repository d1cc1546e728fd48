/** Folds each count line and the lines that it repeats into one line that holds a block. */
import { MAX_BLOCK_DEPTH } from '../../../protocol/limits';
import { isBlock } from '../../../protocol/workout';
import { canRepeat } from './blocks';
import { findDirection, findLinesAbove, findLinesBelow } from './countScope';
import { isRest } from './kinds';
import { listItems, rejectLine, type Line, type LineOfType } from './lines';

/** The headings and problems of `count` and `body` stay in the result, to be reported. */
function foldBlock(
  count: LineOfType<'count'>,
  body: readonly Line[],
  countDirection: 'above' | 'below',
): Line[] {
  const items = listItems(body);
  const otherLines = body.filter(({ type }) => type !== 'steps');
  if (otherLines.some(({ type }) => type === 'problem')) {
    return otherLines;
  }
  if (items.length === 0 || !canRepeat(items)) {
    return [rejectLine(count, items.length === 0 ? 'blockScope' : 'nesting')];
  }
  const { repeatCount, skipsLastRest } = count;
  const heading: Line[] = count.hasLabel ? [{ ...count, type: 'heading' }] : [];
  return [
    ...heading,
    ...otherLines,
    {
      ...count,
      type: 'steps',
      items: [{ repeatCount, ...(skipsLastRest && { skipsLastRest }), items }],
      unquotedText: count.text,
      hasSectionLabel: false,
      hasKindTag: body.some(line => line.type === 'steps' && line.hasKindTag),
      countDirection,
    },
  ];
}

/** Moves the phrase in "1 min rest (not after the last)" to a line of its own. */
export function splitSkipLines(lines: readonly Line[]): Line[] {
  return lines.flatMap((line): Line[] =>
    line.type === 'steps' && line.hasOuterSkip
      ? [line, { ...line, type: 'skip' }]
      : [line],
  );
}

/** Returns the replacement for `previous`, the line before `skip`. */
function applySkipLine(previous: Line | undefined, skip: Line): Line[] {
  const block = listItems([previous]).at(-1);
  if (
    previous?.type === 'steps' &&
    block &&
    isBlock(block) &&
    isRest(block.items.at(-1))
  ) {
    return [
      {
        ...previous,
        items: [
          ...previous.items.slice(0, -1),
          { ...block, skipsLastRest: true },
        ],
      },
    ];
  }
  return [...(previous ? [previous] : []), rejectLine(skip, 'skip')];
}

export function resolveCounts(
  lines: readonly Line[],
  blockDepth: number = 0,
): Line[] {
  const resolved: Line[] = [];
  let lastFoldedIndex = -1;
  lines.forEach((line, index) => {
    if (index <= lastFoldedIndex) {
      return;
    }
    if (line.type === 'skip') {
      const [previous] = resolved.splice(
        resolved.at(-1)?.type === 'blank' ? -2 : -1,
      );
      resolved.push(...applySkipLine(previous, line));
      return;
    }
    if (line.type !== 'count') {
      resolved.push(line);
      return;
    }
    const direction = findDirection(lines, index, line, resolved);
    if (!direction || blockDepth === MAX_BLOCK_DEPTH) {
      resolved.push(rejectLine(line, direction ? 'nesting' : 'blockScope'));
    } else if (direction === 'above') {
      const body = findLinesAbove(resolved, line);
      resolved.splice(
        body[0] ? resolved.lastIndexOf(body[0]) : resolved.length,
      );
      resolved.push(...foldBlock(line, body, direction));
    } else {
      const below = findLinesBelow(lines, index, line, blockDepth > 0);
      // A closing skip line applies to this block, so it is left for the next iteration.
      const last = below.at(-1);
      const body =
        last?.type === 'skip' && last.depth <= (below[0]?.depth ?? 0)
          ? below.slice(0, -1)
          : below;
      lastFoldedIndex = lines.indexOf(body.at(-1) ?? line, index);
      resolved.push(
        ...foldBlock(line, resolveCounts(body, blockDepth + 1), direction),
      );
    }
  });
  return resolved;
}
