import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../../components/dialogs/ConfirmDialog';
import {
  PillButton,
  type PillButtonProps,
} from '../../../../components/PillButton';
import { CONTROL_LABELS } from '../../../../constants/labels';
import { useDialogs } from '../../../../hooks/useDialogs';
import { useSessionCommands } from '../../../../hooks/useSession';
import { isControlEnabled } from '../../../../session/controls/controlAccess';
import { getResetWarning } from '../../../../text/lossWarnings';
import type { SessionViewProps } from '../../sessionViewProps';

export function ResetButton({
  snapshot,
  readout,
  ...buttonProps
}: SessionViewProps & Partial<PillButtonProps>): ReactNode {
  const { sendControl } = useSessionCommands();
  const { openDialog } = useDialogs();
  const label = CONTROL_LABELS.reset;

  function handlePress(): void {
    const warning = getResetWarning(readout);
    // The question is about this run, even if another has begun by the time it is answered.
    const resetRun = (): void =>
      sendControl({ type: 'reset', runId: snapshot.state.run.id });
    if (warning) {
      openDialog(
        <ConfirmDialog
          title="Reset the timer?"
          message={warning}
          choices={[{ label, onChoose: resetRun }]}
        />,
      );
    } else {
      resetRun();
    }
  }

  return (
    <PillButton
      label={label}
      icon={RotateCcwIcon}
      variant="outline"
      disabled={!isControlEnabled('reset', snapshot.access, readout)}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
