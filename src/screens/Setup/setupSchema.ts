import { lazy, mixed, ValidationError } from 'yup';
import {
  CYCLE_RANGE,
  MAX_TITLE_LENGTH,
  ROUND_RANGE,
  SET_RANGE,
} from '../../../protocol/limits';
import type { ModeConfig, SessionOptions } from '../../../protocol/timerSetup';
import { GET_READY_MS } from '../../constants/defaults';
import {
  parseDuration,
  parseOptionalDuration,
} from '../../input/durationInput';
import { parseCount } from '../../input/numberInput';
import type { ParseResult } from '../../input/parseResult';
import { parseExerciseList, parseText } from '../../input/textInput';
import { parseEditorItems } from './editor/editorParsing';
import { FIELD_LABELS, type SetupValues } from './setupValues';

type ConfigResults = {
  [Key in keyof ModeConfig]: ParseResult<ModeConfig[Key]>;
};

/** Parses the fields of the selected mode. The other modes' fields are ignored. */
function parseConfigFields(values: SetupValues): ConfigResults {
  switch (values.mode) {
    case 'countdown':
      return { durationMs: parseDuration(values.durationMs) };
    case 'interval':
      if (values.isCustom) {
        return { workout: parseEditorItems(values.workout) };
      }
      return {
        readyMs: { value: values.hasReadyPhase ? GET_READY_MS : undefined },
        skipsLastRest: { value: values.skipsLastRest || undefined },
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

/** Each invalid field's name and message. */
function listErrors(values: SetupValues): [string, string][] {
  const results = {
    ...parseConfigFields(values),
    title: parseText(values.title, MAX_TITLE_LENGTH),
  };
  return Object.entries(results).flatMap(
    ([name, { error }]): [string, string][] => (error ? [[name, error]] : []),
  );
}

/** Why the form cannot be submitted. Null if it can. */
export function describeFirstError(values: SetupValues): string | null {
  const [name = '', message = null] = listErrors(values)[0] ?? [];
  // A labelled field shows its own message.
  return FIELD_LABELS[name]
    ? `Check “${FIELD_LABELS[name]}”: ${message?.replace(/^./, letter => letter.toLowerCase())}`
    : message;
}

export function parseSessionOptions(
  values: SetupValues,
): SessionOptions | null {
  const config = parseModeConfig(values);
  return (
    config && {
      mode: values.mode,
      config,
      title: values.title.trim() || null,
      guestsCanControl: values.guestsCanControl,
    }
  );
}

/** Lazy because the selected mode decides which fields count. */
export const setupSchema = lazy((values: SetupValues) =>
  mixed<SetupValues>()
    .required()
    .test((_, context) => {
      const errors = listErrors(values).map(([path, message]) =>
        context.createError({ path, message: () => message }),
      );
      return errors.length === 0 || new ValidationError(errors);
    }),
);
