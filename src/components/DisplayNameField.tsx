import { useState, type ReactNode } from 'react';
import { MAX_DISPLAY_NAME_LENGTH } from '../../protocol/limits';
import { useSettings } from '../hooks/useSettings';
import { parseText } from '../input/textInput';
import { TextField } from './TextField';

interface NameDraft {
  input: string;
  /** The name that was saved along with `input`. The draft lapses when another tab saves a different one. */
  savedName: string;
  /** The name from before this edit, which applies again while `input` is invalid. */
  originalName: string;
}

export function DisplayNameField(): ReactNode {
  const [{ displayName, defaultName }, updateSettings] = useSettings();
  const [lastDraft, setDraft] = useState<NameDraft | null>(null);
  const draft = lastDraft?.savedName === displayName ? lastDraft : null;
  const input = draft?.input ?? displayName;
  const { error } = parseText(input, MAX_DISPLAY_NAME_LENGTH);

  function handleChange(text: string): void {
    const originalName = draft?.originalName ?? displayName;
    const savedName =
      parseText(text, MAX_DISPLAY_NAME_LENGTH).value ?? originalName;
    setDraft({ input: text, savedName, originalName });
    updateSettings({ displayName: savedName });
  }

  return (
    <TextField
      label="Display name"
      hint="Optional. Others in a session see it beside what you tap."
      placeholder={defaultName}
      value={input}
      error={error}
      onChangeText={handleChange}
      onBlur={() => setDraft(error ? draft : null)}
      autoCorrect={false}
    />
  );
}
