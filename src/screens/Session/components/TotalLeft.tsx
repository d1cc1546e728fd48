import { useCallback, type ReactNode } from 'react';
import { formatRemaining } from '../../../timer/durationFormat';
import { LiveText, type LiveTextProps } from './LiveText';

export function TotalLeft(
  textProps: Pick<LiveTextProps, 'readout' | 'fontSize' | 'color'>,
): ReactNode {
  const { totalMs } = textProps.readout.plan;
  const formatText = useCallback(
    (elapsedMs: number) => {
      'worklet';
      return formatRemaining(totalMs - elapsedMs);
    },
    [totalMs],
  );
  return <LiveText {...textProps} label="Total left" formatText={formatText} />;
}
