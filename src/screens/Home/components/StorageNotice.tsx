import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useRuntime } from '../../../hooks/useRuntime';
import { restoreStoredState } from '../../../redux/persistence';
import { storageActions } from '../../../redux/slices/storageSlice';
import { formatCount } from '../../../text/descriptions';

export function StorageNotice(): ReactNode {
  const { services, records, store } = useRuntime();
  const { unreadableKeys, hasFailed } = useAppSelector(state => state.storage);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteUnreadableRecords(): Promise<void> {
    // A record that could not be deleted is reported again by the restore.
    await Promise.allSettled(
      unreadableKeys.map(key => services.storage.removeItem(key)),
    );
    store.dispatch(storageActions.clearProblems());
    await restoreStoredState(store, records, services.identity);
  }

  if (unreadableKeys.length > 0) {
    return (
      <>
        <Banner
          tint="warning"
          icon={TriangleAlertIcon}
          title={`${formatCount(unreadableKeys.length, 'saved item')} can’t be read`}
          message="Nothing was changed. A newer version of Sametick may open it."
          action={{ label: 'Delete', onPress: () => setIsConfirming(true) }}
        />
        {isConfirming && (
          <ConfirmDialog
            title="Delete what can’t be read?"
            message="Everything else stays. This can’t be undone."
            actionLabel="Delete"
            onConfirm={deleteUnreadableRecords}
            onClose={() => setIsConfirming(false)}
          />
        )}
      </>
    );
  }
  return (
    hasFailed && (
      <Banner
        tint="warning"
        icon={TriangleAlertIcon}
        title="Changes aren’t being saved"
        message="This device’s storage is full or blocked. Timers still work until you close the app."
      />
    )
  );
}
