import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../../hooks/useServices';
import { RestartableTimer } from '../../../../primitives/restartableTimer';

const IDLE_TIMEOUT_MS = 4000;

/** Returns whether the user was active recently, and the view's `onTouchEnd`. */
export function useIdleFade(): [boolean, (() => void) | undefined] {
  const { appWindow, scheduler } = useServices();
  const [isActive, setIsActive] = useState(true);
  const [idleTimer] = useState(
    () =>
      new RestartableTimer(scheduler, async () => {
        // A phone's screen reader cannot reach transparent views. Browsers always report one as enabled.
        setIsActive(
          !appWindow && (await AccessibilityInfo.isScreenReaderEnabled()),
        );
      }),
  );
  const reportActivity = useCallback(() => {
    setIsActive(true);
    idleTimer.start(IDLE_TIMEOUT_MS);
  }, [idleTimer]);

  useEffect(() => {
    reportActivity();
    return () => idleTimer.stop();
  }, [idleTimer, reportActivity]);
  useEffect(
    () => appWindow?.onActivity(reportActivity),
    [appWindow, reportActivity],
  );

  // A browser's click follows the touch, and would land on a control that the touch had revealed.
  return [isActive, appWindow ? undefined : reportActivity];
}
