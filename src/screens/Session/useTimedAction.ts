import { useIsFocused } from '@react-navigation/native';
import type { TouchableProps } from '../../components/Touchable';
import { ACTION_LABELS } from '../../constants/labels';
import { useRuntime } from '../../hooks/useRuntime';
import { useShortcut } from '../../hooks/useShortcut';
import { useTouchDown } from '../../hooks/useTouchDown';
import type { TimerAction } from '../../types/session';

/** Button props for an action that is timed from its touch-down or from `shortcutKey`. */
export function useTimedAction(
  action: TimerAction,
  shortcutKey: string,
  isEnabled: boolean,
): TouchableProps & { label: string } {
  const { controller } = useRuntime();
  const isFocused = useIsFocused();
  const sendAction = (inputTimestampMs?: number): void =>
    controller.sendControl(action, inputTimestampMs);
  useShortcut(shortcutKey, isEnabled && isFocused, sendAction);
  return {
    ...useTouchDown(sendAction),
    label: ACTION_LABELS[action],
    disabled: !isEnabled,
  };
}
