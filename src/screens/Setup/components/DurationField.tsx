import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  FIELD_LABELS,
  type DurationFieldName,
  type SetupValues,
} from '../setupValues';
import { DurationBoxes, type DurationBoxesProps } from './DurationBoxes';

export function DurationField({
  name,
  ...boxProps
}: Pick<DurationBoxesProps, 'hint' | 'hasHours'> & {
  name: DurationFieldName;
}): ReactNode {
  const { field, fieldState } = useController<SetupValues, DurationFieldName>({
    name,
  });
  return (
    <DurationBoxes
      {...boxProps}
      label={FIELD_LABELS[name]}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
