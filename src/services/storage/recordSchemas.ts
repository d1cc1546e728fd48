/** Format version 1 of each stored record. A change here needs a migration; see docs/architecture.md. */
import * as v from 'valibot';
import {
  counterSchema,
  displayNameSchema,
  identifierSchema,
  timestampSchema,
} from '../../../protocol/fieldSchemas';
import {
  hasRequiredConfig,
  sessionStateSchema,
  timerSetupEntries,
} from '../../../protocol/sessionState';

export const presetSchema = v.pipe(
  v.object({
    ...timerSetupEntries,
    id: identifierSchema,
    name: v.string(),
    guestsCanControl: v.boolean(),
    lastUsedAt: timestampSchema,
  }),
  v.check(preset => hasRequiredConfig(preset)),
);

export const settingsSchema = v.object({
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
});

export const recoverySchema = v.object({
  id: identifierSchema,
  run: v.object({
    state: sessionStateSchema,
    segments: v.array(
      v.object({
        startHostMs: timestampSchema,
        endHostMs: timestampSchema,
        startElapsedMs: counterSchema,
      }),
    ),
  }),
  appliedEventIds: v.array(identifierSchema),
  hostKey: identifierSchema,
  isShared: v.boolean(),
  clockSkewMs: timestampSchema,
  savedAtWallMs: timestampSchema,
});

export const pendingLapSchema = v.object({
  eventId: identifierSchema,
  runId: counterSchema,
  sentAtHostMs: timestampSchema,
  hostTag: identifierSchema,
  totalMs: counterSchema,
  savedAtWallMs: timestampSchema,
});
