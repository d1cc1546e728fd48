import * as v from 'valibot';
import type { Result } from '../../session/result';
import type { SessionRecord } from '../../session/sessionRecord';
import type { Preset, Settings } from '../../types/records';
import type { Services } from '../../types/services';
import { PRESET_FORMATS, SETTINGS_FORMATS } from './formats/preferenceFormats';
import { RESULT_FORMATS } from './formats/resultFormats';
import { SESSION_FORMATS } from './formats/sessionFormats';
import {
  pendingLapVersion1Schema,
  type PendingLapVersion1,
} from './formats/sessionVersion1';
import { RecordStore } from './recordStore';

export const SETTINGS_RECORD_ID = 'device';

export type RecordStores = {
  presets: RecordStore<Preset>;
  settings: RecordStore<Settings>;
  sessions: RecordStore<SessionRecord>;
  results: RecordStore<Result>;
  /** Unfinished Setup forms, as JSON that only that screen reads. */
  drafts: RecordStore<string>;
  /** Read and deleted, but never written. */
  pendingLaps: RecordStore<PendingLapVersion1>;
};

export function createRecordStores(
  services: Pick<Services, 'storage' | 'scheduler'>,
): RecordStores {
  return {
    presets: new RecordStore('preset', PRESET_FORMATS, services),
    settings: new RecordStore('settings', SETTINGS_FORMATS, services),
    sessions: new RecordStore('recovery', SESSION_FORMATS, services),
    results: new RecordStore('result', RESULT_FORMATS, services),
    drafts: new RecordStore('draft', [v.string()], services),
    pendingLaps: new RecordStore(
      'pending-lap',
      [pendingLapVersion1Schema],
      services,
    ),
  };
}

export interface StorageHealth {
  unreadableCount: number;
  hasUnsavedRecords: boolean;
}

export function getStorageHealth(records: RecordStores): StorageHealth {
  const stores = Object.values(records);
  return {
    unreadableCount: stores.flatMap(store => store.unreadableIds).length,
    hasUnsavedRecords: stores.some(store => store.hasUnsavedRecords),
  };
}
