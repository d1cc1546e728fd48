import { settingsActions } from '../redux/slices/settingsSlice';
import type { Settings } from '../types/records';
import { useAppDispatch, useAppSelector } from './useAppStore';

export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  return [
    settings,
    changes => dispatch(settingsActions.updateSettings(changes)),
  ];
}
