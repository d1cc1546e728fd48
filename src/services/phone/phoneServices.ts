import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance, AppState, Linking, Platform } from 'react-native';
import { getFirstInstallTime } from 'react-native-device-info';
import uuid from 'react-native-uuid';
import type { Services, Visibility } from '../../types/services';
import { createInputTimestampConverter } from '../clock/inputClock';
import { createWebSocketOpener } from '../realtime/webSocketOpener';
import { phoneHaptics } from './phoneHaptics';
import { phoneSharing } from './phoneSharing';
import { createPhoneSound } from './phoneSound';
import { createPhoneSpeech } from './phoneSpeech';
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

const visibility: Visibility = {
  // iOS is `inactive` under the share dialog or the Control Center, and keeps running.
  isForeground: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
  supportsBackgroundAlerts: false,
};

export function createPhoneServices(): Services {
  const serverOrigin = resolveServerOrigin(process.env.SAMETICK_SERVER_URL);
  const isIos = Platform.OS === 'ios';
  // True of React Native 0.83. By 0.86 the iOS clock stops in sleep, and `countsSleep` must become false.
  const timeSource = { readMonotonicMs, readWallMs, countsSleep: isIos };
  return {
    timeSource,
    convertInputTimestamp: isIos
      ? createInputTimestampConverter(timeSource, visibility)
      : inputTimestampMs => inputTimestampMs,
    scheduler: timeoutScheduler,
    visibility,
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
    speech: createPhoneSpeech(),
    haptics: phoneHaptics,
    setColorScheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    wakeLock: {
      acquire() {
        activateKeepAwake();
        return deactivateKeepAwake;
      },
    },
    sharing: phoneSharing,
    // React Navigation's default waits only 150 ms for the link of a cold start.
    deepLinks: {
      prefixes: ['sametick://', serverOrigin],
      getInitialURL: () => Linking.getInitialURL(),
    },
  };
}
