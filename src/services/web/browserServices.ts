import uuid from 'react-native-uuid';
import { VIBRATION_PATTERNS } from '../../constants/vibrationPatterns';
import type { Services } from '../../types/services';
import { createWebSocketOpener } from '../realtime/webSocketOpener';
import { browserSharing } from './browserSharing';
import { createBrowserSound } from './browserSound';
import { browserStorage } from './browserStorage';
import { browserWakeLock } from './browserWakeLock';
import { createBrowserWindow } from './browserWindow';
import { listenToEvents } from './domEvents';
import { createWorkerScheduler } from './workerScheduler';

export function createBrowserServices(): Services {
  const { origin } = window.location;
  return {
    // Browsers run worklets on the main thread, so plain functions serve.
    timeSource: {
      readMonotonicMs: () => performance.now(),
      readWallMs: () => Date.now(),
      countsSleep: false,
      hasMonotonicInputTimestamps: true,
    },
    scheduler: createWorkerScheduler(),
    visibility: {
      isForeground: () => document.visibilityState === 'visible',
      onChange: listener =>
        listenToEvents(document, ['visibilitychange'], () =>
          listener(document.visibilityState === 'visible'),
        ),
      supportsBackgroundAlerts: true,
    },
    random: {
      getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    identity: {
      createDeviceId: () => uuid.v4(),
      readNameSeed: async () => String(Date.now()),
    },
    storage: browserStorage,
    openSocket: createWebSocketOpener(origin),
    serverOrigin: origin,
    sound: createBrowserSound(),
    haptics: {
      playCue(kind) {
        // Chromium logs an error for a vibration before the first tap.
        if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) {
          navigator.vibrate(VIBRATION_PATTERNS[kind]);
        }
      },
    },
    wakeLock: browserWakeLock,
    sharing: browserSharing,
    deepLinks: { prefixes: [origin] },
    appWindow: createBrowserWindow(),
  };
}
