import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { StackRoutes } from './routes';
import type { DeepLinks } from '../types/services';

export function createLinkingOptions(
  deepLinks: DeepLinks,
): LinkingOptions<StackRoutes> {
  return {
    ...deepLinks,
    config: {
      // Puts Home beneath a screen that is opened by its address.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Home: '',
            Join: 'join/:code?',
            Presets: 'presets',
            Settings: 'settings',
          },
        },
        Setup: 'new',
        Session: 'session/:id',
        Share: 'session/:id/share',
        Results: 'results',
        Result: 'results/:id',
      },
    },
    // The Share sheet needs its session beneath it, so a reload opens the session alone.
    getStateFromPath: (path, options) =>
      getStateFromPath(path.replace(/(session\/\w+)\/share.*/, '$1'), options),
  };
}
