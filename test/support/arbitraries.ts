import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

const durationMs = fc
  .integer({ min: 1, max: 90 })
  .map(seconds => seconds * 1000);
const optionalDurationMs = fc.option(durationMs, { nil: undefined, freq: 2 });

export const intervalConfigArbitrary = fc.record({
  workMs: durationMs,
  restMs: optionalDurationMs,
  rounds: fc.integer({ min: 1, max: 12 }),
  warmupMs: optionalDurationMs,
  cooldownMs: optionalDurationMs,
  sets: fc.integer({ min: 1, max: 5 }),
  setBreakMs: optionalDurationMs,
  readyMs: optionalDurationMs,
  skipsLastRest: fc.boolean(),
  exercises: fc.subarray(['Squats', 'Plank', 'Lunges']),
});
