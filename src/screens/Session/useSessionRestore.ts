import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isSessionCode } from '../../../protocol/sessionCode';
import { useRuntime } from '../../hooks/useRuntime';

/** After a reload, resumes a host's session or sends a guest to rejoin. Returns true if `id` is neither. */
export function useSessionRestore(id: string): boolean {
  const navigation = useNavigation();
  const { controller, records, store } = useRuntime();
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    if (store.getState().session.snapshot?.id === id) {
      return undefined;
    }
    let isCancelled = false;
    void records.recoveries.loadRecord(id).then(record => {
      if (isCancelled) {
        return;
      }
      if (record) {
        controller.resumeSession(record);
      } else if (isSessionCode(id)) {
        navigation.reset({
          routes: [
            {
              name: 'Tabs',
              state: { routes: [{ name: 'Join', params: { code: id } }] },
            },
          ],
        });
      } else {
        setIsMissing(true);
      }
    });
    return () => {
      isCancelled = true;
    };
  }, [controller, id, navigation, records, store]);

  return isMissing;
}
