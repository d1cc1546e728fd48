import { SessionController } from '../services/session/sessionController';
import {
  createRecordStores,
  type RecordStores,
} from '../services/storage/recordStores';
import type { Services } from '../types/services';
import {
  createPersistenceMiddleware,
  restoreStoredState,
  watchOtherTabs,
} from './persistence';
import { sessionActions } from './slices/sessionSlice';
import { storageActions } from './slices/storageSlice';
import { createAppStore, type AppStore } from './store';

/** The long-lived objects of one running app. */
export interface Runtime {
  services: Services;
  records: RecordStores;
  store: AppStore;
  controller: SessionController;
}

/** Resolves once storage has been read, so that nothing is written before then. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const records = createRecordStores(services.storage);
  const store = createAppStore(createPersistenceMiddleware(records));
  records.problems.subscribe(problem =>
    store.dispatch(storageActions.reportProblem(problem)),
  );

  await restoreStoredState(store, records, services.identity);
  watchOtherTabs(store, records);

  let { settings } = store.getState();
  const controller = new SessionController(services, records, () => settings);
  controller.activity.subscribe(activity =>
    store.dispatch(sessionActions.setActivity(activity)),
  );
  store.subscribe(() => {
    if (store.getState().settings !== settings) {
      settings = store.getState().settings;
      controller.handleSettingsChange();
    }
  });
  return { services, records, store, controller };
}
