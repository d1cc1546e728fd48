import { createRuntime } from '../../src/redux/runtime';
import { presetActions } from '../../src/redux/slices/presetsSlice';
import { settingsActions } from '../../src/redux/slices/settingsSlice';
import { createRecordStores } from '../../src/services/storage/recordStores';
import versionOneItems from '../fixtures/storage-v1.json';
import { MemoryStorage } from '../support/memoryStorage';
import { TABATA } from '../support/setups';
import { Simulation } from '../support/simulation';
import { createStandInServices } from '../support/standInServices';

const SETTINGS_KEY = 'sametick/settings/device';

function createPreset(id) {
  return { ...TABATA, id, name: id, guestsCanControl: false, lastUsedAt: 1 };
}

function launchApp(storage) {
  return createRuntime(
    createStandInServices(new Simulation().createPlatform({ storage })),
  );
}

function flushPromises() {
  return new Promise(setImmediate);
}

test.each([
  ['settings', 'settings'],
  ['presets', 'preset'],
  ['recoveries', 'recovery'],
  ['pendingLaps', 'pending-lap'],
])('format version 1 of %s opens whole', async (storeName, collectionName) => {
  const [key, envelope] = Object.entries(versionOneItems).find(([itemKey]) =>
    itemKey.includes(`/${collectionName}/`),
  );
  const storage = new MemoryStorage();
  storage.items.set(key, JSON.stringify(envelope));
  expect(
    await createRecordStores(storage.openTab())[storeName].loadAllRecords(),
  ).toEqual([envelope.data]);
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
      store.getState().storage.unreadableKeys,
      storage.items.get(SETTINGS_KEY),
    ]).toEqual([[SETTINGS_KEY], text]);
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
    storage: { hasFailed: true },
    presets: { ids: ['kept'] },
  });
});
