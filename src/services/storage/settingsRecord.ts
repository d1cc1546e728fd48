import { DEFAULT_PREFERENCES } from '../../constants/defaults';
import { generateSecret } from '../../primitives/random';
import type { Settings } from '../../types/records';
import type { DeviceIdentity, Services } from '../../types/services';
import { RecordStore } from './recordStore';
import { SETTINGS_RECORD_ID } from './recordStores';

async function createDefaultSettings(
  identity: DeviceIdentity,
): Promise<Omit<Settings, 'deviceSecret'>> {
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

/** Also creates and stores whatever is missing of the device's identity. */
export async function loadSettings(
  store: RecordStore<Settings>,
  { identity, random }: Pick<Services, 'identity' | 'random'>,
): Promise<Settings> {
  const storedSettings = await store.loadRecord(SETTINGS_RECORD_ID);
  if (storedSettings?.deviceSecret) {
    return storedSettings;
  }
  const settings = {
    ...(storedSettings ?? (await createDefaultSettings(identity))),
    deviceSecret: generateSecret(random),
  };
  await store.updateRecord(SETTINGS_RECORD_ID, currentSettings => ({
    ...(currentSettings ?? settings),
    deviceSecret: currentSettings?.deviceSecret || settings.deviceSecret,
  }));
  return settings;
}
