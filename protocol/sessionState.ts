import * as v from 'valibot';
import { CONTROL_TYPES } from './controlEvent';
import {
  codeSchema,
  counterSchema,
  createListSchema,
  identifierSchema,
  titleSchema,
} from './fieldSchemas';
import {
  MAX_APPLIED_EVENT_ID_COUNT,
  MAX_CONTROLLER_COUNT,
  MAX_LAP_COUNT,
} from './limits';
import {
  authorSchema,
  extensionsSchema,
  runHistorySchema,
  runLapSchema,
  timingSchema,
} from './run';
import { hasRequiredConfig, timerSetupEntries } from './timerSetup';

const appliedControlSchema = v.object({
  eventId: identifierSchema,
  type: v.picklist(CONTROL_TYPES),
  author: authorSchema,
  byDeviceId: identifierSchema,
});
export type AppliedControl = v.InferOutput<typeof appliedControlSchema>;

/** The fields that outlive a run. Those that the plain protocol lacks have defaults. */
export const sessionFieldsSchema = v.object({
  code: codeSchema,
  title: titleSchema,
  guestsCanControl: v.boolean(),
  version: counterSchema,
  hostId: identifierSchema,
  /** Identifies the tab or app launch that hosts. A later one has a higher value. */
  hostEpoch: v.optional(counterSchema, 0),
  /** Incremented when the host's clock is adjusted. */
  clockEpoch: v.optional(counterSchema, 0),
  /** Participants who may control while `guestsCanControl` is false. */
  controllerIds: v.optional(
    createListSchema(identifierSchema, MAX_CONTROLLER_COUNT),
    [],
  ),
  /** The latest control that changed the timer, as opposed to its laps. */
  lastControl: v.optional(v.nullable(appliedControlSchema), null),
  /** Recent controls, oldest first. A lap is recognised by its own id instead. */
  appliedEventIds: v.optional(
    createListSchema(identifierSchema, MAX_APPLIED_EVENT_ID_COUNT),
    [],
  ),
  isEnded: v.optional(v.boolean(), false),
});
export type SessionFields = v.InferOutput<typeof sessionFieldsSchema>;

const numberedLapSchema = v.object({
  ...v.partial(runLapSchema, ['id', 'atMs', 'authorId']).entries,
  /** 1-based position in time order. */
  index: counterSchema,
  lapMs: counterSchema,
});

export const sessionStateSchema = v.pipe(
  v.object({
    ...sessionFieldsSchema.entries,
    ...timerSetupEntries,
    ...timingSchema.entries,
    /** Only the laps that count. */
    laps: createListSchema(numberedLapSchema, MAX_LAP_COUNT),
    struckLaps: v.optional(createListSchema(runLapSchema, MAX_LAP_COUNT), []),
    authors: v.optional(createListSchema(authorSchema, MAX_LAP_COUNT), []),
    extensions: v.optional(extensionsSchema, []),
    runId: v.optional(identifierSchema, 'run'),
    /** What `status`, `anchorMs` and `accumulatedMs` were derived from. */
    history: v.optional(runHistorySchema),
  }),
  v.check(state => hasRequiredConfig(state)),
);
export type SessionState = v.InferOutput<typeof sessionStateSchema>;
