import { settingsActions } from '../redux/slices/settingsSlice';
import type { Settings } from '../types/records';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  const { store } = useRuntime();
  const settings = useAppSelector(state => state.settings);
  return [
    settings,
    changes => store.dispatch(settingsActions.updateSettings(changes)),
  ];
}
