import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { useStyles } from './Typography.styles';

export interface TypographyProps extends TextProps {
  variant?:
    'title' | 'heading' | 'strong' | 'body' | 'label' | 'caption' | 'overline';
  tone?:
    | 'ink'
    | 'mutedInk'
    | 'accentInk'
    | 'successInk'
    | 'warningInk'
    | 'dangerInk'
    | 'onAccent';
}

export function Typography({
  variant = 'body',
  tone = 'ink',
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
