import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useRuntime } from '../../../../hooks/useRuntime';

/** Holds the platform's full screen while mounted, and reports the platform's own way out. */
export function useFullScreen(onExit: () => void): void {
  const { appWindow } = useRuntime().services;
  const handleExit = useEffectEvent(onExit);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return appWindow?.enterFullScreen(() => handleExit());
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleExit();
        return true;
      },
    );
    return () => subscription.remove();
  }, [appWindow]);
}
