import { DEFAULT_PREFERENCES } from '../../constants/defaults';
import type { Settings } from '../../types/records';
import type { DeviceIdentity } from '../../types/services';
import { RecordStore } from './recordStore';
import { SETTINGS_RECORD_ID } from './recordStores';

async function createDefaultSettings(
  identity: DeviceIdentity,
): Promise<Settings> {
  const deviceId = identity.createDeviceId();
  const seed = deviceId + (await identity.readNameSeed());
  const suffix = Array.from(seed).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 10_000,
    0,
  );
  return {
    ...DEFAULT_PREFERENCES,
    deviceId,
    defaultName: `Guest-${String(suffix).padStart(4, '0')}`,
  };
}

/** On a first launch this also creates and stores the device's identity. */
export async function loadSettings(
  store: RecordStore<Settings>,
  identity: DeviceIdentity,
): Promise<Settings> {
  const storedSettings = await store.loadRecord(SETTINGS_RECORD_ID);
  if (storedSettings) {
    return storedSettings;
  }
  const settings = await createDefaultSettings(identity);
  await store.saveRecord(SETTINGS_RECORD_ID, settings);
  return settings;
}
