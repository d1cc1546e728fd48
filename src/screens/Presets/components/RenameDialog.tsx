import { useState, type ReactNode } from 'react';
import { MAX_PRESET_NAME_LENGTH } from '../../../../protocol/limits';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { useRuntime } from '../../../hooks/useRuntime';
import { presetActions } from '../../../redux/slices/presetsSlice';
import type { Preset } from '../../../types/records';
import { parseText } from '../../../input/textInput';

export function RenameDialog({
  preset,
  onClose,
}: {
  preset: Preset;
  onClose: () => void;
}): ReactNode {
  const { store } = useRuntime();
  const [input, setInput] = useState(preset.name);
  const { value: name, error } = parseText(input, MAX_PRESET_NAME_LENGTH);

  function saveName(): void {
    if (name) {
      store.dispatch(presetActions.savePreset({ ...preset, name }));
      onClose();
    }
  }

  return (
    <Dialog
      title="Rename preset"
      onDismiss={onClose}
      confirmButton={{ label: 'Rename', disabled: !name, onPress: saveName }}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label="Preset name"
        value={input}
        error={name === '' ? 'Enter a name.' : error}
        onChangeText={setInput}
        onSubmitEditing={saveName}
      />
    </Dialog>
  );
}
