import type {
  ErrorReason,
  RelayMessage,
  RelayMessageOf,
} from '../../../protocol/relayMessages';
import type { Author } from '../../../protocol/run';
import { getDeviceMs } from '../../timer/clock/deviceClock';
import { renameAuthors } from '../../timer/runLaps';
import { applyGuestEvent } from '../controls/applyControl';
import {
  getHostMs,
  isCodeClaimed,
  updateHostState,
  type Room,
  type Session,
} from '../session';
import { getTimelineId, updateState } from '../sharedState';
import { markReplaced, reduceStateMessage } from './adoptState';

const HOST_TIMEOUT_MS = 5 * 60 * 1000;

function updateRoom(
  session: Session,
  changes: Partial<Room>,
  monotonicMs: number,
): Session {
  const room = { ...session.room, ...changes };
  if (session.lifecycle === 'joining') {
    return { ...session, room };
  }
  const hostDeadlineMs = room.isHostConnected
    ? null
    : (session.hostDeadlineMs ??
      getDeviceMs(session.deviceClock, monotonicMs) + HOST_TIMEOUT_MS);
  return { ...session, room, hostDeadlineMs };
}

/** On the host, gives earlier laps the current names of their authors. */
export function updateAuthorNames(
  session: Session,
  authors: readonly Author[],
): Session {
  return updateHostState(session, state => {
    const run = renameAuthors(state.run, authors);
    return run === state.run ? state : updateState(state, { run });
  });
}

function reducePresence(
  session: Session,
  presence: RelayMessageOf<'presence'>,
  monotonicMs: number,
): Session {
  const { participants = session.room.participants } = presence;
  const identity: Partial<Session> =
    session.role === 'host'
      ? { shareStatus: presence.acceptsNewGuests ? 'shared' : 'contested' }
      : {
          roomKey: presence.hostTag,
          participantId: presence.participantId ?? session.participantId,
        };
  const enteredSession = updateRoom(
    { ...session, ...identity },
    {
      isEntered: true,
      isHostConnected: presence.hostConnected,
      joinError: null,
      participants,
      participantCount: presence.count,
      unversionedCount: presence.unversionedCount,
      publicUrl: presence.publicUrl ?? session.room.publicUrl,
    },
    monotonicMs,
  );
  const guests = participants.filter(({ role }) => role === 'guest');
  return updateAuthorNames(
    enteredSession,
    guests.map(({ participantId, displayName }) => ({
      id: participantId,
      displayName,
    })),
  );
}

function reduceError(
  session: Session,
  reason: ErrorReason,
  monotonicMs: number,
): Session {
  if (reason === 'replaced' && session.role === 'host') {
    return markReplaced(session);
  }
  const isClaimRefused = reason === 'code-taken' || reason === 'too-many-codes';
  if (
    session.role === 'host' &&
    isClaimRefused &&
    isCodeClaimed(session.shareStatus)
  ) {
    // The host has a room of its own, which its guests reach by its tag.
    return updateRoom(
      { ...session, shareStatus: 'contested' },
      { isEntered: true },
      monotonicMs,
    );
  }
  const isHostConnected =
    session.room.isHostConnected && reason !== 'unknown-code';
  return session.room.isEntered
    ? session
    : updateRoom(session, { joinError: reason, isHostConnected }, monotonicMs);
}

/** A pong follows the broadcast that it names, so a guest that lacks that state has missed it. */
function reducePong(
  session: Session,
  { timelineId, version = 0 }: RelayMessageOf<'pong'>,
): Session {
  const { state, isStateIncomplete } = session;
  const isBehind =
    state &&
    timelineId &&
    (timelineId !== getTimelineId(state) || version > state.version);
  return isBehind && !isStateIncomplete
    ? { ...session, isStateIncomplete: true }
    : session;
}

export function reduceMessage(
  session: Session,
  message: RelayMessage,
  monotonicMs: number,
): Session {
  switch (message.type) {
    case 'control':
      return updateHostState(session, state =>
        applyGuestEvent(state, message, getHostMs(session, monotonicMs)),
      );
    case 'state':
      return reduceStateMessage(session, message);
    case 'presence':
      return reducePresence(session, message, monotonicMs);
    case 'error':
      return reduceError(session, message.reason, monotonicMs);
    case 'pong':
      return reducePong(session, message);
    default:
      return session;
  }
}
