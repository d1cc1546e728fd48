import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/arbitraries';
import {
  DEFAULT_PLATFORM,
  PLATFORM_PROFILES,
} from '../support/platformProfiles';
import { STOPWATCH, TABATA } from '../support/setups';
import { ALL_FAULTS, createScenarioArbitrary, runScenario } from './scenario';

const SCENARIO_COUNT = 15;
const RACE_STEPS = [
  ...ALL_FAULTS,
  'start',
  'start',
  'start',
  'pause',
  'reset',
  'undo',
  'undo',
  ...Array(10).fill('lap'),
];
const WORKOUT_STEPS = [
  ...ALL_FAULTS,
  'start',
  'start',
  'pause',
  'skip',
  'previous',
  'extend',
  'reset',
  'undo',
];

async function runScenarios(setup, stepKinds) {
  const outcomes = [];
  // Each platform plays other scenarios.
  const seed =
    PROPERTY_OPTIONS.seed +
    Object.keys(PLATFORM_PROFILES).indexOf(DEFAULT_PLATFORM);
  for (const scenario of fc.sample(createScenarioArbitrary(stepKinds), {
    seed,
    numRuns: SCENARIO_COUNT,
  })) {
    outcomes.push(await runScenario(setup, scenario));
  }
  return outcomes;
}

/** The tapped laps that the host lacks, and that their own device neither marks nor keeps in a result. */
async function listLostLaps({ devices, replacedTabs, tappedLaps }) {
  const keptIds = new Set(devices[0].snapshot.laps.map(lap => lap.id));
  for (const tab of [...devices, ...replacedTabs]) {
    const markedLaps = tab.snapshot.laps.filter(lap => lap.problem);
    const resultLaps = (await tab.loadResults()).flatMap(result => result.laps);
    for (const lap of [...markedLaps, ...resultLaps]) {
      if (lap.authorId === tab.snapshot.participantId) {
        keptIds.add(lap.id);
      }
    }
  }
  return tappedLaps.filter(
    ({ id, isExcused }) => !isExcused && !keptIds.has(id),
  );
}

function expectSameState({ devices }) {
  expect(devices.map(device => device.state)).toEqual(
    devices.map(() => devices[0].state),
  );
}

describe('after a race with random taps and faults', () => {
  let outcomes;
  beforeAll(async () => {
    outcomes = await runScenarios(STOPWATCH, RACE_STEPS);
  });

  test('all devices show the same state', () => {
    outcomes.forEach(expectSameState);
  });

  test('every tapped lap is on the host, or on its own device with the reason', async () => {
    expect((await Promise.all(outcomes.map(listLostLaps))).flat()).toEqual([]);
  });

  test("the host's stored record has never gone backwards", () => {
    for (const { storedRevisions } of outcomes) {
      expect(storedRevisions).toEqual(
        [...storedRevisions].sort(
          (first, second) => first[0] - second[0] || first[1] - second[1],
        ),
      );
    }
  });

  test('the laps are in time order', () => {
    for (const { devices } of outcomes) {
      const totals = devices[0].state.laps.map(lap => lap.totalMs);
      expect(totals).toEqual(
        [...totals].sort((first, second) => first - second),
      );
    }
  });
});

test('after a workout with random taps and faults, all devices show the same state', async () => {
  (await runScenarios(TABATA, WORKOUT_STEPS)).forEach(expectSameState);
});

test('while the timer keeps running, the host lists each tapped lap exactly once', async () => {
  const faults = ALL_FAULTS.filter(
    fault => fault !== 'toggleLock' && fault !== 'toggleStorage',
  );
  for (const { devices, tappedLaps } of await runScenarios(STOPWATCH, [
    ...faults,
    ...Array(10).fill('lap'),
  ])) {
    expect(devices[0].state.laps.map(lap => lap.id).sort()).toEqual(
      tappedLaps.map(lap => lap.id).sort(),
    );
  }
});
