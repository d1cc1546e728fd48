import type { Middleware } from '@reduxjs/toolkit';
import { CueScheduler } from '../services/alerts/cueScheduler';
import { SessionRunner } from '../services/session/sessionRunner';
import type { SessionEvent } from '../session/reducer/sessionEvent';
import type { Settings } from '../types/records';
import type { AppDispatch, RootState, ThunkDependencies } from './rootState';
import { dispatchSessionEvent } from './sessionCommands';
import { selectSnapshot } from './sessionSelectors';
import { sessionActions } from './slices/sessionSlice';
import { getDisplayName } from './slices/settingsSlice';

/** Gives the open session its effects and cues, and stops them when it is replaced. */
export function createSessionMiddleware({
  services,
  records,
}: ThunkDependencies): Middleware<object, RootState, AppDispatch> {
  return store => {
    const dispatch = (event: SessionEvent): void =>
      store.dispatch(dispatchSessionEvent(event));
    const getSettings = (): Settings => store.getState().settings;
    let runner: SessionRunner | null = null;
    let cueScheduler: CueScheduler | null = null;

    return next => action => {
      const previous = store.getState();
      const result = next(action);
      const { session, settings } = store.getState();
      if (sessionActions.setSession.match(action)) {
        runner?.stop();
        cueScheduler?.stop();
        runner =
          session &&
          new SessionRunner(
            { services, records, getSettings, dispatch },
            session,
          );
        cueScheduler = new CueScheduler(services, {
          getSettings,
          onCue: cue => dispatch({ type: 'cue', cue }),
        });
      }
      if (
        !session ||
        (session === previous.session && settings === previous.settings)
      ) {
        return result;
      }

      runner?.setSession(session);
      const snapshot = selectSnapshot(store.getState());
      if (snapshot) {
        cueScheduler?.setSnapshot(snapshot);
      }
      if (getDisplayName(settings) !== session.displayName) {
        dispatch({ type: 'rename', displayName: getDisplayName(settings) });
      }
      return result;
    };
  };
}
