import { HOST_PARTICIPANT_ID, type RunLap } from '../../protocol/run';
import {
  createRecordStores,
  type RecordStores,
} from '../../src/services/storage/recordStores';
import { createHostRecord } from '../../src/session/sessionRecord';
import { createHistory } from '../../src/timer/run';
import { AppPage } from './appPage';
import { MemoryStorage } from './memoryStorage';
import { realTime } from './realTime';
import { TABATA } from './setups';

const STORED_SESSION_ID = 'stored';

/** Writes records through the app's own store, then into the browser's storage. */
export async function writeStoredRecords(
  app: AppPage,
  writeRecords: (records: RecordStores) => Promise<unknown>,
): Promise<void> {
  const storage = new MemoryStorage();
  await writeRecords(
    createRecordStores({ storage: storage.openTab(), scheduler: realTime }),
  );
  await app.openPath();
  await app.page.evaluate(
    items => items.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...storage.items],
  );
}

export interface StoredLapOptions {
  title?: string;
  hasNames?: boolean;
}

/** Resumes a paused lap timer with the given laps. */
export async function openStoredLapTimer(
  app: AppPage,
  lapTimesMs: number[],
  { title, hasNames }: StoredLapOptions = {},
): Promise<void> {
  const laps: RunLap[] = [];
  let totalMs = 0;
  for (const [index, lapMs] of lapTimesMs.entries()) {
    totalMs += lapMs;
    laps.push({
      id: String(index).padStart(16, '0'),
      atMs: totalMs,
      totalMs,
      authorId: HOST_PARTICIPANT_ID,
      byDeviceId: 'x'.repeat(36),
      name: hasNames ? `Runner number ${index + 1}` : undefined,
    });
  }
  const record = createHostRecord(
    { mode: 'lap', config: {}, title: title ?? null, guestsCanControl: true },
    {
      sessionId: STORED_SESSION_ID,
      runId: 'run',
      code: 'ABC234',
      hostKey: crypto.randomUUID(),
    },
    'host',
    Date.now(),
  );
  record.state.run.laps = laps;
  record.state.run.history = createHistory({
    status: 'paused',
    anchorMs: Date.now(),
    accumulatedMs: totalMs,
  });
  await writeStoredRecords(app, records =>
    records.sessions.saveRecord(record.id, record),
  );
  await app.openPath(`/session/${record.id}`);
  await app.getById('lap-row').first().waitFor();
}

export function storePresets(app: AppPage, presetCount: number): Promise<void> {
  const presets = Array.from({ length: presetCount }, (_, index) => ({
    ...TABATA,
    id: `preset-${index}`,
    name: `Workout ${index}`,
    guestsCanControl: false,
    lastUsedAt: index,
  }));
  return writeStoredRecords(app, records =>
    Promise.all(
      presets.map(preset => records.presets.saveRecord(preset.id, preset)),
    ),
  );
}
