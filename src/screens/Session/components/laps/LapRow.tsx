import TurtleIcon from 'lucide-react-native/icons/turtle';
import ZapIcon from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../../components/Typography';
import { usePalette } from '../../../../hooks/usePalette';
import { formatElapsed } from '../../../../timer/durationFormat';
import type { LapRank } from '../../../../timer/laps';
import { LapColumns } from './LapColumns';
import { useStyles } from './LapRow.styles';

interface LapRowProps {
  lapNumber: number;
  lapMs: number;
  totalMs: number;
  differenceMs: number;
  rank: LapRank | null;
  authorName: string | null;
  isUnconfirmed: boolean;
}

const RANK_MARKS = {
  fastest: { label: 'Fastest', tone: 'successForeground', icon: ZapIcon },
  slowest: { label: 'Slowest', tone: 'dangerForeground', icon: TurtleIcon },
} as const;

function LapRowContent({
  lapNumber,
  lapMs,
  totalMs,
  differenceMs,
  rank,
  authorName,
  isUnconfirmed,
}: LapRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const mark = rank && RANK_MARKS[rank];
  const note = isUnconfirmed ? 'Not confirmed yet' : authorName;
  return (
    <View accessible testID="lap-row" style={styles.row}>
      <LapColumns
        variant="label"
        tone={isUnconfirmed ? 'mutedForeground' : mark?.tone}
        cells={[
          String(lapNumber),
          formatElapsed(lapMs),
          formatElapsed(totalMs),
          `+${formatElapsed(differenceMs)}`,
        ]}
      />
      {(mark !== null || note !== null) && (
        <View style={styles.notes}>
          <Typography
            variant="caption"
            tone="mutedForeground"
            numberOfLines={1}
            style={styles.note}
          >
            {note}
          </Typography>
          {mark && <mark.icon size={14} color={palette[mark.tone]} />}
          {mark && (
            <Typography variant="caption" tone={mark.tone}>
              {mark.label}
            </Typography>
          )}
        </View>
      )}
    </View>
  );
}

export const LapRow = memo(LapRowContent);
