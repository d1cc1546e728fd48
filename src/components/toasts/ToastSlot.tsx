import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import Toast from 'react-native-toast-message';
import { useServices } from '../../hooks/useServices';
import { toastSlots, type ToastContent } from './showToast';
import { ToastMessage } from './ToastMessage';

/** The height of a one-line toast. */
export const TOAST_HEIGHT = 30;

/** Shows toasts in the layout, where they cover nothing, while its screen is focused. */
export function ToastSlot(): ReactNode {
  const { scheduler } = useServices();
  const [toast, setToast] = useState<ToastContent | null>(null);
  useFocusEffect(
    useCallback(() => {
      Toast.hide();
      toastSlots.add(setToast);
      return () => toastSlots.delete(setToast);
    }, []),
  );
  useEffect(
    () =>
      toast
        ? scheduler.setTimer(() => setToast(null), toast.durationMs)
        : undefined,
    [scheduler, toast],
  );
  return toast && <ToastMessage key={toast.message} message={toast.message} />;
}
