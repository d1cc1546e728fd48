import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from './useRuntime';

/** Binds a keyboard key where there is a window. `key` is a lower-case `KeyboardEvent.key`. */
export function useShortcut(
  key: string,
  isEnabled: boolean,
  onPress: (inputTimestampMs: number) => void,
): void {
  const { appWindow } = useRuntime().services;
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () =>
      isEnabled
        ? appWindow?.onShortcut(key, inputTimestampMs =>
            handlePress(inputTimestampMs),
          )
        : undefined,
    [appWindow, isEnabled, key],
  );
}
