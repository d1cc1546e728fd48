import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { StorageWarning } from '../../../components/StorageWarning';
import { useDialogs } from '../../../hooks/useDialogs';
import { useStorageHealth } from '../../../hooks/useStorageHealth';
import { formatCount } from '../../../text/phrases';

export function StorageNotice(): ReactNode {
  const { unreadableCount, removeUnreadableRecords } = useStorageHealth();
  const { openDialog } = useDialogs();

  function askToDelete(): void {
    openDialog(
      <ConfirmDialog
        title="Delete what can’t be read?"
        message="Everything else stays. This can’t be undone."
        choices={[{ label: 'Delete', onChoose: removeUnreadableRecords }]}
      />,
    );
  }

  return unreadableCount > 0 ? (
    <Banner
      tint="warning"
      icon={TriangleAlertIcon}
      title={`${formatCount(unreadableCount, 'saved item')} can’t be read`}
      message="Nothing was changed. A newer version of Sametick may open it."
      action={{ label: 'Delete', onPress: askToDelete }}
    />
  ) : (
    <StorageWarning />
  );
}
