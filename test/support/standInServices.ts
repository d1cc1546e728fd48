import { generateHexId } from '../../src/primitives/random';
import type { Services, TextFile } from '../../src/types/services';
import type { StorageTab } from './memoryStorage';
import { SimulatedPlatform } from './simulatedPlatform';

export interface StandInServices extends Services {
  storage: StorageTab;
  /** What the app asked of the platform. */
  requests: {
    copiedTexts: string[];
    sharedTexts: string[];
    exportedFiles: TextFile[];
    wakeLockCount: number;
  };
}

/** Completes a simulated platform into everything that `App` needs. */
export function createStandInServices(
  platform: SimulatedPlatform,
): StandInServices {
  const requests: StandInServices['requests'] = {
    copiedTexts: [],
    sharedTexts: [],
    exportedFiles: [],
    wakeLockCount: 0,
  };
  return {
    ...platform.services,
    requests,
    storage: platform.storage.openTab(),
    identity: {
      createDeviceId: () => generateHexId(platform.services.random),
      readNameSeed: async () => '',
    },
    wakeLock: {
      acquire() {
        requests.wakeLockCount += 1;
        return () => {
          requests.wakeLockCount -= 1;
        };
      },
    },
    sharing: {
      async copyText(text) {
        requests.copiedTexts.push(text);
      },
      async shareText(text) {
        requests.sharedTexts.push(text);
      },
      async exportFile(file) {
        requests.exportedFiles.push(file);
      },
    },
  };
}
