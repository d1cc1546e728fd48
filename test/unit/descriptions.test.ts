import {
  describeNextPhase,
  describePosition,
} from '../../src/text/descriptions';
import { getDefaultPresetName } from '../../src/text/presetName';
import { getPhaseAt } from '../../src/timer/phases';
import { compilePlan } from '../../src/timer/plan';
import { createInterval, POMODORO } from '../support/setups';

test('a right-to-left name is isolated from its length', () => {
  const plan = compilePlan(
    createInterval({ workMs: 45_000, rounds: 2, exercises: ['סקוואט'] }),
  );
  expect(describeNextPhase(plan, getPhaseAt(plan, 0))).toBe(
    '\u2068סקוואט\u2069 · 45\u00A0s',
  );
});

test('an untitled workout with sets is named by its durations', () => {
  const setup = createInterval({
    workMs: 180_000,
    restMs: 60_000,
    rounds: 12,
    sets: 2,
  });
  expect(getDefaultPresetName(setup)).toBe('3\u00A0min / 1\u00A0min × 12 × 2');
});

test('a Pomodoro break names its cycle', () => {
  expect(describePosition(getPhaseAt(compilePlan(POMODORO), 56 * 60_000))).toBe(
    'Cycle 2/4',
  );
});
