import BellOffIcon from 'lucide-react-native/icons/bell-off';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import { useSyncExternalStore, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import type { GestureGate } from '../../../types/services';

const OPEN_GATE: GestureGate = {
  isBlocked: () => false,
  onChange: () => () => {},
  requestUnlock: () => {},
};

export function SilentSwitchNotice(): ReactNode {
  const { silentSwitchGate = OPEN_GATE } = useServices().sound;
  return (
    useSyncExternalStore(
      silentSwitchGate.onChange,
      silentSwitchGate.isBlocked,
    ) && (
      <Banner
        tint="accent"
        icon={BellOffIcon}
        title="Silent mode mutes the cues"
        message="Playing them anyway pauses your music."
        action={{
          label: 'Play anyway',
          onPress: silentSwitchGate.requestUnlock,
        }}
      />
    )
  );
}

export function SoundPrompt(): ReactNode {
  const { gestureGate = OPEN_GATE } = useServices().sound;
  const [{ sound }] = useSettings();
  const needsTap = useSyncExternalStore(
    gestureGate.onChange,
    gestureGate.isBlocked,
  );
  return (
    sound &&
    needsTap && (
      <>
        <PillButton
          label="Tap to allow sound"
          icon={Volume2Icon}
          variant="tinted"
          onPress={gestureGate.requestUnlock}
        />
        <SilentSwitchNotice />
      </>
    )
  );
}
