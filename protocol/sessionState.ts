import * as v from 'valibot';
import {
  codeSchema,
  counterSchema,
  createIntegerSchema,
  createTextSchema,
  displayNameSchema,
  durationSchema,
  identifierSchema,
  timestampSchema,
} from './fieldSchemas';
import {
  CYCLE_RANGE,
  MAX_EXERCISE_COUNT,
  MAX_EXERCISE_NAME_LENGTH,
  MAX_LAP_AUTHOR_COUNT,
  MAX_LAP_COUNT,
  MAX_TITLE_LENGTH,
  ROUND_RANGE,
  SET_RANGE,
} from './limits';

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
    v.pipe(
      v.array(createTextSchema(MAX_EXERCISE_NAME_LENGTH)),
      v.maxLength(MAX_EXERCISE_COUNT),
    ),
  ),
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

const REQUIRED_CONFIG_KEYS: Record<TimerMode, (keyof ModeConfig)[]> = {
  stopwatch: [],
  countdown: ['durationMs'],
  interval: ['workMs', 'rounds'],
  pomodoro: ['focusMs', 'shortBreakMs', 'longBreakMs', 'cyclesBeforeLong'],
  lap: [],
};

export function hasRequiredConfig({ mode, config }: TimerSetup): boolean {
  return REQUIRED_CONFIG_KEYS[mode].every(key => config[key] !== undefined);
}

const lapSchema = v.object({
  /** 1-based position in time order. */
  index: counterSchema,
  totalMs: counterSchema,
  lapMs: counterSchema,
  byDeviceId: identifierSchema,
});
export type Lap = v.InferOutput<typeof lapSchema>;

const lapAuthorSchema = v.object({
  deviceId: identifierSchema,
  displayName: displayNameSchema,
});
export type LapAuthor = v.InferOutput<typeof lapAuthorSchema>;

export const sessionStateSchema = v.pipe(
  v.object({
    ...timerSetupEntries,
    code: codeSchema,
    status: v.picklist(['idle', 'running', 'paused', 'finished']),
    /** Host time of the creation, or of the latest start, skip, reset or finish. */
    anchorMs: timestampSchema,
    /** Elapsed time at `anchorMs` while running; the elapsed time otherwise. */
    accumulatedMs: counterSchema,
    laps: v.pipe(v.array(lapSchema), v.maxLength(MAX_LAP_COUNT)),
    guestsCanControl: v.boolean(),
    title: v.nullable(createTextSchema(MAX_TITLE_LENGTH)),
    version: counterSchema,
    hostId: identifierSchema,
    /** Incremented when the host resumes or its clock steps. */
    epoch: v.optional(counterSchema, 0),
    /** Incremented by a reset. */
    runId: v.optional(counterSchema, 0),
    /** Incremented by a start. */
    startCount: v.optional(counterSchema, 0),
    /** Names for `laps[].byDeviceId`, which outlive the authors' presence. */
    lapAuthors: v.optional(
      v.pipe(v.array(lapAuthorSchema), v.maxLength(MAX_LAP_AUTHOR_COUNT)),
      () => [],
    ),
  }),
  v.check(state => hasRequiredConfig(state)),
);
export type SessionState = v.InferOutput<typeof sessionStateSchema>;
export type TimerStatus = SessionState['status'];
