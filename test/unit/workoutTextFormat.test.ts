import fc from 'fast-check';
import { MAX_STEP_NAME_LENGTH } from '../../protocol/limits';
import { STEP_KINDS } from '../../protocol/workout';
import { formatWorkoutText } from '../../src/export/workoutText';
import { truncateText } from '../../src/input/textInput';
import { parseWorkoutText } from '../../src/input/workoutText/parseWorkoutText';
import { PROPERTY_OPTIONS } from '../support/arbitraries';

const WORK = { kind: 'work', durationMs: 20_000 };
const REST = { kind: 'rest', durationMs: 10_000 };

const NAME_FRAGMENTS = [
  ...'Plank Rest rest Work on off easy Warm-up cool-down Main set workout'.split(
    ' ',
  ),
  ...'400m pace 30 s min 1:30 x3 4x rounds each then and for RPE 85% @'.split(
    ' ',
  ),
  ...'" "" “ ” \' , ; : . / + - = ( ) [ ] [rest] # * _ | ５ ½'.split(' '),
  ...['skip last rest', 'Round 2', 'מנוחה\u200F', 'نرمش\u200Cها', '🏃‍♀️'],
];
const nameArbitrary = fc
  .oneof(
    fc
      .tuple(
        fc.array(fc.constantFrom(...NAME_FRAGMENTS), { maxLength: 4 }),
        fc.constantFrom(' ', ''),
      )
      .map(([fragments, separator]) => fragments.join(separator)),
    fc.string({
      unit: fc.oneof(
        fc.string({ maxLength: 2 }),
        fc.string({ unit: 'grapheme', maxLength: 9 }),
      ),
    }),
  )
  .map(text =>
    truncateText(text.replace(/\s+/g, ' ').trim(), MAX_STEP_NAME_LENGTH),
  );
const stepArbitrary = fc
  .tuple(
    fc.constantFrom(...STEP_KINDS),
    fc.oneof(fc.constantFrom(30, 60, 120), fc.integer({ min: 1, max: 86_400 })),
    nameArbitrary,
  )
  .map(([kind, seconds, name]) => ({
    kind,
    durationMs: seconds * 1000,
    ...(name && { name }),
  }));

function createItemsArbitrary(maxDepth) {
  const itemArbitrary =
    maxDepth === 0
      ? stepArbitrary
      : fc.oneof(
          stepArbitrary,
          fc
            .tuple(
              fc.integer({ min: 1, max: 99 }),
              fc.boolean(),
              createItemsArbitrary(maxDepth - 1),
            )
            .map(([repeatCount, skipsLastRest, items]) => ({
              repeatCount,
              items,
              ...(skipsLastRest && { skipsLastRest }),
            })),
        );
  return fc.array(itemArbitrary, { minLength: 1, maxLength: 4 });
}

const workoutArbitrary = createItemsArbitrary(2);

test('a workout is written as a coach would send it', () => {
  const text = formatWorkoutText([
    { kind: 'warmup', durationMs: 600_000 },
    {
      repeatCount: 3,
      skipsLastRest: true,
      items: [
        { repeatCount: 8, items: [WORK, REST] },
        { kind: 'setBreak', durationMs: 90_000 },
      ],
    },
    { kind: 'cooldown', durationMs: 300_000 },
  ]);
  expect(text.split('\n')).toEqual([
    '10 min warm-up',
    '',
    '3 sets, skip last rest:',
    '8 × (20 s work, 10 s rest)',
    '1:30 set break',
    '',
    '5 min cool-down',
  ]);
});

test.each([
  ['work', 'Burpees', '20 s Burpees'],
  ['work', '400m pace', '20 s 400m pace'],
  ['rest', 'Easy jog', '20 s Easy jog'],
  ['rest', 'Shake out', '20 s Shake out [rest]'],
  ['work', '30 s hold', '20 s "30 s hold"'],
  ['work', '24" box', '20 s "24"" box"'],
  ['work', 'Rest pause', '20 s Rest pause [work]'],
  ['rest', 'Rest', '20 s "Rest"'],
])('a %s step named %j is written as %j', (kind, name, expected) => {
  expect(formatWorkoutText([{ ...WORK, kind, name }])).toBe(expected);
});

test('any workout parses back exactly, without its indentation', () => {
  fc.assert(
    fc.property(workoutArbitrary, items => {
      const text = formatWorkoutText(items).replace(/^ +/gm, '');
      expect(parseWorkoutText(text)).toStrictEqual({
        items,
        headings: [],
        errors: [],
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('no line begins like a spreadsheet formula', () => {
  fc.assert(
    fc.property(workoutArbitrary, items => {
      expect(formatWorkoutText(items)).not.toMatch(/^\s*[=+\-@]/m);
    }),
    PROPERTY_OPTIONS,
  );
});

test('200 steps with the longest emoji names parse back', () => {
  const items = Array(200).fill({ ...REST, name: '🏃‍♀️'.repeat(60) });
  expect(parseWorkoutText(formatWorkoutText(items)).items).toEqual(items);
});
