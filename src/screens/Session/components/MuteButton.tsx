import Volume2Icon from 'lucide-react-native/icons/volume-2';
import VolumeXIcon from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useSettings } from '../../../hooks/useSettings';

export function MuteButton(): ReactNode {
  const [{ sound }, updateSettings] = useSettings();
  return (
    <IconButton
      label={sound ? 'Mute' : 'Unmute'}
      icon={sound ? Volume2Icon : VolumeXIcon}
      onPress={() => updateSettings({ sound: !sound })}
    />
  );
}
