/** The vocabulary of a line. At each position, the first rule that matches wins. */
import { CLOCK, DURATION, TIME_UNIT } from './durations';
import { DECIMAL, NUMBER, NUMBER_WORD } from './numbers';

export type TokenType =
  | 'duration'
  | 'count'
  | 'skip'
  | 'kindTag'
  | 'quoted'
  | 'word'
  | 'separator'
  | 'punctuation'
  | 'open'
  | 'close'
  | 'distance'
  | 'range'
  | 'number'
  | 'instruction';

const TO = '(?: ?[-–—−~] ?| to | or )';
const VALUES = `${DECIMAL}(?:%?${TO}${DECIMAL})?\\+?`;
const TIMES = '(?:[×*]|x(?![a-z]))';
const COUNT_NOUN =
  '(?:rounds?|sets?|times?|reps?|repeats?|repetitions?|cycles?|intervals?|circuits?|blocks?)\\b';
/** The number just matched is complete and does not begin a duration. */
const NUMBER_END = `(?![.,:]?\\d| ?[¼½¾]| \\d/[24]|${TIME_UNIT}|(?:[-–/]| to )\\d+${TIME_UNIT})`;
const TRAILING_COUNT = `${TIMES} ?\\d+${NUMBER_END}`;
/** Nor does it begin a count, as the 4 in "Main set 4x" does. */
const NOTE_END = `${NUMBER_END}(?! ?${COUNT_NOUN}| ?(?!${TRAILING_COUNT})${TIMES})`;
const LENGTH_UNIT =
  '[ -]?(?:kms?|k|(?:kilo)?met(?:er|re)s?|miles?|mi|yards?|yds?|laps?|lengths?|feet|ft)\\b';
const RATE_UNIT = '(?:strokes|beats|revs|steps)(?: per | a |/)min(?:ute)?';
const RACE = `${DECIMAL}(?:${LENGTH_UNIT}|00 ?m\\b)`;
const LAST = '(?:the )?(?:last|final)';
const REST = '(?:rest|recovery|(?:set )?break)';
const SIDE =
  '(?:side|leg|arm|hand|foot|direction|way|exercise|move|station|round|set|rep)s?\\b';
const LETTER = '[^\\s,;:.!?()[\\]{}/|+&@×*=~<>→"“”–—-]';

const SKIP_PHRASES = [
  `(?:except|not) after ${LAST}(?: one\\b| ${COUNT_NOUN})?`,
  `(?:skip(?:ping)?|omit|drop|no|without) ${LAST} ${REST}\\b`,
  `(?:(?:with )?no|skip(?: the)?|without) ${REST} (?:after|on|in) ${LAST}(?: one\\b| ${COUNT_NOUN})?`,
];

/** Numbers that describe a step and stay in its name. */
const NOTES = [
  // 85%, 90-95 rpm, 20 mm
  `(?:@ ?|at )?${VALUES}[ -]?(?:%|°|(?:percent|rpm|spm|s/m|bpm|rpe|ftp|w|watts?|mph|kph|km/h|kgs?|lbs?|mm|cm|degrees?|incline|resistance|cadence|${RATE_UNIT})\\b)`,
  // 8/10
  `(?:10|\\d(?:\\.5)?)(?:${TO}(?:10|\\d))?(?:/| out of )10${NUMBER_END}`,
  // 4:30/km, 2:05 split, 6:30 pm
  `(?:(?:@ ?|at ))?(?:${CLOCK}${TO})?(?:${DURATION}(?: ?/ ?| per )(?:km|k|mile|mi|[15]00 ?m?)|${CLOCK} ?(?:pace|split|[ap]m))\\b`,
  // 5k pace, at 10k
  `(?:${DECIMAL}k?(?:${TO}|/))?${RACE}(?: race)? (?:pace|effort|speed|split)\\b`,
  `(?:@ ?|at )\\d+k\\b`,
  // RPE 8, zone 2, @ 24
  `(?:@|(?:at|rpe|zones?|z|level|rate|rating|cadence|rpm|spm|incline|resistance|speed|gear|effort|intensity|damper|hr)(?: of| to|:| ?[<>])?) ?${VALUES}(?:/10)?${NOTE_END}(?!${LENGTH_UNIT}(?! pace))(?: ${RATE_UNIT})?`,
  // Round 2, #13
  `(?:(?:round|set|block|part|circuit|interval|station|exercise|step|phase|session|workout|option|week|day) #?|#)(?:\\d+|${NUMBER_WORD})${NOTE_END}(?![-–]\\d)`,
  // 90/90 stretch, figure 4, three-finger drag, 1-2 combo
  `90[/-]90${NUMBER_END}|figure[ -](?:[48]|four|eight)\\b|(?:front|middle|back|warrior) (?:[1-3]|one|two|three)\\b${NOTE_END}`,
  `(?:[1-4]|one|two|three|four)[ -](?:finger|arm|leg|hand|foot|feet|way|point|knee)[a-z]*`,
  '[1-8](?:-[1-8]){1,7} comb(?:o|ination)s?\\b',
];

