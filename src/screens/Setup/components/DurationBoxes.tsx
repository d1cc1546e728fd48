import type { ReactNode } from 'react';
import type { DurationInput, DurationUnit } from '../../../input/durationInput';
import { FieldRow } from './FieldRow';
import { NumberBox } from './NumberBox';

export interface DurationBoxesProps {
  label: string;
  hint?: string;
  hasHours?: boolean;
  value: DurationInput;
  error: string | undefined;
  onChange: (value: DurationInput) => void;
}

const UNIT_SYMBOLS: Record<DurationUnit, string> = {
  hours: 'h',
  minutes: 'min',
  seconds: 's',
};

export function DurationBoxes({
  label,
  hint,
  hasHours = false,
  value,
  error,
  onChange,
}: DurationBoxesProps): ReactNode {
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
          value={value[unit]}
          onChangeText={text => onChange({ ...value, [unit]: text })}
        />
      ))}
    </FieldRow>
  );
}
