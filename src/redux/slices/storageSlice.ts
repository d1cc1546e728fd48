import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageProblem } from '../../services/storage/recordStore';

export interface StorageHealth {
  unreadableKeys: string[];
  hasFailed: boolean;
}

const initialState: StorageHealth = { unreadableKeys: [], hasFailed: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    reportProblem(state, { payload: problem }: PayloadAction<StorageProblem>) {
      if (problem.kind === 'failed') {
        state.hasFailed = true;
      } else if (!state.unreadableKeys.includes(problem.key)) {
        state.unreadableKeys.push(problem.key);
      }
    },
    clearProblems: () => initialState,
  },
});

export const storageActions = storageSlice.actions;
