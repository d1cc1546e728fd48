import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** The result shows the session `id` directly above Home, whichever screen opened it. */
export function useOpenSession(): (id: string) => void {
  const navigation = useNavigation();
  return useCallback(
    id =>
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'Session', params: { id } }],
      }),
    [navigation],
  );
}
