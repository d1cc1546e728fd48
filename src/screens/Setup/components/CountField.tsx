import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { CountFieldName, SetupValues } from '../setupValues';
import { FieldRow } from './FieldRow';
import { NumberBox } from './NumberBox';

export function CountField({
  name,
  label,
}: {
  name: CountFieldName;
  label: string;
}): ReactNode {
  const { field, fieldState } = useController<SetupValues, CountFieldName>({
    name,
  });
  const error = fieldState.error?.message;
  return (
    <FieldRow label={label} error={error}>
      <NumberBox
        label={label}
        error={error}
        value={field.value}
        onChangeText={field.onChange}
      />
    </FieldRow>
  );
}
