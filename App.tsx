import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './src/components/ToastHost';
import { DARK_PALETTE, LIGHT_PALETTE } from './src/constants/theme';
import { PaletteContext } from './src/hooks/usePalette';
import { RuntimeContext } from './src/hooks/useRuntime';
import { ScreenStack } from './src/navigation/ScreenStack';
import { createRuntime, type Runtime } from './src/redux/runtime';
import type { Services } from './src/types/services';

export function App({ services }: { services: Services }): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => {
    void createRuntime(services).then(setRuntime);
  }, [services]);
  // Android can unmount the app and keep its JavaScript running.
  useEffect(() => () => runtime?.controller.closeSession(), [runtime]);

  return (
    runtime && (
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <PaletteContext value={palette}>
            <SafeAreaProvider>
              <StatusBar
                barStyle={palette.isDark ? 'light-content' : 'dark-content'}
              />
              <ScreenStack />
              <ToastHost />
            </SafeAreaProvider>
          </PaletteContext>
        </Provider>
      </RuntimeContext>
    )
  );
}
