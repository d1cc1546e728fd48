/** Messages from a host or a guest to the relay. */
import * as v from 'valibot';
import { controlEventSchema } from './controlEvent';
import {
  codeSchema,
  counterSchema,
  createListSchema,
  displayNameSchema,
  identifierSchema,
  timestampSchema,
} from './fieldSchemas';
import { MAX_STATE_RECIPIENT_COUNT } from './limits';
import { parseJson } from './parseJson';
import { sessionStateSchema } from './sessionState';

export const PROTOCOL_VERSION = 2;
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
  /** A guest's secret, from which the relay derives its participant id. */
  deviceSecret: v.optional(identifierSchema),
  /** The host's secret. */
  hostKey: v.optional(identifierSchema),
  /** A host cannot replace a connected host that has a higher value. */
  hostEpoch: v.optional(counterSchema),
  /** Selects the room that a rejoining guest was in. */
  hostTag: v.optional(identifierSchema),
});
export type JoinMessage = v.InferOutput<typeof joinSchema>;

export const stateSchema = v.object({
  type: v.literal('state'),
  state: sessionStateSchema,
  /**
   * When present, the state's laps and authors are only those that changed since
   * this version, and unversioned guests don't receive the message.
   */
  baseVersion: v.optional(counterSchema),
  /** Connection ids, or the guests that sent no protocol version. Absent means every guest. */
  to: v.optional(
    v.union([
      createListSchema(identifierSchema, MAX_STATE_RECIPIENT_COUNT),
      v.literal('unversioned'),
    ]),
  ),
});
export type StateMessage = v.InferOutput<typeof stateSchema>;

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
  /** Changes when `hostTime` may not continue from earlier pongs. */
  timelineId: v.optional(identifierSchema),
  /** The version of the latest broadcast. */
  version: v.optional(counterSchema),
});

const clientMessageSchema = v.variant('type', [
  joinSchema,
  stateSchema,
  controlSchema,
  pingSchema,
  pongSchema,
  v.object({ type: v.literal('resync') }),
  v.object({ type: v.literal('rename'), displayName: displayNameSchema }),
  /** Requests an immediate `heartbeat` that echoes `t0`. Allowed before `join`. */
  v.object({ type: v.literal('heartbeat'), t0: timestampSchema }),
  v.object({ type: v.literal('leave') }),
]);
export type ClientMessage = v.InferOutput<typeof clientMessageSchema>;

export function parseClientMessage(frame: string): ClientMessage | null {
  return parseJson(clientMessageSchema, frame);
}
