import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { STATUS_LABELS } from '../../../constants/labels';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { usePalette } from '../../../hooks/usePalette';
import { hasControlRights } from '../../../session/sessionRules';
import type { SessionViewProps } from '../sessionViewProps';
import { useIsDesktopWindow } from '../useIsDesktopWindow';
import { useStyles } from './ElapsedCard.styles';
import { MainTime } from './MainTime';

const MAX_STACKED_FONT_SIZE = 120;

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
  return (
    <Card
      onLayout={handleLayout}
      style={[styles.card, isExpanded && styles.expandedCard]}
    >
      <Typography
        variant="overline"
        tone={
          readout.status === 'running' ? 'accentForeground' : 'mutedForeground'
        }
      >
        {STATUS_LABELS[readout.status]}
      </Typography>
      <MainTime
        readout={readout}
        maxWidth={width * 0.88}
        maxFontSize={isExpanded ? height * 0.5 : MAX_STACKED_FONT_SIZE}
        color={palette.foreground}
      />
      {isDesktopWindow && hasControlRights(snapshot) && (
        <Typography variant="caption" tone="mutedForeground">
          Space starts and pauses. L records a lap.
        </Typography>
      )}
    </Card>
  );
}
