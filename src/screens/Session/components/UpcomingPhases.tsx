import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TimerSetup } from '../../../../protocol/sessionState';
import { Typography } from '../../../components/Typography';
import { getPhaseColors } from '../../../constants/theme';
import { getPhaseAt, type Phase } from '../../../timer/phases';
import { listPhases } from '../../../timer/workout';
import { describeNextPhase } from '../../../text/descriptions';
import { useStyles } from './UpcomingPhases.styles';

interface UpcomingPhasesProps {
  setup: TimerSetup;
  phase: Phase;
  maxCount: number;
}

export function UpcomingPhases({
  setup,
  phase,
  maxCount,
}: UpcomingPhasesProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {listPhases(setup, phase.startMs, maxCount).map(
        (previousPhase, index) => (
          <View
            key={index}
            style={[
              styles.row,
              {
                borderLeftColor: getPhaseColors(
                  getPhaseAt(setup, previousPhase.endMs),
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
              {describeNextPhase(setup, previousPhase)}
            </Typography>
          </View>
        ),
      )}
    </View>
  );
}
