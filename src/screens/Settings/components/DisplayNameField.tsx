import { useState, type ReactNode } from 'react';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../../protocol/limits';
import { TextField } from '../../../components/TextField';
import { useSettings } from '../../../hooks/useSettings';
import { parseText } from '../../../input/textInput';

export function DisplayNameField(): ReactNode {
  const [settings, updateSettings] = useSettings();
  const [input, setInput] = useState(settings.displayName);

  function handleChange(text: string): void {
    setInput(text);
    const { value: displayName } = parseText(text, MAX_DISPLAY_NAME_LENGTH);
    if (displayName !== undefined) {
      updateSettings({ displayName });
    }
  }

  return (
    <TextField
      label="Display name"
      hint="Optional. Others see it beside the laps that you tap."
      placeholder={settings.defaultName}
      value={input}
      error={parseText(input, MAX_DISPLAY_NAME_LENGTH).error}
      onChangeText={handleChange}
      autoCorrect={false}
    />
  );
}
