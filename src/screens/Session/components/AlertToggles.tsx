import BellIcon from 'lucide-react-native/icons/bell';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import VolumeXIcon from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { showToast } from '../../../components/ToastHost';
import { HIDDEN_ALERTS_LABEL } from '../../../constants/labels';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSettings } from '../../../hooks/useSettings';
import { useIsDesktopWindow } from '../useIsDesktopWindow';
import { useStyles } from './AlertToggles.styles';

export function AlertToggles(): ReactNode {
  const styles = useStyles();
  const { visibility } = useRuntime().services;
  const [{ sound, alertWhenHidden }, updateSettings] = useSettings();

  const HiddenAlertsButton = useIsDesktopWindow() ? PillButton : IconButton;

  function toggleHiddenAlerts(): void {
    updateSettings({ alertWhenHidden: !alertWhenHidden });
    showToast(`${HIDDEN_ALERTS_LABEL}: ${alertWhenHidden ? 'off' : 'on'}`);
  }

  return (
    <View style={styles.row}>
      {visibility.supportsBackgroundAlerts && (
        <HiddenAlertsButton
          role="switch"
          aria-checked={alertWhenHidden}
          label={HIDDEN_ALERTS_LABEL}
          icon={alertWhenHidden ? BellRingIcon : BellIcon}
          variant={alertWhenHidden ? 'tinted' : 'outline'}
          onPress={toggleHiddenAlerts}
        />
      )}
      <IconButton
        label={sound ? 'Mute' : 'Unmute'}
        icon={sound ? Volume2Icon : VolumeXIcon}
        onPress={() => updateSettings({ sound: !sound })}
      />
    </View>
  );
}
