/** Plays random taps and faults on a host and three guests. */
import fc from 'fast-check';
import { NETWORK_PROFILES } from '../support/networkProfiles';
import { startPair } from './startPair';

const FAULTS = {
  disconnect: ({ platform }) => platform.link.disconnect(),
  toggleNetwork: ({ platform: { link } }) =>
    link.isOnline ? link.goOffline() : (link.isOnline = true),
  dropFrames({ platform }, { simulation }) {
    platform.link.shouldDropFrame = frame =>
      !/"(presence|error)"/.test(frame) && simulation.random() < 0.3;
  },
  restartRelay: (_, { simulation }) => simulation.hub.restartRelay(),
  sleep: (device, { simulation }) => simulation.sleepDevice(device, 20_000),
  toggleLock: (_, { devices: [host] }) =>
    host.commands.setGuestsCanControl(!host.state.guestsCanControl),
  toggleStorage({ platform: { storage } }) {
    storage.isFull = !storage.isFull;
  },
  async reload(device, scenario) {
    excuseUnsavedLaps(device, scenario);
    await device.reloadApp();
  },
  async openSecondTab(device, scenario) {
    const { simulation, devices, replacedTabs } = scenario;
    const tab = simulation.createTab(device);
    devices[devices.indexOf(device)] = tab;
    replacedTabs.push(device);
    await tab.resumeSession();
  },
};

export const ALL_FAULTS = Object.keys(FAULTS);

/** Nothing can keep a lap whose device could not store it and then closed. */
function excuseUnsavedLaps({ deviceId, platform }, { tappedLaps }) {
  const storedText = [...platform.storage.items.values()].join();
  for (const lap of tappedLaps.filter(
    candidate => candidate.deviceId === deviceId && candidate.wasStorageFull,
  )) {
    lap.isExcused ||= !storedText.includes(lap.id);
  }
}

function tapControl(device, type, { tappedLaps }) {
  const earlierIds = new Set(device.snapshot.laps.map(lap => lap.id));
  device.tapControl(type);
  if (type === 'lap') {
    const { deviceId, platform } = device;
    for (const { id } of device.snapshot.laps.filter(
      lap => !earlierIds.has(lap.id),
    )) {
      tappedLaps.push({
        id,
        deviceId,
        wasStorageFull: platform.storage.isFull,
      });
    }
  }
}

/** Collects [hostEpoch, version] of each write of the host's session record. */
function watchStoredRevisions({ platform: { storage } }) {
  const revisions = [];
  storage.writes.subscribe(({ key }) => {
    if (key.includes('/recovery/')) {
      const { hostEpoch, version } = JSON.parse(storage.items.get(key)).data
        .state;
      revisions.push([hostEpoch, version]);
    }
  });
  return revisions;
}

export function createScenarioArbitrary(stepKinds) {
  return fc.record({
    seed: fc.nat(),
    profile: fc.constantFrom(
      NETWORK_PROFILES.lan,
      NETWORK_PROFILES.wifi,
      NETWORK_PROFILES.cellular,
    ),
    steps: fc.array(
      fc.record({
        deviceIndex: fc.nat(3),
        kind: fc.constantFrom(...stepKinds),
        delayMs: fc.integer({ min: 5, max: 1500 }),
      }),
      { minLength: 20, maxLength: 60, size: 'max' },
    ),
  });
}

/** Plays the steps, then lets the network and the storage recover. The first device is the host. */
export async function runScenario(setup, { seed, profile, steps }) {
  const { simulation, host, guest } = await startPair(setup, { seed, profile });
  const scenario = {
    simulation,
    devices: [host, guest, ...(await simulation.createGuests(host, 2))],
    replacedTabs: [],
    tappedLaps: [],
    storedRevisions: watchStoredRevisions(host),
  };

  for (const { deviceIndex, kind, delayMs } of steps) {
    const device = scenario.devices[deviceIndex];
    await (kind in FAULTS
      ? FAULTS[kind](device, scenario)
      : tapControl(device, kind, scenario));
    await simulation.advanceTime(delayMs);
  }

  for (const { platform } of [...scenario.devices, ...scenario.replacedTabs]) {
    platform.link.shouldDropFrame = () => false;
    platform.link.isOnline = true;
    platform.storage.isFull = false;
  }
  await simulation.advanceTime(60_000);
  return scenario;
}
