import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePalette } from '../../../hooks/usePalette';
import type { TimerReadout } from '../../../hooks/useTimerReadout';
import { formatRemaining } from '../../../timer/durationFormat';
import { getTotalMs } from '../../../timer/phases';
import { LiveText } from './LiveText';

export function TotalLeft({ readout }: { readout: TimerReadout }): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const totalMs = getTotalMs(readout.setup);
  const formatText = useCallback(
    (elapsedMs: number) => {
      'worklet';
      return formatRemaining(totalMs - elapsedMs);
    },
    [totalMs],
  );
  return (
    <LiveText
      label="Total left"
      readout={readout}
      formatText={formatText}
      fontSize={15 * fontScale}
      color={palette.foreground}
    />
  );
}
