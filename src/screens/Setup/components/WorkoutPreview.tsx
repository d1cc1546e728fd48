import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  hasRequiredConfig,
  type TimerMode,
} from '../../../../protocol/timerSetup';
import { Typography } from '../../../components/Typography';
import { WorkoutTimeline } from '../../../components/WorkoutTimeline';
import { formatRemaining } from '../../../timer/durationFormat';
import { compilePlan } from '../../../timer/plan';
import { parseModeConfig } from '../setupSchema';
import type { SetupValues } from '../setupValues';
import { FieldRow } from './FieldRow';
import { useStyles } from './WorkoutPreview.styles';

/** The total, and for a workout its timeline. */
export function WorkoutPreview({ mode }: { mode: TimerMode }): ReactNode {
  const styles = useStyles();
  const { control } = useFormContext<SetupValues>();
  const config = useDeferredValue(
    useWatch({ control, compute: parseModeConfig }),
  );
  const plan = useMemo(
    () =>
      config && hasRequiredConfig({ mode, config })
        ? compilePlan({ mode, config })
        : null,
    [config, mode],
  );
  return (
    <>
      <FieldRow label="Total">
        <Typography variant="title" testID="workout-total">
          {plan ? formatRemaining(plan.totalMs) : '–'}
        </Typography>
      </FieldRow>
      {mode === 'interval' && (
        <View style={styles.timeline}>
          {plan ? (
            <WorkoutTimeline hasLegend plan={plan} />
          ) : (
            <Typography variant="caption" tone="mutedForeground">
              The timeline appears once every field is valid.
            </Typography>
          )}
        </View>
      )}
    </>
  );
}
