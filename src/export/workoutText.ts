import {
  isBlock,
  type Block,
  type Step,
  type WorkoutItem,
} from '../../protocol/workout';
import { KIND_WORDS } from '../input/workoutText/kinds';
import { hasHeadingWord, listItems } from '../input/workoutText/lines';
import { parseLine } from '../input/workoutText/parseLine';
import { formatRemaining } from '../timer/durationFormat';

/** A longer block is written one step to a line. */
const MAX_INLINE_LENGTH = 60;

function formatDuration(durationMs: number): string {
  if (durationMs < 60_000) {
    return `${Math.ceil(durationMs / 1000)} s`;
  }
  return durationMs % 60_000 === 0
    ? `${durationMs / 60_000} min`
    : formatRemaining(durationMs).replace(/^0/, '');
}

/** Checks `text` alone, and twice on a line, where a name must not run into its neighbour. */
function isReadAs(text: string, step: Step): boolean {
  return [[text], [text, text]].every(copies => {
    const items = listItems([parseLine(copies.join(', '), 1)]);
    return (
      items.length === copies.length &&
      items.every(
        item =>
          !isBlock(item) &&
          item.kind === step.kind &&
          item.durationMs === step.durationMs &&
          item.name === step.name,
      )
    );
  });
}

/** Uses the plainest form that parses back to `step`. */
function formatStep(step: Step, needsKindTag: boolean = false): string {
  const { kind, name } = step;
  const duration = formatDuration(step.durationMs);
  const tag = `[${KIND_WORDS[kind]}]`;
  if (!name) {
    return `${duration} ${needsKindTag ? tag : KIND_WORDS[kind]}`;
  }
  const plain = `${duration} ${name}`;
  const quoted = `${duration} "${name.replace(/"/g, '""')}"`;
  // A quotation mark in a plain name could pair with one in another name.
  const forms =
    hasHeadingWord(plain) || /["“”]/.test(name) ? [quoted] : [plain, quoted];
  const candidates = forms.flatMap(form =>
    needsKindTag ? `${form} ${tag}` : [form, `${form} ${tag}`],
  );
  return candidates.find(text => isReadAs(text, step)) ?? `${quoted} ${tag}`;
}

function formatSkip({ skipsLastRest }: Block): string {
  return skipsLastRest ? ', skip last rest' : '';
}

function formatInline(item: WorkoutItem): string {
  return isBlock(item)
    ? `${item.repeatCount} × (${item.items.map(formatInline).join(', ')})${formatSkip(item)}`
    : formatStep(item);
}

function formatBlock(block: Block): string {
  const hasInnerBlock = block.items.some(isBlock);
  const inline = hasInnerBlock ? undefined : formatInline(block);
  if (
    inline &&
    (inline.length <= MAX_INLINE_LENGTH || block.items.length === 1)
  ) {
    return inline;
  }
  const noun = `${hasInnerBlock ? 'set' : 'round'}${block.repeatCount === 1 ? '' : 's'}`;
  // An untagged cool-down would end the block.
  const lines = block.items.map(item =>
    isBlock(item)
      ? formatInline(item)
      : formatStep(item, item.kind === 'cooldown'),
  );
  return `\n${block.repeatCount} ${noun}${formatSkip(block)}:\n${lines.join('\n')}\n`;
}

/** Text that `parseWorkoutText` reads back as `items`. Blank lines, not indentation, delimit blocks. */
export function formatWorkoutText(items: readonly WorkoutItem[]): string {
  return items
    .map(item => (isBlock(item) ? formatBlock(item) : formatStep(item)))
    .join('\n')
    .replace(/\n{3}/g, '\n\n')
    .trim();
}
