import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import {
  PillButton,
  type PillButtonProps,
} from '../../../../components/PillButton';
import { CONTROL_LABELS } from '../../../../constants/labels';
import { useServices } from '../../../../hooks/useServices';
import { useSessionCommands } from '../../../../hooks/useSession';
import {
  DOUBLE_TAP_GUARD_MS,
  useTapGuard,
} from '../../../../hooks/useTapGuard';
import { isControlEnabled } from '../../../../session/controls/controlAccess';
import type { SessionViewProps } from '../../sessionViewProps';
import { useTimedControl } from './useTimedControl';

/** Long enough for someone who was already reaching for the button to notice that it changed. */
const FOREIGN_CHANGE_GUARD_MS = 1000;

/** Start or Pause. It never changes under a finger. */
export function MainButton({
  snapshot,
  readout,
  ...buttonProps
}: SessionViewProps & Partial<PillButtonProps>): ReactNode {
  const { timeSource } = useServices();
  const { sendControl } = useSessionCommands();
  const { access, state, participantId } = snapshot;
  const type = readout.status === 'running' ? 'pause' : 'start';
  const [ownTapMs, setOwnTapMs] = useState(-Infinity);
  const isOwnResetOrUndo =
    state.lastControl?.author.id === participantId &&
    (readout.status === 'idle' ||
      (state.lastControl.type === 'undo' && readout.status !== 'finished'));
  const isOwnChange =
    isOwnResetOrUndo ||
    timeSource.readMonotonicMs() - ownTapMs < DOUBLE_TAP_GUARD_MS;
  const isGuarded = useTapGuard(
    `${type}/${state.run.id}`,
    isOwnChange ? DOUBLE_TAP_GUARD_MS : FOREIGN_CHANGE_GUARD_MS,
  );
  const isEnabled = isControlEnabled(type, access, readout);
  const timedProps = useTimedControl(
    ' ',
    isEnabled && !isGuarded,
    inputTimestampMs => {
      setOwnTapMs(timeSource.readMonotonicMs());
      sendControl({ type }, inputTimestampMs);
    },
  );

  return (
    <PillButton
      label={CONTROL_LABELS[type]}
      icon={type === 'pause' ? PauseIcon : PlayIcon}
      disabled={!isEnabled}
      isGuarded={isGuarded}
      {...timedProps}
      {...buttonProps}
    />
  );
}
