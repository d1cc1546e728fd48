import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';
import { useStyles } from './TextField.styles';
import { Typography } from './Typography';

export interface TextFieldProps extends InputBoxProps {
  hint?: string;
}

export function TextField({ hint, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { label, error } = inputProps;
  return (
    <View style={styles.field}>
      <Typography variant="strong">{label}</Typography>
      <InputBox {...inputProps} />
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Typography variant="caption" tone="mutedForeground">
          {hint}
        </Typography>
      )}
    </View>
  );
}
