import { useCallback, type ReactNode } from 'react';
import { formatRemaining } from '../../../timer/durationFormat';
import { getTotalMs } from '../../../timer/phases';
import { LiveText, type LiveTextProps } from './LiveText';

export function TotalLeft(
  textProps: Omit<LiveTextProps, 'formatText' | 'label'>,
): ReactNode {
  const totalMs = getTotalMs(textProps.readout.setup);
  const formatText = useCallback(
    (elapsedMs: number) => {
      'worklet';
      return formatRemaining(totalMs - elapsedMs);
    },
    [totalMs],
  );
  return <LiveText {...textProps} label="Total left" formatText={formatText} />;
}
