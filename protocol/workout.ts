/** A workout as written: steps, and blocks that repeat them. */
import * as v from 'valibot';
import {
  createIntegerSchema,
  createTextSchema,
  durationSchema,
} from './fieldSchemas';
import {
  MAX_BLOCK_DEPTH,
  MAX_STEP_COUNT,
  MAX_STEP_NAME_LENGTH,
  ROUND_RANGE,
} from './limits';

export const STEP_KINDS = [
  'work',
  'rest',
  'setBreak',
  'ready',
  'warmup',
  'cooldown',
] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export interface Step<Kind = StepKind> {
  kind: Kind;
  durationMs: number;
  name?: string;
}

/** A block may hold blocks, which hold only steps. */
export interface Block<Kind = StepKind> {
  repeatCount: number;
  /** Omits a closing rest or set break from the last repetition. */
  skipsLastRest?: boolean;
  items: WorkoutItem<Kind>[];
}

export type WorkoutItem<Kind = StepKind> = Step<Kind> | Block<Kind>;

export function isBlock<Kind>(item: WorkoutItem<Kind>): item is Block<Kind> {
  return 'items' in item;
}

/** Lists each step once, however often it repeats. */
export function listSteps(items: readonly WorkoutItem[]): Step[] {
  return items.flatMap(item => (isBlock(item) ? listSteps(item.items) : item));
}

const stepSchema = v.object({
  kind: v.picklist(STEP_KINDS),
  durationMs: durationSchema,
  name: v.optional(createTextSchema(MAX_STEP_NAME_LENGTH)),
});

function createItemsSchema(maxDepth: number): v.GenericSchema<WorkoutItem[]> {
  const itemSchema: v.GenericSchema<WorkoutItem> =
    maxDepth === 0
      ? stepSchema
      : v.union([
          stepSchema,
          v.object({
            repeatCount: createIntegerSchema(ROUND_RANGE),
            skipsLastRest: v.optional(v.boolean()),
            items: createItemsSchema(maxDepth - 1),
          }),
        ]);
  return v.pipe(v.array(itemSchema), v.minLength(1));
}

export const workoutSchema = v.pipe(
  createItemsSchema(MAX_BLOCK_DEPTH),
  v.check(items => listSteps(items).length <= MAX_STEP_COUNT),
);
