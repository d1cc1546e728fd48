import { useDialogs } from '../../hooks/useDialogs';
import { useSnapshotReader } from '../../hooks/useSession';
import { getSwitchWarning } from '../../text/lossWarnings';
import { ConfirmDialog } from './ConfirmDialog';

/** The result runs `openOtherSession`, after a question if that would interrupt the open session. */
export function useSessionSwitch(): (
  actionLabel: string,
  openOtherSession: () => void,
) => void {
  const { openDialog } = useDialogs();
  const readSnapshot = useSnapshotReader();
  return (actionLabel, openOtherSession) => {
    const snapshot = readSnapshot();
    const warning = snapshot && getSwitchWarning(snapshot);
    if (!warning) {
      openOtherSession();
      return;
    }
    const question = (
      <ConfirmDialog
        title="Leave your open timer?"
        message={warning}
        choices={[
          {
            label: actionLabel,
            variant: 'primary',
            onChoose: openOtherSession,
          },
        ]}
      />
    );
    // A link asks while its screen is still arriving, and an arrival closes any dialog.
    queueMicrotask(() => openDialog(question));
  };
}
