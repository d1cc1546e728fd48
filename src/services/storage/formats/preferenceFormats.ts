import * as v from 'valibot';
import {
  displayNameSchema,
  identifierSchema,
  timestampSchema,
} from '../../../../protocol/fieldSchemas';
import {
  hasRequiredConfig,
  timerSetupEntries,
} from '../../../../protocol/timerSetup';
import { DEFAULT_PREFERENCES } from '../../../constants/defaults';
import { THEMES, type Preset, type Settings } from '../../../types/records';
import type { FormatSchemas } from '../recordStore';

const presetSchema = v.pipe(
  v.object({
    ...timerSetupEntries,
    id: identifierSchema,
    name: v.string(),
    guestsCanControl: v.boolean(),
    lastUsedAt: timestampSchema,
  }),
  v.check(preset => hasRequiredConfig(preset)),
);

/** Version 2 only adds optional fields, which a reader of version 1 would drop. */
export const PRESET_FORMATS: FormatSchemas<Preset> = [
  presetSchema,
  presetSchema,
];

/** A new setting needs a default here, and no new version. */
export const SETTINGS_FORMATS: FormatSchemas<Settings> = [
  v.object({
    sound: v.boolean(),
    vibration: v.boolean(),
    warningCues: v.boolean(),
    halfwayCue: v.boolean(),
    alertWhenHidden: v.boolean(),
    keepAwake: v.boolean(),
    clock24h: v.boolean(),
    displayName: displayNameSchema,
    defaultName: displayNameSchema,
    deviceId: identifierSchema,
    spokenCues: v.optional(v.boolean(), DEFAULT_PREFERENCES.spokenCues),
    theme: v.optional(v.picklist(THEMES), DEFAULT_PREFERENCES.theme),
    deviceSecret: v.optional(v.string(), ''),
  }),
];
