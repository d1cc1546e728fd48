import { useCallback, type ReactNode } from 'react';
import type { TimerReadout } from '../../../hooks/useTimerReadout';
import { isCountUpMode } from '../../../timer/modes';
import { formatMainTime } from '../../../timer/readout';
import { estimateTimeWidthEm } from '../../../text/textWidth';
import { LiveText } from './LiveText';

interface MainTimeProps {
  readout: TimerReadout;
  maxWidth: number;
  maxFontSize: number;
  color: string;
}

/** The large time, at the largest size that keeps it on one line. */
export function MainTime({
  readout,
  maxWidth,
  maxFontSize,
  color,
}: MainTimeProps): ReactNode {
  const { setup } = readout;
  const formatText = useCallback(
    (elapsedMs: number) => {
      'worklet';
      return formatMainTime(setup, elapsedMs);
    },
    [setup],
  );
  const fittingSize =
    maxWidth / estimateTimeWidthEm(formatText(readout.elapsedMs));
  const fontSize = Math.max(1, Math.floor(Math.min(fittingSize, maxFontSize)));
  const label = isCountUpMode(setup.mode) ? 'Elapsed time' : 'Time remaining';
  return (
    <LiveText
      testID="time"
      label={label}
      readout={readout}
      formatText={formatText}
      fontSize={fontSize}
      color={color}
    />
  );
}
