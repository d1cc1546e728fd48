import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { reduceSession } from '../../session/reducer/reduceSession';
import type { SessionEvent } from '../../session/reducer/sessionEvent';
import type { Session } from '../../session/session';
import type { ClockReading } from '../../timer/clock/deviceClock';

export const sessionActions = {
  /** Replaces the app's one session. Null closes it. */
  setSession: createAction<Session | null>('session/setSession'),
  applyEvent: createAction<{ event: SessionEvent; reading: ClockReading }>(
    'session/applyEvent',
  ),
};

/** Written without `createSlice`, whose Immer drafts would wrap up to 999 laps on every event. */
export const sessionSlice = {
  reducerPath: 'session' as const,
  reducer(
    session: Session | null = null,
    action: UnknownAction,
  ): Session | null {
    if (sessionActions.setSession.match(action)) {
      return action.payload;
    }
    return session && sessionActions.applyEvent.match(action)
      ? reduceSession(session, action.payload.event, action.payload.reading)
      : session;
  },
};
