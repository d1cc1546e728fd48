import type { KeyValueStorage } from '../../types/services';
import { listenToEvents } from './domEvents';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
  onExternalChange: listener =>
    listenToEvents(window, ['storage'], event =>
      listener((event as StorageEvent).key ?? ''),
    ),
};
