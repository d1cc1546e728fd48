import { NETWORK_PROFILES } from '../support/networkProfiles';
import { createCountdown, STOPWATCH } from '../support/setups';
import { Simulation } from '../support/simulation';
import { measureStoredLapErrorMs } from '../support/storedLapError';
import { startPair } from './startPair';

test('the first frame after 3 minutes of sleep at 02:00 reads 05:00', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  await simulation.advanceTime(120_100);
  await simulation.sleepDevice(host, 180_000);
  expect(host.readDisplay()).toMatch(/^05:00\./);
});

test.each(['host', 'guest'])(
  "the relay confirms a %s's real sleep",
  async role => {
    const pair = await startPair(STOPWATCH);
    await pair.simulation.sleepDevice(pair[role], 180_000);
    await pair.simulation.advanceTime(10_000);
    expect(pair.host.getElapsedMs()).toBeCloseTo(190_000, -2);
    expect(pair.guest.getElapsedMs()).toBeCloseTo(pair.host.getElapsedMs(), -1);
  },
);

describe.each(['host', 'guest'])(
  "when the %s's system clock is corrected",
  role => {
    test.each([-300_000, 1500, 300_000, 3_600_000])(
      'by %d ms with 08:00 left, all read 07:50 ten seconds later',
      async stepMs => {
        const pair = await startPair(createCountdown(600_000));
        await pair.simulation.advanceTime(120_100);
        pair[role].platform.clock.stepWallClock(stepMs);
        await pair.simulation.advanceTime(10_000);
        expect([pair.host.readDisplay(), pair.guest.readDisplay()]).toEqual([
          '07:50',
          '07:50',
        ]);
      },
    );

    test('the next sync moves nothing', async () => {
      const pair = await startPair(STOPWATCH);
      pair[role].platform.clock.stepWallClock(-300_000);
      await pair.simulation.advanceTime(65_000);
      expect(Math.abs(pair.guest.getElapsedMs() - 65_000)).toBeLessThan(6);
    });

    test('a jump past the end neither finishes nor alerts', async () => {
      const pair = await startPair(createCountdown(60_000), {
        profile: NETWORK_PROFILES.cellular,
      });
      await pair.simulation.advanceTime(2000);
      pair[role].platform.clock.stepWallClock(3_600_000);
      await pair.simulation.advanceTime(5000);
      expect(pair.host.state.status).toBe('running');
      expect(pair[role].platform.getPlayedSounds()).toEqual([]);
    });

    test('a lap tapped before the jump is checked gets the true time', async () => {
      const pair = await startPair(STOPWATCH);
      await pair.simulation.advanceTime(5000);
      pair[role].platform.clock.stepWallClock(3_600_000);
      pair[role].tapControl('lap');
      await pair.simulation.advanceTime(2000);
      expect(pair.host.state.laps[0].totalMs).toBeCloseTo(5000, -1);
    });
  },
);

test('a sleep of under 2 s in the background is counted', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  host.platform.setForeground(false);
  await simulation.sleepDevice(host, 900);
  host.platform.setForeground(true);
  await simulation.advanceTime(5000);
  expect(host.getElapsedMs()).toBeCloseTo(5900, -1);
});

test('a clock set forward during a sleep keeps only the sleep', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  await simulation.sleepDevice(host, 60_000);
  host.platform.clock.stepWallClock(30_000);
  await simulation.advanceTime(5000);
  expect(host.getElapsedMs()).toBeCloseTo(65_000, -2);
});

test('a timer started offline after a clock jump stays right when the relay returns', async () => {
  const simulation = new Simulation();
  const host = await simulation.createHost(STOPWATCH);
  host.platform.link.goOffline();
  host.platform.clock.stepWallClock(3_600_000);
  host.tapControl('start');
  host.platform.link.isOnline = true;
  await simulation.advanceTime(10_000);
  expect(host.getElapsedMs()).toBeCloseTo(10_000, -1);
});

