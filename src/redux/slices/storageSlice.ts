import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageHealth } from '../../services/storage/recordStores';

const initialState: StorageHealth = {
  unreadableCount: 0,
  hasUnsavedRecords: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setHealth(state, { payload }: PayloadAction<StorageHealth>) {
      Object.assign(state, payload);
    },
  },
});

export const storageActions = storageSlice.actions;
