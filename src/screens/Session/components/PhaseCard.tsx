import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { STATUS_LABELS } from '../../../constants/labels';
import { getPhaseColors } from '../../../constants/theme';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { hasSetsOrExercises } from '../../../timer/workout';
import {
  describePhase,
  describeSetAndExercise,
} from '../../../utils/descriptions';
import type { SessionViewProps } from '../sessionViewProps';
import { DisplayText } from './DisplayText';
import { MainTime } from './MainTime';
import { useStyles } from './PhaseCard.styles';
import { ProgressRing } from './ProgressRing';

const RING_PADDING = 14;

/** The timer card of the modes that count down: the phase's colour, its ring and its time. */
export function PhaseCard({ readout }: SessionViewProps): ReactNode {
  const styles = useStyles();
  const [{ width, height }, handleLayout] = useMeasuredSize({
    width: 280,
    height: 280,
  });
  const { setup, phase, status } = readout;
  const { fill, ink } = getPhaseColors(phase);
  const ringSize = Math.max(0, Math.min(width, height) - 2 * RING_PADDING);
  const detail = phase && describeSetAndExercise(setup.config, phase);

  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <View onLayout={handleLayout} style={styles.ringArea}>
        <View style={styles.layer}>
          <ProgressRing readout={readout} size={ringSize} color={ink} />
        </View>
        <View style={styles.layer}>
          <DisplayText testID="phase" size={ringSize * 0.09} color={ink}>
            {describePhase(setup.config, phase)}
          </DisplayText>
          <MainTime
            readout={readout}
            maxWidth={ringSize * 0.76}
            maxFontSize={ringSize}
            color={ink}
          />
          <View style={{ height: ringSize * 0.11 }}>
            {(status === 'idle' || status === 'paused') && (
              <DisplayText size={ringSize * 0.07} color={ink}>
                {STATUS_LABELS[status]}
              </DisplayText>
            )}
          </View>
        </View>
      </View>
      {hasSetsOrExercises(setup.config) && (
        <Typography variant="heading" style={[styles.detail, { color: ink }]}>
          {detail}
        </Typography>
      )}
    </View>
  );
}
