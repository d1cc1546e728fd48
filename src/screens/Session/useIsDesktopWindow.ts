import { useWindowDimensions } from 'react-native';
import { useServices } from '../../hooks/useServices';

const MIN_DESKTOP_WIDTH = 1200;

/** Whether there is room for extra labels, and most likely a keyboard. */
export function useIsDesktopWindow(): boolean {
  const { appWindow } = useServices();
  return (
    useWindowDimensions().width >= MIN_DESKTOP_WIDTH && appWindow !== undefined
  );
}
