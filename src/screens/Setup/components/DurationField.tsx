import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { DurationUnit } from '../../../input/durationInput';
import type { DurationFieldName, SetupValues } from '../setupValues';
import { FieldRow } from './FieldRow';
import { NumberBox } from './NumberBox';

interface DurationFieldProps {
  name: DurationFieldName;
  label: string;
  hint?: string;
  hasHours?: boolean;
}

const UNIT_SYMBOLS: Record<DurationUnit, string> = {
  hours: 'h',
  minutes: 'min',
  seconds: 's',
};

export function DurationField({
  name,
  label,
  hint,
  hasHours = false,
}: DurationFieldProps): ReactNode {
  const { field, fieldState } = useController<SetupValues, DurationFieldName>({
    name,
  });
  const error = fieldState.error?.message;
  const units: DurationUnit[] = hasHours
    ? ['hours', 'minutes', 'seconds']
    : ['minutes', 'seconds'];
  return (
    <FieldRow label={label} hint={hint} error={error}>
      {units.map(unit => (
        <NumberBox
          key={unit}
          label={`${label} ${unit}`}
          unit={UNIT_SYMBOLS[unit]}
          error={error}
          value={field.value[unit]}
          onChangeText={text =>
            field.onChange({ ...field.value, [unit]: text })
          }
        />
      ))}
    </FieldRow>
  );
}
