import { MAX_PRESET_NAME_LENGTH } from '../../protocol/limits';
import type { TimerSetup } from '../../protocol/sessionState';
import { MODE_LABELS } from '../constants/labels';
import type { Preset } from '../types/records';
import { describeSetup } from './descriptions';

/** The name of a preset that was saved without a title. */
export function getDefaultPresetName(setup: TimerSetup): string {
  const summary = describeSetup(setup);
  return summary.length <= MAX_PRESET_NAME_LENGTH
    ? summary
    : MODE_LABELS[setup.mode];
}

/** A default name makes no session title: it would be wrong once the setup is edited. */
export function getPresetTitle(preset: Preset): string | null {
  return preset.name === getDefaultPresetName(preset) ? null : preset.name;
}
