import { countGraphemes } from 'unicode-segmenter/grapheme';
import {
  MAX_CODE_UNITS_PER_GRAPHEME,
  MAX_STEP_COUNT,
} from '../../../protocol/limits';
import { listSteps, type WorkoutItem } from '../../../protocol/workout';
import { splitLines } from '../normalization';
import { applySectionKinds, resolveHeadings } from './headings';
import { joinWrappedLines, rejectDetachedSteps } from './lineBreaks';
import { resolveCounts, splitSkipLines } from './lineCounts';
import { listItems, rejectLine, type Line } from './lines';
import { joinNameLines } from './nameLines';
import { resolveNumberedHeadings } from './numberedHeadings';
import { parseLine } from './parseLine';
import { formatProblem } from './problems';
import { isTotalOf } from './statedTotals';
import { resolveTotals } from './totals';

/** In grapheme clusters, like the other text limits. */
const MAX_TEXT_LENGTH = 20_000;

/** Each pass reads lines in the context of their neighbours, and relies on the passes before it. */
const PASSES: ((lines: readonly Line[]) => Line[])[] = [
  joinWrappedLines,
  joinNameLines,
  resolveNumberedHeadings,
  splitSkipLines,
  rejectDetachedSteps,
  resolveTotals,
  resolveHeadings,
  resolveCounts,
  applySectionKinds,
];

export interface WorkoutTextResult {
  /** Empty when there is any error. */
  items: WorkoutItem[];
  /** The lines taken as titles or headings. */
  headings: string[];
  /** Messages for the user, in line order. */
  errors: string[];
}

function createRefusal(error: string): WorkoutTextResult {
  return { items: [], headings: [], errors: [error] };
}

/** Keeps a blank line only directly after text. */
function mergeBlankLines(lines: readonly Line[]): Line[] {
  return lines.filter((line, index) => line.text || lines[index - 1]?.text);
}

/** Runs the passes. A stated total is left out of them, and checked once the steps are known. */
function resolveLines(parsedLines: readonly Line[]): Line[] {
  const lines = PASSES.reduce(
    (current, pass) => pass(current),
    mergeBlankLines(parsedLines.filter(({ type }) => type !== 'total')),
  );
  if (lines.some(({ type }) => type === 'problem')) {
    return lines;
  }
  const items = listItems(lines);
  const wrongTotal = parsedLines.find(
    line => line.type === 'total' && !isTotalOf(line.totalMs, items),
  );
  return wrongTotal ? [rejectLine(wrongTotal, 'wrongTotal')] : lines;
}

/** The grammar is described in docs/workout-text.md. */
export function parseWorkoutText(text: string): WorkoutTextResult {
  if (
    text.length > MAX_TEXT_LENGTH * MAX_CODE_UNITS_PER_GRAPHEME ||
    countGraphemes(text) > MAX_TEXT_LENGTH
  ) {
    return createRefusal(
      'Use at most 20,000 characters. Paste one workout at a time.',
    );
  }
  const parsedLines = mergeBlankLines(
    splitLines(text).map((line, index) => parseLine(line, index + 1)),
  );
  if (parsedLines.length === 0) {
    return createRefusal('Enter at least one step, such as “30 s plank”.');
  }
  const stepCount = listSteps(listItems(parsedLines)).length;
  // Each step may have a heading with a total, which still counts as a step here.
  const lines =
    stepCount > MAX_STEP_COUNT * 2 ? parsedLines : resolveLines(parsedLines);
  const items = listItems(lines);
  if (listSteps(items).length > MAX_STEP_COUNT) {
    return createRefusal(
      `Use at most ${MAX_STEP_COUNT} steps. This text has ${listSteps(items).length}.`,
    );
  }
  const errors = lines.flatMap(line =>
    line.type === 'problem' ? formatProblem(line) : [],
  );
  return {
    items: errors.length > 0 ? [] : items,
    headings: lines.flatMap(line =>
      line.type === 'heading' ? line.text.replace(/ ?:$/, '') : [],
    ),
    errors,
  };
}
