import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import type { SetupValues } from '../setupValues';

type TextFieldName = 'title' | 'exercises' | 'workoutText';

export function SetupTextField({
  name,
  ...fieldProps
}: TextFieldProps & { name: TextFieldName }): ReactNode {
  const { field, fieldState } = useController<SetupValues, TextFieldName>({
    name,
  });
  return (
    <TextField
      {...fieldProps}
      autoComplete="off"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
