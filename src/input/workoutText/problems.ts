import { truncateText } from '../textInput';

const MAX_QUOTED_LENGTH = 40;

/** Each message continues "Line 4 …". */
const MESSAGES = {
  distance: 'has a distance (VALUE), not a time.',
  range: 'has a range (VALUE). Choose one number.',
  number: 'has a number with no unit of time (VALUE). Use a time such as 30 s.',
  repetitions:
    'has repetitions with no time (VALUE). If it counts the steps below, end it with a colon.',
  instruction:
    'has an instruction that can’t be timed (VALUE). Write out each step.',
  noTime: 'has no time (VALUE). Add one, or remove these words.',
  durationLimit: 'has a time (VALUE) that isn’t from 1 second to 24 hours.',
  fractionalSeconds: 'has a time (VALUE) that isn’t in whole seconds.',
  ambiguousDuration:
    'has a time that can be read in two ways (VALUE). Write one time as 1:30, and put a comma between two.',
  unseparatedTimes:
    'has times that may not be separate steps (VALUE). Put a comma between steps, and leave out totals.',
  total:
    'has a time that may be a step or a total (VALUE). Remove a total, or put a step’s name in quotes.',
  wrongTotal:
    'has a total that the steps don’t add up to (VALUE). Give them a count, or remove the total.',
  countLimit: 'has a count (VALUE) that isn’t a whole number from 1 to 99.',
  inlineScope:
    'has a count (VALUE), but it isn’t clear what repeats. Put those steps in brackets.',
  blockScope:
    'has a count (VALUE), but it isn’t clear what repeats. End it with a colon, list its steps right below, then leave a blank line.',
  nesting: 'has repeats more than two levels deep (VALUE).',
  brackets: 'has brackets that can’t be paired (VALUE).',
  skip: 'skips a rest (VALUE), but no repeat that ends in a rest comes before it.',
};

export type ProblemCause = keyof typeof MESSAGES;

export interface Problem {
  lineNumber: number;
  cause: ProblemCause;
  value: string;
}

/** Aborts the parsing of one line. `parseLine` turns it into a Problem. */
export class LineError extends Error {
  constructor(
    readonly problemCause: ProblemCause,
    readonly value: string,
  ) {
    super(`Unreadable workout line: cause ${problemCause}, value ${value}`);
  }
}

export function formatProblem({ lineNumber, cause, value }: Problem): string {
  const excerpt = truncateText(value, MAX_QUOTED_LENGTH);
  const quotedValue = excerpt === value ? value : `${excerpt}…`;
  return `Line ${lineNumber} ${MESSAGES[cause].replace('VALUE', () => quotedValue)}`;
}
