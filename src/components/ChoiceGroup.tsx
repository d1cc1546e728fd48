import type { LucideIcon } from 'lucide-react-native';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './ChoiceGroup.styles';
import { PillButton } from './PillButton';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A quiet group does not compete with the screen's main button. */
  isQuiet?: boolean;
}

/** Radio buttons as pills. A check mark shows the choice where a high-contrast theme removes its colour. */
export function ChoiceGroup<Value>({
  label,
  options,
  value,
  onChange,
  isQuiet = false,
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const [chosenVariant, otherVariant] = isQuiet
    ? (['tinted', 'plain'] as const)
    : (['primary', 'outline'] as const);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isQuiet && styles.quietGroup]}
    >
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <PillButton
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            icon={isChosen ? CheckIcon : option.icon}
            variant={isChosen ? chosenVariant : otherVariant}
            size={isQuiet ? 'small' : 'medium'}
            onPress={() => onChange(option.value)}
            style={styles.choice}
          />
        );
      })}
    </View>
  );
}
