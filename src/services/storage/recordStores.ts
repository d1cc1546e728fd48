import type {
  PendingLapRecord,
  Preset,
  RecoveryRecord,
  Settings,
} from '../../types/records';
import type { KeyValueStorage } from '../../types/services';
import { Emitter } from '../../primitives/emitter';
import {
  pendingLapSchema,
  presetSchema,
  recoverySchema,
  settingsSchema,
} from './recordSchemas';
import { RecordStore, type StorageProblem } from './recordStore';

export const SETTINGS_RECORD_ID = 'device';

export interface RecordStores {
  presets: RecordStore<Preset>;
  settings: RecordStore<Settings>;
  recoveries: RecordStore<RecoveryRecord>;
  pendingLaps: RecordStore<PendingLapRecord>;
  problems: Emitter<StorageProblem>;
}

export function createRecordStores(storage: KeyValueStorage): RecordStores {
  const problems = new Emitter<StorageProblem>();
  const reportProblem = (problem: StorageProblem): void =>
    problems.emit(problem);
  return {
    presets: new RecordStore<Preset>(
      'preset',
      presetSchema,
      storage,
      reportProblem,
    ),
    settings: new RecordStore<Settings>(
      'settings',
      settingsSchema,
      storage,
      reportProblem,
    ),
    recoveries: new RecordStore<RecoveryRecord>(
      'recovery',
      recoverySchema,
      storage,
      reportProblem,
    ),
    pendingLaps: new RecordStore<PendingLapRecord>(
      'pending-lap',
      pendingLapSchema,
      storage,
      reportProblem,
    ),
    problems,
  };
}
