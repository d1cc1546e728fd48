import * as v from 'valibot';
import {
  counterSchema,
  identifierSchema,
  timestampSchema,
} from './fieldSchemas';
import { lapCorrectionSchema } from './run';
import { sessionOptionsEntries } from './timerSetup';

const commonEntries = {
  /** The relay overwrites this with the sender's joined `deviceId`. */
  byDeviceId: identifierSchema,
  /** Host time of the tap. */
  sentAtHostMs: timestampSchema,
  baseVersion: v.pipe(v.number(), v.safeInteger()),
  /** Idempotency key, unchanged across resends. */
  eventId: v.optional(identifierSchema),
  /** The run in which the user tapped. */
  runId: v.optional(identifierSchema),
};

const timeEntries = {
  ...commonEntries,
  /** In the modes with laps: the elapsed time on the sender's device. */
  totalMs: v.optional(counterSchema),
};

const phaseEntries = {
  ...commonEntries,
  /** The run's `jumpCount` on the sender's device. */
  jumpCount: v.optional(counterSchema),
};

export const controlEventSchema = v.variant('type', [
  v.object({ type: v.literal('start'), ...commonEntries }),
  v.object({ type: v.literal('pause'), ...timeEntries }),
  v.object({
    type: v.literal('reset'),
    ...commonEntries,
    /** The number of laps on the sender's device. */
    lapCount: v.optional(counterSchema),
  }),
  v.object({
    type: v.literal('undo'),
    ...commonEntries,
    undoneEventId: v.optional(identifierSchema),
  }),
  v.object({
    type: v.literal('config'),
    ...commonEntries,
    options: v.optional(v.object(sessionOptionsEntries)),
  }),
  v.object({
    type: v.literal('lap'),
    ...timeEntries,
    correction: v.optional(lapCorrectionSchema),
  }),
  v.object({
    type: v.literal('correctLap'),
    ...commonEntries,
    lapId: identifierSchema,
    correction: lapCorrectionSchema,
  }),
  /** Moves the sender's own lap to `sentAtHostMs`. */
  v.object({
    type: v.literal('retimeLap'),
    ...commonEntries,
    lapId: identifierSchema,
  }),
  v.object({ type: v.literal('skip'), ...phaseEntries }),
  v.object({ type: v.literal('previous'), ...phaseEntries }),
  v.object({ type: v.literal('extend'), ...phaseEntries }),
]);
export type ControlEvent = v.InferOutput<typeof controlEventSchema>;
export type ControlType = ControlEvent['type'];
export type ControlEventOf<Type extends ControlType> = Extract<
  ControlEvent,
  { type: Type }
>;

export const CONTROL_TYPES = controlEventSchema.options.map(
  ({ entries }) => entries.type.literal,
);
