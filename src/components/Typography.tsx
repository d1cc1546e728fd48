import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { useStyles } from './Typography.styles';

export interface TypographyProps extends TextProps {
  variant?:
    'title' | 'heading' | 'strong' | 'body' | 'label' | 'caption' | 'overline';
  tone?:
    | 'foreground'
    | 'mutedForeground'
    | 'accentForeground'
    | 'successForeground'
    | 'warningForeground'
    | 'dangerForeground'
    | 'onAccent';
}

export function Typography({
  variant = 'body',
  tone = 'foreground',
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[styles[variant], { color: palette[tone] }, style]}
    />
  );
}
