/** The parts of a run that are both sent and stored. */
import * as v from 'valibot';
import {
  counterSchema,
  createListSchema,
  displayNameSchema,
  identifierSchema,
  lapNameSchema,
  timestampSchema,
} from './fieldSchemas';
import { MAX_EXTENDED_PHASE_COUNT, MAX_RUN_EVENT_COUNT } from './limits';

export const timingSchema = v.object({
  status: v.picklist(['idle', 'running', 'paused', 'finished']),
  /** Host time of the run's creation, latest event or finish. */
  anchorMs: timestampSchema,
  /** Elapsed time at `anchorMs`. */
  accumulatedMs: counterSchema,
});
export type Timing = v.InferOutput<typeof timingSchema>;
export type TimerStatus = Timing['status'];

const runEventSchema = v.variant('type', [
  v.object({ type: v.picklist(['start', 'pause']), atMs: timestampSchema }),
  /** Sets the elapsed time to `toMs`. */
  v.object({
    type: v.literal('jump'),
    atMs: timestampSchema,
    toMs: counterSchema,
  }),
]);
export type RunEvent = v.InferOutput<typeof runEventSchema>;

export const runHistorySchema = v.object({
  createdAtMs: timestampSchema,
  /** The timing before the first of `events`. */
  origin: timingSchema,
  /** In order of host time. */
  events: createListSchema(runEventSchema, MAX_RUN_EVENT_COUNT),
  /** Includes the jumps that were folded into `origin`. */
  jumpCount: counterSchema,
});
export type RunHistory = v.InferOutput<typeof runHistorySchema>;

export const lapCorrectionSchema = v.object({
  /** Empty once a name has been cleared. */
  name: v.optional(lapNameSchema),
  isStruck: v.optional(v.boolean()),
});
export type LapCorrection = v.InferOutput<typeof lapCorrectionSchema>;

export const runLapSchema = v.object({
  ...lapCorrectionSchema.entries,
  /** The id of the control event that recorded it. */
  id: identifierSchema,
  /** Host time of the tap. */
  atMs: timestampSchema,
  totalMs: counterSchema,
  authorId: identifierSchema,
  byDeviceId: identifierSchema,
});
export type RunLap = v.InferOutput<typeof runLapSchema>;

/** The host's participant id. The relay derives each guest's from a secret. */
export const HOST_PARTICIPANT_ID = 'host';

export const authorSchema = v.object({
  /** A participant id. */
  id: identifierSchema,
  displayName: displayNameSchema,
});
export type Author = v.InferOutput<typeof authorSchema>;

/** In order of `phaseIndex`, with one entry per phase. */
export const extensionsSchema = createListSchema(
  v.object({ phaseIndex: counterSchema, addedMs: counterSchema }),
  MAX_EXTENDED_PHASE_COUNT,
);
export type PhaseExtension = v.InferOutput<typeof extensionsSchema>[number];
