import { formatElapsed, formatRemaining } from '../../src/timer/durationFormat';
import { compilePlan } from '../../src/timer/plan';
import { formatMainTime } from '../../src/timer/readout';
import { createCountdown } from '../support/setups';

test.each([
  [0, '00:00.00'],
  [999.9, '00:00.99'],
  [12_347, '00:12.34'],
  [65_040, '01:05.04'],
  [3_599_999, '59:59.99'],
  [3_600_000, '1:00:00.00'],
  [90_000_000, '25:00:00.00'],
])('an elapsed time of %d ms reads %s', (elapsedMs, expected) => {
  expect(formatElapsed(elapsedMs)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [1, '00:01'],
  [59_900, '01:00'],
  [3_599_001, '1:00:00'],
])('a remaining time of %d ms reads %s', (remainingMs, expected) => {
  expect(formatRemaining(remainingMs)).toBe(expected);
});

test.each([
  [0, '00:10'],
  [999, '00:10'],
  [1000, '00:09'],
  [9999, '00:01'],
  [10_000, '00:00'],
])('a 10 s countdown at %d ms reads %s', (elapsedMs, expected) => {
  expect(formatMainTime(compilePlan(createCountdown(10_000)), elapsedMs)).toBe(
    expected,
  );
});
