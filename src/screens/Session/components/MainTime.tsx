import { useCallback, type ReactNode } from 'react';
import type { TimerReadout } from '../../../hooks/useTimerReadout';
import { estimateTimeWidthEm } from '../../../text/textWidth';
import { formatMainTime } from '../../../timer/readout';
import { LiveText } from './LiveText';

interface MainTimeProps {
  readout: TimerReadout;
  maxWidth: number;
  maxFontSize: number;
  color: string;
  /** The text that must fit, if not the current one. */
  widestText?: string;
}

/** The large time, at the largest size that keeps it on one line. */
export function MainTime({
  readout,
  maxWidth,
  maxFontSize,
  color,
  widestText,
}: MainTimeProps): ReactNode {
  const { plan } = readout;
  const formatText = useCallback(
    (elapsedMs: number) => {
      'worklet';
      return formatMainTime(plan, elapsedMs);
    },
    [plan],
  );
  const fittingSize =
    maxWidth / estimateTimeWidthEm(widestText ?? formatText(readout.elapsedMs));
  const fontSize = Math.max(1, Math.floor(Math.min(fittingSize, maxFontSize)));
  const label = plan.root ? 'Time remaining' : 'Elapsed time';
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
