/** The one reducer for host and guest. It is pure: the effects in `services/session` follow its results. */
import type { ClockReading } from '../../timer/clock/deviceClock';
import { isBoundaryCue } from '../../timer/cues';
import { getControlRule } from '../controls/controlRules';
import { addPendingLaps, evaluateOutbox } from '../outbox';
import {
  getHostMs,
  getOwnAuthor,
  updateHostState,
  type Session,
} from '../session';
import {
  commitFinish,
  endState,
  setGuestsCanControl,
  setParticipantCanControl,
  updateState,
} from '../sharedState';
import { reduceForeignRecord } from './adoptState';
import {
  observeClocks,
  reduceClockEstimated,
  reduceClockVerified,
  updateTimeouts,
} from './reduceClocks';
import { reduceMessage, updateAuthorNames } from './reduceMessage';
import { reduceTap } from './reduceTap';
import type { SessionEvent } from './sessionEvent';

function reduceEvent(
  session: Session,
  event: SessionEvent,
  monotonicMs: number,
): Session {
  switch (event.type) {
    case 'tap':
      return reduceTap(session, event);
    case 'share':
      return session.shareStatus === 'private'
        ? { ...session, shareStatus: 'claiming' }
        : session;
    case 'keepGoing':
      return { ...session, keepsGoing: true };
    case 'rename': {
      const renamedSession = { ...session, displayName: event.displayName };
      return updateAuthorNames(renamedSession, [getOwnAuthor(renamedSession)]);
    }
    case 'setGuestsCanControl':
      return updateHostState(session, state =>
        setGuestsCanControl(state, event.canControl),
      );
    case 'setParticipantCanControl':
      return updateHostState(session, state =>
        setParticipantCanControl(state, event.participantId, event.canControl),
      );
    case 'leave':
      return session.lifecycle === 'open'
        ? { ...session, lifecycle: event.keepsRecord ? 'left' : 'discarded' }
        : session;
    case 'end':
      return updateHostState(session, state =>
        endState(state, getHostMs(session, monotonicMs)),
      );
    case 'connection':
      return {
        ...session,
        connection: event.status,
        room: { ...session.room, isEntered: false },
      };
    case 'message':
      return reduceMessage(session, event.message, monotonicMs);
    case 'replaceCode':
      return updateHostState({ ...session, code: event.code }, state =>
        updateState(state, { code: event.code }),
      );
    case 'foreignRecord':
      return reduceForeignRecord(session, event.record, monotonicMs);
    case 'storedLaps':
      return addPendingLaps(session, event.laps);
    case 'tick':
      return session;
    case 'cue':
      return isBoundaryCue(event.cue)
        ? { ...session, notices: [event] }
        : session;
    case 'clockVerified':
      return reduceClockVerified(session, event.falseAdjustments);
    case 'clockEstimated':
      return reduceClockEstimated(session, event, monotonicMs);
  }
}

function hasExpiredControl({ outbox }: Session, hostNowMs: number): boolean {
  return outbox.some(
    ({ control }) =>
      hostNowMs - control.sentAtHostMs > getControlRule(control.type).maxAgeMs,
  );
}

function announceControl(session: Session, previous: Session): Session {
  const control = session.state?.lastControl;
  const isNew =
    previous.lifecycle === 'open' &&
    control?.eventId !== previous.state?.lastControl?.eventId;
  if (!control || !isNew || control.author.id === session.participantId) {
    return session;
  }
  const ownNotices =
    session.notices === previous.notices ? [] : session.notices;
  return { ...session, notices: [{ type: 'control', control }, ...ownNotices] };
}

/** Returns `previous` itself when neither `event` nor the time in `reading` changes anything. */
export function reduceSession(
  previous: Session,
  event: SessionEvent,
  reading: ClockReading,
): Session {
  const { monotonicMs } = reading;
  let session = reduceEvent(
    observeClocks(previous, reading),
    event,
    monotonicMs,
  );
  session = updateTimeouts(session, monotonicMs);

  const hostNowMs = getHostMs(session, monotonicMs);
  if (session.isClockTrusted) {
    session = updateHostState(session, state => commitFinish(state, hostNowMs));
  }
  const needsEvaluation =
    session.state !== previous.state ||
    session.outbox !== previous.outbox ||
    (session.isClockTrusted && hasExpiredControl(session, hostNowMs));
  return needsEvaluation
    ? announceControl(evaluateOutbox(session, hostNowMs), previous)
    : session;
}
