import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from './FadingView.styles';

export function FadingView({
  isVisible,
  style,
  children,
}: ViewProps & { isVisible: boolean }): ReactNode {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0),
  }));
  return (
    <Animated.View style={[style, fadeStyle, !isVisible && styles.untouchable]}>
      {children}
    </Animated.View>
  );
}
