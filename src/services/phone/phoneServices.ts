import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Platform, Share } from 'react-native';
import { getFirstInstallTime } from 'react-native-device-info';
import uuid from 'react-native-uuid';
import type { Services } from '../../types/services';
import { createWebSocketOpener } from '../realtime/webSocketOpener';
import { phoneHaptics } from './phoneHaptics';
import { createPhoneSound } from './phoneSound';
import { resolveServerOrigin } from './serverOrigin';
import { timeoutScheduler } from './timeoutScheduler';

function readMonotonicMs(): number {
  'worklet';
  return performance.now();
}

function readWallMs(): number {
  'worklet';
  return Date.now();
}

export function createPhoneServices(): Services {
  const serverOrigin = resolveServerOrigin(process.env.SAMETICK_SERVER_URL);
  return {
    timeSource: {
      readMonotonicMs,
      readWallMs,
      // True of React Native 0.83. By 0.86 the iOS clock stops in sleep, and this must become false.
      countsSleep: Platform.OS === 'ios',
      hasMonotonicInputTimestamps: Platform.OS === 'android',
    },
    scheduler: timeoutScheduler,
    visibility: {
      // iOS is `inactive` under the share dialog or the Control Center, and keeps running.
      isForeground: () => AppState.currentState !== 'background',
      onChange(listener) {
        const subscription = AppState.addEventListener('change', state =>
          listener(state !== 'background'),
        );
        return () => subscription.remove();
      },
      supportsBackgroundAlerts: false,
    },
    random: {
      getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    identity: {
      createDeviceId: () => uuid.v4(),
      readNameSeed: async () => String(await getFirstInstallTime()),
    },
    storage: AsyncStorage,
    openSocket: createWebSocketOpener(serverOrigin),
    serverOrigin,
    sound: createPhoneSound(timeoutScheduler),
    haptics: phoneHaptics,
    wakeLock: {
      acquire() {
        activateKeepAwake();
        return deactivateKeepAwake;
      },
    },
    sharing: {
      copyText: async text => Clipboard.setString(text),
      // Android drops `url`, so a link goes in `message`.
      async shareText(message) {
        await Share.share({ message });
      },
      async exportFile({ name, content }) {
        await Share.share({ title: name, message: content }, { subject: name });
      },
    },
    // React Navigation's default waits only 150 ms for the link of a cold start.
    deepLinks: {
      prefixes: ['sametick://', serverOrigin],
      getInitialURL: () => Linking.getInitialURL(),
    },
  };
}
