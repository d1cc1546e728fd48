import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { usePalette } from '../hooks/usePalette';
import { MemoizedIcon } from './MemoizedIcon';
import { useStyles } from './PillButton.styles';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

export interface PillButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: 'primary' | 'tinted' | 'outline' | 'plain' | 'danger';
  size?: keyof typeof SIZES;
  /** Shown in place of `label`, which remains its accessible name. */
  text?: string;
}

const TONES = {
  primary: 'onAccent',
  tinted: 'accentForeground',
  outline: 'foreground',
  plain: 'mutedForeground',
  danger: 'onAccent',
} as const;

const SIZES = {
  small: { iconSize: 16, textVariant: 'label' },
  medium: { iconSize: 18, textVariant: 'strong' },
  large: { iconSize: 20, textVariant: 'heading' },
} as const;

export function PillButton({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'medium',
  text = label,
  style,
  ...touchableProps
}: PillButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.pill, styles[variant], styles[size], style]}
    >
      {Icon && (
        <MemoizedIcon
          icon={Icon}
          size={SIZES[size].iconSize}
          color={palette[tone]}
          strokeWidth={2.25}
        />
      )}
      <Typography
        variant={SIZES[size].textVariant}
        tone={tone}
        style={styles.label}
      >
        {text}
      </Typography>
    </Touchable>
  );
}
