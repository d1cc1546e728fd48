import { useEffect, useRef, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useServices } from '../../hooks/useServices';
import { useSessionNotices } from '../../hooks/useSession';
import { useStorageHealth } from '../../hooks/useStorageHealth';
import { describeNotice } from '../../text/notices';
import { showToast } from './showToast';
import { ToastMessage } from './ToastMessage';

const CUE_TOAST_MS = 2500;
const MIN_ANNOUNCEMENT_MS = 900;

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible }) =>
    isVisible && <ToastMessage message={text1} />,
};

/** Draws toasts over screens that have no `ToastSlot`, and raises those that come from the session. */
export function ToastHost(): ReactNode {
  const { timeSource } = useServices();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { hasUnsavedRecords } = useStorageHealth();
  const lastAnnouncementMs = useRef(-Infinity);

  useSessionNotices((notices, snapshot) => {
    const message = [
      ...new Set(notices.map(notice => describeNotice(notice, snapshot))),
    ]
      .filter(Boolean)
      .join('. ');
    const nowMs = timeSource.readMonotonicMs();
    if (notices.every(({ type }) => type === 'cue')) {
      // The cue that a skip begins must not replace the news of who skipped.
      if (nowMs - lastAnnouncementMs.current >= MIN_ANNOUNCEMENT_MS) {
        showToast(message, CUE_TOAST_MS);
      }
    } else if (message) {
      lastAnnouncementMs.current = nowMs;
      showToast(message);
    }
  });
  useEffect(() => {
    if (hasUnsavedRecords) {
      showToast('Couldn’t save on this device');
    }
  }, [hasUnsavedRecords]);

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + 4}
      swipeable={false}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 160 }}
    />
  );
}
