import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import {
  TouchTargetsContext,
  type TouchTarget,
} from '../context/touchContexts';
import { useServices } from '../hooks/useServices';
import { getInputTimestampMs, isMultiTouch } from '../hooks/useTouchDown';

/**
 * Passes a second finger to the `useTouchDown` button beneath it. Android sends every finger
 * to the first one's view, and everywhere a resting thumb can hold the only responder.
 */
export function TouchSurface({ children }: PropsWithChildren): ReactNode {
  const { convertInputTimestamp } = useServices();
  const [targets] = useState(() => new Set<TouchTarget>());
  const lastTimestampMs = useRef<number | null>(null);

  function handleTouchStart(event: GestureResponderEvent): void {
    const inputTimestampMs = getInputTimestampMs(event);
    // Any touch helps to measure the clock that stamps touches.
    convertInputTimestamp(inputTimestampMs);
    // Fingers that land together are reported once for each, with the same `changedTouches`.
    if (!isMultiTouch(event) || inputTimestampMs === lastTimestampMs.current) {
      return;
    }
    lastTimestampMs.current = inputTimestampMs;
    const touches = Array.from(event.nativeEvent.changedTouches);
    for (const { viewRef, handleTouch } of targets) {
      viewRef.current?.measure((_x, _y, width, height, left, top) => {
        const isHit = touches.some(
          ({ pageX, pageY }) =>
            pageX >= left &&
            pageX <= left + width &&
            pageY >= top &&
            pageY <= top + height,
        );
        if (isHit) {
          handleTouch(inputTimestampMs);
        }
      });
    }
  }

  return (
    <TouchTargetsContext value={targets}>
      <View onTouchStart={handleTouchStart} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </TouchTargetsContext>
  );
}
