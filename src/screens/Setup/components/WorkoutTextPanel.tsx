import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import CopyIcon from 'lucide-react-native/icons/copy';
import HeadingIcon from 'lucide-react-native/icons/heading';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import type { WorkoutItem } from '../../../../protocol/workout';
import { Banner } from '../../../components/Banner';
import { FieldError } from '../../../components/FieldError';
import { PillButton } from '../../../components/PillButton';
import { showToast } from '../../../components/toasts/showToast';
import { Typography } from '../../../components/Typography';
import { formatWorkoutText } from '../../../export/workoutText';
import { useServices } from '../../../hooks/useServices';
import { parseWorkoutText } from '../../../input/workoutText/parseWorkoutText';
import { joinDetails } from '../../../text/phrases';
import { getIntervalWorkout } from '../../../timer/workout';
import { parseModeConfig } from '../setupSchema';
import type { SetupValues } from '../setupValues';
import { SetupTextField } from './SetupTextField';
import { useStyles } from './WorkoutTextPanel.styles';

const MAX_SHOWN_ERROR_COUNT = 5;

/** Turns pasted text into steps, and the current workout into text. */
export function WorkoutTextPanel({
  onUseSteps,
}: {
  onUseSteps: (workout: WorkoutItem[]) => void;
}): ReactNode {
  const styles = useStyles();
  const { copyText } = useServices().sharing;
  const { getValues } = useFormContext<SetupValues>();
  const [isOpen, setIsOpen] = useState(false);
  const [{ errors, headings }, setOutcome] = useState<{
    errors: string[];
    headings: string[];
  }>({ errors: [], headings: [] });
  const [firstError, ...otherErrors] = errors;

  function applyText(): void {
    const outcome = parseWorkoutText(getValues().workoutText);
    setOutcome(outcome);
    if (outcome.errors.length === 0) {
      setIsOpen(false);
      onUseSteps(outcome.items);
    }
  }

  async function copyWorkout(): Promise<void> {
    const config = parseModeConfig(getValues());
    if (!config) {
      showToast('Fix the workout before you copy it');
      return;
    }
    await copyText(formatWorkoutText(getIntervalWorkout(config))).then(
      () => showToast('Workout copied'),
      () => showToast('This device didn’t allow copying'),
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.buttons}>
        <PillButton
          label="Paste text"
          icon={ClipboardPasteIcon}
          variant="outline"
          size="small"
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.button}
        />
        <PillButton
          label="Copy as text"
          icon={CopyIcon}
          variant="outline"
          size="small"
          onPress={copyWorkout}
          style={styles.button}
        />
      </View>
      {isOpen && (
        <>
          <SetupTextField
            multiline
            autoFocus
            name="workoutText"
            label="Workout text"
            placeholder={
              '10 min warm-up\n4 × (3 min run, 90 s walk)\n5 min cool-down'
            }
            hint="Give every step a time. The steps replace the ones below."
            autoCorrect={false}
            style={styles.text}
          />
          <FieldError testID="workout-error" message={firstError} />
          {otherErrors.length > 0 && (
            <Typography variant="caption" tone="dangerForeground">
              {otherErrors.slice(0, MAX_SHOWN_ERROR_COUNT - 1).join('\n')}
            </Typography>
          )}
          <PillButton label="Use steps" variant="tinted" onPress={applyText} />
        </>
      )}
      {!isOpen && errors.length === 0 && headings.length > 0 && (
        <Banner
          tint="accent"
          icon={HeadingIcon}
          title="Taken as headings, not steps"
          message={joinDetails(headings)}
        />
      )}
    </View>
  );
}
