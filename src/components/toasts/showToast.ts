import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DEFAULT_DURATION_MS = 5000;

export interface ToastContent {
  message: string;
  durationMs: number;
}

/** The mounted `ToastSlot`s. While there is one, it shows the toasts. */
export const toastSlots = new Set<(toast: ToastContent) => void>();

/** Also announces `message` to a screen reader, once. */
export function showToast(
  message: string,
  durationMs: number = DEFAULT_DURATION_MS,
): void {
  if (toastSlots.size > 0) {
    toastSlots.forEach(showInSlot => showInSlot({ message, durationMs }));
  } else {
    Toast.show({ text1: message, visibilityTime: durationMs });
  }
  // Browsers ignore this call and announce the toast's `alert` role instead.
  AccessibilityInfo.announceForAccessibility(message);
}
