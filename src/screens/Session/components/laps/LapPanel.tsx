import { FlashList } from '@shopify/flash-list';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import {
  getDisplayedLapMs,
  getLapAuthorName,
  getLapRank,
  getLapStatistics,
  hasMultipleAuthors,
} from '../../../../timer/laps';
import { hasControlRights } from '../../../../session/sessionRules';
import type { SessionViewProps } from '../../sessionViewProps';
import { ExportDialog } from './ExportDialog';
import { LapListHeader } from './LapListHeader';
import { useStyles } from './LapPanel.styles';
import { LapRow } from './LapRow';

/** Every drawn row renders again at each lap, so few are drawn off screen. */
const DRAW_DISTANCE = 60;
/** Otherwise FlashList scrolls a lap added at the top out of view. */
const SCROLL_ANCHORING = { disabled: true };

export function LapPanel({ snapshot, readout }: SessionViewProps): ReactNode {
  const styles = useStyles();
  const [isExporting, setIsExporting] = useState(false);
  const { state, unconfirmedLapTotals } = snapshot;
  const { laps, lapAuthors } = state;
  const { newestFirst, statistics, showsAuthors } = useMemo(
    () => ({
      newestFirst: [...laps].reverse(),
      statistics: getLapStatistics(laps),
      showsAuthors: hasMultipleAuthors(laps),
    }),
    [laps],
  );

  if (!statistics) {
    return (
      <Card style={styles.panel}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon={FlagIcon}
            title="No laps yet"
            message={
              hasControlRights(snapshot)
                ? 'Tap Lap while the timer runs.'
                : 'They appear here as the host records them.'
            }
          />
        </ScrollView>
      </Card>
    );
  }
  return (
    <Card style={styles.panel}>
      <FlashList
        data={newestFirst}
        drawDistance={DRAW_DISTANCE}
        // Keyed by position, so that a screen reader meets the rows in their visual order.
        keyExtractor={(_, position) => String(position)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={
          <LapListHeader
            laps={laps}
            statistics={statistics}
            readout={readout}
            onExport={() => setIsExporting(true)}
          />
        }
        renderItem={({ item: lap }) => {
          const lapMs = getDisplayedLapMs(lap);
          const isUnconfirmed = unconfirmedLapTotals.includes(lap.totalMs);
          return (
            <LapRow
              lapNumber={lap.index}
              lapMs={lapMs}
              totalMs={lap.totalMs}
              differenceMs={lapMs - statistics.fastestMs}
              rank={laps.length > 1 ? getLapRank(lapMs, statistics) : null}
              authorName={
                showsAuthors && !isUnconfirmed
                  ? getLapAuthorName(lapAuthors, lap)
                  : null
              }
              isUnconfirmed={isUnconfirmed}
            />
          );
        }}
      />
      {isExporting && (
        <ExportDialog state={state} onClose={() => setIsExporting(false)} />
      )}
    </Card>
  );
}
