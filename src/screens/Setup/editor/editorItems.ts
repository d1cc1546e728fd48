/** The editor's form of a workout: the same tree, with ids and with numbers as they were typed. */
import * as v from 'valibot';
import {
  isBlock,
  STEP_KINDS,
  type StepKind,
  type WorkoutItem,
} from '../../../../protocol/workout';
import {
  createDurationInput,
  type DurationInput,
} from '../../../input/durationInput';

export const durationInputSchema = v.object({
  hours: v.string(),
  minutes: v.string(),
  seconds: v.string(),
});

export interface EditorStep {
  id: number;
  kind: StepKind;
  name: string;
  duration: DurationInput;
}

export interface EditorBlock {
  id: number;
  repeatCount: string;
  skipsLastRest: boolean;
  items: EditorItem[];
}

export type EditorItem = EditorStep | EditorBlock;

export const editorItemsSchema: v.GenericSchema<EditorItem[]> = v.array(
  v.union([
    v.object({
      id: v.number(),
      kind: v.picklist(STEP_KINDS),
      name: v.string(),
      duration: durationInputSchema,
    }),
    v.object({
      id: v.number(),
      repeatCount: v.string(),
      skipsLastRest: v.boolean(),
      items: v.lazy(() => editorItemsSchema),
    }),
  ]),
);

export function isEditorBlock(item: EditorItem): item is EditorBlock {
  return 'items' in item;
}

/** Each block comes before its content. */
export function flattenItems(items: readonly EditorItem[]): EditorItem[] {
  return items.flatMap(item =>
    isEditorBlock(item) ? [item, ...flattenItems(item.items)] : item,
  );
}

export function getUnusedId(items: readonly EditorItem[]): number {
  return Math.max(0, ...flattenItems(items).map(({ id }) => id)) + 1;
}

/** Numbers `items` and their content from `firstId` on. */
export function assignIds(
  items: readonly EditorItem[],
  firstId: number,
): EditorItem[] {
  let nextId = firstId;
  function assignId(item: EditorItem): EditorItem {
    const id = nextId++;
    return isEditorBlock(item)
      ? { ...item, id, items: item.items.map(assignId) }
      : { ...item, id };
  }
  return items.map(assignId);
}

export function createEditorItem(item: WorkoutItem): EditorItem {
  return isBlock(item)
    ? {
        id: 0,
        repeatCount: String(item.repeatCount),
        skipsLastRest: item.skipsLastRest ?? false,
        items: item.items.map(createEditorItem),
      }
    : {
        id: 0,
        kind: item.kind,
        name: item.name ?? '',
        duration: createDurationInput(item.durationMs),
      };
}

export function createEditorItems(
  workout: readonly WorkoutItem[],
): EditorItem[] {
  return assignIds(workout.map(createEditorItem), 1);
}
