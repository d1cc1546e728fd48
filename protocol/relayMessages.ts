/** Messages from the relay to a host or a guest. */
import * as v from 'valibot';
import {
  ackSchema,
  controlSchema,
  pingSchema,
  pongSchema,
  roleSchema,
  stateSchema,
} from './clientMessages';
import {
  counterSchema,
  displayNameSchema,
  identifierSchema,
  timestampSchema,
} from './fieldSchemas';
import { MAX_PRESENCE_LIST_LENGTH } from './limits';
import { parseJson } from './parseJson';

const ERROR_REASONS = [
  'malformed-message',
  'unsupported-protocol',
  'unknown-code',
  'code-taken',
  'replaced',
  'not-joined',
  'already-joined',
  'not-allowed',
  'frame-too-large',
  'rate-limited',
  'too-many-codes',
  'too-many-sockets',
] as const;
export type ErrorReason = (typeof ERROR_REASONS)[number];

const participantSchema = v.object({
  deviceId: identifierSchema,
  displayName: displayNameSchema,
  role: roleSchema,
  joinedAt: timestampSchema,
});
export type Participant = v.InferOutput<typeof participantSchema>;

/** The sending guest's connection id, assigned by the relay. */
const senderEntries = { from: identifierSchema };

const relayMessageSchema = v.variant('type', [
  v.object({
    type: v.literal('presence'),
    /** Host first. Omitted from an update that leaves a full list unchanged. */
    participants: v.optional(
      v.pipe(v.array(participantSchema), v.maxLength(MAX_PRESENCE_LIST_LENGTH)),
    ),
    count: counterSchema,
    hostTag: identifierSchema,
    hostConnected: v.boolean(),
    /** False while an earlier claimant of the same code receives new guests. */
    acceptsNewGuests: v.boolean(),
    /** Origin for shared links. Sent in the reply to `join`, if configured. */
    publicUrl: v.optional(v.pipe(v.string(), v.regex(/^https?:\/\/[^\s/]+$/))),
  }),
  stateSchema,
  ackSchema,
  v.object({
    ...controlSchema.entries,
    ...senderEntries,
    displayName: displayNameSchema,
  }),
  v.object({
    ...pingSchema.entries,
    ...senderEntries,
    relayPingTime: timestampSchema,
  }),
  v.object({
    ...pongSchema.entries,
    relayPongTime: timestampSchema,
    relayId: identifierSchema,
  }),
  v.object({ type: v.literal('joined'), ...senderEntries }),
  v.object({ type: v.literal('resync'), ...senderEntries }),
  v.object({ type: v.literal('leave'), ...senderEntries }),
  v.object({
    type: v.literal('heartbeat'),
    /** Monotonic. Comparable only between messages with the same `relayId`. */
    relayTime: timestampSchema,
    relayId: identifierSchema,
    t0: v.optional(timestampSchema),
  }),
  v.object({ type: v.literal('error'), reason: v.picklist(ERROR_REASONS) }),
]);
export type RelayMessage = v.InferOutput<typeof relayMessageSchema>;
export type RelayMessageOf<Type extends RelayMessage['type']> = Extract<
  RelayMessage,
  { type: Type }
>;

export function parseRelayMessage(frame: string): RelayMessage | null {
  return parseJson(relayMessageSchema, frame);
}
