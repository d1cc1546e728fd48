import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { FONTS } from '../../../constants/theme';

interface DisplayTextProps extends TextProps {
  size: number;
  color: string;
}

export const MIN_DISPLAY_FONT_SIZE = 12;
export const LINE_HEIGHT_EM = 1.2;

/** Heavy text sized by the space around it rather than by the user's font scale. It keeps its height when empty. */
export function DisplayText({
  size,
  color,
  style,
  ...textProps
}: DisplayTextProps): ReactNode {
  const fontSize = Math.max(MIN_DISPLAY_FONT_SIZE, Math.round(size));
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);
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
