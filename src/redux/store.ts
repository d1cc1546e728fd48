import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type Middleware,
} from '@reduxjs/toolkit';
import { presetsSlice } from './slices/presetsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';

const rootReducer = combineSlices(
  sessionSlice,
  presetsSlice,
  settingsSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

export function createAppStore(persistenceMiddleware: Middleware): AppStore {
  return configureStore({
    reducer: rootReducer,
    // The default development checks would walk up to 999 laps on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(persistenceMiddleware),
  });
}
