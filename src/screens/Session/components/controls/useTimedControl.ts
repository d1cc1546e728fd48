import { useIsFocused } from '@react-navigation/native';
import type { TouchableProps } from '../../../../components/Touchable';
import { useShortcut } from '../../../../hooks/useShortcut';
import { useTouchDown } from '../../../../hooks/useTouchDown';

/** Button props for a control that is timed from its touch-down or from `shortcutKey`. */
export function useTimedControl(
  shortcutKey: string,
  isEnabled: boolean,
  onActivate: (inputTimestampMs?: number) => void,
): TouchableProps {
  const isFocused = useIsFocused();
  // The key stays bound while the control is disabled, or Space would press whichever button has the focus.
  useShortcut(
    shortcutKey,
    isFocused,
    inputTimestampMs => isEnabled && onActivate(inputTimestampMs),
  );
  return useTouchDown(isFocused && isEnabled, onActivate);
}
