import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import type { ModeConfig } from '../../../../protocol/sessionState';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { createDurationInput } from '../../../input/durationInput';
import type { SetupValues } from '../setupValues';
import { useStyles } from './WorkoutChips.styles';

const COMMON_WORKOUTS: [string, ModeConfig][] = [
  ['Tabata', { workMs: 20_000, restMs: 10_000, rounds: 8 }],
  ['40/20', { workMs: 40_000, restMs: 20_000, rounds: 10 }],
  ['Boxing rounds', { workMs: 180_000, restMs: 60_000, rounds: 12 }],
  ['Every minute on the minute', { workMs: 60_000, rounds: 10 }],
];

export function WorkoutChips(): ReactNode {
  const styles = useStyles();
  const { setValue } = useFormContext<SetupValues>();

  function fillWorkout({ workMs, restMs, rounds }: ModeConfig): void {
    const options = { shouldValidate: true };
    setValue('noRest', restMs === undefined, options);
    setValue('workMs', createDurationInput(workMs), options);
    setValue('rounds', String(rounds), options);
    if (restMs !== undefined) {
      setValue('restMs', createDurationInput(restMs), options);
    }
  }

  return (
    <View role="group" aria-label="Common workouts" style={styles.chips}>
      {COMMON_WORKOUTS.map(([label, config]) => (
        <Touchable
          key={label}
          onPress={() => fillWorkout(config)}
          style={styles.chip}
        >
          <Typography variant="label" tone="accentForeground">
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}
