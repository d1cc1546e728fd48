import Papa from 'papaparse';
import type { SessionState } from '../../protocol/sessionState';
import { MODE_LABELS } from '../constants/labels';
import { formatElapsed } from '../timer/durationFormat';
import {
  getDisplayedLapMs,
  getLapAuthorName,
  getLapStatistics,
  hasMultipleAuthors,
} from '../timer/laps';
import type { TextFile } from '../types/services';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Also matches a formula after white space, which spreadsheets trim. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

export function formatLapsAsText({
  laps,
  lapAuthors,
  title,
  mode,
}: SessionState): string {
  const statistics = getLapStatistics(laps);
  const showsAuthors = hasMultipleAuthors(laps);
  const lines = laps.map(lap => {
    const author = showsAuthors
      ? ` by ${getLapAuthorName(lapAuthors, lap)}`
      : '';
    return `Lap ${lap.index}: ${formatElapsed(getDisplayedLapMs(lap))} (total ${formatElapsed(lap.totalMs)})${author}`;
  });
  if (statistics) {
    const { fastestMs, slowestMs, averageMs } = statistics;
    lines.push(
      `Fastest ${formatElapsed(fastestMs)}, slowest ${formatElapsed(slowestMs)}, average ${formatElapsed(averageMs)}`,
    );
  }
  // No line starts with a user's text, so a paste into a spreadsheet cannot become a formula.
  return [[MODE_LABELS[mode], title].filter(Boolean).join(': '), ...lines]
    .map(line => line.replace(/\s+/g, ' '))
    .join('\n');
}

export function createLapsCsvFile({
  laps,
  lapAuthors,
}: SessionState): TextFile {
  const table = {
    fields: [
      'Lap',
      'Lap time',
      'Total time',
      'Lap ms',
      'Total ms',
      'Tapped by',
    ],
    data: laps.map(lap => [
      lap.index,
      formatElapsed(getDisplayedLapMs(lap)),
      formatElapsed(lap.totalMs),
      lap.lapMs,
      lap.totalMs,
      getLapAuthorName(lapAuthors, lap),
    ]),
  };
  return {
    name: 'sametick-laps.csv',
    mimeType: 'text/csv',
    content:
      BYTE_ORDER_MARK +
      Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN }),
  };
}
