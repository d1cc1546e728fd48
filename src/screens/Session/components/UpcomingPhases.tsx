import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TimerSetup } from '../../../../protocol/sessionState';
import { Typography } from '../../../components/Typography';
import { getPhaseColors } from '../../../constants/theme';
import { getPhaseAt, type Phase } from '../../../timer/phases';
import { listPhases } from '../../../timer/workout';
import { describeNextPhase } from '../../../utils/descriptions';
import { useStyles } from './UpcomingPhases.styles';

const LISTED_PHASE_COUNT = 7;

export function UpcomingPhases({
  setup,
  phase,
}: {
  setup: TimerSetup;
  phase: Phase;
}): ReactNode {
  const styles = useStyles();
  const phases = listPhases(setup, phase.startMs, LISTED_PHASE_COUNT);
  return (
    <View style={styles.list}>
      <Typography variant="overline" tone="mutedInk">
        Next
      </Typography>
      {phases.map(previousPhase => (
        <View
          key={previousPhase.endMs}
          style={[
            styles.row,
            {
              borderLeftColor: getPhaseColors(
                getPhaseAt(setup, previousPhase.endMs),
              ).fill,
            },
          ]}
        >
          <Typography variant="strong">
            {describeNextPhase(setup, previousPhase)}
          </Typography>
        </View>
      ))}
    </View>
  );
}
