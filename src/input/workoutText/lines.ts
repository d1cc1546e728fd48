/** A parsed line, and the queries that the passes over lines share. */
import type { WorkoutItem } from '../../../protocol/workout';
import type { PlainLine } from './markup';
import type { ProblemCause } from './problems';

export type LineContent =
  | { type: 'blank' }
  | { type: 'heading' }
  | { type: 'skip' }
  | { type: 'total'; totalMs: number }
  | { type: 'problem'; cause: ProblemCause; value: string }
  | {
      type: 'count';
      repeatCount: number;
      skipsLastRest: boolean;
      hasLabel: boolean;
    }
  | {
      type: 'steps';
      items: WorkoutItem[];
      /** The line without its quoted names, which are never read as headings. */
      unquotedText: string;
      /** Whether the line states its own section or kind, which a heading above must not change. */
      hasSectionLabel: boolean;
      hasKindTag: boolean;
      /** Whether a skip phrase on this line refers to the block around it. */
      hasOuterSkip?: boolean;
      /** Set on a block folded from a count line: the side on which its steps were. */
      countDirection?: 'above' | 'below';
    };

export type Line = PlainLine & LineContent & { lineNumber: number };
export type LineOfType<Type extends Line['type']> = Extract<
  Line,
  { type: Type }
>;

export const TITLE_PATTERN =
  /\b(?:workouts?|wod|session|challenge|routine|program(?:me)?|protocol|training|class|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b|^(?:duration|time|length)\b/i;
const SECTION_PATTERN =
  /\b(?:main|circuit|tabata|finisher|superset|(?:round|set|block|part|phase) (?:#?\d+|[a-d]|one|two|three|four|five))\b|^(?:the )?(?:intervals|exercises?|block)\b|\b(?:prep|pre|build|work|first|second|third|final)[ -]set\b/i;

export function hasHeadingWord(text: string): boolean {
  return TITLE_PATTERN.test(text) || SECTION_PATTERN.test(text);
}

export function listItems(lines: readonly (Line | undefined)[]): WorkoutItem[] {
  return lines.flatMap(line => (line?.type === 'steps' ? line.items : []));
}

/** The next line that is not blank. Consecutive blank lines are already merged. */
export function findNextLine(
  lines: readonly Line[],
  index: number,
): Line | undefined {
  return lines[index + (lines[index + 1]?.type === 'blank' ? 2 : 1)];
}

/** The lines from `startIndex` up to the first that fails `predicate`. */
export function takeLines(
  lines: readonly Line[],
  startIndex: number,
  predicate: (line: Line) => boolean,
): Line[] {
  const taken: Line[] = [];
  let line = lines[startIndex];
  while (line && predicate(line)) {
    taken.push(line);
    line = lines[startIndex + taken.length];
  }
  return taken;
}

export function rejectLine(line: Line, cause: ProblemCause): Line {
  return { ...line, type: 'problem', cause, value: line.text };
}
