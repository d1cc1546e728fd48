import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { WorkoutTimeline } from '../../../components/WorkoutTimeline';
import { formatRemaining } from '../../../timer/durationFormat';
import { getTotalMs } from '../../../timer/phases';
import { parseModeConfig } from '../setupSchema';
import type { SetupValues } from '../setupValues';
import { FieldRow } from './FieldRow';
import { useStyles } from './WorkoutPreview.styles';

export function WorkoutPreview(): ReactNode {
  const styles = useStyles();
  const { control } = useFormContext<SetupValues>();
  const config = useWatch({ control, compute: parseModeConfig });
  return (
    <>
      <FieldRow label="Total">
        <Typography variant="title" testID="workout-total">
          {config
            ? formatRemaining(getTotalMs({ mode: 'interval', config }))
            : '–'}
        </Typography>
      </FieldRow>
      <View style={styles.timeline}>
        {config ? (
          <WorkoutTimeline hasLegend config={config} />
        ) : (
          <Typography variant="caption" tone="mutedForeground">
            The timeline appears once every field is valid.
          </Typography>
        )}
      </View>
    </>
  );
}
