import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { useStyles } from './InputBox.styles';

export interface InputBoxProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A bare text box. Its caller shows `label` and `error` beside it. */
export function InputBox({
  label,
  error,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isInvalid = error !== undefined;
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={palette.mutedForeground}
      {...inputProps}
      style={[styles.input, isInvalid && styles.invalid, style]}
    />
  );
}
