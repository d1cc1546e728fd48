import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  FIELD_LABELS,
  type CountFieldName,
  type SetupValues,
} from '../setupValues';
import { FieldRow } from './FieldRow';
import { NumberBox } from './NumberBox';

export function CountField({ name }: { name: CountFieldName }): ReactNode {
  const label = FIELD_LABELS[name];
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
