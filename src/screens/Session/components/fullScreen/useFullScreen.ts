import { useEffect, useEffectEvent } from 'react';
import { useBackKey } from '../../../../hooks/useBackKey';
import { useServices } from '../../../../hooks/useServices';

/** Holds the platform's full screen while mounted, and reports the platform's own way out. */
export function useFullScreen(onExit: () => void): void {
  const { appWindow } = useServices();
  const handleExit = useEffectEvent(onExit);
  useBackKey(onExit);
  useEffect(() => appWindow?.enterFullScreen(() => handleExit()), [appWindow]);
}
