/** Tells a heading that states its total, "Main set: 20 min", from a step. */
import { isBlock, listSteps, type Step } from '../../../protocol/workout';
import { getTotalMs } from './blocks';
import { DURATION } from './durations';
import { findSectionKind, hasKind, isRest } from './kinds';
import {
  findNextLine,
  hasHeadingWord,
  listItems,
  rejectLine,
  takeLines,
  TITLE_PATTERN,
  type Line,
  type LineOfType,
} from './lines';
import { resolveCounts } from './lineCounts';

type Reading = 'step' | 'heading' | 'ambiguous';

/** Titles round their total, or leave out the warm-up. */
const TITLE_TOLERANCE = 0.25;
/** The singular unit of "7-Minute Abs". */
const TITLE_DURATION_PATTERN = /\d[ -](?:[Mm]inute|MINUTE|Min|MIN) [A-Z]/;

const BRACKETED_TIME_PATTERN = new RegExp(`[^×] \\(${DURATION}\\)$`, 'i');

function getOnlyStep(line: Line): Step | undefined {
  const [item, ...others] = listItems([line]);
  return item && !isBlock(item) && others.length === 0 ? item : undefined;
}

function startsSection(line: Line): boolean {
  if (line.type !== 'steps') {
    return line.type === 'heading' || (line.type === 'count' && line.hasLabel);
  }
  return (
    line.hasHeadingMark ||
    hasHeadingWord(line.unquotedText) ||
    hasKind(line.items[0], 'warmup', 'cooldown')
  );
}

function sumLinesMs(lines: readonly Line[]): number {
  return getTotalMs(listItems(resolveCounts(lines)));
}

function readTitle(
  line: LineOfType<'steps'>,
  { durationMs }: Step,
  linesBelow: readonly Line[],
): Reading {
  const totalMs = sumLinesMs(linesBelow);
  const hasTitleWord = hasHeadingWord(line.unquotedText) || line.hasHeadingMark;
  if (linesBelow.every(({ type }) => type === 'blank')) {
    return 'step';
  }
  // The total is unknown until the lines below are mended.
  if (linesBelow.some(({ type }) => type === 'problem')) {
    return hasTitleWord ? 'heading' : 'step';
  }
  if (hasTitleWord) {
    return Math.abs(totalMs - durationMs) <= durationMs * TITLE_TOLERANCE &&
      listItems(linesBelow).some(item => !isRest(item))
      ? 'heading'
      : 'ambiguous';
  }
  if (
    listSteps(listItems(linesBelow)).length < 2 ||
    durationMs < totalMs * (1 - TITLE_TOLERANCE)
  ) {
    return 'step';
  }
  return totalMs === durationMs ? 'heading' : 'ambiguous';
}

function readSectionTotal(
  lines: readonly Line[],
  index: number,
  line: LineOfType<'steps'>,
  step: Step,
): Reading {
  const hasSublist = (findNextLine(lines, index)?.depth ?? 0) > line.depth;
  const isBracketed = BRACKETED_TIME_PATTERN.test(line.text);
  if (!hasSublist && !isBracketed && !startsSection(line)) {
    return 'step';
  }
  const section = takeLines(lines, index + 1, other =>
    hasSublist
      ? other.type === 'blank' || other.depth > line.depth
      : !startsSection(other) &&
        !(isBracketed && BRACKETED_TIME_PATTERN.test(other.text)),
  );
  const items = listItems(section);
  const isWarmupOrCooldown = hasKind(step, 'warmup', 'cooldown');
  // As "Round 1 (3 min)" is by its rest.
  const isFollowedByOneStep =
    !isWarmupOrCooldown &&
    listSteps(items).length === 1 &&
    (isRest(items[0]) ||
      (!hasSublist &&
        !line.hasHeadingMark &&
        sumLinesMs(section) * 2 <= step.durationMs));
  if (
    items.length === 0 ||
    isFollowedByOneStep ||
    section.some(({ type }) => type === 'problem')
  ) {
    return 'step';
  }
  const paragraph = takeLines(
    section,
    section[0]?.type === 'blank' ? 1 : 0,
    ({ type }) => type !== 'blank',
  );
  const isSum = [section, paragraph].some(
    part => sumLinesMs(part) === step.durationMs,
  );
  if (!isWarmupOrCooldown || line.hasHeadingMark) {
    return isSum ? 'heading' : 'ambiguous';
  }
  // Steps after a warm-up are its contents only if the main part begins further down.
  const nextSection = lines[index + 1 + section.length];
  const hasMainBelow =
    nextSection !== undefined &&
    findSectionKind(nextSection.text) === undefined;
  const isLabel = !/^\d/.test(line.text) && step.name === undefined;
  if (hasSublist || hasMainBelow || (isLabel && step.kind === 'cooldown')) {
    if (isSum) {
      return hasSublist || isLabel ? 'heading' : 'ambiguous';
    }
    return isLabel ? 'ambiguous' : 'step';
  }
  const isParagraphTotal =
    isSum &&
    section[0]?.type !== 'blank' &&
    listItems(paragraph).length < items.length;
  return isLabel && isParagraphTotal ? 'ambiguous' : 'step';
}

function isTitleCandidate(line: LineOfType<'steps'>, step: Step): boolean {
  return (
    !line.isListItem &&
    (TITLE_PATTERN.test(line.unquotedText) ||
      (step.kind === 'work' && TITLE_DURATION_PATTERN.test(line.unquotedText)))
  );
}

export function resolveTotals(lines: readonly Line[]): Line[] {
  const resolved = [...lines];
  // Bottom up, so that no sum counts the total of an inner section as a step.
  for (const [index, line] of [...lines.entries()].reverse()) {
    const step = getOnlyStep(line);
    if (line.type !== 'steps' || !step) {
      continue;
    }
    const reading =
      index === 0 && isTitleCandidate(line, step)
        ? readTitle(line, step, resolved.slice(1))
        : readSectionTotal(resolved, index, line, step);
    if (reading !== 'step') {
      resolved[index] =
        reading === 'heading'
          ? { ...line, type: 'heading', hasHeadingMark: true }
          : rejectLine(line, 'total');
    }
  }
  return resolved;
}
