import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRuntime } from '../../../../hooks/useRuntime';
import { RestartableTimer } from '../../../../utils/restartableTimer';

const IDLE_TIMEOUT_MS = 4000;

/** Returns whether the user was active recently, and a function that reports activity. */
export function useIdleFade(): [boolean, () => void] {
  const { appWindow, scheduler } = useRuntime().services;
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

  return [isActive, reportActivity];
}
