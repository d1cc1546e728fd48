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
  variant?: 'primary' | 'tinted' | 'outline' | 'danger';
  isLarge?: boolean;
}

const TONES = {
  primary: 'onAccent',
  tinted: 'accentForeground',
  outline: 'foreground',
  danger: 'onAccent',
} as const;

export function PillButton({
  label,
  icon: Icon,
  variant = 'primary',
  isLarge = false,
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
      style={[styles.pill, styles[variant], isLarge && styles.large, style]}
    >
      {Icon && (
        <MemoizedIcon
          icon={Icon}
          size={isLarge ? 20 : 18}
          color={palette[tone]}
          strokeWidth={2.25}
        />
      )}
      <Typography
        variant={isLarge ? 'heading' : 'strong'}
        tone={tone}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}
