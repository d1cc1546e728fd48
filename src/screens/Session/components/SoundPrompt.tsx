import Volume2Icon from 'lucide-react-native/icons/volume-2';
import { useSyncExternalStore, type ReactNode } from 'react';
import { PillButton } from '../../../components/PillButton';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSettings } from '../../../hooks/useSettings';
import type { AutoplayPolicy } from '../../../types/services';

const NO_POLICY: AutoplayPolicy = {
  isBlocked: () => false,
  onChange: () => () => {},
  requestUnlock: () => {},
};

export function SoundPrompt(): ReactNode {
  const { autoplayPolicy = NO_POLICY } = useRuntime().services.sound;
  const [{ sound }] = useSettings();
  const isBlocked = useSyncExternalStore(
    autoplayPolicy.onChange,
    autoplayPolicy.isBlocked,
  );
  return (
    sound &&
    isBlocked && (
      <PillButton
        label="Tap to allow sound"
        icon={Volume2Icon}
        variant="tinted"
        onPress={autoplayPolicy.requestUnlock}
      />
    )
  );
}
