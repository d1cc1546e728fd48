import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { STATUS_LABELS } from '../../../constants/labels';
import { getPhaseColors } from '../../../constants/theme';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { getDisplayedStatus } from '../../../session/snapshot';
import { describePhase, describePosition } from '../../../text/descriptions';
import { joinDetails } from '../../../text/phrases';
import { listPlanSteps } from '../../../timer/plan';
import type { SessionViewProps } from '../sessionViewProps';
import { DisplayText } from './DisplayText';
import { MainTime } from './MainTime';
import { useStyles } from './PhaseCard.styles';
import { ProgressRing } from './ProgressRing';

/** Of the card's shorter side. */
const RING_SIZE_FRACTION = 0.91;

/** The timer card of the modes that count down: the phase's colour, its ring and its time. */
export function PhaseCard({ snapshot, readout }: SessionViewProps): ReactNode {
  const styles = useStyles();
  const [{ width, height }, handleLayout] = useMeasuredSize({
    width: 280,
    height: 280,
  });
  const { height: windowHeight } = useWindowDimensions();
  const { plan, phase } = readout;
  const status = getDisplayedStatus(snapshot, readout.status);
  const { fill, foreground } = getPhaseColors(phase);
  const ringSize = Math.min(width, height) * RING_SIZE_FRACTION;
  const exerciseSize = Math.min(width * 0.08, windowHeight * 0.055);
  const caption = [
    describePosition(phase),
    (status === 'idle' || status === 'paused') && STATUS_LABELS[status],
  ];

  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <View onLayout={handleLayout} style={styles.ringArea}>
        <View style={styles.layer}>
          <ProgressRing readout={readout} size={ringSize} color={foreground} />
        </View>
        <View style={styles.layer}>
          <DisplayText
            testID={phase?.kind === 'countdown' ? undefined : 'phase'}
            size={ringSize * 0.09}
            color={foreground}
          >
            {describePhase(phase)}
          </DisplayText>
          <MainTime
            readout={readout}
            maxWidth={ringSize * 0.76}
            maxFontSize={ringSize}
            color={foreground}
          />
          <DisplayText size={ringSize * 0.07} color={foreground}>
            {joinDetails(caption)}
          </DisplayText>
        </View>
      </View>
      {phase && listPlanSteps(plan.root).some(step => step.name) && (
        <DisplayText
          testID="exercise"
          size={exerciseSize}
          color={foreground}
          style={styles.exercise}
        >
          {phase.name}
        </DisplayText>
      )}
    </View>
  );
}
