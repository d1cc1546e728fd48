import {
  MAX_CODE_UNITS_PER_GRAPHEME,
  MAX_HOST_FRAME_BYTES,
  MAX_LAP_COUNT,
  MAX_LAP_NAME_LENGTH,
} from '../../protocol/limits';
import { applyControl } from '../../src/session/controls/applyControl';
import { createLapTable } from '../../src/session/lapTable';
import { createSharedState } from '../../src/session/sharedState';
import { encodeState } from '../../src/session/stateCodec';
import {
  getDisplayedLapMs,
  getLapStatistics,
  getLastTotalMs,
  getRunningLapMs,
  numberLaps,
} from '../../src/timer/laps';
import { createRun, insertEvent } from '../../src/timer/run';
import { createLapEntries } from '../support/lapEntries';
import { STOPWATCH } from '../support/setups';

function createLaps(totalsMs) {
  return numberLaps(createLapEntries(totalsMs));
}

test('laps at 1,006, 2,012 and 3,018 ms are shown so that they sum to 3.01', () => {
  expect(createLaps([1006, 2012, 3018]).map(getDisplayedLapMs)).toEqual([
    1000, 1010, 1000,
  ]);
});

test('laps at 10 s and 25 s and a pause at 32 s give 10, 15 and a running lap of 7', () => {
  const laps = createLaps([10_000, 25_000]);
  expect([
    ...laps.map(getDisplayedLapMs),
    getRunningLapMs(32_000, getLastTotalMs(laps)),
  ]).toEqual([10_000, 15_000, 7000]);
});

test('a first and best lap of 41,238 ms is 41.23 in its row and in the summary', () => {
  const laps = createLaps([41_238, 90_000]);
  expect(getDisplayedLapMs(laps[0])).toBe(41_230);
  expect(getLapStatistics(laps)).toEqual({
    fastestMs: 41_230,
    slowestMs: 48_770,
    averageMs: 45_000,
  });
});

test('equal hundredths share a place', () => {
  const { countedLaps } = createLapTable(
    createLapEntries([10_001, 10_501, 10_509, 11_000]),
    null,
  );
  expect(countedLaps).toMatchObject([
    { place: 1, gapMs: 0 },
    { place: 2, gapMs: 500 },
    { place: 2, gapMs: 500 },
    { place: 4, gapMs: 1000 },
  ]);
});

test('every figure ignores a struck lap', () => {
  const [first, doubleTap, second] = createLapEntries([10_000, 10_080, 25_000]);
  const { countedLaps, statistics } = createLapTable([first, second], null);
  expect(
    createLapTable([first, { ...doubleTap, isStruck: true }, second], null),
  ).toMatchObject({ countedLaps, statistics });
});

test("one person's taps are placed as if nobody else had tapped", () => {
  const [first, backup, second] = createLapEntries([10_000, 10_040, 12_000]);
  const { countedLaps } = createLapTable(
    [first, { ...backup, authorId: 'backup' }, second],
    first.authorId,
  );
  expect(countedLaps).toMatchObject([{ place: 1 }, { place: 2, lapMs: 2000 }]);
});

describe('the name budget', () => {
  const LONGEST_NAME = '語'.repeat(
    MAX_LAP_NAME_LENGTH * MAX_CODE_UNITS_PER_GRAPHEME,
  );
  const START_MS = 1.8e12;
  const createLongId = index => String(index).padStart(64, 'x');
  let state;

  function createControl(index, fields) {
    const author = {
      id: String(index).padStart(22, 'x'),
      displayName: LONGEST_NAME,
    };
    return {
      runId: 'run',
      byDeviceId: createLongId(index),
      sentAtHostMs: START_MS + index * 1e8,
      author,
      ...fields,
    };
  }

  beforeAll(() => {
    const options = {
      ...STOPWATCH,
      title: LONGEST_NAME,
      guestsCanControl: true,
    };
    const run = insertEvent(createRun('run', STOPWATCH, START_MS), {
      type: 'start',
      atMs: START_MS,
    });
    state = createSharedState(options, run, 'ABC234', createLongId(0));
    for (let index = 0; index < MAX_LAP_COUNT; index++) {
      ({ state } = applyControl(
        state,
        createControl(index, { type: 'lap', eventId: createLongId(index) }),
        Infinity,
      ));
    }
  });

  test('never costs a lap', () => {
    expect(state.run.laps).toHaveLength(MAX_LAP_COUNT);
  });

  test('keeps the largest state well within a host frame', () => {
    expect(Buffer.byteLength(JSON.stringify(encodeState(state)))).toBeLessThan(
      0.9 * MAX_HOST_FRAME_BYTES,
    );
  });

  test('refuses a name that does not fit', () => {
    const control = createControl(0, {
      type: 'correctLap',
      eventId: 'edit',
      lapId: createLongId(0),
      correction: { name: LONGEST_NAME },
    });
    expect(applyControl(state, control, START_MS).refusal).toBe('name-limit');
  });
});
