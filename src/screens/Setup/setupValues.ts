import * as v from 'valibot';
import { TIMER_MODES, type SessionOptions } from '../../../protocol/timerSetup';
import { DEFAULT_CONFIGS } from '../../constants/defaults';
import { PHASE_LABELS } from '../../constants/labels';
import { createDurationInput } from '../../input/durationInput';
import {
  createEditorItems,
  durationInputSchema,
  editorItemsSchema,
} from './editor/editorItems';

const DURATION_FIELD_NAMES = [
  'durationMs',
  'workMs',
  'restMs',
  'warmupMs',
  'cooldownMs',
  'setBreakMs',
  'focusMs',
  'shortBreakMs',
  'longBreakMs',
] as const;
const COUNT_FIELD_NAMES = ['rounds', 'sets', 'cyclesBeforeLong'] as const;
export type DurationFieldName = (typeof DURATION_FIELD_NAMES)[number];
export type CountFieldName = (typeof COUNT_FIELD_NAMES)[number];

/** The form's raw input. It holds every mode's fields, so that switching modes loses nothing. */
export const setupValuesSchema = v.object({
  mode: v.picklist(TIMER_MODES),
  ...v.entriesFromList(DURATION_FIELD_NAMES, durationInputSchema),
  ...v.entriesFromList(
    [...COUNT_FIELD_NAMES, 'exercises', 'workoutText', 'title'],
    v.string(),
  ),
  ...v.entriesFromList(
    [
      'noRest',
      'hasReadyPhase',
      'skipsLastRest',
      'isCustom',
      'guestsCanControl',
      'saveAsPreset',
    ],
    v.boolean(),
  ),
  workout: editorItemsSchema,
});
export type SetupValues = v.InferOutput<typeof setupValuesSchema>;

export const FIELD_LABELS: Record<DurationFieldName | CountFieldName, string> &
  Record<string, string | undefined> = {
  durationMs: 'Duration',
  workMs: PHASE_LABELS.work,
  restMs: PHASE_LABELS.rest,
  warmupMs: PHASE_LABELS.warmup,
  cooldownMs: PHASE_LABELS.cooldown,
  setBreakMs: PHASE_LABELS.setBreak,
  focusMs: PHASE_LABELS.focus,
  shortBreakMs: PHASE_LABELS.shortBreak,
  longBreakMs: PHASE_LABELS.longBreak,
  rounds: 'Rounds',
  sets: 'Sets',
  cyclesBeforeLong: 'Cycles before the long break',
  exercises: 'Exercise names',
  title: 'Session title',
};

export function createSetupValues(options?: SessionOptions): SetupValues {
  const workout = options?.config.workout;
  const configs =
    options && !workout
      ? { ...DEFAULT_CONFIGS, [options.mode]: options.config }
      : DEFAULT_CONFIGS;
  const { countdown, interval, pomodoro } = configs;
  return {
    mode: options?.mode ?? 'stopwatch',
    durationMs: createDurationInput(countdown.durationMs, true),
    workMs: createDurationInput(interval.workMs),
    restMs: createDurationInput(
      interval.restMs ?? DEFAULT_CONFIGS.interval.restMs,
    ),
    noRest: interval.restMs === undefined,
    rounds: String(interval.rounds),
    warmupMs: createDurationInput(interval.warmupMs),
    cooldownMs: createDurationInput(interval.cooldownMs),
    sets: String(interval.sets ?? 1),
    setBreakMs: createDurationInput(interval.setBreakMs),
    exercises: interval.exercises?.join('\n') ?? '',
    hasReadyPhase: interval.readyMs !== undefined,
    skipsLastRest: interval.skipsLastRest ?? false,
    isCustom: workout !== undefined,
    workout: createEditorItems(workout ?? []),
    workoutText: '',
    focusMs: createDurationInput(pomodoro.focusMs),
    shortBreakMs: createDurationInput(pomodoro.shortBreakMs),
    longBreakMs: createDurationInput(pomodoro.longBreakMs),
    cyclesBeforeLong: String(pomodoro.cyclesBeforeLong),
    title: options?.title ?? '',
    guestsCanControl: options?.guestsCanControl ?? false,
    saveAsPreset: false,
  };
}
