/** A time that somebody took is never lost. */
import { MAX_LAP_COUNT, MAX_RUN_EVENT_COUNT } from '../../protocol/limits';
import { NETWORK_PROFILES } from '../support/networkProfiles';
import { createCountdown, STOPWATCH } from '../support/setups';
import { listLapSeconds, reconnectDevice, tapLaps } from './deviceActions';
import { startPair } from './startPair';

const MINUTE_MS = 60_000;

test('30 laps tapped with no signal arrive 6 minutes later, at their tapped times', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await simulation.advanceTime(1000);
  guest.platform.link.goOffline();
  await tapLaps(simulation, guest, 30);
  await simulation.advanceTime(6 * MINUTE_MS);
  await reconnectDevice(simulation, guest);
  const expectedSeconds = Array.from({ length: 30 }, (_, index) => index + 2);
  expect(listLapSeconds(host)).toEqual(expectedSeconds);
  expect(guest.snapshot.laps).toEqual(host.snapshot.laps);
});

describe("while the host's phone is locked for 8 minutes", () => {
  async function lockHost() {
    const pair = await startPair(STOPWATCH);
    await pair.simulation.advanceTime(1000);
    pair.host.platform.link.goOffline();
    pair.host.platform.clock.sleep();
    await pair.simulation.advanceTime(8 * MINUTE_MS);
    return pair;
  }

  test('Keep going shows the right time', async () => {
    const { guest } = await lockHost();
    guest.commands.keepGoing();
    expect(guest.getElapsedMs()).toBeCloseTo(481_000, -2);
  });

  test('tapping Lap counts as Keep going', async () => {
    const { guest } = await lockHost();
    guest.tapControl('lap');
    expect(guest.getElapsedMs()).toBeCloseTo(481_000, -2);
  });

  test('Keep going holds across a reload', async () => {
    const { simulation, guest } = await lockHost();
    guest.commands.keepGoing();
    await guest.reloadApp();
    await simulation.advanceTime(6 * MINUTE_MS);
    expect(guest.snapshot.hostStatus).toBe('disconnected');
  });

  test('the laps arrive when it is unlocked', async () => {
    const { simulation, host, guest } = await lockHost();
    await tapLaps(simulation, guest, 5);
    host.platform.clock.wake();
    await reconnectDevice(simulation, host);
    expect(listLapSeconds(host)).toEqual([482, 483, 484, 485, 486]);
  });
});

describe.each([
  [
    'a reset',
    'run-ended',
    host => host.tapControl('reset'),
    host => host.tapControl('undo'),
  ],
  [
    'a pause',
    'not-running',
    host => host.tapControl('pause'),
    host => host.tapControl('undo'),
  ],
  [
    'a lock',
    'locked',
    host => host.commands.setGuestsCanControl(false),
    host => host.commands.setGuestsCanControl(true),
  ],
])(
  'laps tapped offline after %s',
  (_, expectedReason, blockLaps, unblockLaps) => {
    async function tapBlockedLaps() {
      const pair = await startPair(STOPWATCH);
      await pair.simulation.advanceTime(1000);
      pair.guest.platform.link.goOffline();
      blockLaps(pair.host);
      await tapLaps(pair.simulation, pair.guest, 3);
      await reconnectDevice(pair.simulation, pair.guest);
      return pair;
    }

    test('stay on their device with the reason', async () => {
      const { guest } = await tapBlockedLaps();
      expect(guest.snapshot.undeliveredLaps).toMatchObject(
        Array(3).fill({ holdReason: expectedReason }),
      );
    });

    test('arrive once that is taken back, even after both sides reload', async () => {
      const { simulation, host, guest } = await tapBlockedLaps();
      await guest.reloadApp();
      await host.reloadApp();
      unblockLaps(host);
      await simulation.advanceTime(2000);
      expect(listLapSeconds(host)).toEqual([2, 3, 4]);
    });
  },
);

test('a device that knows it is locked records nothing', async () => {
  const { simulation, guest } = await startPair({
    ...STOPWATCH,
    guestsCanControl: false,
  });
  await tapLaps(simulation, guest, 1);
  expect(guest.snapshot.laps).toEqual([]);
});

test('the 1,000th lap stays on its device', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await simulation.advanceTime(1000);
  guest.platform.link.goOffline();
  guest.tapControl('lap');
  for (let lapIndex = 0; lapIndex < MAX_LAP_COUNT; lapIndex++) {
    host.tapControl('lap');
  }
  await reconnectDevice(simulation, guest);
  expect(guest.snapshot.undeliveredLaps).toMatchObject([
    { holdReason: 'lap-limit' },
  ]);
});

test('a lap older than the kept starts and pauses has the time that its device showed', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await simulation.advanceTime(3000);
  guest.platform.link.goOffline();
  guest.tapControl('lap');
  for (let eventIndex = 0; eventIndex < 2 * MAX_RUN_EVENT_COUNT; eventIndex++) {
    await simulation.advanceTime(100);
    host.tapControl(eventIndex % 2 === 0 ? 'pause' : 'start');
  }
  await reconnectDevice(simulation, guest);
  expect(listLapSeconds(host)).toEqual([3]);
});

