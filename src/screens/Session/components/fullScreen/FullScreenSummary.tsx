import type { ReactNode } from 'react';
import {
  formatElapsed,
  formatRemaining,
} from '../../../../timer/durationFormat';
import { getDisplayedLapMs } from '../../../../timer/laps';
import { isMultiPhaseMode } from '../../../../timer/modes';
import { getTotalMs } from '../../../../timer/phases';
import {
  describeNextPhase,
  describeRounds,
} from '../../../../text/descriptions';
import type { SessionViewProps } from '../../sessionViewProps';
import { DisplayText } from '../DisplayText';
import type { FullScreenTextProps } from './FullScreenHeading';

/** A caption and its value: the next phase, the last lap or the finished workout. */
function getSummary({
  snapshot: { state },
  readout: { setup, phase },
}: SessionViewProps): [string, string] | null {
  const lastLap = state.laps[state.laps.length - 1];
  if (lastLap) {
    return [`Lap ${lastLap.index}`, formatElapsed(getDisplayedLapMs(lastLap))];
  }
  if (!isMultiPhaseMode(setup.mode)) {
    return null;
  }
  return phase
    ? ['Next', describeNextPhase(setup, phase)]
    : [
        'Rounds and length',
        `${describeRounds(setup.config)} · ${formatRemaining(getTotalMs(setup))}`,
      ];
}

export function FullScreenSummary({
  unit,
  color,
  ...viewProps
}: FullScreenTextProps): ReactNode {
  const [caption, value] = getSummary(viewProps) ?? [];
  return (
    <>
      <DisplayText size={4 * unit} color={color}>
        {caption}
      </DisplayText>
      <DisplayText numberOfLines={2} size={6 * unit} color={color}>
        {value}
      </DisplayText>
    </>
  );
}
