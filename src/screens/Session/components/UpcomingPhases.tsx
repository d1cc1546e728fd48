import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { getPhaseColors } from '../../../constants/theme';
import { describeNextPhase } from '../../../text/descriptions';
import { getPhaseAt, listPhases, type Phase } from '../../../timer/phases';
import type { Plan } from '../../../timer/plan';
import { useStyles } from './UpcomingPhases.styles';

interface UpcomingPhasesProps {
  plan: Plan;
  phase: Phase;
  maxCount: number;
}

export function UpcomingPhases({
  plan,
  phase,
  maxCount,
}: UpcomingPhasesProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {listPhases(plan, phase.startMs, maxCount).map((previousPhase, index) => (
        <View
          key={index}
          style={[
            styles.row,
            {
              borderLeftColor: getPhaseColors(
                getPhaseAt(plan, previousPhase.endMs),
              ).fill,
            },
          ]}
        >
          <Typography
            variant="caption"
            tone="mutedForeground"
            style={styles.order}
          >
            {index === 0 ? 'Next' : 'Then'}
          </Typography>
          <Typography variant="strong" style={styles.name}>
            {describeNextPhase(plan, previousPhase)}
          </Typography>
        </View>
      ))}
    </View>
  );
}
