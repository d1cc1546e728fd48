import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { generateHexId } from '../primitives/random';
import { useServices } from './useServices';

/** The result shows the session `id` directly above Home, whichever screen opened it. */
export function useOpenSession(): (id: string) => void {
  const navigation = useNavigation();
  const { random } = useServices();
  return useCallback(
    id => {
      const routes = [
        { key: generateHexId(random), name: 'Tabs' },
        { key: generateHexId(random), name: 'Session', params: { id } },
      ];
      // The stack keeps its identity, so that a browser adds a history entry and Back leads to the tabs.
      const stackNavigation = navigation.getParent() ?? navigation;
      stackNavigation.dispatch(state =>
        CommonActions.reset({ ...state, index: 1, routes }),
      );
    },
    [navigation, random],
  );
}
