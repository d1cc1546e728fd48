const SMALL_WORDS = (
  'one two three four five six seven eight nine ten eleven twelve thirteen ' +
  'fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS =
  'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const PART_VALUES = new Map<string, number>([
  ...SMALL_WORDS.map((word, index) => [word, index + 1] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
  ['¼', 0.25],
  ['1/4', 0.25],
  ['½', 0.5],
  ['1/2', 0.5],
  ['half', 0.5],
  ['¾', 0.75],
  ['3/4', 0.75],
]);

/** Regular-expression sources, without capturing groups. */
export const DECIMAL = '\\d+(?:[.,]\\d+)?';
export const NUMBER_WORD = `(?:(?:${TENS_WORDS.join('|')})(?:-(?:${SMALL_WORDS.slice(0, 9).join('|')}))?|${SMALL_WORDS.join('|')})\\b`;
const FRACTION = '(?: ?[¼½¾]|[ -](?:1/[24]|3/4)|[ -]and[ -]a[ -]half)';
export const NUMBER = `(?:(?:${DECIMAL}|${NUMBER_WORD})${FRACTION}?|[¼½¾]|\\.\\d+)`;

/** `text` must match NUMBER. Its parts are added, as in "forty-five" and "1½". */
export function parseNumber(text: string): number {
  const parts: string[] =
    text
      .toLowerCase()
      .replace(/and[ -]a/, '')
      .match(/[a-z]+|\d\/\d|[\d.,]+|[¼½¾]/g) ?? [];
  return parts.reduce(
    (sum, part) =>
      sum + (PART_VALUES.get(part) ?? Number(part.replace(',', '.'))),
    0,
  );
}
