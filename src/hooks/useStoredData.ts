import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { RecordStore } from '../services/storage/recordStore';

/** Runs `loadData` while the screen is focused, and again whenever any tab changes `recordStore`. Undefined until loaded. */
export function useStoredData<Data, Value>(
  recordStore: RecordStore<Data>,
  loadData: () => Promise<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useFocusEffect(
    useCallback(() => {
      let latestLoad: Promise<Value>;
      async function reloadData(): Promise<void> {
        const load = loadData();
        latestLoad = load;
        const loadedValue = await load;
        if (load === latestLoad) {
          setValue(loadedValue);
        }
      }
      void reloadData();
      const subscriptions = [
        recordStore.changes.subscribe(reloadData),
        recordStore.onExternalChange(reloadData),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    }, [loadData, recordStore]),
  );
  return value;
}
