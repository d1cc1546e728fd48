import * as v from 'valibot';
import {
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  durationSchema,
  titleSchema,
} from './fieldSchemas';
import {
  CYCLE_RANGE,
  MAX_EXERCISE_COUNT,
  MAX_EXERCISE_NAME_LENGTH,
  ROUND_RANGE,
  SET_RANGE,
} from './limits';
import { workoutSchema } from './workout';

export const TIMER_MODES = [
  'stopwatch',
  'countdown',
  'interval',
  'pomodoro',
  'lap',
] as const;
export type TimerMode = (typeof TIMER_MODES)[number];

const optionalDurationSchema = v.optional(durationSchema);

const modeConfigSchema = v.object({
  durationMs: optionalDurationSchema,
  workMs: optionalDurationSchema,
  restMs: optionalDurationSchema,
  rounds: v.optional(createIntegerSchema(ROUND_RANGE)),
  warmupMs: optionalDurationSchema,
  cooldownMs: optionalDurationSchema,
  sets: v.optional(createIntegerSchema(SET_RANGE)),
  setBreakMs: optionalDurationSchema,
  exercises: v.optional(
    createListSchema(
      createTextSchema(MAX_EXERCISE_NAME_LENGTH),
      MAX_EXERCISE_COUNT,
    ),
  ),
  readyMs: optionalDurationSchema,
  skipsLastRest: v.optional(v.boolean()),
  /** A custom workout, in place of the interval fields above. */
  workout: v.optional(workoutSchema),
  focusMs: optionalDurationSchema,
  shortBreakMs: optionalDurationSchema,
  longBreakMs: optionalDurationSchema,
  cyclesBeforeLong: v.optional(createIntegerSchema(CYCLE_RANGE)),
});
export type ModeConfig = v.InferOutput<typeof modeConfigSchema>;

export interface TimerSetup {
  mode: TimerMode;
  config: ModeConfig;
}

export const timerSetupEntries = {
  mode: v.picklist(TIMER_MODES),
  config: modeConfigSchema,
};

/** What the Setup screen decides. */
export interface SessionOptions extends TimerSetup {
  title: string | null;
  guestsCanControl: boolean;
}

export const sessionOptionsEntries = {
  ...timerSetupEntries,
  title: titleSchema,
  guestsCanControl: v.boolean(),
};

const REQUIRED_CONFIG_KEYS: Record<TimerMode, (keyof ModeConfig)[]> = {
  stopwatch: [],
  countdown: ['durationMs'],
  interval: ['workMs', 'rounds'],
  pomodoro: ['focusMs', 'shortBreakMs', 'longBreakMs', 'cyclesBeforeLong'],
  lap: [],
};

export function hasRequiredConfig({ mode, config }: TimerSetup): boolean {
  return (
    (mode === 'interval' && config.workout !== undefined) ||
    REQUIRED_CONFIG_KEYS[mode].every(key => config[key] !== undefined)
  );
}
