/** Messages from the relay to a host or a guest. */
import * as v from 'valibot';
import {
  controlSchema,
  pingSchema,
  pongSchema,
  roleSchema,
  stateSchema,
} from './clientMessages';
import {
  counterSchema,
  createListSchema,
  displayNameSchema,
  identifierSchema,
  timestampSchema,
} from './fieldSchemas';
import { MAX_PRESENCE_LIST_LENGTH } from './limits';
import { parseJson } from './parseJson';
import { authorSchema } from './run';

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
  /** Unlike `deviceId`, it cannot be claimed by another device. */
  participantId: identifierSchema,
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
      createListSchema(participantSchema, MAX_PRESENCE_LIST_LENGTH),
    ),
    count: counterSchema,
    /** Guests that sent no protocol version. */
    unversionedCount: counterSchema,
    /** The recipient's own. Sent in the reply to `join`. */
    participantId: v.optional(identifierSchema),
    hostTag: identifierSchema,
    hostConnected: v.boolean(),
    /** False while an earlier claimant of the same code receives new guests. */
    acceptsNewGuests: v.boolean(),
    /** Origin for shared links. Sent in the reply to `join`, if configured. */
    publicUrl: v.optional(v.pipe(v.string(), v.regex(/^https?:\/\/[^\s/]+$/))),
  }),
  stateSchema,
  v.object({
    ...controlSchema.entries,
    ...senderEntries,
    author: authorSchema,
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
