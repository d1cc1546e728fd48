import type { Lap } from '../../protocol/sessionState';
import {
  createRecordStores,
  type RecordStores,
} from '../../src/services/storage/recordStores';
import { getLastTotalMs, insertLap } from '../../src/timer/laps';
import { createRun, updateRun } from '../../src/timer/run';
import { AppPage } from './appPage';
import { MemoryStorage } from './memoryStorage';

const STORED_SESSION_PATH = '/session/stored';

/** Writes records through the app's own store, then into the browser's storage. */
export async function writeStoredRecords(
  app: AppPage,
  writeRecords: (records: RecordStores) => Promise<unknown>,
): Promise<void> {
  const storage = new MemoryStorage();
  await writeRecords(createRecordStores(storage.openTab()));
  await app.openPath();
  await app.page.evaluate(
    items => items.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...storage.items],
  );
}

/** Resumes a paused lap timer with the given laps. */
export async function openStoredLapTimer(
  app: AppPage,
  lapTimesMs: number[],
): Promise<void> {
  const laps = lapTimesMs.reduce<Lap[]>(
    (list, lapMs) =>
      insertLap(list, {
        totalMs: getLastTotalMs(list) + lapMs,
        byDeviceId: 'x'.repeat(36),
      }),
    [],
  );
  const run = createRun(
    { mode: 'lap', config: {}, title: null, guestsCanControl: true },
    'ABC234',
    'host',
    Date.now(),
  );
  await writeStoredRecords(app, records =>
    records.recoveries.saveRecord('stored', {
      id: 'stored',
      run: updateRun(run, {
        status: 'paused',
        laps,
        accumulatedMs: getLastTotalMs(laps),
      }),
      appliedEventIds: [],
      hostKey: crypto.randomUUID(),
      isShared: false,
      clockSkewMs: 0,
      savedAtWallMs: Date.now(),
    }),
  );
  await app.openPath(STORED_SESSION_PATH);
  await app.getById('lap-row').first().waitFor();
}
