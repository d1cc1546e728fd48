/** Sessions that were stored in format version 1. */
import runningDevices from '../fixtures/storage-v1-running.json';
import pausedItems from '../fixtures/storage-v1.json';
import { createStorage } from '../support/memoryStorage';
import { Simulation } from '../support/simulation';
import { listLapSeconds } from './deviceActions';

function createUpgradedDevice(simulation, deviceId, items) {
  return simulation.createDevice({
    deviceId,
    storage: createStorage(items),
    clockParameters: { wallOriginMs: runningDevices.wallMs, rateError: 0 },
  });
}

async function resumeDevice(simulation, deviceId, items) {
  const device = createUpgradedDevice(simulation, deviceId, items);
  await device.resumeSession();
  return device;
}

test('a paused lap timer opens whole', async () => {
  const host = await resumeDevice(new Simulation(), 'host-device', pausedItems);
  expect(host.state).toMatchObject({
    code: 'ABC234',
    mode: 'lap',
    title: '400 m',
    status: 'paused',
    accumulatedMs: 40_000,
  });
  expect(host.snapshot.laps).toMatchObject([
    { totalMs: 20_000, authorName: 'Lane 2' },
  ]);
});

test('a workout that skipped its first phase 8 s ago runs on', async () => {
  const host = await resumeDevice(
    new Simulation(),
    'coach-device',
    runningDevices.coach,
  );
  expect([host.getStatus(), host.getElapsedMs()]).toEqual(['running', 28_000]);
});

describe('a running race whose guest has one unconfirmed and one undelivered lap', () => {
  async function resumeRace() {
    const simulation = new Simulation();
    const host = await resumeDevice(
      simulation,
      'host-device',
      runningDevices.host,
    );
    await simulation.advanceTime(1000);
    const guest = createUpgradedDevice(
      simulation,
      'guest-device',
      runningDevices.guest,
    );
    await guest.commands.joinSession(host.state.code);
    await simulation.advanceTime(1000);
    return { host, guest };
  }

  test('keeps its time across its earlier pause', async () => {
    const { guest } = await resumeRace();
    expect(guest.getElapsedMs()).toBeCloseTo(10_000, -1);
  });

  test('ends with each lap once', async () => {
    const { host } = await resumeRace();
    expect(listLapSeconds(host)).toEqual([2, 3, 4]);
  });

  test('leaves no pending lap records', async () => {
    const { guest } = await resumeRace();
    expect(await guest.app.records.pendingLaps.listIds()).toEqual([]);
  });
});
