import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { RowGroup } from '../../components/RowGroup';
import { Typography } from '../../components/Typography';
import { HIDDEN_ALERTS_LABEL } from '../../constants/labels';
import { useRuntime } from '../../hooks/useRuntime';
import { DisplayNameField } from './components/DisplayNameField';
import { PreferenceSwitch } from './components/PreferenceSwitch';

export function SettingsScreen(): ReactNode {
  const { visibility } = useRuntime().services;
  return (
    <Page title="Settings">
      <RowGroup title="You">
        <DisplayNameField />
      </RowGroup>
      <RowGroup title="Alerts">
        <PreferenceSwitch name="sound" label="Sound" />
        <PreferenceSwitch name="vibration" label="Vibration" />
        <PreferenceSwitch
          name="warningCues"
          label="3-2-1 warnings"
          hint="Before each workout phase of 5 s or more ends"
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
      <RowGroup title="Privacy">
        <Typography>
          The timer lives on your devices. A relay passes messages along and
          stores nothing.
        </Typography>
        <Typography tone="mutedForeground">
          Nothing is stored on a server. There are no accounts and no analytics.
          Your display name and a random device id go only to the people in your
          session.
        </Typography>
      </RowGroup>
    </Page>
  );
}
