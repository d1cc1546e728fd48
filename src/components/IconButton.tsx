import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { usePalette } from '../hooks/usePalette';
import { MemoizedIcon } from './MemoizedIcon';
import { useStyles } from './IconButton.styles';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: LucideIcon;
  variant?: 'outline' | 'tinted' | 'plain';
}

export function IconButton({
  label,
  icon: Icon,
  variant = 'outline',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const colors = {
    outline: palette.foreground,
    tinted: palette.accentForeground,
    plain: palette.mutedForeground,
  };
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <MemoizedIcon icon={Icon} size={20} color={colors[variant]} />
    </Touchable>
  );
}
