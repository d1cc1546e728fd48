import { useEffect, useEffectEvent, useRef, type Ref } from 'react';
import {
  View,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import { useRequiredContext } from '../context/appContexts';
import {
  TouchTargetsContext,
  type TouchTarget,
} from '../context/touchContexts';
import { useServices } from './useServices';

/** A browser's click can follow the release by this long. */
const CLICK_DELAY_MS = 500;
/** Larger than any screen, so that sliding off and back on does not press again. */
const PRESS_RETENTION_OFFSET = 10_000;

/** Touches carry `nativeEvent.timestamp`; a browser's own events only `timeStamp`. */
export function getInputTimestampMs(event: GestureResponderEvent): number {
  return event.nativeEvent.timestamp ?? event.timeStamp;
}

export function isMultiTouch({ nativeEvent }: GestureResponderEvent): boolean {
  return nativeEvent.touches?.length > 1;
}

/**
 * Pressable props that call `onActivate` once per press, at touch-down. The enclosing
 * `TouchSurface` reports further fingers. Screen readers send only `onPress`, which
 * activates when no touch-down preceded it.
 */
export function useTouchDown(
  isEnabled: boolean,
  onActivate: (inputTimestampMs?: number) => void,
): Omit<PressableProps, 'style'> & { ref: Ref<View> } {
  const { timeSource } = useServices();
  const targets = useRequiredContext(TouchTargetsContext);
  const viewRef = useRef<View>(null);
  const ignorePressUntilMs = useRef(-Infinity);

  const handleFurtherTouch = useEffectEvent(onActivate);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const target: TouchTarget = {
      viewRef,
      handleTouch: inputTimestampMs => handleFurtherTouch(inputTimestampMs),
    };
    targets.add(target);
    return () => {
      targets.delete(target);
    };
  }, [isEnabled, targets]);

  return {
    ref: viewRef,
    delayPressIn: 0,
    pressRetentionOffset: PRESS_RETENTION_OFFSET,
    onPressIn(event) {
      ignorePressUntilMs.current = Infinity;
      if (!isMultiTouch(event)) {
        onActivate(getInputTimestampMs(event));
      }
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
