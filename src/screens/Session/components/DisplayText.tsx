import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { FONTS } from '../../../constants/theme';

interface DisplayTextProps extends TextProps {
  size: number;
  color: string;
}

export const MIN_DISPLAY_FONT_SIZE = 12;

/** Heavy text sized by the space around it rather than by the user's font scale. It keeps its height when empty. */
export function DisplayText({
  size,
  color,
  style,
  ...textProps
}: DisplayTextProps): ReactNode {
  const fontSize = Math.max(MIN_DISPLAY_FONT_SIZE, Math.round(size));
  const lineHeight = Math.round(fontSize * 1.2);
  return (
    <Text
      allowFontScaling={false}
      {...textProps}
      style={[
        {
          color,
          fontSize,
          lineHeight,
          minHeight: lineHeight,
          fontFamily: FONTS.extraBold,
        },
        style,
      ]}
    />
  );
}