test('a guest whose clock is 90 s slow is within 100 ms from its first frame', async () => {
  const { simulation, host } = await startPair(STOPWATCH, {
    profile: NETWORK_PROFILES.wifi,
  });
  const wallOriginMs =
    host.getHostNowMs() - simulation.time.getNowMs() - 90_000;
  const guest = await simulation.createGuest(host, {
    clockParameters: { wallOriginMs },
  });
  expect(Math.abs(guest.getElapsedMs() - host.getElapsedMs())).toBeLessThan(
    100,
  );
});

test('a guest reports no bound until its first burst is complete', async () => {
  const { simulation, host } = await startPair(STOPWATCH, {
    profile: NETWORK_PROFILES.cellular,
  });
  const guest = await simulation.createGuest(host);
  expect(guest.commands.readSyncBoundMs()).toBeNull();
});

test('a guest sends three bursts of 5 pings in its first 10 s, then one about every 30 s', async () => {
  const simulation = new Simulation();
  const guest = simulation.startGuest(await simulation.createHost(STOPWATCH));
  const getPingCount = () => guest.platform.link.countSentMessages('ping');
  await simulation.advanceTime(10_000);
  expect(getPingCount()).toBe(15);
  await simulation.advanceTime(60_000);
  expect(getPingCount()).toBe(25);
});

test.each(Object.keys(NETWORK_PROFILES))(
  'the error stays within the reported bound on %s',
  async name => {
    const { simulation, host, guest } = await startPair(STOPWATCH, {
      profile: NETWORK_PROFILES[name],
      hasCoarseClocks: true,
    });
    for (let sampleIndex = 0; sampleIndex < 200; sampleIndex++) {
      await simulation.advanceTime(3000);
      expect(Math.abs(guest.getHostNowMs() - host.getHostNowMs())).toBeLessThan(
        guest.commands.readSyncBoundMs(),
      );
    }
  },
);

test.each([1, 2, 3, 4, 5])(
  'running digits never go backwards while a guest syncs (seed %d)',
  async seed => {
    const { simulation, host } = await startPair(STOPWATCH, {
      seed,
      profile: NETWORK_PROFILES.cellular,
    });
    const guest = await simulation.createGuest(host);
    const readings = [];
    for (let frameIndex = 0; frameIndex < 2000; frameIndex++) {
      readings.push(guest.getElapsedMs());
      await simulation.advanceTime(5);
    }
    expect(readings).toEqual(
      [...readings].sort((first, second) => first - second),
    );
  },
);

test('a clock set back while the host is closed does not freeze the resumed timer', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  await host.killApp();
  host.platform.clock.stepWallClock(-3_600_000);
  await host.resumeSession();
  await simulation.advanceTime(5000);
  expect(host.getElapsedMs()).toBeCloseTo(5000, -1);
});

test.each(['host', 'guest'])(
  'a %s sends at most 33 probes a minute in steady state',
  async role => {
    const { simulation, [role]: device } = await startPair(STOPWATCH);
    const { link } = device.platform;
    await simulation.advanceTime(5 * 60_000);
    link.sentFrames.length = 0;
    await simulation.advanceTime(5 * 60_000);
    expect(
      link.countSentMessages('ping') + link.countSentMessages('heartbeat'),
    ).toBeLessThanOrEqual(5 * 33);
  },
);

test.each(['a relay restart', 'a host reload'])(
  'a lap tapped on cellular within 4 s of %s is stored within 10 ms at p95',
  async disruption => {
    const errorsMs = [];
    for (let seed = 1; seed <= 20; seed++) {
      errorsMs.push(await measureStoredLapErrorMs(disruption, seed));
    }
    expect(
      errorsMs.filter(errorMs => errorMs <= 10).length,
    ).toBeGreaterThanOrEqual(19);
  },
);

