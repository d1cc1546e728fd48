import { RecordsContext, useRequiredContext } from '../context/appContexts';
import type { StorageHealth } from '../services/storage/recordStores';
import { useAppSelector } from './useAppStore';

export function useStorageHealth(): StorageHealth & {
  removeUnreadableRecords(): void;
} {
  const records = useRequiredContext(RecordsContext);
  return {
    ...useAppSelector(state => state.storage),
    removeUnreadableRecords: () =>
      Object.values(records).forEach(recordStore =>
        recordStore.removeUnreadableRecords(),
      ),
  };
}
