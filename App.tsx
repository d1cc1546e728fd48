import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { BrowserTabStatus } from './src/components/BrowserTabStatus';
import { DialogHost } from './src/components/dialogs/DialogHost';
import { PaletteProvider } from './src/components/PaletteProvider';
import { ToastHost } from './src/components/toasts/ToastHost';
import { RecordsContext, ServicesContext } from './src/context/appContexts';
import { ScreenStack } from './src/navigation/ScreenStack';
import { restoreStoredState } from './src/redux/persistence';
import { sessionActions } from './src/redux/slices/sessionSlice';
import { createAppStore } from './src/redux/store';
import { createRecordStores } from './src/services/storage/recordStores';
import type { Services } from './src/types/services';

export function App({ services }: { services: Services }): ReactNode {
  const [records] = useState(() => createRecordStores(services));
  const [store] = useState(() => createAppStore({ services, records }));
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void store.dispatch(restoreStoredState()).then(() => setIsRestored(true));
    // Android can unmount the app and keep its JavaScript running.
    return () => {
      store.dispatch(sessionActions.setSession(null));
    };
  }, [store]);

  return (
    isRestored && (
      <ServicesContext value={services}>
        <RecordsContext value={records}>
          <Provider store={store}>
            <PaletteProvider>
              <SafeAreaProvider>
                <DialogHost>
                  <ScreenStack />
                </DialogHost>
                <ToastHost />
                {services.appWindow && (
                  <BrowserTabStatus appWindow={services.appWindow} />
                )}
              </SafeAreaProvider>
            </PaletteProvider>
          </Provider>
        </RecordsContext>
      </ServicesContext>
    )
  );
}
