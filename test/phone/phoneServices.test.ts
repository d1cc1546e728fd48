import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, NativeModules, Platform, Share } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import SpeechEngine from '@mhpdev/react-native-speech';
import FileShare from 'react-native-share';
import Sound from 'react-native-sound';
import { createPhoneServices } from '../../src/services/phone/phoneServices';
import { resolveServerOrigin } from '../../src/services/phone/serverOrigin';
import { createRecordStores } from '../../src/services/storage/recordStores';
import { loadSettings } from '../../src/services/storage/settingsRecord';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getFirstInstallTime: async () => 1,
}));
jest.mock('react-native-haptic-feedback', () => ({
  triggerPattern: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@mhpdev/react-native-speech', () => ({
  getAvailableVoices: jest.fn(),
  speak: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
}));
jest.mock('react-native-sound', () => {
  const MockSound = jest.fn(function (_fileName, _basePath, onLoad) {
    this.play = jest.fn(onEnd => onEnd(true));
    this.release = jest.fn();
    setTimeout(onLoad, 50);
  });
  return Object.assign(MockSound, {
    MAIN_BUNDLE: 'main-bundle',
    setCategory: jest.fn(),
  });
});

function createServicesOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPhoneServices();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://laptop.test:8081/index.bundle',
  });
});

describe('sound', () => {
  test.each([
    ['android', [['Playback', true]]],
    ['ios', []],
  ])("mixes with the user's music on %s", (platform, expectedCalls) => {
    createServicesOn(platform);
    expect(Sound.setCategory.mock.calls).toEqual(expectedCalls);
  });

  test.each([
    [1000, 1000],
    [0, 50],
  ])(
    'a cue scheduled in %d ms plays at %d ms, once loaded, and is released',
    async (delayMs, expectedMs) => {
      createServicesOn('ios').sound.scheduleCue('work', delayMs);
      const [sound] = Sound.mock.instances;
      expect(Sound).toHaveBeenCalledWith(
        'cue_work.wav',
        'main-bundle',
        expect.any(Function),
      );
      await jest.advanceTimersByTimeAsync(expectedMs - 1);
      expect(sound.play).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect([
        sound.play.mock.calls.length,
        sound.release.mock.calls.length,
      ]).toEqual([1, 1]);
    },
  );

  test('a cue cancelled while loading is released and never played', async () => {
    createServicesOn('ios').sound.scheduleCue('rest', 1000)();
    await jest.advanceTimersByTimeAsync(2000);
    const [sound] = Sound.mock.instances;
    expect([
      sound.play.mock.calls.length,
      sound.release.mock.calls.length,
    ]).toEqual([0, 1]);
  });
});

test('the work cue vibrates twice, in silent mode too', () => {
  createServicesOn('android').haptics.playPattern('work');
  expect(HapticFeedback.triggerPattern.mock.calls).toMatchObject([
    [
      [
        { time: 0, duration: 180 },
        { time: 260, duration: 180 },
      ],
      { enableVibrateFallback: true, ignoreAndroidSystemSettings: true },
    ],
  ]);
});

test('a development build finds the machine that served its bundle', () => {
  expect(resolveServerOrigin(undefined)).toBe('http://laptop.test:5173');
});

test('a configured server URL wins', () => {
  expect(resolveServerOrigin('https://timer.example.com/')).toBe(
    'https://timer.example.com',
  );
});

test('a link is shared in the message, which Android keeps', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await createServicesOn('android').sharing.shareText('link');
  expect(Share.share).toHaveBeenCalledWith({ message: 'link' });
});

test('text is copied to the clipboard', async () => {
  await createServicesOn('ios').sharing.copyText('link');
  expect(Clipboard.setString).toHaveBeenCalledWith('link');
});

test('the wake lock is held until it is released', () => {
  const release = createServicesOn('ios').wakeLock.acquire();
  expect([
    activateKeepAwake.mock.calls.length,
    deactivateKeepAwake.mock.calls.length,
  ]).toEqual([1, 0]);
  release();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %s counts as foreground: %s', (appState, expected) => {
  AppState.currentState = appState;
  expect(createServicesOn('ios').visibility.isForeground()).toBe(expected);
});

test('settings survive a relaunch in AsyncStorage', async () => {
  const services = createServicesOn('android');
  const launchApp = () =>
    loadSettings(createRecordStores(services).settings, services);
  const firstSettings = await launchApp();
  expect(await launchApp()).toEqual(firstSettings);
});

test.each([
  ['ios', 'Heat-1.csv'],
  ['android', 'Heat-1'],
])(
  '%s shares a UTF-8 file that is named %s',
  async (platform, expectedName) => {
    await createServicesOn(platform).sharing.exportFile({
      name: 'Heat-1.csv',
      mimeType: 'text/csv',
      content: '\uFEFFZoë',
    });
    expect(FileShare.open.mock.lastCall).toMatchObject([
      { filename: expectedName, url: 'data:text/csv;base64,77u/Wm/Dqw==' },
    ]);
  },
);

describe('speech', () => {
  async function speakOn(platform, voices) {
    SpeechEngine.getAvailableVoices.mockResolvedValue(voices);
    createServicesOn(platform).speech.speakText('Plank');
    await jest.advanceTimersByTimeAsync(0);
    return SpeechEngine.speak.mock.calls;
  }

  test('on iOS passes no option that would change the audio session', async () => {
    expect(await speakOn('ios', [])).toEqual([['Plank']]);
  });

  test('on Android names a voice that is on the device', async () => {
    expect(
      await speakOn('android', [{ identifier: 'local', language: 'en-GB' }]),
    ).toEqual([['Plank', { voice: 'local' }]]);
  });

  test('on Android is silent without such a voice', async () => {
    expect(await speakOn('android', [])).toEqual([]);
  });
});

describe("an iOS touch's timestamp", () => {
  const SLEPT_MS = 5000;

  test('is converted to the monotonic clock although the thread was busy for 1 s', () => {
    const { convertInputTimestamp } = createServicesOn('ios');
    convertInputTimestamp(performance.now() - SLEPT_MS);
    const touchMs = performance.now();
    jest.advanceTimersByTime(1000);
    expect(convertInputTimestamp(touchMs - SLEPT_MS)).toBeCloseTo(touchMs);
  });

  test('is measured again after another sleep', () => {
    const { convertInputTimestamp } = createServicesOn('ios');
    convertInputTimestamp(performance.now());
    const [, reportAppState] = AppState.addEventListener.mock.lastCall;
    reportAppState('active');
    expect(convertInputTimestamp(performance.now() - SLEPT_MS)).toBeCloseTo(
      performance.now(),
    );
  });
});
