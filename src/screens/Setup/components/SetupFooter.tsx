import { useNavigation } from '@react-navigation/native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type {
  SessionOptions,
  TimerSetup,
} from '../../../../protocol/timerSetup';
import { SavePresetDialog } from '../../../components/dialogs/SavePresetDialog';
import { useSessionSwitch } from '../../../components/dialogs/useSessionSwitch';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { useDialogs } from '../../../hooks/useDialogs';
import { useOpenSession } from '../../../hooks/useOpenSession';
import { usePresets } from '../../../hooks/usePresets';
import { useSessionCommands } from '../../../hooks/useSession';
import {
  findPresetByName,
  getDefaultPresetName,
  parsePresetName,
} from '../../../text/presetName';
import type { Preset } from '../../../types/records';
import { describeFirstError, parseSessionOptions } from '../setupSchema';
import { createSetupValues, type SetupValues } from '../setupValues';
import { useStyles } from './SetupFooter.styles';

interface SetupFooterProps {
  /** The preset that the form was opened with. */
  preset: Preset | undefined;
  /** Set when the form changes the open session's timer. */
  sessionId: string | undefined;
  onSaved: () => void;
}

function hasSameTimer(first: TimerSetup, second: TimerSetup): boolean {
  const [firstText, secondText] = [first, second].map(setup =>
    JSON.stringify(
      createSetupValues({ ...setup, title: null, guestsCanControl: false }),
    ),
  );
  return firstText === secondText;
}

export function SetupFooter({
  preset,
  sessionId,
  onSaved,
}: SetupFooterProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { control, getValues } = useFormContext<SetupValues>();
  const error = useWatch({ control, compute: describeFirstError });
  const { hostSession, sendControl } = useSessionCommands();
  const { presets, savePreset } = usePresets();
  const { openDialog } = useDialogs();
  const openSession = useOpenSession();
  const switchSession = useSessionSwitch();
  const submitLabel = sessionId ? 'Apply' : 'Start session';

  function startTimer(options: SessionOptions): void {
    if (sessionId) {
      onSaved();
      sendControl({ type: 'config', options });
      openSession(sessionId);
    } else {
      switchSession(submitLabel, () => {
        onSaved();
        openSession(hostSession(options));
      });
    }
  }

  function submitForm(): void {
    const options = parseSessionOptions(getValues());
    // On a phone this screen still takes taps while the next one slides in.
    if (!options || !navigation.isFocused()) {
      return;
    }
    if (getValues().saveAsPreset) {
      const name = options.title ?? getDefaultPresetName(options);
      const namesake = findPresetByName(presets, name);
      const reusedId =
        namesake && hasSameTimer(namesake, options) ? namesake.id : undefined;
      if (parsePresetName(name, presets, reusedId).error) {
        openDialog(
          <SavePresetDialog
            options={options}
            existingPreset={namesake}
            onSaved={() => startTimer(options)}
          />,
        );
        return;
      }
      savePreset({ ...options, name }, reusedId);
    } else if (preset) {
      savePreset(preset, preset.id);
    }
    startTimer(options);
  }

  function askToSave(): void {
    const options = parseSessionOptions(getValues());
    if (options) {
      const existingPreset =
        preset ??
        findPresetByName(
          presets,
          options.title ?? getDefaultPresetName(options),
        );
      openDialog(
        <SavePresetDialog
          options={options}
          existingPreset={existingPreset}
          onSaved={onSaved}
        />,
      );
    }
  }

  return (
    <View style={styles.footer}>
      {error !== null && (
        <Typography variant="label" tone="dangerForeground">
          {error}
        </Typography>
      )}
      {error === null && sessionId !== undefined && (
        <Typography variant="caption" tone="mutedForeground">
          Apply ends the current run on every device. Your guests stay.
        </Typography>
      )}
      <View style={styles.buttons}>
        <PillButton
          label="Save"
          icon={BookmarkIcon}
          variant="outline"
          disabled={error !== null}
          onPress={askToSave}
        />
        <PillButton
          label={submitLabel}
          size="large"
          disabled={error !== null}
          onPress={submitForm}
          style={styles.submit}
        />
      </View>
    </View>
  );
}
