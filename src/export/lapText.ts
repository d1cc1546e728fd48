import { MODE_LABELS } from '../constants/labels';
import {
  listLapAuthors,
  type CountedLap,
  type LapView,
} from '../session/lapTable';
import { describeDeliveryProblem } from '../text/notices';
import { getPersonName, isolateText } from '../text/phrases';
import { formatDateTime } from '../text/timeOfDay';
import { formatElapsed } from '../timer/durationFormat';
import { getDisplayedLapMs } from '../timer/laps';
import type { LapReport } from './lapReport';

function describeLap(
  lap: CountedLap,
  view: LapView,
  showsAuthor: boolean,
): string {
  const total = formatElapsed(lap.totalMs);
  return [
    view === 'laps'
      ? `Lap ${lap.index}: ${formatElapsed(getDisplayedLapMs(lap))} (total ${total})`
      : `${lap.place}. ${total} (+${formatElapsed(lap.gapMs)})`,
    lap.name && isolateText(lap.name),
    showsAuthor && `by ${isolateText(getPersonName(lap.authorName))}`,
    lap.problem && `[${describeDeliveryProblem(lap.problem)}]`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatLapsAsText(
  { summary, view, table }: LapReport,
  clock24h: boolean,
): string {
  const { mode, title, startedAtWallMs, finalMs } = summary;
  const { countedLaps, statistics } = table;
  const showsAuthors = listLapAuthors(summary.laps).length > 1;
  const lines = [
    [MODE_LABELS[mode], title].filter(Boolean).join(': '),
    formatDateTime(startedAtWallMs, clock24h),
    ...countedLaps.map(lap =>
      describeLap(lap, view, showsAuthors || lap.problem !== undefined),
    ),
  ];
  if (statistics && view === 'laps') {
    const { fastestMs, slowestMs, averageMs } = statistics;
    lines.push(
      `Fastest ${formatElapsed(fastestMs)}, slowest ${formatElapsed(slowestMs)}, average ${formatElapsed(averageMs)}`,
    );
  }
  if (finalMs !== null) {
    lines.push(`Final time ${formatElapsed(finalMs)}`);
  }
  // No line starts with a user's text, so a paste into a spreadsheet cannot become a formula.
  return lines.map(line => line.replace(/\s+/g, ' ')).join('\n');
}
