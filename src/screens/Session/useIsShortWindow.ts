import { useWindowDimensions } from 'react-native';

const MIN_ROOMY_HEIGHT = 700;

/** Whether the screen must save height to keep the time, some laps and the controls in view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_ROOMY_HEIGHT;
}
