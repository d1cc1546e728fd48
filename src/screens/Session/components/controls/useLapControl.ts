import type { TouchableProps } from '../../../../components/Touchable';
import { CONTROL_LABELS } from '../../../../constants/labels';
import { useSessionCommands } from '../../../../hooks/useSession';
import { isControlEnabled } from '../../../../session/controls/controlAccess';
import type { SessionViewProps } from '../../sessionViewProps';
import { useTimedControl } from './useTimedControl';

/** Props for a Lap pad. It is never guarded, since two finishers can be any time apart. */
export function useLapControl({
  snapshot,
  readout,
}: SessionViewProps): TouchableProps {
  const { sendControl } = useSessionCommands();
  const isEnabled = isControlEnabled('lap', snapshot.access, readout);
  return {
    ...useTimedControl('l', isEnabled, inputTimestampMs =>
      sendControl({ type: 'lap' }, inputTimestampMs),
    ),
    'aria-label': CONTROL_LABELS.lap,
    disabled: !isEnabled,
    isGuarded: false,
  };
}
