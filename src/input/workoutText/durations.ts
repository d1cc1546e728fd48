import { MAX_DURATION_MS, MIN_DURATION_MS } from '../../../protocol/limits';
import { NUMBER, parseNumber } from './numbers';
import { LineError } from './problems';

/** No letter follows a unit, except the x of a count, as in "30sx4". */
const UNIT_END = '(?![a-wyzà-öø-ž]|x[a-z])';
const HOURS = `[ -]?(?:hours?|hrs?|h)${UNIT_END}`;
const MINUTES = `(?:[ -]?(?:minutes?|mins?|mn|m)${UNIT_END}|['’′](?!['’′]|s\\b))`;
const SECONDS = `(?:[ -]?(?:seconds?|secs?|s)${UNIT_END}|["”″]|['’′]{2})`;
const SUBUNIT_COUNT = '(?: and | )?[0-5]?\\d';

/** Regular-expression sources, without capturing groups. */
export const TIME_UNIT = `(?:${HOURS}|${MINUTES}|${SECONDS})`;
export const CLOCK = '\\d{0,3}(?::[0-5]\\d){1,2}(?!:?\\d)';
export const DURATION = `(?:${[
  `${CLOCK}${TIME_UNIT}?`,
  `\\d+${HOURS}${SUBUNIT_COUNT}${MINUTES}(?:${SUBUNIT_COUNT}${SECONDS})?`,
  `${NUMBER}${MINUTES}${SUBUNIT_COUNT}${SECONDS}`,
  `\\d+(?:h|min|m|['’′])[0-5]\\d(?![\\d%])`,
  `${NUMBER}${TIME_UNIT}`,
].join('|')})`;

const PART_PATTERN = new RegExp(`(${NUMBER})(${TIME_UNIT})?`, 'gi');
const HOURS_PATTERN = new RegExp(`${HOURS}$`, 'i');
const MINUTES_PATTERN = new RegExp(`^${MINUTES}$`, 'i');
/** From this value up, "m" may mean metres. */
const MIN_METRE_COUNT = 50;
/** "1.30 min" may mean 1:30, and "1,000 s" may mean a thousand. */
const AMBIGUOUS_DECIMAL_PATTERN = /[.,](?!(?:00|25|50|75)\D)\d\d/;

function parseClockSeconds(text: string): number {
  const fields = text.split(':').map(field => parseInt(field || '0', 10));
  const total = fields.reduce((sum, field) => sum * 60 + field, 0);
  return fields.length === 2 && HOURS_PATTERN.test(text) ? total * 60 : total;
}

function getUnitSeconds(unit: string): number {
  if (HOURS_PATTERN.test(unit)) {
    return 3600;
  }
  return MINUTES_PATTERN.test(unit) ? 60 : 1;
}

function parseUnitSeconds(text: string): number {
  let totalSeconds = 0;
  let unitSeconds = 0;
  for (const [, numberText = '', unit] of text.matchAll(PART_PATTERN)) {
    const value = parseNumber(numberText);
    if (
      /^[ -]?m$/i.test(unit ?? '') &&
      value >= MIN_METRE_COUNT &&
      totalSeconds === 0
    ) {
      throw new LineError('distance', text);
    }
    // A part with no unit, as in 1'30, takes the next smaller unit.
    unitSeconds = unit ? getUnitSeconds(unit) : unitSeconds / 60;
    totalSeconds += value * unitSeconds;
  }
  return totalSeconds;
}

/** `text` must match DURATION. */
export function parseDurationMs(text: string): number {
  const seconds = text.includes(':')
    ? parseClockSeconds(text)
    : parseUnitSeconds(text);
  const durationMs = Math.round(seconds * 1000);
  if (AMBIGUOUS_DECIMAL_PATTERN.test(text)) {
    throw new LineError('ambiguousDuration', text);
  }
  if (durationMs < MIN_DURATION_MS || durationMs > MAX_DURATION_MS) {
    throw new LineError('durationLimit', text);
  }
  if (durationMs % 1000 !== 0) {
    throw new LineError('fractionalSeconds', text);
  }
  return durationMs;
}
