import uuid from 'react-native-uuid';
import { VIBRATION_PATTERNS } from '../../constants/vibrationPatterns';
import type { Haptics, Services } from '../../types/services';
import { createWebSocketOpener } from '../realtime/webSocketOpener';
import { browserSharing } from './browserSharing';
import { closeSocketsWhileCached } from './browserSocket';
import { createBrowserSound } from './browserSound';
import { createBrowserSpeech } from './browserSpeech';
import { browserStorage } from './browserStorage';
import { IS_IOS_BROWSER } from './browserTraits';
import { browserWakeLock } from './browserWakeLock';
import { createBrowserWindow } from './browserWindow';
import { listenToEvents } from './domEvents';
import { createWorkerScheduler } from './workerScheduler';

const browserHaptics: Haptics = {
  playPattern(kind) {
    // Chromium logs an error for a vibration before the first tap.
    if (navigator.userActivation?.hasBeenActive) {
      navigator.vibrate(VIBRATION_PATTERNS[kind]);
    }
  },
};

export function createBrowserServices(): Services {
  const { origin } = window.location;
  return {
    // Browsers run worklets on the main thread, so plain functions serve.
    timeSource: {
      readMonotonicMs: () => performance.now(),
      readWallMs: () => Date.now(),
      countsSleep: false,
    },
    convertInputTimestamp: inputTimestampMs => inputTimestampMs,
    scheduler: createWorkerScheduler(),
    visibility: {
      isForeground: () => document.visibilityState === 'visible',
      onChange: listener =>
        listenToEvents(document, ['visibilitychange'], () =>
          listener(document.visibilityState === 'visible'),
        ),
      supportsBackgroundAlerts: !IS_IOS_BROWSER,
    },
    random: {
      getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    identity: {
      createDeviceId: () => uuid.v4(),
      readNameSeed: async () => String(Date.now()),
    },
    storage: browserStorage,
    openSocket: closeSocketsWhileCached(createWebSocketOpener(origin)),
    serverOrigin: origin,
    sound: createBrowserSound(),
    speech: createBrowserSpeech(),
    haptics: 'vibrate' in navigator ? browserHaptics : undefined,
    setColorScheme(theme) {
      document.documentElement.dataset.theme = theme;
    },
    wakeLock: browserWakeLock,
    sharing: browserSharing,
    deepLinks: { prefixes: [origin] },
    appWindow: createBrowserWindow(),
  };
}
