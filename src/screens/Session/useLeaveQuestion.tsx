import {
  ConfirmDialog,
  type Choice,
} from '../../components/dialogs/ConfirmDialog';
import { useDialogs } from '../../hooks/useDialogs';
import { useOpenHome } from '../../hooks/useOpenHome';
import { useSessionCommands, useSnapshotReader } from '../../hooks/useSession';
import { getLeaveWarning, isSharedHost } from '../../text/lossWarnings';

/** The result leaves the session and goes Home, after a question if that costs anything. */
export function useLeaveQuestion(): () => void {
  const { leaveSession, endSession } = useSessionCommands();
  const { openDialog } = useDialogs();
  const readSnapshot = useSnapshotReader();
  const openHome = useOpenHome();

  function createChoice(label: string, closeSession: () => void): Choice {
    return {
      label,
      onChoose() {
        openHome();
        closeSession();
      },
    };
  }

  return () => {
    const snapshot = readSnapshot();
    const warning = snapshot && getLeaveWarning(snapshot);
    const leaveChoice = createChoice('Leave', leaveSession);
    if (!warning) {
      leaveChoice.onChoose();
      return;
    }
    const choices: Choice[] = isSharedHost(snapshot)
      ? [
          { ...leaveChoice, variant: 'tinted' },
          createChoice('End for everyone', endSession),
        ]
      : [leaveChoice];
    openDialog(
      <ConfirmDialog
        title="Leave this session?"
        message={warning}
        choices={choices}
      />,
    );
  };
}
