import { ROUND_RANGE } from '../../protocol/limits';
import { parseCodeInput } from '../../src/input/codeInput';
import { parseDuration } from '../../src/input/durationInput';
import { parseCount, parseWholeNumber } from '../../src/input/numberInput';
import {
  parseExerciseList,
  parseText,
  truncateText,
} from '../../src/input/textInput';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function parseBoxes(hours, minutes, seconds) {
  return parseDuration({ hours, minutes, seconds });
}

describe('a duration', () => {
  test.each([
    [['', '', '1'], 1000],
    [['24', '00', '00'], 86_400_000],
    [['', '', '90'], 90_000],
    [['', '1440', ''], 86_400_000],
  ])('%j is %d ms', (boxes, value) => {
    expect(parseBoxes(...boxes)).toEqual({ value });
  });

  test.each([
    [['', '', ''], 'at least 1 second'],
    [['0', '0', '0'], 'at least 1 second'],
    [['', '1', '-5'], 'negative'],
    [['', 'abc', '5'], 'no letters'],
    [['24', '0', '1'], 'at most 24 hours'],
    [['', '', '9'.repeat(400)], 'at most 24 hours'],
  ])('%j is rejected with "%s"', (boxes, cause) => {
    expect(parseBoxes(...boxes).error).toContain(cause);
  });
});

describe('a number', () => {
  test.each([
    ' 45 ',
    '045',
    '+45',
    '45.',
    '45.0',
    '45,00',
    '４５',
    '٤٥',
    '۴۵',
    '४५',
    '\u00A045\u200B',
    '\u200E45\n',
  ])('%j is 45', text => {
    expect(parseWholeNumber(text)).toEqual({ value: 45 });
  });

  test.each([
    ['1.5', 'whole number'],
    ['1,5', 'whole number'],
    ['1,000', 'whole number'],
    ['1.000', 'whole number'],
    ['1:30', 'colon'],
    ['−5', 'negative'],
    ['1e3', 'no letters'],
    ['0x10', 'no letters'],
    ['5 min', 'no letters'],
    ['1 30', 'spaces'],
    ['1½', 'symbols'],
    ['2²', 'symbols'],
  ])('%j is rejected with "%s"', (text, cause) => {
    expect(parseWholeNumber(text).error).toContain(cause);
  });

  test.each(['', '0', '100'])('%j is not a number of rounds', text => {
    expect(parseCount(text, ROUND_RANGE).error).toBe(
      'Enter a number from 1 to 99.',
    );
  });
});

describe('a code', () => {
  test.each([
    'ABC234',
    ' abc 234\n',
    'abc-234',
    'ABC–234',
    '“ABC234”.',
    'ＡＢＣ２３４',
    'ABC\u200B234',
    'https://timer.example.com/join/abc234',
    'timer.example.com/join/ABC234/?utm_source=chat#top',
    'sametick://join/ABC234',
    'ABC234)',
    'ABC234!',
    'Code: ABC234',
    'Hi! The code is abc 234, see you at 6',
    'https://timer.example.com/session/ABC234',
    'https://scanner.example/?url=https%3A%2F%2Ftimer.example.com%2Fjoin%2FABC234&data=05',
    'https://scanner.example/v2/url?u=https-3A__timer.example.com_join_ABC234&d=Dw',
    'Join my timer (https://other.example/join/ABC234). See you there!',
  ])('%j is ABC234', text => {
    expect(parseCodeInput(text)).toEqual({ value: 'ABC234' });
  });

  test.each([
    ['', 'Enter the 6-character code'],
    ['ABC23', 'This one has 5'],
    ['https://timer.example.com/join/ABC2345', 'This one has 7'],
    ['abco34', '“O”'],
    ['https://timer.example.com/session/1f2e3d', 'no session code'],
  ])('%j is rejected with "%s"', (text, cause) => {
    expect(parseCodeInput(text).error).toContain(cause);
  });
});

describe('text', () => {
  test.each([FAMILY_EMOJI.repeat(40), 'تمرين الصباح', '<b>x</b>'])(
    '%s is kept as typed',
    value => {
      expect(parseText(value, 40)).toEqual({ value });
    },
  );

  test.each(['🔥'.repeat(41), `a${'\u0301'.repeat(1000)}`])(
    'oversized text is rejected',
    text => {
      expect(parseText(text, 40).error).toBe('Use at most 40 characters.');
    },
  );

  test('truncation cuts no character in half', () => {
    expect(truncateText(FAMILY_EMOJI.repeat(40), 30)).toBe(
      FAMILY_EMOJI.repeat(30),
    );
  });
});

describe('an exercise list', () => {
  test.each([
    'Air squats\nPlank',
    '\uFEFFAir squats\r\n\r\n  Plank\t\r\n',
    'Air\u00A0squats\rPlank',
  ])('%j has two names', text => {
    expect(parseExerciseList(text)).toEqual({ value: ['Air squats', 'Plank'] });
  });

  test.each([
    '• Air squats\n- Plank',
    '1. Air squats\n2)Plank',
    '1 - Air squats\n(2) Plank',
    'a) Air squats\nB2. Plank',
    '- [ ] Air squats\n☑\uFE0F Plank',
    '１．Air squats\n2\uFE0F\u20E3 Plank',
    '1\tAir\tsquats\n\uF0B7\tPlank',
    '\u200E* Air squ\u00ADats\n\u200B\n\u200D\n\u2800\n-\nPlank\u200C',
  ])('%j loses its markers and invisible characters', text => {
    expect(parseExerciseList(text)).toEqual({ value: ['Air squats', 'Plank'] });
  });

  test.each([
    '21s',
    '90/90 stretch',
    '1.5 squats',
    '1-2 combo',
    '3-way lunge',
    '10 burpees',
    `${FAMILY_EMOJI} relay`,
    'نرمش\u200Cها',
  ])('%j is kept whole', name => {
    expect(parseExerciseList(name)).toEqual({ value: [name] });
  });

  test.each([
    [`Plank\n\n${'x'.repeat(31)}`, 'Line 3'],
    ['Plank\n'.repeat(100), 'This list has 100'],
  ])('an oversized list names the cause', (text, cause) => {
    expect(parseExerciseList(text).error).toContain(cause);
  });
});
