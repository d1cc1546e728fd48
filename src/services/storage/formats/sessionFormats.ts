import * as v from 'valibot';
import { roleSchema } from '../../../../protocol/clientMessages';
import { controlEventSchema } from '../../../../protocol/controlEvent';
import {
  identifierSchema,
  timestampSchema,
} from '../../../../protocol/fieldSchemas';
import {
  authorSchema,
  extensionsSchema,
  runHistorySchema,
  runLapSchema,
} from '../../../../protocol/run';
import { sessionFieldsSchema } from '../../../../protocol/sessionState';
import {
  hasRequiredConfig,
  timerSetupEntries,
} from '../../../../protocol/timerSetup';
import { HOLD_REASONS } from '../../../session/session';
import type { SessionRecord } from '../../../session/sessionRecord';
import type { FormatSchemas } from '../recordStore';
import { sessionVersion1Schema } from './sessionVersion1';

const runSchema = v.object({
  id: identifierSchema,
  setup: v.pipe(
    v.object(timerSetupEntries),
    v.check(setup => hasRequiredConfig(setup)),
  ),
  history: runHistorySchema,
  extensions: extensionsSchema,
  isFinished: v.boolean(),
  laps: v.array(runLapSchema),
  authors: v.array(authorSchema),
});

const pendingControlSchema = v.object({
  control: v.intersect([
    controlEventSchema,
    v.object({
      eventId: identifierSchema,
      runId: identifierSchema,
      author: authorSchema,
    }),
  ]),
  isProvisional: v.boolean(),
  holdReason: v.nullable(v.picklist(HOLD_REASONS)),
});

const sessionRecordSchema = v.object({
  id: identifierSchema,
  role: roleSchema,
  participantId: identifierSchema,
  roomKey: identifierSchema,
  shareStatus: v.picklist(['private', 'claiming', 'shared', 'contested']),
  outbox: v.array(pendingControlSchema),
  keepsGoing: v.boolean(),
  state: v.object({
    ...sessionFieldsSchema.entries,
    run: runSchema,
    previousRun: v.nullable(runSchema),
  }),
  clockSkewMs: timestampSchema,
  savedAtWallMs: timestampSchema,
});

export const SESSION_FORMATS: FormatSchemas<SessionRecord> = [
  sessionVersion1Schema,
  sessionRecordSchema,
];
