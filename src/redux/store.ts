import { configureStore, type Store } from '@reduxjs/toolkit';
import { getStorageHealth } from '../services/storage/recordStores';
import type { Notice } from '../session/session';
import type { Cancel } from '../types/time';
import { createPersistenceMiddleware } from './persistence';
import {
  rootReducer,
  type AppDispatch,
  type RootState,
  type ThunkDependencies,
} from './rootState';
import { createSessionMiddleware } from './sessionMiddleware';
import { storageActions } from './slices/storageSlice';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(dependencies: ThunkDependencies): AppStore {
  const { records } = dependencies;
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // The default development checks would walk up to 999 laps on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createPersistenceMiddleware(records),
        createSessionMiddleware(dependencies),
      ),
  });
  for (const { healthChanges } of Object.values(records)) {
    healthChanges.subscribe(() =>
      store.dispatch(storageActions.setHealth(getStorageHealth(records))),
    );
  }
  return store;
}

/** Reports every event's notices, also when React would merge several events into one render. */
export function subscribeToNotices(
  store: Store<RootState>,
  listener: (notices: Notice[]) => void,
): Cancel {
  let reportedNotices = store.getState().session?.notices;
  return store.subscribe(() => {
    const notices = store.getState().session?.notices;
    if (notices?.length && notices !== reportedNotices) {
      reportedNotices = notices;
      listener(notices);
    }
  });
}
