import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/arbitraries';
import { NETWORK_PROFILES } from '../support/networkProfiles';
import { STOPWATCH, TABATA } from '../support/setups';
import { startPair } from './startPair';

// Shrinking a failed simulation takes minutes, so the first counterexample is reported as it is.
const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 40, endOnFailure: true };
const FAULTS = ['disconnect', 'drop-frames', 'restart-relay', 'restart-app'];

function createScenarioArbitrary(actions) {
  return fc.record({
    seed: fc.nat(),
    profile: fc.constantFrom(...Object.values(NETWORK_PROFILES)),
    steps: fc.array(
      fc.record({
        deviceIndex: fc.nat(3),
        kind: fc.constantFrom(...actions, ...FAULTS),
        delayMs: fc.integer({ min: 5, max: 1500 }),
      }),
      { minLength: 10, maxLength: 40 },
    ),
  });
}

/** Plays the steps, then lets the network recover. Counts the laps that each device tapped. */
async function runScenario(setup, { seed, profile, steps }) {
  const { simulation, host, guest } = await startPair(setup, { seed, profile });
  const devices = [host, guest, ...(await simulation.createGuests(host, 2))];
  const tappedLapCounts = devices.map(() => 0);
  const { code } = host.state;

  for (const { deviceIndex, kind, delayMs } of steps) {
    const device = devices[deviceIndex];
    if (kind === 'disconnect') {
      device.platform.link.disconnect();
    } else if (kind === 'drop-frames') {
      device.platform.link.shouldDropFrame = frame =>
        !frame.includes('"presence"') && simulation.random() < 0.3;
    } else if (kind === 'restart-relay') {
      simulation.hub.restartRelay();
    } else if (kind === 'restart-app') {
      device.killApp();
      await (device === host
        ? device.resumeSession()
        : device.controller.joinSession(code));
    } else if (
      device.activity.snapshot &&
      (kind !== 'lap' || device.state.status === 'running')
    ) {
      device.tapControl(kind);
      tappedLapCounts[deviceIndex] += kind === 'lap' ? 1 : 0;
    }
    await simulation.advanceTime(delayMs);
  }

  for (const device of devices) {
    device.platform.link.shouldDropFrame = () => false;
  }
  await simulation.advanceTime(60_000);
  return { host, devices, tappedLapCounts };
}

test.each([
  ['stopwatch', STOPWATCH, ['start', 'start', 'pause', 'lap', 'lap', 'reset']],
  ['workout', TABATA, ['start', 'start', 'pause', 'skip', 'skip', 'reset']],
])('all devices of a %s end in the same state', async (_, setup, actions) => {
  await fc.assert(
    fc.asyncProperty(createScenarioArbitrary(actions), async scenario => {
      const { host, devices } = await runScenario(setup, scenario);
      expect(devices.map(device => device.state)).toEqual(
        devices.map(() => host.state),
      );
    }),
    OPTIONS,
  );
});

const lapScenarioArbitrary = createScenarioArbitrary([
  'start',
  'start',
  'pause',
  ...Array(8).fill('lap'),
]);

test('every tapped lap appears exactly once, or its sender is told', async () => {
  await fc.assert(
    fc.asyncProperty(lapScenarioArbitrary, async scenario => {
      const { host, devices, tappedLapCounts } = await runScenario(
        STOPWATCH,
        scenario,
      );
      const accountedCounts = devices.map(
        device =>
          host.state.laps.filter(
            lap => lap.byDeviceId === device.settings.deviceId,
          ).length +
          device.controlFailures.filter(failure => failure.action === 'lap')
            .length,
      );
      expect(accountedCounts).toEqual(tappedLapCounts);
    }),
    OPTIONS,
  );
});

test('no lap is lost while the timer keeps running', async () => {
  await fc.assert(
    fc.asyncProperty(
      createScenarioArbitrary(Array(8).fill('lap')),
      async scenario => {
        const { host, tappedLapCounts } = await runScenario(
          STOPWATCH,
          scenario,
        );
        expect(host.state.laps).toHaveLength(
          tappedLapCounts.reduce((sum, count) => sum + count),
        );
      },
    ),
    OPTIONS,
  );
});

test('laps are in time order and sum to the last total', async () => {
  await fc.assert(
    fc.asyncProperty(lapScenarioArbitrary, async scenario => {
      const { laps } = (await runScenario(STOPWATCH, scenario)).host.state;
      const totals = laps.map(lap => lap.totalMs);
      expect(totals).toEqual(
        [...totals].sort((first, second) => first - second),
      );
      expect(laps.reduce((sum, lap) => sum + lap.lapMs, 0)).toBe(
        totals.at(-1) ?? 0,
      );
    }),
    OPTIONS,
  );
});
