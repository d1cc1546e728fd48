import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import type { TimerReadout } from '../../../hooks/useTimerReadout';
import { useStyles } from './TimelineCursor.styles';

/** Dims the elapsed part of the timeline and marks its edge. */
export function TimelineCursor({
  readout,
}: {
  readout: TimerReadout;
}): ReactNode {
  const styles = useStyles();
  const [{ width }, handleLayout] = useMeasuredSize({ width: 0, height: 0 });
  const { liveElapsedMs } = readout;
  const { totalMs } = readout.plan;
  const offset = useDerivedValue(() =>
    Math.round((width * liveElapsedMs.value) / totalMs),
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));
  return (
    <Animated.View
      onLayout={handleLayout}
      style={[styles.cursor, positionStyle]}
    >
      <View style={styles.elapsedPart} />
      <View style={styles.marker} />
    </Animated.View>
  );
}
