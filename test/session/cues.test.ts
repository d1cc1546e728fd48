import fc from 'fast-check';
import { compilePlan } from '../../src/timer/plan';
import {
  intervalConfigArbitrary,
  PROPERTY_OPTIONS,
} from '../support/arbitraries';
import { NETWORK_PROFILES } from '../support/networkProfiles';
import {
  DEFAULT_PLATFORM,
  PLATFORM_PROFILES,
} from '../support/platformProfiles';
import {
  createCountdown,
  createInterval,
  listWorkoutPhases,
  POMODORO,
  TABATA,
} from '../support/setups';
import { reconnectDevice } from './deviceActions';
import { startPair } from './startPair';

/** Adds `listSounds`, which returns entries such as "rest@20" in seconds since the start. */
async function startListening(setup, simulationOptions) {
  const pair = await startPair(setup, simulationOptions);
  const startMs = pair.simulation.time.getNowMs();
  const listSounds = device =>
    device.platform
      .getPlayedSounds()
      .map(
        ({ kind, trueMs }) =>
          `${kind}@${Math.round((trueMs - startMs) / 100) / 10}`,
      );
  return { ...pair, listSounds };
}

test('a 20 s phase warns at 17, 18 and 19 s and cues the next at 20 s', async () => {
  const { simulation, guest, listSounds } = await startListening(TABATA);
  await simulation.advanceTime(21_000);
  expect(listSounds(guest)).toEqual([
    'work@0',
    'warning@17',
    'warning@18',
    'warning@19',
    'rest@20',
  ]);
});

test('phases under 5 s have no warnings', async () => {
  const { simulation, guest, listSounds } = await startListening(
    createInterval({ workMs: 3000, restMs: 2000, rounds: 2 }),
  );
  await simulation.advanceTime(15_000);
  expect(listSounds(guest)).toEqual([
    'work@0',
    'rest@3',
    'work@5',
    'rest@8',
    'finish@10',
  ]);
});

describe('settings', () => {
  async function listenWith(settings, isForeground = true) {
    const { simulation, guest, listSounds } = await startListening(
      createInterval({ workMs: 30_000, rounds: 1 }),
    );
    guest.updateSettings(settings);
    guest.platform.setForeground(isForeground);
    await simulation.advanceTime(31_000);
    return { sounds: listSounds(guest), vibrations: guest.platform.vibrations };
  }

  test('without warnings, 30 s of work keeps its halfway cue', async () => {
    expect((await listenWith({ warningCues: false })).sounds).toEqual([
      'work@0',
      'halfway@15',
      'finish@30',
    ]);
  });

  test('without the halfway cue, the warnings remain', async () => {
    expect((await listenWith({ halfwayCue: false })).sounds).toEqual([
      'work@0',
      'warning@27',
      'warning@28',
      'warning@29',
      'finish@30',
    ]);
  });

  test.each([
    ['sound off', { sound: false }, true, [0, 6]],
    ['vibration off', { vibration: false }, true, [6, 0]],
    ['the background', {}, false, [0, 0]],
    [
      'the background with alerts kept on',
      { alertWhenHidden: true },
      false,
      PLATFORM_PROFILES[DEFAULT_PLATFORM].supportsBackgroundAlerts
        ? [6, 6]
        : [0, 0],
    ],
  ])(
    '%s plays the expected numbers of sounds and vibrations',
    async (_, settings, isForeground, expectedCounts) => {
      const { sounds, vibrations } = await listenWith(settings, isForeground);
      expect([sounds.length, vibrations.length]).toEqual(expectedCounts);
    },
  );

  test('muting cancels a sound that is already scheduled', async () => {
    const { simulation, guest, listSounds } = await startListening(
      createCountdown(5000),
    );
    await simulation.advanceTime(4900);
    guest.updateSettings({ sound: false });
    await simulation.advanceTime(1000);
    expect(listSounds(guest)).toEqual([]);
  });
});

