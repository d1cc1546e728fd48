import type { ReactNode } from 'react';
import { TextInput, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import type { TimerReadout } from '../../../hooks/useTimerReadout';
import { useStyles } from './LiveText.styles';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);
const LINE_HEIGHT_EM = 1.22;

export interface LiveTextProps {
  readout: TimerReadout;
  /** A worklet. */
  formatText: (elapsedMs: number) => string;
  label: string;
  fontSize: number;
  color: string;
  textAlign?: TextStyle['textAlign'];
  testID?: string;
}

/** Text that follows the timer without re-rendering. Reanimated can set only an input's text. */
export function LiveText({
  readout,
  formatText,
  label,
  fontSize,
  color,
  textAlign = 'center',
  testID,
}: LiveTextProps): ReactNode {
  const styles = useStyles();
  const { liveElapsedMs } = readout;
  const text = useDerivedValue(() => formatText(liveElapsedMs.value));
  const animatedProps = useAnimatedProps(() => ({
    text: text.value,
    defaultValue: text.value,
  }));
  return (
    <AnimatedTextInput
      readOnly
      tabIndex={-1}
      allowFontScaling={false}
      aria-label={label}
      testID={testID}
      animatedProps={animatedProps}
      style={[
        styles.text,
        { fontSize, color, textAlign, height: fontSize * LINE_HEIGHT_EM },
      ]}
    />
  );
}
