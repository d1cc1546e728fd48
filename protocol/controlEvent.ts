import * as v from 'valibot';
import {
  counterSchema,
  identifierSchema,
  timestampSchema,
} from './fieldSchemas';

export const controlEventSchema = v.object({
  type: v.picklist(['start', 'pause', 'reset', 'lap', 'skip', 'config']),
  /** The relay overwrites this with the sender's joined `deviceId`. */
  byDeviceId: identifierSchema,
  sentAtHostMs: timestampSchema,
  baseVersion: v.pipe(v.number(), v.safeInteger()),
  /** Idempotency key, unchanged across resends. */
  eventId: v.optional(identifierSchema),
  /** The run in which the user tapped. */
  runId: v.optional(counterSchema),
  /** For `skip`: the start of the phase in which the user tapped. */
  phaseStartMs: v.optional(counterSchema),
});
export type ControlEvent = v.InferOutput<typeof controlEventSchema>;
export type ControlType = ControlEvent['type'];

export const REFUSAL_REASONS = [
  'not-allowed',
  'not-running',
  'lap-limit',
  'run-ended',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];
