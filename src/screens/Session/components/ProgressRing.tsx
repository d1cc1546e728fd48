import type { ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { TimerReadout } from '../../../hooks/useTimerReadout';
import { getRemainingFraction } from '../../../timer/readout';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** In a view box of 100 by 100. */
const CIRCLE = { cx: 50, cy: 50, r: 47.5, strokeWidth: 4.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** Empties over the phase. With reduced motion it moves once a second. */
export function ProgressRing({
  readout,
  size,
  color,
}: {
  readout: TimerReadout;
  size: number;
  color: string;
}): ReactNode {
  const { plan, liveElapsedMs, phase } = readout;
  const stepMs = useReducedMotion() ? 1000 : 1;
  const animatedProps = useAnimatedProps(() => {
    const remainingFraction = getRemainingFraction(
      plan,
      Math.floor(liveElapsedMs.value / stepMs) * stepMs,
    );
    // Rounding skips the repaint on frames in which a long phase moves less than a pixel.
    return {
      strokeDashoffset:
        Math.round(CIRCUMFERENCE * (1 - remainingFraction) * 50) / 50,
    };
  });

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle {...CIRCLE} stroke={color} strokeOpacity={0.22} />
      {phase && (
        <AnimatedCircle
          {...CIRCLE}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          transform="rotate(-90 50 50)"
          animatedProps={animatedProps}
        />
      )}
    </Svg>
  );
}
