import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES } from '../../constants/defaults';
import type { Settings } from '../../types/records';

const initialState: Settings = {
  ...DEFAULT_PREFERENCES,
  deviceId: '',
  deviceSecret: '',
  defaultName: '',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    /** For values read from storage, which are not written back. */
    restoreSettings: (_, action: PayloadAction<Settings>) => action.payload,
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const settingsActions = settingsSlice.actions;

export function getDisplayName({ displayName, defaultName }: Settings): string {
  return displayName || defaultName;
}
