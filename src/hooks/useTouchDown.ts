import { useRef } from 'react';
import type { PressableProps } from 'react-native';
import { useRuntime } from './useRuntime';

/** A browser's click can follow the release by this long. */
const CLICK_DELAY_MS = 500;
/** Larger than any screen, so that sliding off and back on does not press again. */
const PRESS_RETENTION_OFFSET = 10_000;

/**
 * Pressable props that call `onActivate` once per press, at touch-down.
 * Screen readers send only `onPress`, which activates when no touch-down preceded it.
 */
export function useTouchDown(
  onActivate: (inputTimestampMs?: number) => void,
): Omit<PressableProps, 'style'> {
  const { timeSource } = useRuntime().services;
  const ignorePressUntilMs = useRef(-Infinity);

  return {
    delayPressIn: 0,
    pressRetentionOffset: PRESS_RETENTION_OFFSET,
    onPressIn(event) {
      ignorePressUntilMs.current = Infinity;
      // Touches carry `nativeEvent.timestamp`; key presses only `timeStamp`.
      onActivate(event.nativeEvent.timestamp ?? event.timeStamp);
    },
    onPressOut() {
      ignorePressUntilMs.current = Math.min(
        ignorePressUntilMs.current,
        timeSource.readMonotonicMs() + CLICK_DELAY_MS,
      );
    },
    onPress() {
      if (timeSource.readMonotonicMs() > ignorePressUntilMs.current) {
        onActivate();
      }
    },
  };
}
