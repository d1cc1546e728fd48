import { useEffect, useState, type ReactNode } from 'react';
import { MAX_LAP_COUNT } from '../../../../protocol/limits';
import {
  deferComponent,
  usePreloading,
} from '../../../components/deferComponent';
import { TapGuard } from '../../../components/TapGuard';
import { showToast } from '../../../components/toasts/showToast';
import { TouchSurface } from '../../../components/TouchSurface';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { useTimerReadout } from '../../../hooks/useTimerReadout';
import type { SessionSnapshot } from '../../../session/snapshot';
import { SessionNotices } from './SessionNotices';
import { StandardView } from './StandardView';

const DeferredFullScreenView = deferComponent(
  async () => (await import('./fullScreen/FullScreenView')).FullScreenView,
);

/** Runs what both views need, and shows one of them. */
export function ActiveSession({
  snapshot,
}: {
  snapshot: SessionSnapshot;
}): ReactNode {
  const { wakeLock, speech } = useServices();
  const [settings] = useSettings();
  const readout = useTimerReadout(snapshot);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [needsWakeTap, setNeedsWakeTap] = useState(false);
  const shouldStayAwake =
    (settings.keepAwake || isFullScreen) && snapshot.access !== 'inactive';
  const isAtLapLimit = snapshot.state.run.laps.length >= MAX_LAP_COUNT;

  usePreloading();
  useEffect(
    () => (shouldStayAwake ? wakeLock.acquire(setNeedsWakeTap) : undefined),
    [shouldStayAwake, wakeLock],
  );
  useEffect(
    () => (settings.spokenCues ? speech?.prepareVoice() : undefined),
    [settings.spokenCues, speech],
  );
  useEffect(() => {
    if (isAtLapLimit) {
      showToast(`Lap limit reached: ${MAX_LAP_COUNT} laps`);
    }
  }, [isAtLapLimit]);

  const viewProps = {
    snapshot,
    readout,
    notices: (
      <SessionNotices
        snapshot={snapshot}
        needsWakeTap={shouldStayAwake && needsWakeTap}
      />
    ),
  };
  return (
    <TouchSurface>
      <TapGuard key={String(isFullScreen)}>
        {isFullScreen ? (
          <DeferredFullScreenView
            {...viewProps}
            onExit={() => setIsFullScreen(false)}
          />
        ) : (
          <StandardView
            {...viewProps}
            onFullScreen={() => setIsFullScreen(true)}
          />
        )}
      </TapGuard>
    </TouchSurface>
  );
}