test.each([
  ['Pause', host => host.tapControl('pause')],
  ['Reset', host => host.tapControl('reset')],
  ['Leave', host => host.commands.leaveSession()],
])('%s with 2.5 s left cancels every further cue', async (_, interrupt) => {
  const { simulation, host, listSounds } = await startListening(TABATA);
  await simulation.advanceTime(17_500);
  interrupt(host);
  await simulation.advanceTime(30_000);
  expect(listSounds(host)).toEqual(['work@0', 'warning@17']);
});

test('Skip cancels the warnings and cues the phase that it begins', async () => {
  const { simulation, host, guest, listSounds } = await startListening(TABATA);
  await simulation.advanceTime(17_500);
  host.tapControl('skip');
  await simulation.advanceTime(5000);
  expect(listSounds(guest)).toEqual(['work@0', 'warning@17', 'rest@17.5']);
});

test('a sound that is already in the output buffer at a pause is not played again', async () => {
  const { simulation, host, listSounds } = await startListening(
    createCountdown(5000),
  );
  host.platform.outputLatencyMs = 200;
  await simulation.advanceTime(4900);
  host.tapControl('pause');
  await simulation.advanceTime(1000);
  host.tapControl('start');
  await simulation.advanceTime(1000);
  expect([listSounds(host), host.platform.vibrations]).toEqual([
    ['finish@5'],
    ['finish'],
  ]);
});

test('resuming inside a phase does not cue it again', async () => {
  const { simulation, host, guest, listSounds } = await startListening(TABATA);
  for (const action of ['pause', 'start']) {
    await simulation.advanceTime(500);
    host.tapControl(action);
  }
  await simulation.advanceTime(5000);
  expect(listSounds(guest)).toEqual(['work@0']);
});

test('a guest that joins while paused just after a boundary does not cue it on Start', async () => {
  const { simulation, host, listSounds } = await startListening(TABATA);
  await simulation.advanceTime(20_500);
  host.tapControl('pause');
  const guest = await simulation.createGuest(host);
  host.tapControl('start');
  await simulation.advanceTime(3000);
  expect(listSounds(guest)).toEqual([]);
});

test('joining a Tabata at 95 s first shows Work 4/8 with 00:15', async () => {
  const { simulation, host } = await startPair(TABATA);
  await simulation.advanceTime(95_000);
  const guest = await simulation.createGuest(host);
  expect(guest.getPhase()).toMatchObject({
    kind: 'work',
    round: { number: 4 },
  });
  expect(guest.readDisplay()).toBe('00:15');
});

test('a Tabata that sleeps from 5 s to 205 s plays no backlog', async () => {
  const { simulation, guest, listSounds } = await startListening(TABATA);
  await simulation.advanceTime(5100);
  await simulation.sleepDevice(guest, 200_000);
  expect([guest.getPhase(), guest.readDisplay()]).toMatchObject([
    { kind: 'rest', round: { number: 7 } },
    '00:05',
  ]);
  await simulation.advanceTime(6000);
  expect(listSounds(guest)).toEqual([
    'work@0',
    'warning@207',
    'warning@208',
    'warning@209',
    'work@210',
  ]);
});

test('a 30 s countdown left for 2 minutes reads 00:00 and is finished', async () => {
  const { simulation, host } = await startPair(createCountdown(30_000));
  await simulation.sleepDevice(host, 120_000);
  expect([host.readDisplay(), host.getStatus()]).toEqual(['00:00', 'finished']);
});

test('the default Pomodoro hidden for 27 minutes is in a short break with 03:00', async () => {
  const { simulation, guest } = await startPair(POMODORO);
  guest.platform.setForeground(false);
  await simulation.advanceTime(27 * 60_000 + 200);
  expect([guest.getPhase().kind, guest.readDisplay()]).toEqual([
    'shortBreak',
    '03:00',
  ]);
});

test('after two focus periods and a reset, the long break begins at 1:55:00', async () => {
  const { simulation, host } = await startPair(POMODORO);
  await simulation.sleepDevice(host, 56 * 60_000);
  host.tapControl('reset');
  host.tapControl('start');
  await simulation.sleepDevice(host, 115 * 60_000 + 1000);
  expect(host.getPhase()).toMatchObject({
    kind: 'longBreak',
    startMs: 115 * 60_000,
  });
});

