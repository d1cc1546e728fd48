import DownloadIcon from 'lucide-react-native/icons/download';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Lap } from '../../../../../protocol/sessionState';
import { IconButton } from '../../../../components/IconButton';
import { usePalette } from '../../../../hooks/usePalette';
import type { TimerReadout } from '../../../../hooks/useTimerReadout';
import { formatElapsed } from '../../../../timer/durationFormat';
import {
  getLastTotalMs,
  getRunningLapMs,
  type LapStatistics,
} from '../../../../timer/laps';
import { FigureRow } from '../FigureRow';
import { LiveText } from '../LiveText';
import { LapColumns } from './LapColumns';
import { useStyles } from './LapListHeader.styles';
import { useLapFontSize } from './useLapFontSize';

interface LapListHeaderProps {
  laps: Lap[];
  statistics: LapStatistics;
  readout: TimerReadout;
  onExport: () => void;
}

/** The summary, the column names and the running lap. */
export function LapListHeader({
  laps,
  statistics,
  readout,
  onExport,
}: LapListHeaderProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const fontSize = useLapFontSize();
  const lastTotalMs = getLastTotalMs(laps);
  const formatRunningLap = useCallback(
    (elapsedMs: number) => {
      'worklet';
      return formatElapsed(getRunningLapMs(elapsedMs, lastTotalMs));
    },
    [lastTotalMs],
  );
  const runningLap = (
    <LiveText
      label="Running lap"
      readout={readout}
      formatText={formatRunningLap}
      fontSize={fontSize}
      color={palette.accentForeground}
      textAlign="right"
    />
  );

  return (
    <View>
      <View style={styles.summary}>
        <View style={styles.figures}>
          <FigureRow
            figures={{
              Fastest: formatElapsed(statistics.fastestMs),
              Slowest: formatElapsed(statistics.slowestMs),
              Average: formatElapsed(statistics.averageMs),
            }}
          />
        </View>
        <IconButton
          label="Export"
          icon={DownloadIcon}
          variant="plain"
          onPress={onExport}
        />
      </View>
      <View style={styles.columnNames}>
        <LapColumns
          variant="caption"
          tone="mutedForeground"
          cells={['#', 'Lap time', 'Total', 'From best']}
        />
      </View>
      <View style={styles.runningLap}>
        <LapColumns
          variant="label"
          tone="accentForeground"
          cells={[String(laps.length + 1), runningLap, '', 'Current']}
        />
      </View>
    </View>
  );
}
