import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { Preset } from '../../types/records';

const adapter = createEntityAdapter<Preset>({
  sortComparer: (first, second) => second.lastUsedAt - first.lastUsedAt,
});

export const presetsSlice = createSlice({
  name: 'presets',
  initialState: adapter.getInitialState(),
  reducers: {
    // These two mirror storage, so they are not written back.
    restorePresets: adapter.setMany,
    evictPreset: adapter.removeOne,

    savePreset: adapter.setOne,
    deletePreset: adapter.removeOne,
  },
});

export const presetActions = presetsSlice.actions;
/** `selectAll` lists the most recently used first. */
export const presetSelectors = adapter.getSelectors(presetsSlice.selectSlice);
