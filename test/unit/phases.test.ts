import fc from 'fast-check';
import { getPhaseAt, listPhases } from '../../src/timer/phases';
import { compilePlan } from '../../src/timer/plan';
import {
  intervalConfigArbitrary,
  PROPERTY_OPTIONS,
} from '../support/arbitraries';
import {
  createInterval,
  listWorkoutPhases,
  POMODORO,
  TABATA,
} from '../support/setups';

/** The reference model: builds the list with loops instead of arithmetic. */
function listExpectedPhases(config) {
  const { exercises = [] } = config;
  const phases = [
    ['ready', config.readyMs],
    ['warmup', config.warmupMs],
  ];
  for (let set = 1; set <= config.sets; set++) {
    for (let round = 1; round <= config.rounds; round++) {
      const numbers = [round, config.sets > 1 ? set : undefined];
      phases.push([
        'work',
        config.workMs,
        ...numbers,
        exercises[(round - 1) % exercises.length],
      ]);
      if (round === config.rounds && set < config.sets && config.setBreakMs) {
        phases.push(['setBreak', config.setBreakMs, ...numbers]);
      } else if (
        !config.skipsLastRest ||
        round < config.rounds ||
        set < config.sets
      ) {
        phases.push(['rest', config.restMs, ...numbers]);
      }
    }
  }
  return [...phases, ['cooldown', config.cooldownMs]]
    .filter(([, durationMs]) => durationMs)
    .map(([kind, durationMs, round, set, name]) => ({
      kind,
      durationMs,
      round,
      set,
      name,
    }));
}

describe('interval', () => {
  test('the phases match the reference model', () => {
    fc.assert(
      fc.property(intervalConfigArbitrary, config => {
        const phases = listWorkoutPhases(config).map(phase => ({
          kind: phase.kind,
          durationMs: phase.endMs - phase.startMs,
          round: phase.round?.number,
          set: phase.set?.number,
          name: phase.name,
        }));
        expect(phases).toEqual(listExpectedPhases(config));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the phases cover the workout with no gap or overlap', () => {
    fc.assert(
      fc.property(intervalConfigArbitrary, config => {
        const phases = listWorkoutPhases(config);
        expect([
          ...phases.map(phase => phase.startMs),
          compilePlan(createInterval(config)).totalMs,
        ]).toEqual([0, ...phases.map(phase => phase.endMs)]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the last instant of a phase belongs to that phase', () => {
    fc.assert(
      fc.property(intervalConfigArbitrary, config => {
        const phases = listWorkoutPhases(config);
        expect(
          phases.map(phase =>
            getPhaseAt(compilePlan(createInterval(config)), phase.endMs - 0.01),
          ),
        ).toEqual(phases);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('4:50 work and 0:10 rest for 99 rounds starts its last work at 8:10:00 and ends at 8:15:00', () => {
    const setup = createInterval({
      workMs: 290_000,
      restMs: 10_000,
      rounds: 99,
    });
    expect(getPhaseAt(compilePlan(setup), 29_400_000)).toMatchObject({
      kind: 'work',
      round: { number: 99 },
      startMs: 29_400_000,
    });
    expect(compilePlan(setup).totalMs).toBe(29_700_000);
  });

  test('there is no phase at the finish', () => {
    expect(getPhaseAt(compilePlan(TABATA), 240_000)).toBeNull();
  });

  test('exercise names repeat over the rounds and restart with each set', () => {
    const config = {
      workMs: 1000,
      rounds: 3,
      sets: 2,
      exercises: ['Squats', 'Plank'],
    };
    expect(listWorkoutPhases(config).map(phase => phase.name)).toEqual([
      'Squats',
      'Plank',
      'Squats',
      'Squats',
      'Plank',
      'Squats',
    ]);
  });
});

describe('a custom workout', () => {
  const WORK = { kind: 'work', durationMs: 3000 };
  const REST = { kind: 'rest', durationMs: 1000 };

  test('numbers its loose work steps as rounds', () => {
    expect(
      listWorkoutPhases({ workout: [WORK, REST, WORK] }).map(
        phase => phase.round,
      ),
    ).toEqual([
      { number: 1, count: 2 },
      { number: 1, count: 2 },
      { number: 2, count: 2 },
    ]);
  });

  test('finds the last of 1,960,200 phases', () => {
    const rounds = { repeatCount: 99, items: Array(200).fill(WORK) };
    const plan = compilePlan(
      createInterval({ workout: [{ repeatCount: 99, items: [rounds] }] }),
    );
    expect(getPhaseAt(plan, plan.totalMs - 1)).toMatchObject({
      index: 1_960_199,
      round: { number: 99 },
      set: { number: 99 },
    });
  });
});

test('an extension lengthens its phase and shifts the later ones', () => {
  const plan = compilePlan(TABATA, [
    { phaseIndex: 1, addedMs: 15_000 },
    { phaseIndex: 3, addedMs: 30_000 },
  ]);
  expect(listPhases(plan, 0, 5).map(phase => phase.endMs / 1000)).toEqual([
    20, 45, 65, 105, 125,
  ]);
});

describe('Pomodoro', () => {
  test.each([
    [0, 'focus', 1],
    [25, 'shortBreak', 1],
    [30, 'focus', 2],
    [115, 'longBreak', 4],
    [130, 'focus', 1],
    [130 * 10_000 + 115, 'longBreak', 4],
  ])('minute %d begins %s of cycle %d', (minutes, kind, round) => {
    const startMs = minutes * 60_000;
    expect(getPhaseAt(compilePlan(POMODORO), startMs)).toMatchObject({
      kind,
      round: { number: round },
      startMs,
    });
  });
});
