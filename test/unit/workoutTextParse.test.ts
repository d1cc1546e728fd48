import fc from 'fast-check';
import * as v from 'valibot';
import { isBlock, workoutSchema } from '../../protocol/workout';
import { parseWorkoutText } from '../../src/input/workoutText/parseWorkoutText';
import { readings, refusals } from '../fixtures/workouts.json';
import { PROPERTY_OPTIONS } from '../support/arbitraries';

function formatOutline(items) {
  return items
    .map(item =>
      isBlock(item)
        ? `${item.repeatCount}x${item.skipsLastRest ? ' skip' : ''}(${formatOutline(item.items)})`
        : `${item.durationMs / 1000} ${item.kind} ${item.name ?? ''}`.trim(),
    )
    .join(', ');
}

describe('a readable text', () => {
  test.each(readings)('$title', ({ text, outline }) => {
    const { items, errors } = parseWorkoutText(text);
    expect(errors).toEqual([]);
    expect(formatOutline(items)).toBe(outline);
  });

  test.each([
    '90s',
    '90 Secs.',
    '1:30',
    '１：３０',
    '٩٠ s',
    '1m30s',
    '1 min 30 s',
    '1′30″',
    '1’30”',
    "1'30",
    "90''",
    '1.5 min',
    '1,5 min',
    '1½ min',
    '1 1/2 minutes',
    'ninety seconds',
    'one and a half minutes',
  ])('%j is 90 seconds', text => {
    expect(parseWorkoutText(text).items).toEqual([
      { kind: 'work', durationMs: 90_000 },
    ]);
  });

  test('has no key for an absent name or skip', () => {
    expect(parseWorkoutText('2 x (20 s Work, 10 s off)').items).toStrictEqual([
      {
        repeatCount: 2,
        items: [
          { kind: 'work', durationMs: 20_000 },
          { kind: 'rest', durationMs: 10_000 },
        ],
      },
    ]);
  });

  test('lists its title and headings', () => {
    const text =
      '# Hill day\nWarm-up:\n5 min\n\nMain set 3x\n1 min on\n1 min off';
    expect(parseWorkoutText(text).headings).toEqual([
      'Hill day',
      'Warm-up',
      'Main set 3x',
    ]);
  });

  test('has a long name shortened at a word boundary', () => {
    const [step] = parseWorkoutText(`30 s ${'shuffle '.repeat(12)}`).items;
    expect(step.name).toBe('shuffle '.repeat(7).trim());
  });

  test('may have 200 steps', () => {
    expect(parseWorkoutText('5 s\n'.repeat(200)).items).toHaveLength(200);
  });
});

describe('an unreadable text', () => {
  test.each(refusals)('$text', ({ text, lineNumber, cause }) => {
    const { items, errors } = parseWorkoutText(text);
    expect(items).toEqual([]);
    expect(errors[0]).toMatch(new RegExp(`^Line ${lineNumber} `));
    expect(errors[0]).toContain(cause);
  });

  test('has its errors in line order', () => {
    const { errors } = parseWorkoutText(
      '\n2 rounds:\n400m\n30 s rest\n\n1 mile',
    );
    expect(errors).toEqual([
      'Line 3 has a distance (400m), not a time.',
      'Line 6 has a distance (1 mile), not a time.',
    ]);
  });

  test.each([
    ['at least one step', ' \n\u200B'],
    ['at most 200 steps', '5 s\n'.repeat(201)],
    ['at most 20,000 characters', 'a'.repeat(20_001)],
  ])('is told to use %s', (cause, text) => {
    expect(parseWorkoutText(text).errors).toEqual([
      expect.stringContaining(cause),
    ]);
  });
});

test('any text gives either a valid workout or errors', () => {
  const fragmentArbitrary = fc.oneof(
    {
      weight: 9,
      arbitrary: fc.constantFrom(
        ...'30s|2 min rest|1:30 run|3x|x2|Repeat twice|skip last rest|Warm-up|Main set|2 x (5s, 5s off)|(|)|,|:|"|-|\n|\n|\n|\n\n|\n  '.split(
          '|',
        ),
      ),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { maxLength: 14 }), fragments => {
      const { items, errors } = parseWorkoutText(fragments.join(' '));
      expect(v.is(workoutSchema, items)).toBe(errors.length === 0);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});
