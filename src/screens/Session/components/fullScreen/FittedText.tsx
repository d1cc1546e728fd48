import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type TextProps } from 'react-native';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize';
import {
  DisplayText,
  LINE_HEIGHT_EM,
  MIN_DISPLAY_FONT_SIZE,
} from '../DisplayText';
import { useStyles } from './FittedText.styles';

interface FittedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** The text shrinks until it fits this height. */
  height: number;
  maxSize?: number;
  color: string;
}

/** Slightly above the mean advance of Inter ExtraBold. */
const LETTER_WIDTH_EM = 0.64;
const SHRINK_FACTOR = 0.9;

/** A size that usually fits and breaks no word. The real layout has the last say. */
function estimateSize(text: string, width: number, height: number): number {
  const longestWordLength = Math.max(
    ...text.split(/\s/).map(word => word.length),
  );
  const sizes = [1, 2, 3].map(lineCount =>
    Math.min(
      height / (lineCount * LINE_HEIGHT_EM),
      width /
        (LETTER_WIDTH_EM *
          Math.max(text.length / lineCount, Math.min(longestWordLength, 20))),
    ),
  );
  return Math.floor(Math.max(...sizes));
}

/** Text in a box of constant height, so that nothing around it moves. It shrinks to fit and is never cut. */
export function FittedText({
  text,
  height,
  maxSize = Infinity,
  ...textProps
}: FittedTextProps): ReactNode {
  const styles = useStyles();
  const [{ width }, handleLayout] = useMeasuredSize({
    width: useWindowDimensions().width * 0.8,
    height,
  });
  const fitKey = `${width}/${height}/${text}`;
  const [fit, setFit] = useState({ fitKey, shrinkCount: 0 });
  const shrinkCount = fit.fitKey === fitKey ? fit.shrinkCount : 0;
  const size =
    Math.min(maxSize, estimateSize(text, width, height)) *
    SHRINK_FACTOR ** shrinkCount;

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.box,
        size > MIN_DISPLAY_FONT_SIZE ? { height } : { minHeight: height },
      ]}
    >
      <View
        key={`${fitKey}/${shrinkCount}`}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > height + 1 && size > MIN_DISPLAY_FONT_SIZE) {
            setFit({ fitKey, shrinkCount: shrinkCount + 1 });
          }
        }}
      >
        <DisplayText {...textProps} size={size}>
          {text}
        </DisplayText>
      </View>
    </View>
  );
}
