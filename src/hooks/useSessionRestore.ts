import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isSessionCode } from '../../protocol/sessionCode';
import { useSessionCommands, useSnapshotReader } from './useSession';

/** After a reload, resumes the stored session or sends a new guest to Join. Returns true if `id` leads to neither. */
export function useSessionRestore(id: string): boolean {
  const navigation = useNavigation();
  const { resumeSession } = useSessionCommands();
  const readSnapshot = useSnapshotReader();
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    if (readSnapshot()?.id === id) {
      return undefined;
    }
    let isCancelled = false;
    void resumeSession(id).then(isResumed => {
      if (isCancelled || isResumed) {
        return;
      }
      if (isSessionCode(id)) {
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
  }, [id, navigation, readSnapshot, resumeSession]);

  return isMissing;
}
