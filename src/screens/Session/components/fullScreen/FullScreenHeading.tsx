import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MODE_LABELS, STATUS_LABELS } from '../../../../constants/labels';
import { isMultiPhaseMode } from '../../../../timer/modes';
import { getExerciseName } from '../../../../timer/workout';
import {
  describePhase,
  describeSet,
  joinDetails,
} from '../../../../text/descriptions';
import type { SessionViewProps } from '../../sessionViewProps';
import { DisplayText } from '../DisplayText';
import { useStyles } from './FullScreenHeading.styles';

export interface FullScreenTextProps extends SessionViewProps {
  unit: number;
  color: string;
}

export function FullScreenHeading({
  snapshot: { state },
  readout,
  unit,
  color,
}: FullScreenTextProps): ReactNode {
  const styles = useStyles();
  const { setup, phase, status } = readout;
  const hasPhaseName = isMultiPhaseMode(setup.mode) || status === 'finished';
  const detail = joinDetails([
    phase && describeSet(setup.config, phase),
    phase && getExerciseName(setup.config, phase),
    status === 'paused' && STATUS_LABELS.paused,
  ]);
  return (
    <View style={[styles.heading, { minHeight: 22 * unit }]}>
      <DisplayText
        role="heading"
        testID={hasPhaseName ? 'phase' : undefined}
        numberOfLines={1}
        size={11 * unit}
        color={color}
      >
        {hasPhaseName
          ? describePhase(setup.config, phase)
          : (state.title ?? MODE_LABELS[setup.mode])}
      </DisplayText>
      <DisplayText numberOfLines={2} size={7 * unit} color={color}>
        {detail}
      </DisplayText>
    </View>
  );
}
