import fc from 'fast-check';
import { parseWorkoutText } from '../../src/input/workoutText/parseWorkoutText';
import {
  createEditorItems,
  flattenItems,
  isEditorBlock,
} from '../../src/screens/Setup/editor/editorItems';
import { applyEditorOperation } from '../../src/screens/Setup/editor/editorOperations';
import { parseEditorItems } from '../../src/screens/Setup/editor/editorParsing';
import { getIntervalWorkout } from '../../src/timer/workout';
import {
  intervalConfigArbitrary,
  PROPERTY_OPTIONS,
} from '../support/arbitraries';
import { listWorkoutPhases } from '../support/setups';

const createStep = name => ({ kind: 'work', durationMs: 1000, name });
/** Ids follow this order: a is 1, the block 2, b 3, c 4 and d 5. */
const ITEMS = createEditorItems([
  createStep('a'),
  { repeatCount: 2, items: [createStep('b'), createStep('c')] },
  createStep('d'),
]);
const IDS = { a: 1, block: 2, b: 3, c: 4, d: 5 };

function formatOutline(items) {
  return items
    .map(item =>
      isEditorBlock(item) ? `(${formatOutline(item.items)})` : item.name,
    )
    .join('');
}

test.each([
  ['a', 1, '(abc)d'],
  ['a', -1, 'a(bc)d'],
  ['b', 1, 'a(cb)d'],
  ['b', -1, 'ab(c)d'],
  ['c', 1, 'a(b)cd'],
  ['d', -1, 'a(bcd)'],
  ['block', 1, 'ad(bc)'],
])('moving %s by %d gives %s', (name, direction, expectedOutline) => {
  expect(
    formatOutline(
      applyEditorOperation(ITEMS, { type: 'move', id: IDS[name], direction }),
    ),
  ).toBe(expectedOutline);
});

test.each([
  [{ type: 'duplicate', id: IDS.block }, 'a(bc)(bc)d'],
  [{ type: 'delete', id: IDS.b }, 'a(c)d'],
  [{ type: 'append', blockId: IDS.block, item: createStep('e') }, 'a(bce)d'],
])('%j gives %s', (operation, expectedOutline) => {
  expect(formatOutline(applyEditorOperation(ITEMS, operation))).toBe(
    expectedOutline,
  );
});

test('a duplicate gets ids of its own', () => {
  const items = flattenItems(
    applyEditorOperation(ITEMS, { type: 'duplicate', id: IDS.block }),
  );
  expect(new Set(items.map(item => item.id)).size).toBe(items.length);
});

test.each([
  [0, 'Add at least one step.'],
  [201, 'Use at most 200 steps. This workout has 201.'],
])('%d steps are refused', (stepCount, expectedError) => {
  expect(
    parseEditorItems(createEditorItems(Array(stepCount).fill(createStep('a'))))
      .error,
  ).toBe(expectedError);
});

test('a simple workout has the same phases in the editor', () => {
  fc.assert(
    fc.property(intervalConfigArbitrary, config => {
      const workout = parseEditorItems(
        createEditorItems(getIntervalWorkout(config)),
      ).value;
      expect(listWorkoutPhases({ workout })).toEqual(listWorkoutPhases(config));
    }),
    PROPERTY_OPTIONS,
  );
});

const repeat = (count, seconds) => Array(count).fill(seconds).flat();

describe.each([
  [
    'a pyramid',
    '1 min on, 1 min rest\n2 min on, 2 min rest\n3 min on, 3 min rest\n2 min on, 2 min rest\n1 min on, 1 min rest',
    [60, 60, 120, 120, 180, 180, 120, 120, 60, 60],
  ],
  [
    'sets of 30-20-10',
    '3 sets, skip last rest:\n5 × (30 s jog, 20 s run, 10 s sprint)\n2 min rest',
    repeat(3, [...repeat(5, [30, 20, 10]), 120]).slice(0, -1),
  ],
  [
    'a fartlek',
    '2 × (90 s on, 90 s float)\n4 × (60 s on, 60 s float)\n4 × (30 s on, 30 s float)\n4 × (15 s on, 15 s float)',
    [...repeat(4, 90), ...repeat(8, 60), ...repeat(8, 30), ...repeat(8, 15)],
  ],
  [
    'running and walking',
    '5 min warm-up\n2 × (1:30 run, 1:30 walk, 3:00 run, 3:00 walk)',
    [300, ...repeat(2, [90, 90, 180, 180])],
  ],
  [
    'boxing',
    '12 rounds, no rest after the last:\n3 min box\n1 min rest',
    repeat(12, [180, 60]).slice(0, -1),
  ],
  [
    'three grips',
    'Crimp: 6 × (7s on, 3s off)\n3 min rest\nSloper: 6 × (7s on, 3s off)\n3 min rest\nPinch: 6 × (7s on, 3s off)',
    repeat(3, [...repeat(6, [7, 3]), 180]).slice(0, -1),
  ],
])('%s', (_, text, expectedSeconds) => {
  test('passes from text through the editor exactly', () => {
    const workout = parseEditorItems(
      createEditorItems(parseWorkoutText(text).items),
    ).value;
    expect(
      listWorkoutPhases({ workout }).map(
        ({ startMs, endMs }) => (endMs - startMs) / 1000,
      ),
    ).toEqual(expectedSeconds);
  });
});
