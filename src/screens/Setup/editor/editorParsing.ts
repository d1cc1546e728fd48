import { fitsNameBudget } from '../../../../protocol/fieldSchemas';
import {
  MAX_STEP_COUNT,
  MAX_STEP_NAME_LENGTH,
  ROUND_RANGE,
} from '../../../../protocol/limits';
import {
  isBlock,
  listSteps,
  type Block,
  type Step,
  type WorkoutItem,
} from '../../../../protocol/workout';
import { parseDuration } from '../../../input/durationInput';
import { parseCount } from '../../../input/numberInput';
import type { ParseResult } from '../../../input/parseResult';
import { parseText, truncateText } from '../../../input/textInput';
import { getPhaseName } from '../../../text/descriptions';
import { isolateText } from '../../../text/phrases';
import {
  isEditorBlock,
  type EditorBlock,
  type EditorItem,
  type EditorStep,
} from './editorItems';

/** An error quotes this much of its step's name. */
const QUOTED_NAME_LENGTH = 24;

export function parseEditorStep({
  kind,
  name,
  duration,
}: EditorStep): ParseResult<Step> {
  const parsedName = parseText(name.replace(/\s+/g, ' '), MAX_STEP_NAME_LENGTH);
  const parsedDuration = parseDuration(duration);
  if (parsedName.error !== undefined) {
    return parsedName;
  }
  return parsedDuration.error === undefined
    ? {
        value: {
          kind,
          durationMs: parsedDuration.value,
          name: parsedName.value || undefined,
        },
      }
    : parsedDuration;
}

function parseBlock({
  repeatCount,
  skipsLastRest,
  items,
}: EditorBlock): ParseResult<Block> {
  const count = parseCount(repeatCount, ROUND_RANGE);
  if (count.error !== undefined) {
    return { error: `Repeat: ${count.error}` };
  }
  const content = parseItems(items);
  return content.error === undefined
    ? {
        value: {
          repeatCount: count.value,
          skipsLastRest: skipsLastRest || undefined,
          items: content.value,
        },
      }
    : content;
}

/** Leaves out empty blocks. */
function parseItems(items: readonly EditorItem[]): ParseResult<WorkoutItem[]> {
  const workout: WorkoutItem[] = [];
  for (const item of items) {
    const { value, error } = isEditorBlock(item)
      ? parseBlock(item)
      : parseEditorStep(item);
    if (error !== undefined) {
      return {
        error: isEditorBlock(item)
          ? error
          : `${isolateText(truncateText(getPhaseName(item), QUOTED_NAME_LENGTH))}: ${error}`,
      };
    }
    if (!isBlock(value) || value.items.length > 0) {
      workout.push(value);
    }
  }
  return { value: workout };
}

export function parseEditorItems(
  items: readonly EditorItem[],
): ParseResult<WorkoutItem[]> {
  const result = parseItems(items);
  if (result.error !== undefined) {
    return result;
  }
  const steps = listSteps(result.value);
  if (steps.length === 0) {
    return { error: 'Add at least one step.' };
  }
  if (steps.length > MAX_STEP_COUNT) {
    return {
      error: `Use at most ${MAX_STEP_COUNT} steps. This workout has ${steps.length}.`,
    };
  }
  return fitsNameBudget(steps.map(step => step.name))
    ? result
    : { error: 'The names are too long in all. Shorten some.' };
}
