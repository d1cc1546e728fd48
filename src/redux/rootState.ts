import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { RecordStores } from '../services/storage/recordStores';
import type { Services } from '../types/services';
import { presetsSlice } from './slices/presetsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';

export const rootReducer = combineSlices(
  sessionSlice,
  presetsSlice,
  settingsSlice,
  storageSlice,
);

export interface ThunkDependencies {
  services: Services;
  records: RecordStores;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppThunk<Value = void> = ThunkAction<
  Value,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
