/** Messages from a host or a guest to the relay. */
import * as v from 'valibot';
import { controlEventSchema, REFUSAL_REASONS } from './controlEvent';
import {
  codeSchema,
  counterSchema,
  displayNameSchema,
  identifierSchema,
  timestampSchema,
} from './fieldSchemas';
import { MAX_STATE_RECIPIENT_COUNT } from './limits';
import { parseJson } from './parseJson';
import { sessionStateSchema } from './sessionState';

export const PROTOCOL_VERSION = 1;
export const RELAY_PATH = '/relay';

export const roleSchema = v.picklist(['host', 'guest']);
export type Role = v.InferOutput<typeof roleSchema>;

const joinSchema = v.object({
  type: v.literal('join'),
  code: codeSchema,
  deviceId: identifierSchema,
  displayName: displayNameSchema,
  role: roleSchema,
  protocol: v.optional(counterSchema),
  /** Identifies one tab or app launch. Never disclosed to other participants. */
  clientId: v.optional(identifierSchema),
  /** The host's secret. */
  hostKey: v.optional(identifierSchema),
  /** Selects the room that a rejoining guest was in. */
  hostTag: v.optional(identifierSchema),
});
export type JoinMessage = v.InferOutput<typeof joinSchema>;

export const stateSchema = v.object({
  type: v.literal('state'),
  state: sessionStateSchema,
  /** Connection ids of the recipients. Absent means every guest. */
  to: v.optional(
    v.pipe(v.array(identifierSchema), v.maxLength(MAX_STATE_RECIPIENT_COUNT)),
  ),
});

export const controlSchema = v.object({
  type: v.literal('control'),
  event: controlEventSchema,
});

export const pingSchema = v.object({
  type: v.literal('ping'),
  t0: timestampSchema,
});

export const pongSchema = v.object({
  type: v.literal('pong'),
  t0: timestampSchema,
  hostTime: timestampSchema,
  /** The ping's `from`. Absent means every guest; each matches on `t0`. */
  to: v.optional(identifierSchema),
  /** Echo of the ping's `relayPingTime`. */
  relayPingTime: v.optional(timestampSchema),
  /** The host's own estimate of its clock minus the relay's, at `hostTime`. */
  hostLink: v.optional(
    v.object({
      offsetMs: timestampSchema,
      rate: v.pipe(v.number(), v.minValue(-1e-3), v.maxValue(1e-3)),
    }),
  ),
  epoch: v.optional(counterSchema),
  version: v.optional(counterSchema),
});

export const ackSchema = v.object({
  type: v.literal('ack'),
  to: identifierSchema,
  eventId: identifierSchema,
  result: v.picklist(['applied', 'stale', 'refused']),
  reason: v.optional(v.picklist(REFUSAL_REASONS)),
  /** The host's epoch and version after it handled the event. */
  epoch: counterSchema,
  version: counterSchema,
});
export type AckMessage = v.InferOutput<typeof ackSchema>;

const clientMessageSchema = v.variant('type', [
  joinSchema,
  stateSchema,
  controlSchema,
  pingSchema,
  pongSchema,
  ackSchema,
  v.object({ type: v.literal('resync') }),
  /** Requests an immediate `heartbeat` that echoes `t0`. Allowed before `join`. */
  v.object({ type: v.literal('heartbeat'), t0: timestampSchema }),
  v.object({ type: v.literal('leave') }),
]);
export type ClientMessage = v.InferOutput<typeof clientMessageSchema>;

export function parseClientMessage(frame: string): ClientMessage | null {
  return parseJson(clientMessageSchema, frame);
}