test('guests 80 ms ahead and behind alert exactly once in each of 20 runs', async () => {
  const { simulation, host } = await startPair(createCountdown(5000));
  const aheadGuest = await simulation.createGuest(host, {
    profile: { baseMs: 1, meanJitterMs: 1, extraUplinkMs: 160 },
  });
  const behindGuest = await simulation.createGuest(host, {
    profile: { baseMs: 161, meanJitterMs: 1, extraUplinkMs: -160 },
  });
  for (let runIndex = 0; runIndex < 20; runIndex++) {
    await simulation.advanceTime(6000);
    host.tapControl('reset');
    host.tapControl('start');
  }
  expect(
    [host, aheadGuest, behindGuest].map(
      device => device.platform.getPlayedSounds().length,
    ),
  ).toEqual([20, 20, 20]);
});

test('a guest that reloads just after the finish does not alert again', async () => {
  const { simulation, host, guest, listSounds } = await startListening(
    createCountdown(5000),
  );
  await simulation.advanceTime(5200);
  await guest.killApp();
  guest.commands.joinSession(host.state.code);
  await simulation.advanceTime(5000);
  expect(listSounds(guest)).toEqual(['finish@5']);
});

describe('going back re-arms a cue', () => {
  test('after Previous phase', async () => {
    const { simulation, host, guest, listSounds } =
      await startListening(TABATA);
    guest.updateSettings({ warningCues: false });
    await simulation.advanceTime(21_000);
    host.tapControl('previous');
    await simulation.advanceTime(21_000);
    expect(listSounds(guest)).toEqual([
      'work@0',
      'rest@20',
      'work@21',
      'rest@41',
    ]);
  });

  test('after a Pause that an offline guest missed', async () => {
    const { simulation, host, guest, listSounds } = await startListening(
      createCountdown(5000),
    );
    await simulation.advanceTime(1000);
    guest.platform.link.goOffline();
    host.tapControl('pause');
    await simulation.advanceTime(5000);
    await reconnectDevice(simulation, guest);
    host.tapControl('start');
    await simulation.advanceTime(5000);
    expect(listSounds(guest)).toEqual(['finish@5', 'finish@16']);
  });

  test('after a Skip that timed out', async () => {
    const { simulation, guest, listSounds } = await startListening(TABATA);
    await simulation.advanceTime(2000);
    guest.platform.link.goOffline();
    guest.tapControl('skip');
    await simulation.advanceTime(29_000);
    expect(listSounds(guest)).toEqual(
      expect.arrayContaining(['rest@20', 'work@30']),
    );
  });
});

describe('two people who press together', () => {
  async function pressTogether(type) {
    const listening = await startListening(TABATA, {
      profile: { baseMs: 50, meanJitterMs: 0 },
    });
    await listening.simulation.advanceTime(25_000);
    listening.guest.tapControl(type);
    await listening.simulation.advanceTime(40);
    listening.host.tapControl(type);
    await listening.simulation.advanceTime(2000);
    return listening;
  }

  test('go back once with Previous phase', async () => {
    const { guest } = await pressTogether('previous');
    expect([guest.getPhase().kind, guest.readDisplay()]).toEqual([
      'rest',
      expect.stringMatching(/00:0[89]/),
    ]);
  });

  test('hear the cue of a Skip once', async () => {
    const { guest, listSounds } = await pressTogether('skip');
    expect(listSounds(guest).slice(-2)).toEqual(['rest@20', 'work@25']);
  });

  test('add 30 seconds with Add 15 seconds', async () => {
    const { host } = await pressTogether('extend');
    expect(host.snapshot.plan.totalMs).toBe(270_000);
  });
});

test('Add 15 seconds moves the warnings and the next cue', async () => {
  const { simulation, host, guest, listSounds } = await startListening(TABATA);
  await simulation.advanceTime(17_800);
  host.tapControl('extend');
  await simulation.advanceTime(18_000);
  expect(listSounds(guest)).toEqual([
    'work@0',
    'warning@17',
    'warning@32',
    'warning@33',
    'warning@34',
    'rest@35',
  ]);
});

