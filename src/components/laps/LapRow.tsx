import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LapEntry } from '../../session/lapEntries';
import {
  isCounted,
  type CountedLap,
  type LapTable,
  type LapView,
} from '../../session/lapTable';
import { describeDeliveryProblem } from '../../text/notices';
import { getPersonName, joinDetails } from '../../text/phrases';
import { formatElapsed } from '../../timer/durationFormat';
import { getDisplayedLapMs, getLapRank } from '../../timer/laps';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { LapColumns } from './LapColumns';
import type { LapLayout } from './lapLayout';
import { useStyles } from './LapRow.styles';

interface LapRowProps {
  row: CountedLap | LapEntry;
  table: LapTable;
  layout: LapLayout;
  showsAuthor: boolean;
  /** Absent when this device may not correct laps. */
  onPress?: () => void;
}

const RANK_MARKS = {
  fastest: { label: 'Fastest', tone: 'successForeground' },
  slowest: { label: 'Slowest', tone: 'dangerForeground' },
} as const;

function listCells(
  row: CountedLap | LapEntry,
  view: LapView,
  fastestMs: number,
): [string, string, string, string] {
  const total = formatElapsed(row.totalMs);
  const name = view === 'finishers' ? (row.name ?? '') : '';
  if (!isCounted(row)) {
    return ['', name, total, ''];
  }
  const lapMs = getDisplayedLapMs(row);
  return view === 'laps'
    ? [
        String(row.index),
        formatElapsed(lapMs),
        total,
        `+${formatElapsed(lapMs - fastestMs)}`,
      ]
    : [String(row.place), name, total, `+${formatElapsed(row.gapMs)}`];
}

export function LapRow({
  row,
  table,
  layout,
  showsAuthor,
  onPress,
}: LapRowProps): ReactNode {
  const styles = useStyles();
  const { statistics, countedLaps } = table;
  const isRanked = layout.view === 'laps' && countedLaps.length > 1;
  const rank =
    isRanked && statistics && isCounted(row)
      ? getLapRank(getDisplayedLapMs(row), statistics)
      : null;
  const mark = rank && RANK_MARKS[rank];
  const name = layout.view === 'laps' && row.name;
  const note = joinDetails([
    row.isStruck && 'Struck out',
    row.problem && describeDeliveryProblem(row.problem),
    showsAuthor && getPersonName(row.authorName),
  ]);
  const Row = onPress ? Touchable : View;

  return (
    <Row
      accessible
      testID={row.isStruck ? 'struck-row' : 'lap-row'}
      {...(onPress && { onPress })}
      style={styles.row}
    >
      <LapColumns
        layout={layout}
        variant="label"
        tone={row.problem || row.isStruck ? 'mutedForeground' : mark?.tone}
        isStruck={row.isStruck}
        cells={listCells(row, layout.view, statistics?.fastestMs ?? 0)}
      />
      {Boolean(mark || note || name) && (
        <View style={styles.notes}>
          {name ? (
            <Typography variant="label" style={styles.name}>
              {name}
            </Typography>
          ) : null}
          <Typography
            variant="caption"
            tone={row.problem ? 'warningForeground' : 'mutedForeground'}
            style={styles.note}
          >
            {note}
          </Typography>
          {mark && (
            <Typography variant="caption" tone={mark.tone}>
              {mark.label}
            </Typography>
          )}
        </View>
      )}
    </Row>
  );
}
