import type { ModeConfig, TimerMode } from '../../../protocol/sessionState';
import { DEFAULT_CONFIGS } from '../../constants/defaults';
import type { Preset } from '../../types/records';
import {
  createDurationInput,
  type DurationInput,
} from '../../input/durationInput';
import { getPresetTitle } from '../../text/presetName';

export type DurationFieldName = Extract<keyof ModeConfig, `${string}Ms`>;
export type CountFieldName = 'rounds' | 'sets' | 'cyclesBeforeLong';

/** The form's raw input. It holds every mode's fields, so that switching modes loses nothing. */
export interface SetupValues
  extends
    Record<DurationFieldName, DurationInput>,
    Record<CountFieldName, string> {
  mode: TimerMode;
  noRest: boolean;
  exercises: string;
  title: string;
  guestsCanControl: boolean;
  saveAsPreset: boolean;
}

export function createSetupValues(preset?: Preset): SetupValues {
  const configs = preset
    ? { ...DEFAULT_CONFIGS, [preset.mode]: preset.config }
    : DEFAULT_CONFIGS;
  const { countdown, interval, pomodoro } = configs;
  return {
    mode: preset?.mode ?? 'stopwatch',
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
    focusMs: createDurationInput(pomodoro.focusMs),
    shortBreakMs: createDurationInput(pomodoro.shortBreakMs),
    longBreakMs: createDurationInput(pomodoro.longBreakMs),
    cyclesBeforeLong: String(pomodoro.cyclesBeforeLong),
    title: (preset && getPresetTitle(preset)) ?? '',
    guestsCanControl: preset?.guestsCanControl ?? false,
    saveAsPreset: false,
  };
}
