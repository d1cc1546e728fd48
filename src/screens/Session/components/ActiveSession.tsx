import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { preloadDeferredComponents } from '../../../components/deferComponent';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSettings } from '../../../hooks/useSettings';
import { useTimeInTitle } from '../../../hooks/useTimeInTitle';
import { useTimerReadout } from '../../../hooks/useTimerReadout';
import type { SessionSnapshot } from '../../../types/session';
import { FullScreenView } from './fullScreen/FullScreenView';
import { StandardView } from './StandardView';

/** Runs what both views need, and shows one of them. */
export function ActiveSession({
  snapshot,
}: {
  snapshot: SessionSnapshot;
}): ReactNode {
  const { wakeLock } = useRuntime().services;
  const [settings] = useSettings();
  const isFocused = useIsFocused();
  const readout = useTimerReadout(snapshot);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const shouldStayAwake = settings.keepAwake || isFullScreen;

  useTimeInTitle(snapshot);
  useEffect(() => {
    requestAnimationFrame(preloadDeferredComponents);
  }, []);
  useEffect(
    () => (shouldStayAwake ? wakeLock.acquire() : undefined),
    [shouldStayAwake, wakeLock],
  );

  return (
    <View inert={!isFocused} style={StyleSheet.absoluteFill}>
      {isFullScreen ? (
        <FullScreenView
          snapshot={snapshot}
          readout={readout}
          onExit={() => setIsFullScreen(false)}
        />
      ) : (
        <StandardView
          snapshot={snapshot}
          readout={readout}
          onFullScreen={() => setIsFullScreen(true)}
        />
      )}
    </View>
  );
}
