import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { ModeConfig } from '../../../../protocol/timerSetup';
import { PillButton } from '../../../components/PillButton';
import { GET_READY_MS } from '../../../constants/defaults';
import { parseModeConfig } from '../setupSchema';
import { createSetupValues, type SetupValues } from '../setupValues';
import { useStyles } from './WorkoutChips.styles';

const COMMON_WORKOUTS: Record<string, ModeConfig> = {
  Tabata: { workMs: 20_000, restMs: 10_000, rounds: 8, readyMs: GET_READY_MS },
  '40/20': {
    workMs: 40_000,
    restMs: 20_000,
    rounds: 10,
    readyMs: GET_READY_MS,
    skipsLastRest: true,
  },
  'Boxing rounds': {
    workMs: 180_000,
    restMs: 60_000,
    rounds: 12,
    readyMs: GET_READY_MS,
    skipsLastRest: true,
  },
  'Every minute on the minute': {
    workMs: 60_000,
    rounds: 10,
    readyMs: GET_READY_MS,
  },
};
const CHIP_CONFIG_KEYS = [
  'workMs',
  'restMs',
  'rounds',
  'readyMs',
  'skipsLastRest',
] as const;
const CHIP_FIELD_NAMES = [
  'noRest',
  'workMs',
  'restMs',
  'rounds',
  'hasReadyPhase',
  'skipsLastRest',
] as const;

function findChosenLabel(values: SetupValues): string | undefined {
  const config = parseModeConfig(values);
  return Object.keys(COMMON_WORKOUTS).find(label =>
    CHIP_CONFIG_KEYS.every(
      key => COMMON_WORKOUTS[label]?.[key] === config?.[key],
    ),
  );
}

export function WorkoutChips(): ReactNode {
  const styles = useStyles();
  const { control, setValue } = useFormContext<SetupValues>();
  const chosenLabel = useWatch({ control, compute: findChosenLabel });

  function fillWorkout(config: ModeConfig): void {
    const values = createSetupValues({
      mode: 'interval',
      config,
      title: null,
      guestsCanControl: false,
    });
    for (const name of CHIP_FIELD_NAMES) {
      setValue(name, values[name], { shouldValidate: true });
    }
  }

  return (
    <View role="group" aria-label="Common workouts" style={styles.chips}>
      {Object.entries(COMMON_WORKOUTS).map(([label, config]) => {
        const isChosen = label === chosenLabel;
        return (
          <PillButton
            key={label}
            label={label}
            aria-pressed={isChosen}
            accessibilityState={{ selected: isChosen }}
            icon={isChosen ? CheckIcon : undefined}
            variant={isChosen ? 'primary' : 'tinted'}
            size="small"
            onPress={() => fillWorkout(config)}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}
