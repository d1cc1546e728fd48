import { useNavigation } from '@react-navigation/native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { Dialog } from '../../../components/dialogs/Dialog';
import { SavePresetDialog } from '../../../components/dialogs/SavePresetDialog';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { PreferenceSwitch } from '../../../components/PreferenceSwitch';
import { CONTROL_LABELS, HIDDEN_ALERTS_LABEL } from '../../../constants/labels';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { getSessionOptions } from '../../../session/sharedState';
import type { SessionSnapshot } from '../../../session/snapshot';
import { isCountUpMode } from '../../../timer/modes';
import { useLeaveQuestion } from '../useLeaveQuestion';
import { SilentSwitchNotice } from './SoundPrompt';

/** Opens the actions that are needed once in a session, at most. */
export function MenuButton({
  snapshot,
}: {
  snapshot: SessionSnapshot;
}): ReactNode {
  const navigation = useNavigation();
  const { visibility, speech } = useServices();
  const { openDialog } = useDialogs();
  const askToLeave = useLeaveQuestion();
  const { id, role, access, state } = snapshot;
  const hasCues = !isCountUpMode(state.run.setup.mode);

  function openMenu(): void {
    openDialog(
      <Dialog title="Menu" dismissLabel="Close">
        {hasCues && <SilentSwitchNotice />}
        {hasCues && speech && (
          <PreferenceSwitch name="spokenCues" label="Spoken cues" />
        )}
        {hasCues && visibility.supportsBackgroundAlerts && (
          <PreferenceSwitch
            name="alertWhenHidden"
            label={HIDDEN_ALERTS_LABEL}
          />
        )}
        {role === 'host' && access !== 'inactive' && (
          <PillButton
            label={CONTROL_LABELS.config}
            icon={SlidersHorizontalIcon}
            variant="tinted"
            onPress={() => navigation.navigate('Setup', { sessionId: id })}
          />
        )}
        {hasCues && (
          <PillButton
            label="Save as preset"
            icon={BookmarkIcon}
            variant="tinted"
            onPress={() =>
              openDialog(
                <SavePresetDialog options={getSessionOptions(state)} />,
              )
            }
          />
        )}
        <PillButton
          label="Leave"
          icon={LogOutIcon}
          variant="tinted"
          onPress={askToLeave}
        />
      </Dialog>,
    );
  }

  return <IconButton label="Menu" icon={EllipsisIcon} onPress={openMenu} />;
}
