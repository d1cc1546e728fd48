import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { MODE_LABELS, STATUS_LABELS } from '../../../constants/labels';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { usePalette } from '../../../hooks/usePalette';
import { hasControlRights } from '../../../session/controls/controlAccess';
import { getDisplayedStatus } from '../../../session/snapshot';
import type { SessionViewProps } from '../sessionViewProps';
import { useIsDesktopWindow } from '../useIsDesktopWindow';
import { useIsShortWindow } from '../useIsShortWindow';
import { useStyles } from './ElapsedCard.styles';
import { MainTime } from './MainTime';

const MAX_STACKED_FONT_SIZE = 120;
const MIN_COMPACT_FONT_SIZE = 34;
/** In a short window, the digits get a fifth of the height beyond this. */
const COMPACT_RESERVED_HEIGHT = 385;

/** The timer card of the modes that count up. An expanded card fills its column. */
export function ElapsedCard({
  snapshot,
  readout,
  isExpanded,
}: SessionViewProps & { isExpanded: boolean }): ReactNode {
  const styles = useStyles();
  const isDesktopWindow = useIsDesktopWindow();
  const palette = usePalette();
  const [{ width, height }, handleLayout] = useMeasuredSize({
    width: 320,
    height: 140,
  });
  const isCompact = useIsShortWindow() && !isExpanded;
  const spareHeight = useWindowDimensions().height - COMPACT_RESERVED_HEIGHT;
  const stackedFontSize = isCompact
    ? Math.max(MIN_COMPACT_FONT_SIZE, spareHeight / 5)
    : MAX_STACKED_FONT_SIZE;
  const status = getDisplayedStatus(snapshot, readout.status);
  const { title, run } = snapshot.state;
  return (
    <Card
      onLayout={handleLayout}
      style={[
        styles.card,
        isExpanded ? styles.expandedCard : !isCompact && styles.roomyCard,
      ]}
    >
      <View style={styles.captions}>
        {title !== null && (
          <Typography variant="overline" tone="mutedForeground">
            {MODE_LABELS[run.setup.mode]}
          </Typography>
        )}
        <Typography
          variant="overline"
          tone={status === 'running' ? 'accentForeground' : 'foreground'}
        >
          {STATUS_LABELS[status]}
        </Typography>
      </View>
      <MainTime
        readout={readout}
        maxWidth={width * 0.88}
        maxFontSize={isExpanded ? height * 0.5 : stackedFontSize}
        color={palette.foreground}
      />
      {isDesktopWindow && hasControlRights(snapshot.access) && (
        <Typography variant="caption" tone="mutedForeground">
          Space starts and pauses. L records a lap.
        </Typography>
      )}
    </Card>
  );
}