const COUNTS = [
  '^(?:rounds|sets|repeats|cycles): ?\\d+$',
  `(?:repeat(?:ed)? (?:for )?)?(?:${[
    `${NUMBER}(?: ?${TIMES}| total)? ?${COUNT_NOUN}(?: ?${TIMES}| of\\b)?`,
    `${NUMBER} ?${TIMES}`,
    `${TRAILING_COUNT}(?!${TO}\\d+${NUMBER_END})(?: ${COUNT_NOUN})?`,
    'twice\\b',
  ].join('|')})(?: through\\b)?(?: (?:in )?total\\b| in all\\b)?`,
];

/** Words that change the timing in a way that the grammar does not express. */
const INSTRUCTIONS = [
  '(?:each|every|(?:in[ -]?)?between|btwn?|until|including)\\b(?: [a-z]+)?',
  `(?:(?:per|either|other|opposite|a) |/ ?)${SIDE}(?! (?:plank|lunge))`,
  'both (?:sides|ways|directions)\\b|(?:left|right)(?: and | ?[/&+] ?)(?:left|right)\\b',
  `(?:switch|swap|change) ${SIDE}(?! half)`,
  '(?:equal|same (?:thing|time|duration|length|rest|recovery)|in reverse)\\b',
  '(?:l ?[/&+] ?r|r ?[/&+] ?l|e/s|ea|b/w|b/t)\\b',
  '(?:repeat(?:ed|ing)?|again|total|alternate(?! [a-z]+ [a-z])|amrap|e\\d?mom|optional(?:ly)?|thrice)\\b',
  `(?:(?:at|in|within|after|before|first|last|final|or|to|by|least|than|under|over|add|alternating) (?:the |an? )?|[@<>] ?)${DURATION}`,
  '(?:half an?|an?|another|few|several) (?:minutes?|mins?|hour|seconds)\\b',
  'and a half\\b',
  // r90s is a rest. From 30 up, r30 may be one too, rather than a stroke rate.
  `r${DURATION}|r(?:[3-9]\\d|\\d{3})\\b`,
];

const RULE_SOURCES: [TokenType, string[]][] = [
  ['quoted', ['"(?:[^"]|"")+"', '“[^“”]+”']],
  ['kindTag', ['\\[(?:work|rest|set break|get ready|warm-up|cool-down)\\]']],
  ['skip', SKIP_PHRASES],
  ['word', NOTES],
  [
    'range',
    [
      `(?!\\d+-1/2)(?:${CLOCK}|${NUMBER})(?:${TO}(?:${CLOCK}|${NUMBER})){1,20}(?:${TIME_UNIT}| ${COUNT_NOUN})?`,
      `${DURATION}(?: ?[-–~] ?| to | or )${DURATION}`,
    ],
  ],
  [
    'distance',
    [`${NUMBER}${LENGTH_UNIT}`, '(?:an?|half|quarter)[ -](?:mile|lap)\\b'],
  ],
  ['duration', [DURATION]],
  ['count', COUNTS],
  ['instruction', INSTRUCTIONS],
  [
    'number',
    [
      `x?\\d+(?:[.,:/]\\d+)*(?!\\d|st\\b|[nr]d\\b|th\\b)(?: ?[a-z][a-z-]*)?`,
      NUMBER_WORD,
    ],
  ],
  [
    'separator',
    [
      '(?:and then|then|followed by|and|with|plus)\\b',
      'w/|[-=]{1,2}>|[,;/|+&→>、،]|[.!](?= )',
    ],
  ],
  ['open', ['[([{]']],
  ['close', ['[)\\]}]']],
  // A word stops before an attached count or duration, as in "Plank-30s".
  ['word', [`${LETTER}+(?:-(?!\\d)${LETTER}+)*`, '[@"“”<]']],
];

export const TOKEN_RULES = RULE_SOURCES.map(([type, sources]) => ({
  type,
  pattern: new RegExp(sources.join('|'), 'iy'),
}));
