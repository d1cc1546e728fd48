import Papa from 'papaparse';
import {
  MAX_HOST_FRAME_BYTES,
  MAX_LAP_AUTHOR_COUNT,
  MAX_LAP_COUNT,
  MAX_STATE_RECIPIENT_COUNT,
} from '../../protocol/limits';
import {
  getDisplayedLapMs,
  getLapStatistics,
  getLastTotalMs,
  getRunningLapMs,
  insertLap,
} from '../../src/timer/laps';
import {
  createLapsCsvFile,
  formatLapsAsText,
} from '../../src/export/lapExport';
import { createSampleState } from '../support/rawClient';

function createLaps(totalsMs) {
  return totalsMs.reduce(
    (laps, totalMs) => insertLap(laps, { totalMs, byDeviceId: 'first' }),
    [],
  );
}

function exportCsvRows(totalsMs, displayName) {
  const { content } = createLapsCsvFile({
    laps: createLaps(totalsMs),
    lapAuthors: [{ deviceId: 'first', displayName }],
  });
  return Papa.parse(content, { header: true }).data;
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

test('the CSV has milliseconds', () => {
  expect(exportCsvRows([1006, 2012], 'Zoë, "lane 2"')[1]).toEqual({
    Lap: '2',
    'Lap time': '00:01.01',
    'Total time': '00:02.01',
    'Lap ms': '1006',
    'Total ms': '2012',
    'Tapped by': 'Zoë, "lane 2"',
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1\n+1'])(
  'the name %j stays text in the CSV',
  name => {
    expect(exportCsvRows([1000], name)[0]['Tapped by']).toBe(`'${name}`);
  },
);

test('the text export names the authors when there are several', () => {
  const laps = insertLap(createLaps([1000]), {
    totalMs: 3000,
    byDeviceId: 'second',
  });
  const lapAuthors = [
    { deviceId: 'first', displayName: 'Lane 1' },
    { deviceId: 'second', displayName: 'Lane\n=2' },
  ];
  expect(
    formatLapsAsText({ laps, lapAuthors, mode: 'lap', title: '=1+1' }).split(
      '\n',
    ),
  ).toEqual([
    'Lap timer: =1+1',
    'Lap 1: 00:01.00 (total 00:01.00) by Lane 1',
    'Lap 2: 00:02.00 (total 00:03.00) by Lane =2',
    'Fastest 00:01.00, slowest 00:02.00, average 00:01.50',
  ]);
});

test('the largest possible state fits in a host frame', () => {
  const deviceId = 'x'.repeat(64);
  const state = {
    ...createSampleState('ABC234'),
    laps: Array.from({ length: MAX_LAP_COUNT }, (_, index) => ({
      index,
      totalMs: 1e10,
      lapMs: 1e7,
      byDeviceId: deviceId,
    })),
    lapAuthors: Array(MAX_LAP_AUTHOR_COUNT).fill({
      deviceId,
      displayName: '\u0001'.repeat(320),
    }),
  };
  expect(JSON.stringify(state).length).toBeLessThan(
    MAX_HOST_FRAME_BYTES - 16 * MAX_STATE_RECIPIENT_COUNT,
  );
});
