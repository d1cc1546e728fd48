import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { PAGE_MARGIN } from '../constants/theme';
import { useAppSelector } from '../hooks/useAppSelector';
import { useRuntime } from '../hooks/useRuntime';
import { isBoundaryCue } from '../timer/cues';
import { describeBoundary, describeControlFailure } from '../text/descriptions';
import { useStyles } from './ToastHost.styles';
import { Typography } from './Typography';

const BOUNDARY_TOAST_MS = 2500;
const NOTICE_TOAST_MS = 5000;
/** On a narrower screen the toast spans the header instead of cutting into its title. */
const MAX_FULL_BAR_WIDTH = 540;

/** Also announces `message` to a screen reader, once. */
export function showToast(
  message: string,
  durationMs: number = NOTICE_TOAST_MS,
): void {
  Toast.show({ type: 'message', text1: message, visibilityTime: durationMs });
  // Browsers ignore this call and announce the toast's `alert` role instead.
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ message }: { message: string | undefined }): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        width < MAX_FULL_BAR_WIDTH && { width: width - 2 * PAGE_MARGIN },
      ]}
    >
      <Typography variant="strong" style={styles.text}>
        {message}
      </Typography>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible }) =>
    isVisible && <ToastMessage message={text1} />,
};

/** Draws toasts over the title, clear of the time, and raises those that come from the session. */
export function ToastHost(): ReactNode {
  const { controller } = useRuntime();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const hasStorageFailed = useAppSelector(state => state.storage.hasFailed);

  useEffect(
    () =>
      controller.cues.subscribe(({ cue, setup }) => {
        if (isBoundaryCue(cue)) {
          showToast(describeBoundary(setup, cue.atMs), BOUNDARY_TOAST_MS);
        }
      }),
    [controller],
  );
  useEffect(
    () =>
      controller.controlFailures.subscribe(failure =>
        showToast(describeControlFailure(failure)),
      ),
    [controller],
  );
  useEffect(() => {
    if (hasStorageFailed) {
      showToast('Couldn’t save on this device');
    }
  }, [hasStorageFailed]);

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 8}
      swipeable={false}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 160 }}
    />
  );
}
