import { DEFAULT_PREFERENCES } from '../../src/constants/defaults';
import { restoreStoredState } from '../../src/redux/persistence';
import {
  presetActions,
  presetSelectors,
} from '../../src/redux/slices/presetsSlice';
import { settingsActions } from '../../src/redux/slices/settingsSlice';
import { createAppStore } from '../../src/redux/store';
import { createRecordStores } from '../../src/services/storage/recordStores';
import versionOneItems from '../fixtures/storage-v1.json';
import { createStorage, MemoryStorage } from '../support/memoryStorage';
import { listWorkoutPhases, TABATA } from '../support/setups';
import { Simulation } from '../support/simulation';
import { createStandInServices } from '../support/standInServices';

const SETTINGS_KEY = 'sametick/settings/device';

const PRESET_KEY = 'sametick/preset/0a1b2c3d4e5f6071';

function createPreset(id) {
  return { ...TABATA, id, name: id, guestsCanControl: false, lastUsedAt: 1 };
}

async function launchApp(storage) {
  const services = createStandInServices(
    new Simulation().createPlatform({ storage }),
  );
  const store = createAppStore({
    services,
    records: createRecordStores(services),
  });
  await store.dispatch(restoreStoredState());
  return { store };
}

function flushPromises() {
  return new Promise(setImmediate);
}

describe('format version 1', () => {
  test('settings open whole and gain a secret', async () => {
    const { store } = await launchApp(createStorage(versionOneItems));
    expect(store.getState().settings).toEqual({
      ...DEFAULT_PREFERENCES,
      ...versionOneItems[SETTINGS_KEY].data,
      deviceSecret: expect.stringMatching(/^[0-9a-f]{32}$/),
    });
  });

  test('a preset opens whole', async () => {
    const { store } = await launchApp(createStorage(versionOneItems));
    expect(presetSelectors.selectAll(store.getState())).toEqual([
      versionOneItems[PRESET_KEY].data,
    ]);
  });

  test('a preset runs with the same phases', () => {
    const phases = listWorkoutPhases(versionOneItems[PRESET_KEY].data.config);
    expect(
      phases
        .map(({ name, kind, endMs }) => `${name ?? kind} ${endMs / 1000}`)
        .join(),
    ).toBe(
      'warmup 60,Squats 100,rest 120,Plank 160,rest 180,Squats 220,setBreak 265,' +
        'Squats 305,rest 325,Plank 365,rest 385,Squats 425,rest 445,cooldown 505',
    );
  });
});

test('the identity from the first launch is kept', async () => {
  const storage = new MemoryStorage();
  const { settings } = (await launchApp(storage)).store.getState();
  expect(settings.defaultName).toMatch(/^Guest-\d{4}$/);
  expect(JSON.parse(storage.items.get(SETTINGS_KEY)).data).toEqual(settings);
});

test.each(['{broken', '{"formatVersion":2,"data":{}}'])(
  'the unreadable record %s is reported and never overwritten',
  async text => {
    const storage = new MemoryStorage();
    storage.items.set(SETTINGS_KEY, text);
    const { store } = await launchApp(storage);
    store.dispatch(settingsActions.updateSettings({ sound: false }));
    await flushPromises();
    expect([
      store.getState().storage.unreadableCount,
      storage.items.get(SETTINGS_KEY),
    ]).toEqual([1, text]);
  },
);

test("two tabs keep each other's presets", async () => {
  const storage = new MemoryStorage();
  const tabs = [await launchApp(storage), await launchApp(storage)];
  tabs.forEach(({ store }, index) =>
    store.dispatch(presetActions.savePreset(createPreset(`tab${index}`))),
  );
  await flushPromises();
  expect(
    tabs.map(({ store }) => [...store.getState().presets.ids].sort()),
  ).toEqual(Array(2).fill(['tab0', 'tab1']));
});

test('a failed save is reported, and the preset stays in the list', async () => {
  const storage = new MemoryStorage();
  const { store } = await launchApp(storage);
  storage.isFull = true;
  store.dispatch(presetActions.savePreset(createPreset('kept')));
  await flushPromises();
  expect(store.getState()).toMatchObject({
    storage: { hasUnsavedRecords: true },
    presets: { ids: ['kept'] },
  });
});
