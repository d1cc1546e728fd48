import type { Middleware } from '@reduxjs/toolkit';
import {
  SETTINGS_RECORD_ID,
  type RecordStores,
} from '../services/storage/recordStores';
import { loadSettings } from '../services/storage/settingsRecord';
import type { AppThunk, RootState } from './rootState';
import { presetActions } from './slices/presetsSlice';
import { settingsActions } from './slices/settingsSlice';

/** Writes each change to a preset or to the settings through to storage. */
export function createPersistenceMiddleware(
  records: RecordStores,
): Middleware<object, RootState> {
  return store => next => action => {
    const result = next(action);
    if (presetActions.savePreset.match(action)) {
      void records.presets.saveRecord(action.payload.id, action.payload);
    } else if (presetActions.deletePreset.match(action)) {
      void records.presets.removeRecord(action.payload);
    } else if (settingsActions.updateSettings.match(action)) {
      void records.settings.updateRecord(
        SETTINGS_RECORD_ID,
        storedSettings => ({
          ...(storedSettings ?? store.getState().settings),
          ...action.payload,
        }),
      );
    }
    return result;
  };
}

/** Reads the settings and presets, then follows the changes that other tabs make. */
export function restoreStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services, records }) => {
    async function restoreSettings(): Promise<void> {
      dispatch(
        settingsActions.restoreSettings(
          await loadSettings(records.settings, services),
        ),
      );
    }
    const [presets] = await Promise.all([
      records.presets.loadAllRecords(),
      restoreSettings(),
    ]);
    dispatch(presetActions.restorePresets(presets));

    records.settings.onExternalChange(restoreSettings);
    records.presets.onExternalChange(async id => {
      const preset = await records.presets.loadRecord(id);
      dispatch(
        preset
          ? presetActions.restorePresets([preset])
          : presetActions.evictPreset(id),
      );
    });
  };
}
