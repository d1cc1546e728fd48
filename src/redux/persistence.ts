import type { Middleware } from '@reduxjs/toolkit';
import {
  SETTINGS_RECORD_ID,
  type RecordStores,
} from '../services/storage/recordStores';
import { loadSettings } from '../services/storage/settingsRecord';
import type { DeviceIdentity } from '../types/services';
import { presetActions } from './slices/presetsSlice';
import { settingsActions } from './slices/settingsSlice';
import type { AppStore, RootState } from './store';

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
      void records.settings.saveRecord(
        SETTINGS_RECORD_ID,
        store.getState().settings,
      );
    }
    return result;
  };
}

export async function restoreStoredState(
  store: AppStore,
  records: RecordStores,
  identity: DeviceIdentity,
): Promise<void> {
  const [settings, presets] = await Promise.all([
    loadSettings(records.settings, identity),
    records.presets.loadAllRecords(),
  ]);
  store.dispatch(settingsActions.restoreSettings(settings));
  store.dispatch(presetActions.restorePresets(presets));
}

/** Mirrors the changes that other tabs make. */
export function watchOtherTabs(store: AppStore, records: RecordStores): void {
  records.presets.onExternalChange(async id => {
    const preset = await records.presets.loadRecord(id);
    store.dispatch(
      preset
        ? presetActions.restorePresets([preset])
        : presetActions.evictPreset(id),
    );
  });
  records.settings.onExternalChange(async id => {
    const settings = await records.settings.loadRecord(id);
    if (settings) {
      store.dispatch(settingsActions.restoreSettings(settings));
    }
  });
}
