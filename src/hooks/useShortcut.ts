import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Binds a keyboard key where there is a window. `key` is a lower-case `KeyboardEvent.key`. */
export function useShortcut(
  key: string,
  isEnabled: boolean,
  onPress: (inputTimestampMs: number) => void,
): void {
  const { appWindow } = useServices();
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
