import { useWindowDimensions } from 'react-native';

/** The largest size, up to the user's font scale, at which three times fit on one line. */
export function useLapFontSize(): number {
  const { width, height, fontScale } = useWindowDimensions();
  const panelWidth = width > height ? width / 2 : width;
  return Math.min(15 * fontScale, Math.max(13, Math.floor(panelWidth / 24)));
}
