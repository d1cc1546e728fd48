import MoonIcon from 'lucide-react-native/icons/moon';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SunIcon from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { ChoiceGroup, type ChoiceOption } from '../../components/ChoiceGroup';
import { DisplayNameField } from '../../components/DisplayNameField';
import { Page } from '../../components/Page';
import { PreferenceSwitch } from '../../components/PreferenceSwitch';
import { RowGroup } from '../../components/RowGroup';
import { Typography } from '../../components/Typography';
import { HIDDEN_ALERTS_LABEL } from '../../constants/labels';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { ThemeChoice } from '../../types/records';

const THEME_OPTIONS: ChoiceOption<ThemeChoice>[] = [
  { value: 'system', label: 'System', icon: SmartphoneIcon },
  { value: 'light', label: 'Light', icon: SunIcon },
  { value: 'dark', label: 'Dark', icon: MoonIcon },
];

export function SettingsScreen(): ReactNode {
  const { visibility, haptics, speech } = useServices();
  const [{ theme }, updateSettings] = useSettings();
  return (
    <Page title="Settings">
      <RowGroup title="You">
        <DisplayNameField />
      </RowGroup>
      <RowGroup title="Alerts">
        <PreferenceSwitch name="sound" label="Sound" />
        {haptics && <PreferenceSwitch name="vibration" label="Vibration" />}
        {speech && (
          <PreferenceSwitch
            name="spokenCues"
            label="Spoken cues"
            hint="Says each step’s name, and the next one during a rest"
          />
        )}
        <PreferenceSwitch
          name="warningCues"
          label="3-2-1 warnings"
          hint="As a workout phase ends. Work of 2 min or more also warns at 10 s"
        />
        <PreferenceSwitch
          name="halfwayCue"
          label="Halfway cue"
          hint="In work phases of 30 s or more"
        />
        {visibility.supportsBackgroundAlerts && (
          <PreferenceSwitch
            name="alertWhenHidden"
            label={HIDDEN_ALERTS_LABEL}
          />
        )}
      </RowGroup>
      <RowGroup title="Display">
        <PreferenceSwitch
          name="keepAwake"
          label="Keep screen awake"
          hint="While a session is open"
        />
        <PreferenceSwitch
          name="clock24h"
          label="24-hour clock"
          hint="For the “ends at” time"
        />
      </RowGroup>
      <RowGroup title="Theme">
        <ChoiceGroup
          isQuiet
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={choice => updateSettings({ theme: choice })}
        />
      </RowGroup>
      <RowGroup title="Privacy">
        <Typography>
          The timer lives on your devices. A relay passes messages along and
          stores nothing.
        </Typography>
        <Typography tone="mutedForeground">
          Nothing is stored on a server. There are no accounts and no analytics.
          Your display name and a random device id go only to the people in your
          session. Your presets, open sessions and results stay on this device.
        </Typography>
      </RowGroup>
    </Page>
  );
}