test('work of 2 minutes has a 10-second warning', async () => {
  const { simulation, guest, listSounds } = await startListening(
    createInterval({ workMs: 120_000, rounds: 1 }),
  );
  await simulation.advanceTime(111_000);
  expect(listSounds(guest)).toEqual(['work@0', 'halfway@60', 'closing@110']);
});

test('a set break has its own sound', async () => {
  const { simulation, guest, listSounds } = await startListening(
    createInterval({ workMs: 2000, rounds: 1, sets: 2, setBreakMs: 2000 }),
  );
  await simulation.advanceTime(3000);
  expect(listSounds(guest)).toEqual(['work@0', 'break@2']);
});

describe('spoken cues', () => {
  const CIRCUIT = createInterval({
    workMs: 3000,
    restMs: 2000,
    rounds: 2,
    skipsLastRest: true,
    exercises: ['Squats', 'Plank'],
  });

  async function listSpokenTexts(settings, skipCount = 0) {
    const { simulation, host, guest } = await startPair(CIRCUIT);
    guest.updateSettings(settings);
    for (let skipIndex = 0; skipIndex < skipCount; skipIndex++) {
      await simulation.advanceTime(300);
      host.tapControl('skip');
    }
    await simulation.advanceTime(10_000);
    return guest.platform.spokenTexts;
  }

  test('name each step, and the next one during a rest', async () => {
    expect(await listSpokenTexts({ spokenCues: true })).toEqual([
      'Squats',
      'Rest. Next: Plank',
      'Plank',
      'Workout complete',
    ]);
  });

  test('build no backlog of skipped steps', async () => {
    expect(await listSpokenTexts({ spokenCues: true }, 2)).toEqual([
      'Plank',
      'Workout complete',
    ]);
  });

  test.each([{}, { spokenCues: true, sound: false }])(
    'are silent with the settings %j',
    async settings => {
      expect(await listSpokenTexts(settings)).toEqual([]);
    },
  );
});

describe('on any workout', () => {
  const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 25 };
  const shortWorkoutArbitrary = fc.record({
    workMs: fc.constantFrom(1000, 3000, 6000),
    restMs: fc.constantFrom(undefined, 1000, 5000),
    rounds: fc.integer({ min: 3, max: 12 }),
  });

  test('each boundary cues at most once under clock corrections', async () => {
    await fc.assert(
      fc.asyncProperty(
        shortWorkoutArbitrary,
        fc.nat(),
        async (config, seed) => {
          const { simulation, host } = await startPair(createInterval(config), {
            seed,
            profile: NETWORK_PROFILES.cellular,
          });
          const guest = await simulation.createGuest(host);

          while (guest.getStatus() !== 'finished') {
            await simulation.advanceTime(1000 + simulation.random() * 4000);
            const device = simulation.random() < 0.5 ? host : guest;
            device.platform.clock.stepWallClock(
              (simulation.random() - 0.5) * 20_000,
            );
          }
          await simulation.advanceTime(5000);
          const cueTimes = guest.listNotices('cue').map(({ cue }) => cue.atMs);
          expect(cueTimes).toEqual([...new Set(cueTimes)]);
          const boundarySounds = guest.platform
            .getPlayedSounds()
            .filter(({ kind }) => kind !== 'warning');
          expect(boundarySounds.length).toBeGreaterThan(0);
          expect(boundarySounds.length).toBeLessThanOrEqual(
            listWorkoutPhases(config).length,
          );
        },
      ),
      OPTIONS,
    );
  });

  test('a late joiner lands in the same phase as the host', async () => {
    await fc.assert(
      fc.asyncProperty(
        intervalConfigArbitrary,
        fc.nat(),
        async (config, seed) => {
          const setup = createInterval(config);
          const { simulation, host } = await startPair(setup, { seed });
          const joinSecond = Math.floor(
            (simulation.random() *
              Math.min(compilePlan(setup).totalMs, 600_000)) /
              1000,
          );
          await simulation.advanceTime(joinSecond * 1000 + 300);
          const guest = await simulation.createGuest(host);
          expect(guest.getPhase()).toEqual(host.getPhase());
        },
      ),
      OPTIONS,
    );
  });
});
