import type { PropsWithChildren, ReactNode } from 'react';
import type { Preset } from '../types/records';
import { describeSetup } from '../text/descriptions';
import { getPresetTitle } from '../text/presetName';
import { ModeCard } from './ModeCard';

interface PresetCardProps extends PropsWithChildren {
  preset: Preset;
  onPress: () => void;
}

export function PresetCard({
  preset,
  ...cardProps
}: PresetCardProps): ReactNode {
  const controlNote = preset.guestsCanControl
    ? 'Everyone controls'
    : 'Only you control';
  const subtitle =
    getPresetTitle(preset) === null ? controlNote : describeSetup(preset);
  return (
    <ModeCard
      mode={preset.mode}
      title={preset.name}
      subtitle={subtitle}
      {...cardProps}
    />
  );
}
