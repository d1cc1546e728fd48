import { FlashList } from '@shopify/flash-list';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { LapCorrection } from '../../../protocol/run';
import { PAGE_MARGIN } from '../../constants/theme';
import { useDialogs } from '../../hooks/useDialogs';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import {
  createLapTable,
  listLapAuthors,
  type LapView,
} from '../../session/lapTable';
import type { RunSummary } from '../../session/result';
import { formatElapsed } from '../../timer/durationFormat';
import { getLastTotalMs } from '../../timer/laps';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { FigureRow } from '../FigureRow';
import { LapColumns } from './LapColumns';
import { LapDialog } from './LapDialog';
import { getLapLayout } from './lapLayout';
import { useStyles } from './LapList.styles';
import { LapRow } from './LapRow';
import { LapToolbar } from './LapToolbar';

interface LapListProps {
  summary: RunSummary;
  /** Absent when this device may not correct laps. */
  onCorrect?: (lapId: string, correction: LapCorrection) => void;
  /** Draws the time of the lap that is under way. */
  renderRunningLap?: (lastTotalMs: number, fontSize: number) => ReactNode;
  emptyMessage: string;
}

const COLUMN_NAMES: Record<LapView, [string, string, string, string]> = {
  laps: ['#', 'Lap time', 'Total', 'From best'],
  finishers: ['#', 'Name', 'Time', 'Gap'],
};
/** Every drawn row renders again at each lap, so few are drawn off screen. */
const DRAW_DISTANCE = 60;
/** Otherwise FlashList scrolls a lap added at the top out of view. */
const SCROLL_ANCHORING = { disabled: true };
/** A shorter list gives the running lap's row to a recorded one. */
const MIN_RUNNING_LAP_HEIGHT = 290;

/** A run's laps, as laps or as finishers, with their corrections and their export. */
export function LapList({
  summary,
  onCorrect,
  renderRunningLap,
  emptyMessage,
}: LapListProps): ReactNode {
  const styles = useStyles();
  const { openDialog } = useDialogs();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [{ width, height }, handleLayout] = useMeasuredSize({
    width: windowWidth - 2 * PAGE_MARGIN,
    height: 0,
  });
  const [view, setView] = useState<LapView>('laps');
  const [chosenAuthorId, setChosenAuthorId] = useState<string | null>(null);
  const authors = useMemo(() => listLapAuthors(summary.laps), [summary.laps]);
  const authorId =
    authors.length > 1 && authors.some(({ id }) => id === chosenAuthorId)
      ? chosenAuthorId
      : null;
  const table = useMemo(
    () => createLapTable(summary.laps, authorId),
    [authorId, summary.laps],
  );
  const rows = useMemo(
    () => (view === 'laps' ? [...table.rows].reverse() : table.rows),
    [table, view],
  );
  const layout = getLapLayout(view, table, width, fontScale);
  const { statistics, countedLaps } = table;
  const toolbar = (
    <LapToolbar
      report={{ summary, view, table }}
      onViewChange={setView}
      authors={authors}
      authorId={authorId}
      onAuthorChange={setChosenAuthorId}
    />
  );

  if (rows.length === 0) {
    return (
      <Card onLayout={handleLayout} style={styles.panel}>
        {!renderRunningLap && toolbar}
        <ScrollView tabIndex={0} contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon={FlagIcon}
            title={renderRunningLap ? 'No laps yet' : 'No laps'}
            message={emptyMessage}
          />
        </ScrollView>
      </Card>
    );
  }
  return (
    <Card onLayout={handleLayout} style={styles.panel}>
      {toolbar}
      {view === 'laps' && statistics && (
        <FigureRow
          figures={{
            Fastest: formatElapsed(statistics.fastestMs),
            Slowest: formatElapsed(statistics.slowestMs),
            Average: formatElapsed(statistics.averageMs),
          }}
        />
      )}
      <View
        style={[
          styles.columnNames,
          height >= MIN_RUNNING_LAP_HEIGHT && styles.roomyColumnNames,
        ]}
      >
        <LapColumns
          layout={layout}
          variant="caption"
          tone="mutedForeground"
          cells={COLUMN_NAMES[view]}
        />
      </View>
      {view === 'laps' &&
        renderRunningLap &&
        height >= MIN_RUNNING_LAP_HEIGHT && (
          <View style={styles.runningLap}>
            <LapColumns
              layout={layout}
              variant="label"
              tone="accentForeground"
              cells={[
                String(countedLaps.length + 1),
                renderRunningLap(getLastTotalMs(countedLaps), layout.fontSize),
                '',
                'Current',
              ]}
            />
          </View>
        )}
      <FlashList
        data={rows}
        drawDistance={DRAW_DISTANCE}
        // Keyed by index, so that a screen reader meets the rows in their visual order.
        keyExtractor={(_, index) => String(index)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        tabIndex={onCorrect ? undefined : 0}
        renderItem={({ item: row }) => (
          <LapRow
            row={row}
            table={table}
            layout={layout}
            showsAuthor={authors.length > 1 && authorId === null}
            onPress={
              onCorrect &&
              (() =>
                openDialog(
                  <LapDialog
                    initialRow={row}
                    table={table}
                    view={view}
                    onCorrect={onCorrect}
                  />,
                ))
            }
          />
        )}
      />
    </Card>
  );
}
