/** Everything that the screens can do with a session. */
import { bindActionCreators } from '@reduxjs/toolkit';
import { generateSessionCode } from '../../protocol/sessionCode';
import type { SessionOptions } from '../../protocol/timerSetup';
import { generateHexId, generateSecret } from '../primitives/random';
import { readClocks } from '../services/clock/readClocks';
import { SocketChannel } from '../services/realtime/socketChannel';
import {
  announceEnd,
  mustAnnounceEnd,
} from '../services/session/host/announceEnd';
import { saveFinishedResults } from '../services/session/saveResults';
import type { ControlRequest } from '../session/controls/control';
import { listUndeliveredLaps } from '../session/outbox';
import { reduceSession } from '../session/reducer/reduceSession';
import type { SessionEvent } from '../session/reducer/sessionEvent';
import { isCodeClaimed, type Session } from '../session/session';
import {
  createHostRecord,
  createJoiningSession,
  createSessionRecord,
  restoreSession,
  type DeviceContext,
} from '../session/sessionRecord';
import { getSyncBoundMs } from '../session/snapshot';
import { getTapMonotonicMs } from '../timer/clock/timeSource';
import { isUnderWay } from '../timer/elapsed';
import { getTiming } from '../timer/run';
import { findLap } from '../timer/runLaps';
import type { Services } from '../types/services';
import type { AppDispatch, AppThunk, RootState } from './rootState';
import { sessionActions } from './slices/sessionSlice';
import { getDisplayName } from './slices/settingsSlice';

/** The one dispatcher: every change to an open session passes through here, with its time. */
export function dispatchSessionEvent(event: SessionEvent): AppThunk {
  return (dispatch, _, { services }) => {
    dispatch(
      sessionActions.applyEvent({ event, reading: readClocks(services) }),
    );
  };
}

function getDeviceContext(
  services: Services,
  { settings }: RootState,
): DeviceContext {
  return {
    deviceId: settings.deviceId,
    displayName: getDisplayName(settings),
    reading: readClocks(services),
    countsSleep: services.timeSource.countsSleep,
  };
}

/** The session that makes way stays on Home if it is shared or under way. */
function replaceSession(nextSession: Session): AppThunk {
  return (dispatch, getState) => {
    const { session } = getState();
    if (session?.state && session.id !== nextSession.id) {
      const keepsRecord =
        isCodeClaimed(session.shareStatus) ||
        isUnderWay(getTiming(session.state.run).status);
      dispatch(dispatchSessionEvent({ type: 'leave', keepsRecord }));
    }
    dispatch(sessionActions.setSession(nextSession));
  };
}

/** Returns the new session's id. */
function hostSession(options: SessionOptions): AppThunk<string> {
  return (dispatch, getState, { services }) => {
    const { random } = services;
    const device = getDeviceContext(services, getState());
    const identifiers = {
      sessionId: generateHexId(random),
      runId: generateHexId(random),
      code: generateSessionCode(random.getBytes),
      hostKey: generateSecret(random),
    };
    const record = createHostRecord(
      options,
      identifiers,
      device.deviceId,
      device.reading.wallMs,
    );
    dispatch(replaceSession(restoreSession(record, device)));
    return record.id;
  };
}

/** Opens a stored session, or takes the open one back from another tab. Resolves to false if there is no record. */
function resumeSession(id: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, records }) => {
    let record = await records.sessions.loadRecord(id);
    const device = getDeviceContext(services, getState());
    const { session } = getState();
    if (record && session?.id === id) {
      // This tab may have laps that the record lacks.
      const mergedSession = reduceSession(
        session,
        { type: 'foreignRecord', record },
        device.reading,
      );
      record = createSessionRecord(mergedSession, device.reading.monotonicMs);
    }
    if (record) {
      dispatch(replaceSession(restoreSession(record, device)));
    }
    return record !== null;
  };
}

function joinSession(code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, records }) => {
    const record = await records.sessions.loadRecord(code);
    dispatch(
      replaceSession(
        createJoiningSession(
          code,
          record,
          getDeviceContext(services, getState()),
        ),
      ),
    );
  };
}

