import fc from 'fast-check';
import { getPhaseAt, getTotalMs } from '../../src/timer/phases';
import { getExerciseName, listWorkoutPhases } from '../../src/timer/workout';
import {
  intervalConfigArbitrary,
  PROPERTY_OPTIONS,
} from '../support/arbitraries';
import { createInterval, POMODORO, TABATA } from '../support/setups';

/** The reference model: builds the list with loops instead of arithmetic. */
function listExpectedPhases(config) {
  const phases = [['warmup', config.warmupMs]];
  for (let set = 1; set <= config.sets; set++) {
    for (let round = 1; round <= config.rounds; round++) {
      const isSetBreak =
        config.setBreakMs && round === config.rounds && set < config.sets;
      phases.push(
        ['work', config.workMs],
        isSetBreak ? ['setBreak', config.setBreakMs] : ['rest', config.restMs],
      );
    }
  }
  return [...phases, ['cooldown', config.cooldownMs]].filter(
    ([, durationMs]) => durationMs,
  );
}

describe('interval', () => {
  test('the phases match the reference model', () => {
    fc.assert(
      fc.property(intervalConfigArbitrary, config => {
        const phases = listWorkoutPhases(config).map(phase => [
          phase.kind,
          phase.endMs - phase.startMs,
        ]);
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
          getTotalMs(createInterval(config)),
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
            getPhaseAt(createInterval(config), phase.endMs - 0.01),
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
    expect(getPhaseAt(setup, 29_400_000)).toMatchObject({
      kind: 'work',
      round: 99,
      startMs: 29_400_000,
    });
    expect(getTotalMs(setup)).toBe(29_700_000);
  });

  test('there is no phase at the finish', () => {
    expect(getPhaseAt(TABATA, 240_000)).toBeNull();
  });

  test('exercise names repeat over the rounds and restart with each set', () => {
    const config = {
      workMs: 1000,
      rounds: 3,
      sets: 2,
      exercises: ['Squats', 'Plank'],
    };
    expect(
      listWorkoutPhases(config).map(phase => getExerciseName(config, phase)),
    ).toEqual(['Squats', 'Plank', 'Squats', 'Squats', 'Plank', 'Squats']);
  });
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
    expect(getPhaseAt(POMODORO, startMs)).toMatchObject({
      kind,
      round,
      startMs,
    });
  });
});
