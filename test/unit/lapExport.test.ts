import Papa from 'papaparse';
import { createLapsCsvFile } from '../../src/export/lapCsv';
import { formatLapsAsText } from '../../src/export/lapText';
import { createLapTable } from '../../src/session/lapTable';
import { createLapEntries } from '../support/lapEntries';

const STARTED_AT_WALL_MS = new Date(2027, 0, 8, 18, 5, 9).getTime();

function createReport(laps, { view = 'laps', title = 'Heat 1' } = {}) {
  const summary = {
    mode: 'lap',
    title,
    startedAtWallMs: STARTED_AT_WALL_MS,
    finalMs: 13_420,
    laps,
  };
  return { summary, view, table: createLapTable(laps, null) };
}

function exportCsvRows(report) {
  return Papa.parse(createLapsCsvFile(report, 'en-GB').content, {
    header: true,
  }).data;
}

describe('the CSV', () => {
  test('has milliseconds, names, the title, the date and the final time', () => {
    const laps = createLapEntries([1006, 2012], { name: 'Zoë, "lane 2"' });
    expect(exportCsvRows(createReport(laps))[1]).toEqual({
      Lap: '2',
      'Lap time': '00:01.01',
      'Total time': '00:02.01',
      'Lap ms': '1006',
      'Total ms': '2012',
      'Tapped by': 'Lane 1',
      Name: 'Zoë, "lane 2"',
      Note: '',
      Title: 'Heat 1',
      Date: '2027-01-08 18:05',
      'Final time': '00:13.42',
    });
  });

  test('follows the Finishers view', () => {
    const report = createReport(createLapEntries([11_140, 12_000]), {
      view: 'finishers',
    });
    expect(exportCsvRows(report)[1]).toMatchObject({
      Place: '2',
      Time: '00:12.00',
      Gap: '00:00.86',
    });
  });

  test('of a run without laps has its final time', () => {
    expect(exportCsvRows(createReport([]))).toMatchObject([
      { 'Final time': '00:13.42' },
    ]);
  });

  test("marks an unconfirmed lap, under its device's own name", () => {
    const report = createReport(
      createLapEntries([1000], { problem: 'unconfirmed' }),
    );
    expect(exportCsvRows(report)).toMatchObject([
      { Note: 'Not confirmed yet', 'Tapped by': 'Lane 1' },
    ]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1\n+1'])(
    'keeps %j as text',
    text => {
      const report = createReport(
        createLapEntries([1000], { name: text, authorName: text }),
        { title: text },
      );
      const expectedCell = `'${text}`;
      expect(exportCsvRows(report)).toMatchObject([
        { Name: expectedCell, 'Tapped by': expectedCell, Title: expectedCell },
      ]);
    },
  );

  test('uses semicolons and quotes its names where decimals take a comma', () => {
    const { content } = createLapsCsvFile(
      createReport(createLapEntries([1500], { name: 'a;=1+1' })),
      'de-DE',
    );
    expect(content).toContain(
      '\r\n1;00:01,50;00:01,50;1500;1500;"Lane 1";"a;=1+1";',
    );
  });

  test('is named after the title and the date', () => {
    expect(
      createLapsCsvFile(createReport([], { title: '../Lauf 1: Mädchen' })).name,
    ).toBe('Lauf-1-Mädchen-laps-2027-01-08-180509.csv');
  });
});

describe('the text', () => {
  test('names the authors when there are several', () => {
    const [first, second] = createLapEntries([1000, 3000]);
    const report = createReport(
      [first, { ...second, authorId: 'second', authorName: 'Lane\n=2' }],
      { title: '=1+1' },
    );
    expect(formatLapsAsText(report, true).split('\n')).toEqual([
      'Lap timer: =1+1',
      '8 Jan 2027, 18:05',
      'Lap 1: 00:01.00 (total 00:01.00) by Lane 1',
      'Lap 2: 00:02.00 (total 00:03.00) by Lane =2',
      'Fastest 00:01.00, slowest 00:02.00, average 00:01.50',
      'Final time 00:13.42',
    ]);
  });

  test('follows the Finishers view', () => {
    const report = createReport(createLapEntries([11_140], { name: 'Ada' }), {
      view: 'finishers',
    });
    expect(formatLapsAsText(report, true)).toContain(
      '\n1. 00:11.14 (+00:00.00) Ada\n',
    );
  });
});