describe('a Pause at 31.20 s on a link that stalls for 20 s', () => {
  async function pauseOnStalledLink() {
    const pair = await startPair(STOPWATCH);
    await pair.simulation.advanceTime(31_205);
    pair.guest.platform.link.shouldDropFrame = () => true;
    pair.guest.tapControl('pause');
    await pair.simulation.advanceTime(20_000);
    pair.guest.platform.link.shouldDropFrame = () => false;
    await pair.simulation.advanceTime(15_000);
    return pair;
  }

  test('is kept as a lap, and the timer runs on', async () => {
    const { host } = await pauseOnStalledLink();
    expect(host.state).toMatchObject({
      status: 'running',
      laps: [{ totalMs: expect.closeTo(31_205, -1) }],
    });
  });

  test('is reported to its guest', async () => {
    const { guest } = await pauseOnStalledLink();
    expect(guest.listNotices('pause-kept')).toMatchObject([
      { totalMs: expect.closeTo(31_205, -1) },
    ]);
  });
});

test('a Pause 100 ms before the end that takes 300 ms leaves 00:01 everywhere', async () => {
  const { simulation, host, guest } = await startPair(createCountdown(5000), {
    profile: { baseMs: 150, meanJitterMs: 0 },
  });
  await simulation.advanceTime(4900);
  guest.tapControl('pause');
  await simulation.advanceTime(2000);
  expect(
    [host, guest].map(device => [device.state.status, device.readDisplay()]),
  ).toEqual(Array(2).fill(['paused', '00:01']));
});

describe.each([25, 50])(
  'when %d cellular guests tap Lap together and another pauses',
  guestCount => {
    let race;
    beforeAll(async () => {
      const { simulation, host, guest } = await startPair(STOPWATCH, {
        profile: NETWORK_PROFILES.cellular,
      });
      const tappers = await simulation.createGuests(host, guestCount);
      await simulation.advanceTime(20_000);
      tappers.forEach(tapper => tapper.tapControl('lap'));
      await simulation.advanceTime(500);
      guest.tapControl('pause');
      await simulation.advanceTime(2500);
      race = { host, tappers };
    });

    test('everything is applied within 3 s', () => {
      expect(race.host.state.status).toBe('paused');
      expect(race.host.state.laps.map(lap => lap.byDeviceId).sort()).toEqual(
        race.tappers.map(({ deviceId }) => deviceId).sort(),
      );
    });

    test('each tap costs one frame', () => {
      expect(
        race.tappers.map(({ platform }) =>
          platform.link.countSentMessages('control'),
        ),
      ).toEqual(Array(guestCount).fill(1));
    });
  },
);

describe("when the host's storage is full", () => {
  async function fillStorage() {
    const pair = await startPair(STOPWATCH);
    await tapLaps(pair.simulation, pair.host, 1);
    await pair.simulation.advanceTime(0);
    pair.host.platform.storage.isFull = true;
    return pair;
  }

  test("a guest's 5 laps survive the host's reload", async () => {
    const { simulation, host, guest } = await fillStorage();
    await tapLaps(simulation, guest, 5);
    await simulation.advanceTime(500);
    await host.reloadApp();
    await simulation.advanceTime(2000);
    expect(listLapSeconds(host)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test("the host's own unsaved lap stays on its guest's device", async () => {
    const { simulation, host, guest } = await fillStorage();
    await tapLaps(simulation, host, 1);
    await simulation.advanceTime(500);
    await host.reloadApp();
    await simulation.advanceTime(2000);
    expect(guest.snapshot.laps.map(lap => lap.problem)).toEqual([
      undefined,
      'host-lost',
    ]);
  });

  test('guests follow its Pause after two reloads', async () => {
    const { simulation, host, guest } = await fillStorage();
    await host.reloadApp();
    await tapLaps(simulation, host, 5);
    await host.reloadApp();
    host.tapControl('pause');
    await simulation.advanceTime(2000);
    expect(guest.readDisplay()).toBe(host.readDisplay());
  });

  test('it is warned until a write succeeds', async () => {
    const { simulation, host } = await fillStorage();
    const isWarned = () => host.app.store.getState().storage.hasUnsavedRecords;
    host.tapControl('lap');
    await simulation.advanceTime(MINUTE_MS);
    expect(isWarned()).toBe(true);
    host.platform.storage.isFull = false;
    await simulation.advanceTime(3000);
    expect(isWarned()).toBe(false);
  });
});

describe.each(['host', 'guest'])(
  'a %s that wakes with a dead socket, 1.5 s before the end,',
  role => {
    async function wakeWithDeadSocket() {
      const { simulation, [role]: device } = await startPair(
        createCountdown(60_000),
      );
      await simulation.advanceTime(1000);
      device.platform.link.shouldDropFrame = () => true;
      device.platform.clock.sleep();
      await simulation.advanceTime(57_500);
      device.platform.clock.wake();
      return { simulation, device };
    }

    test('sounds the alarm', async () => {
      const { simulation, device } = await wakeWithDeadSocket();
      await simulation.advanceTime(1600);
      expect(device.platform.getPlayedSounds()).toMatchObject([
        { kind: 'finish' },
      ]);
    });

    test('shows a Pause at once', async () => {
      const { device } = await wakeWithDeadSocket();
      device.tapControl('pause');
      expect([device.getStatus(), device.readDisplay()]).toEqual([
        'paused',
        '00:02',
      ]);
    });
  },
);
