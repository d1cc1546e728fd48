import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { RecoveryRecord } from '../types/records';
import { useRuntime } from './useRuntime';

/** The sessions that this device can resume, newest first, and a function that discards one. */
export function useRecoveryRecords(): [RecoveryRecord[], (id: string) => void] {
  const { records, controller, store } = useRuntime();
  const [recoveryRecords, setRecoveryRecords] = useState<RecoveryRecord[]>([]);

  const reloadRecords = useCallback(async () => {
    const loadedRecords = await records.recoveries.loadAllRecords();
    setRecoveryRecords(
      loadedRecords.sort(
        (first, second) => second.savedAtWallMs - first.savedAtWallMs,
      ),
    );
  }, [records]);

  useFocusEffect(
    useCallback(() => {
      void reloadRecords();
      return records.recoveries.onExternalChange(reloadRecords);
    }, [records, reloadRecords]),
  );

  function discardRecord(id: string): void {
    // After a screen crash the session is still running, and it would save the record again.
    if (store.getState().session.snapshot?.id === id) {
      controller.closeSession();
    }
    void records.recoveries.removeRecord(id).then(reloadRecords);
  }

  return [recoveryRecords, discardRecord];
}
