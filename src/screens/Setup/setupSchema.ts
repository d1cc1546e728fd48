import { lazy, mixed, ValidationError } from 'yup';
import {
  CYCLE_RANGE,
  MAX_TITLE_LENGTH,
  ROUND_RANGE,
  SET_RANGE,
} from '../../../protocol/limits';
import type { ModeConfig } from '../../../protocol/sessionState';
import type { ParseResult } from '../../input/parseResult';
import {
  parseDuration,
  parseOptionalDuration,
} from '../../input/durationInput';
import { parseCount } from '../../input/numberInput';
import { parseExerciseList, parseText } from '../../input/textInput';
import type { SetupValues } from './setupValues';

type ConfigResults = {
  [Key in keyof ModeConfig]: ParseResult<ModeConfig[Key]>;
};

/** Parses the fields of the selected mode. The other modes' fields are ignored. */
function parseConfigFields(values: SetupValues): ConfigResults {
  switch (values.mode) {
    case 'countdown':
      return { durationMs: parseDuration(values.durationMs) };
    case 'interval':
      return {
        workMs: parseDuration(values.workMs),
        restMs: values.noRest
          ? { value: undefined }
          : parseDuration(
              values.restMs,
              'Enter at least 1 second, or switch on “No rest” under More options.',
            ),
        rounds: parseCount(values.rounds, ROUND_RANGE),
        warmupMs: parseOptionalDuration(values.warmupMs),
        cooldownMs: parseOptionalDuration(values.cooldownMs),
        sets: parseCount(values.sets, SET_RANGE),
        setBreakMs: parseOptionalDuration(values.setBreakMs),
        exercises: parseExerciseList(values.exercises),
      };
    case 'pomodoro':
      return {
        focusMs: parseDuration(values.focusMs),
        shortBreakMs: parseDuration(values.shortBreakMs),
        longBreakMs: parseDuration(values.longBreakMs),
        cyclesBeforeLong: parseCount(values.cyclesBeforeLong, CYCLE_RANGE),
      };
    default:
      return {};
  }
}

/** Null while a field of the selected mode is invalid. */
export function parseModeConfig(values: SetupValues): ModeConfig | null {
  const results = Object.entries(parseConfigFields(values));
  return results.some(([, { error }]) => error)
    ? null
    : Object.fromEntries(results.map(([name, { value }]) => [name, value]));
}

/** Lazy because the selected mode decides which fields count. */
export const setupSchema = lazy((values: SetupValues) =>
  mixed<SetupValues>()
    .required()
    .test((_, context) => {
      const results = {
        ...parseConfigFields(values),
        title: parseText(values.title, MAX_TITLE_LENGTH),
      };
      const errors = Object.entries(results).flatMap(([path, { error }]) =>
        error ? [context.createError({ path, message: error })] : [],
      );
      return errors.length === 0 || new ValidationError(errors);
    }),
);
