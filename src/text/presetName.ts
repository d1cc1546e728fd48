import { MAX_PRESET_NAME_LENGTH } from '../../protocol/limits';
import type { TimerSetup } from '../../protocol/timerSetup';
import type { ParseResult } from '../input/parseResult';
import { parseRequiredText } from '../input/textInput';
import type { Preset } from '../types/records';
import { describeDurations, describeSetup } from './descriptions';

/** The name of a preset that was saved without a title. */
export function getDefaultPresetName(setup: TimerSetup): string {
  const summary = describeSetup(setup);
  return summary.length <= MAX_PRESET_NAME_LENGTH
    ? summary
    : describeDurations(setup);
}

/** A default name makes no session title: it would be wrong once the setup is edited. */
export function getPresetTitle(preset: Preset): string | null {
  return preset.name === getDefaultPresetName(preset) ? null : preset.name;
}

export function findPresetByName(
  presets: readonly Preset[],
  name: string,
): Preset | undefined {
  return presets.find(
    preset => preset.name.toLowerCase() === name.toLowerCase(),
  );
}

/** `ownId` is the preset that may already have this name. */
export function parsePresetName(
  input: string,
  presets: readonly Preset[],
  ownId?: string,
): ParseResult<string> {
  const result = parseRequiredText(input, MAX_PRESET_NAME_LENGTH);
  const otherPresets = presets.filter(({ id }) => id !== ownId);
  return result.value && findPresetByName(otherPresets, result.value)
    ? { error: 'Another preset has this name.' }
    : result;
}
