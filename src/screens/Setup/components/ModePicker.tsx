import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { TIMER_MODES, type TimerMode } from '../../../../protocol/timerSetup';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { MODE_APPEARANCE } from '../../../components/modeAppearance';
import { Typography } from '../../../components/Typography';
import { MODE_LABELS } from '../../../constants/labels';
import type { SetupValues } from '../setupValues';
import { useStyles } from './ModePicker.styles';

const MODE_HINTS: Record<TimerMode, string> = {
  stopwatch:
    'Counts up in hundredths. Start on one device and stop on another.',
  countdown: 'Counts down and alerts everyone at zero.',
  interval: 'Alternates work and rest, with cues on every device.',
  pomodoro: 'Alternates focus and breaks until you stop it.',
  lap: 'Records each lap, with the fastest, slowest and average.',
};

const MODE_OPTIONS = TIMER_MODES.map(mode => ({
  value: mode,
  label: MODE_LABELS[mode],
  icon: MODE_APPEARANCE[mode].icon,
}));

export function ModePicker(): ReactNode {
  const styles = useStyles();
  const { field } = useController<SetupValues, 'mode'>({ name: 'mode' });
  return (
    <View style={styles.picker}>
      <ChoiceGroup
        label="Mode"
        options={MODE_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <Typography variant="caption" tone="mutedForeground">
        {MODE_HINTS[field.value]}
      </Typography>
    </View>
  );
}
