import { countGraphemes } from 'unicode-segmenter/grapheme';
import {
  MAX_CODE_UNITS_PER_GRAPHEME,
  MAX_STEP_COUNT,
} from '../../../protocol/limits';
import { listSteps, type WorkoutItem } from '../../../protocol/workout';
import { splitLines } from '../normalization';
import { applySectionKinds, resolveHeadings } from './headings';
import {
  rejectDetachedSteps,
  resolveCounts,
  splitSkipLines,
} from './lineCounts';
import { listItems, type Line } from './lines';
import { joinNameLines } from './nameLines';
import { parseLine } from './parseLine';
import { formatProblem } from './problems';
import { resolveTotals } from './totals';

/** In grapheme clusters, like the other text limits. */
const MAX_TEXT_LENGTH = 20_000;

/** Each pass reads lines in the context of their neighbours, and relies on the passes before it. */
const PASSES: ((lines: readonly Line[]) => Line[])[] = [
  joinNameLines,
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
function parseLines(text: string): Line[] {
  return splitLines(text)
    .map((line, index) => parseLine(line, index + 1))
    .filter((line, index, lines) => line.text || lines[index - 1]?.text);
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
  const parsedLines = parseLines(text);
  if (parsedLines.length === 0) {
    return createRefusal('Enter at least one step, such as “30 s plank”.');
  }
  const stepCount = listSteps(listItems(parsedLines)).length;
  // Each step may have a heading with a total, which still counts as a step here.
  const lines =
    stepCount > MAX_STEP_COUNT * 2
      ? parsedLines
      : PASSES.reduce((current, pass) => pass(current), parsedLines);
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
