import dayjs from 'dayjs';
import Papa from 'papaparse';
import type { LapView } from '../session/lapTable';
import { describeDeliveryProblem } from '../text/notices';
import { getPersonName, getTitle } from '../text/phrases';
import { formatElapsed } from '../timer/durationFormat';
import { getDisplayedLapMs } from '../timer/laps';
import type { TextFile } from '../types/services';
import type { LapReport } from './lapReport';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Also matches a formula after white space, which spreadsheets trim. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const TEXT_COLUMNS = ['Tapped by', 'Name', 'Note', 'Title'];
const FIGURE_COLUMNS: Record<LapView, string[]> = {
  laps: ['Lap', 'Lap time', 'Total time', 'Lap ms', 'Total ms'],
  finishers: ['Place', 'Time', 'Gap', 'Total ms'],
};

function createFileName({ summary, view }: LapReport): string {
  const words = getTitle(summary.title, summary.mode).match(
    /[\p{L}\p{M}\p{N}]+/gu,
  ) ?? ['Sametick'];
  return `${[...words, view, dayjs(summary.startedAtWallMs).format('YYYY-MM-DD-HHmmss')].join('-')}.csv`;
}

/** Where decimals take a comma in `locale`, spreadsheets expect semicolons between columns. It defaults to the device's. */
export function createLapsCsvFile(
  report: LapReport,
  locale?: string,
): TextFile {
  const { summary, view, table } = report;
  const usesDecimalComma = (0.5).toLocaleString(locale).includes(',');
  const formatCell = (durationMs: number): string =>
    formatElapsed(durationMs).replace('.', usesDecimalComma ? ',' : '.');

  const runCells = {
    Title: getTitle(summary.title, summary.mode),
    Date: dayjs(summary.startedAtWallMs).format('YYYY-MM-DD HH:mm'),
    'Final time': summary.finalMs === null ? '' : formatCell(summary.finalMs),
  };
  const rows = table.countedLaps.map(lap => ({
    ...runCells,
    Lap: lap.index,
    'Lap time': formatCell(getDisplayedLapMs(lap)),
    'Total time': formatCell(lap.totalMs),
    'Lap ms': lap.lapMs,
    'Total ms': lap.totalMs,
    Place: lap.place,
    Time: formatCell(lap.totalMs),
    Gap: formatCell(lap.gapMs),
    'Tapped by': getPersonName(lap.authorName),
    Name: lap.name,
    Note: lap.problem && describeDeliveryProblem(lap.problem),
  }));
  const fields = [
    ...FIGURE_COLUMNS[view],
    ...TEXT_COLUMNS,
    'Date',
    'Final time',
  ];
  const content = Papa.unparse(
    { fields, data: rows.length > 0 ? rows : [runCells] },
    {
      delimiter: usesDecimalComma ? ';' : ',',
      quotes: fields.map(field => TEXT_COLUMNS.includes(field)),
      escapeFormulae: FORMULA_PATTERN,
    },
  );
  return {
    name: createFileName(report),
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + content,
  };
}
