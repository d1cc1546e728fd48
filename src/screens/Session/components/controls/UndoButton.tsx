import Undo2Icon from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { PillButton } from '../../../../components/PillButton';
import { TapGuard } from '../../../../components/TapGuard';
import { CONTROL_LABELS } from '../../../../constants/labels';
import { useSessionCommands } from '../../../../hooks/useSession';
import {
  hasControlRights,
  isControlEnabled,
} from '../../../../session/controls/controlAccess';
import { getUndoableControl } from '../../../../session/controls/timerControls';
import type { SessionViewProps } from '../../sessionViewProps';

/** Shown only while there is something that this device may take back. */
export function UndoButton({ snapshot, readout }: SessionViewProps): ReactNode {
  const { sendControl } = useSessionCommands();
  const control = getUndoableControl(snapshot.state);
  return (
    control &&
    hasControlRights(snapshot.access) && (
      <TapGuard key={control.eventId}>
        <PillButton
          label={CONTROL_LABELS.undo}
          icon={Undo2Icon}
          accessibilityHint={`Takes back the ${control.type}`}
          variant="tinted"
          size="small"
          disabled={!isControlEnabled('undo', snapshot.access, readout)}
          onPress={() =>
            sendControl({ type: 'undo', undoneEventId: control.eventId })
          }
        />
      </TapGuard>
    )
  );
}
