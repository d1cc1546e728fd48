import type { ReactNode } from 'react';
import type { SessionOptions } from '../../../protocol/timerSetup';
import { usePresets } from '../../hooks/usePresets';
import { isolateText } from '../../text/phrases';
import { getDefaultPresetName, parsePresetName } from '../../text/presetName';
import type { Preset } from '../../types/records';
import { showToast } from '../toasts/showToast';
import { NameDialog, type NameAction } from './NameDialog';

interface SavePresetDialogProps {
  options: SessionOptions;
  /** The preset that Save would update. */
  existingPreset?: Preset;
  onSaved?: () => void;
}

export function SavePresetDialog({
  options,
  existingPreset,
  onSaved,
}: SavePresetDialogProps): ReactNode {
  const { presets, savePreset } = usePresets();

  function createAction(label: string, presetId?: string): NameAction {
    return {
      label,
      parseName: input => parsePresetName(input, presets, presetId),
      onSubmit(name) {
        savePreset({ ...options, name }, presetId);
        showToast('Preset saved');
        onSaved?.();
      },
    };
  }

  return (
    <NameDialog
      title="Save this preset"
      fieldLabel="Preset name"
      hint={
        existingPreset &&
        `Save updates “${isolateText(existingPreset.name)}”. To keep both, give this one its own name.`
      }
      initialName={options.title ?? getDefaultPresetName(options)}
      actions={
        existingPreset
          ? [
              { ...createAction('Save as new'), variant: 'tinted' },
              createAction('Save', existingPreset.id),
            ]
          : [createAction('Save')]
      }
    />
  );
}