test('a Pause at the first frame of a cellular guest is stored within 25 ms', async () => {
  for (let seed = 1; seed <= 20; seed++) {
    const simulation = new Simulation({
      seed,
      profile: NETWORK_PROFILES.cellular,
    });
    const host = await simulation.createHost(STOPWATCH);
    host.tapControl('start');
    const guest = await simulation.createGuest(host);
    const expectedMs = host.getElapsedMs();
    guest.tapControl('pause');
    await simulation.advanceTime(5000);
    expect(Math.abs(host.getElapsedMs() - expectedMs)).toBeLessThan(25);
  }
});

test.each([
  ['a relay restart', ({ simulation }) => simulation.hub.restartRelay()],
  ['a host reload', ({ host }) => host.reloadApp()],
  ['a reconnect', ({ guest }) => guest.platform.link.disconnect()],
])(
  'slow round trips after %s do not move the displayed time',
  async (_, disrupt) => {
    const pair = await startPair(STOPWATCH);
    const { simulation, host, guest } = pair;
    guest.platform.link.profile = {
      ...NETWORK_PROFILES.lan,
      extraUplinkMs: 400,
    };
    await disrupt(pair);
    for (let sampleIndex = 0; sampleIndex < 100; sampleIndex++) {
      await simulation.advanceTime(100);
      expect(guest.getHostNowMs()).toBeCloseTo(host.getHostNowMs(), -1);
    }
  },
);

test('a guest follows a host whose clock went forward while its app was closed', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await host.killApp();
  host.platform.clock.stepWallClock(700);
  await host.resumeSession();
  await simulation.advanceTime(1000);
  expect(guest.getElapsedMs()).toBeCloseTo(host.getElapsedMs(), -1);
});

describe('when a clock goes forward 1 h during a dropout', () => {
  async function stepHostClockOffline(dropoutMs, seed) {
    const pair = await startPair(createCountdown(600_000), {
      seed,
      profile: NETWORK_PROFILES.cellular,
    });
    const { link, clock } = pair.host.platform;
    await pair.simulation.advanceTime(5500);
    link.goOffline();
    clock.stepWallClock(3_600_000);
    await pair.simulation.advanceTime(dropoutMs);
    link.isOnline = true;
    await pair.simulation.advanceTime(35_000 - dropoutMs);
    return [pair.host, pair.guest];
  }

  test.each([1, 2, 3, 4, 5])(
    "the host's countdown finishes for nobody if it lasts 2 s (seed %d)",
    async seed => {
      for (const device of await stepHostClockOffline(2000, seed)) {
        expect(device.readDisplay()).toBe('09:20');
        expect(device.listNotices('cue')).toEqual([]);
        expect(await device.loadResults()).toEqual([]);
      }
    },
  );

  test("the host's countdown runs again after a dropout of 20 s", async () => {
    const devices = await stepHostClockOffline(20_000, 1);
    expect(devices.map(device => device.readDisplay())).toEqual([
      '09:20',
      '09:20',
    ]);
  });

  test.each([1, 2, 3, 4, 5])(
    "a guest's laps are right after reconnecting (seed %d)",
    async seed => {
      const { simulation, host, guest } = await startPair(STOPWATCH, {
        seed,
        profile: NETWORK_PROFILES.cellular,
      });
      await simulation.advanceTime(5000);
      guest.platform.link.goOffline();
      guest.tapControl('lap');
      guest.platform.clock.stepWallClock(3_600_000);
      for (const delayMs of [1000, 14_000]) {
        await simulation.advanceTime(delayMs);
        guest.tapControl('lap');
      }
      guest.platform.link.isOnline = true;
      await simulation.advanceTime(15_000);
      expect(host.state.laps.map(({ totalMs }) => totalMs)).toEqual(
        [5000, 6000, 20_000].map(totalMs => expect.closeTo(totalMs, -1)),
      );
    },
  );
});