function cancelJoin(): AppThunk {
  return (dispatch, getState) => {
    if (getState().session?.lifecycle === 'joining') {
      dispatch(sessionActions.setSession(null));
    }
  };
}

/** A shared host's session stays on Home, and so does a guest's with laps to deliver. */
function leaveSession(): AppThunk {
  return (dispatch, getState) => {
    const { session } = getState();
    if (session) {
      const keepsRecord =
        session.role === 'host'
          ? isCodeClaimed(session.shareStatus)
          : listUndeliveredLaps(session).length > 0;
      dispatch(dispatchSessionEvent({ type: 'leave', keepsRecord }));
      dispatch(sessionActions.setSession(null));
    }
  };
}

function endSession(): AppThunk {
  return dispatch => {
    dispatch(dispatchSessionEvent({ type: 'end' }));
    dispatch(sessionActions.setSession(null));
  };
}

/** Deletes a stored session that is not open in this tab, and ends it for its guests. */
function discardSession(id: string): AppThunk<Promise<void>> {
  return async (_, getState, { services, records }) => {
    const record = await records.sessions.loadRecord(id);
    if (!record) {
      return;
    }
    const device = getDeviceContext(services, getState());
    const session = restoreSession(record, device);
    const event: SessionEvent =
      record.role === 'host'
        ? { type: 'end' }
        : { type: 'leave', keepsRecord: false };
    const closedSession = reduceSession(session, event, device.reading);
    saveFinishedResults(records, closedSession, session);
    if (mustAnnounceEnd(closedSession)) {
      announceEnd(
        new SocketChannel(services, session.code),
        services.scheduler,
        closedSession,
      );
    }
    await records.sessions.removeRecord(id);
  };
}

/** `inputTimestampMs` is the input event's own timestamp, if there was one. */
function sendControl(
  request: ControlRequest,
  inputTimestampMs?: number,
): AppThunk {
  return (dispatch, getState, { services }) => {
    const tapMonotonicMs = getTapMonotonicMs(
      services.timeSource,
      inputTimestampMs && services.convertInputTimestamp(inputTimestampMs),
    );
    const eventId = generateHexId(services.random);
    dispatch(
      dispatchSessionEvent({ type: 'tap', request, tapMonotonicMs, eventId }),
    );

    const { session, settings } = getState();
    if (
      settings.vibration &&
      session?.predictedState &&
      findLap(session.predictedState.run, eventId)
    ) {
      services.haptics?.playPattern('lap');
    }
  };
}

function readSyncBoundMs(): AppThunk<number | null> {
  return (_, getState, { services }) => {
    const { session } = getState();
    return (
      session && getSyncBoundMs(session, services.timeSource.readMonotonicMs())
    );
  };
}

export const sessionCommands = {
  hostSession,
  resumeSession,
  joinSession,
  cancelJoin,
  leaveSession,
  endSession,
  discardSession,
  sendControl,
  readSyncBoundMs,
  shareSession: () => dispatchSessionEvent({ type: 'share' }),
  keepGoing: () => dispatchSessionEvent({ type: 'keepGoing' }),
  setGuestsCanControl: (canControl: boolean) =>
    dispatchSessionEvent({ type: 'setGuestsCanControl', canControl }),
  setParticipantCanControl: (participantId: string, canControl: boolean) =>
    dispatchSessionEvent({
      type: 'setParticipantCanControl',
      participantId,
      canControl,
    }),
};

export type SessionCommands = {
  [Name in keyof typeof sessionCommands]: (
    ...parameters: Parameters<(typeof sessionCommands)[Name]>
  ) => ReturnType<ReturnType<(typeof sessionCommands)[Name]>>;
};

export function bindSessionCommands(dispatch: AppDispatch): SessionCommands {
  // Redux types a bound thunk as returning the thunk instead of its result.
  return bindActionCreators(
    sessionCommands,
    dispatch,
  ) as unknown as SessionCommands;
}
