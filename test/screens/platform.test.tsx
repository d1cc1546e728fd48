/** What a phone adds to the screens: fingers, the Back key, the keyboard and large text. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  View,
} from 'react-native';
import { renderApp } from './renderApp';

const testOnAndroid = Platform.OS === 'android' ? test : () => {};

async function pressBackKey(app) {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await app.advanceTime(0);
}

test('a second finger on Lap records a lap while a thumb rests elsewhere', async () => {
  const app = await renderApp();
  await app.startTimer('Stopwatch');
  await app.advanceTime(5000);
  const lapPadTop = 700;
  const measure = jest
    .spyOn(View.prototype, 'measure')
    .mockImplementation(function (report) {
      report(
        0,
        0,
        390,
        100,
        0,
        this.props.accessibilityLabel === 'Lap' ? lapPadTop : 0,
      );
    });
  const thumb = { pageX: 5, pageY: 300 };
  const finger = { pageX: 200, pageY: lapPadTop + 50 };
  fireEvent(screen.getByText('Running'), 'touchStart', {
    nativeEvent: {
      touches: [thumb, finger],
      changedTouches: [finger],
      timestamp: app.platform.clock.readUptimeMs(),
    },
  });
  await app.advanceTime(0);
  measure.mockReset();
  expect(screen.getByTestId('lap-row')).toHaveTextContent(/00:05\.00/);
});

testOnAndroid(
  'the Back key closes a dialog and stays on the timer',
  async () => {
    const app = await renderApp();
    await app.startTimer('Stopwatch');
    await app.pressControl('Menu');
    await pressBackKey(app);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  },
);

testOnAndroid('the Back key leaves Full screen', async () => {
  const app = await renderApp();
  await app.startTimer('Stopwatch');
  await app.pressControl('Full screen');
  await pressBackKey(app);
  expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

testOnAndroid(
  'the Back key goes to the tabs, where the timer runs on',
  async () => {
    const app = await renderApp();
    await app.startTimer('Stopwatch');
    await pressBackKey(app);
    await app.advanceTime(3000);
    expect(
      screen.getByRole('button', {
        name: 'Return to timer, Stopwatch, Running, 00:03',
      }),
    ).toBeOnTheScreen();
  },
);

test("the keyboard's Next key names finishers in a row", async () => {
  const app = await renderApp();
  await app.startTimer('Stopwatch');
  for (let lapIndex = 0; lapIndex < 2; lapIndex++) {
    await app.advanceTime(1000);
    await app.pressControl('Lap');
  }
  await app.pressControl('Finishers', 'radio');
  fireEvent.press(screen.getAllByTestId('lap-row')[0]);
  for (const name of ['Ada', 'Grace']) {
    await app.typeText('Name', name);
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  }
  await app.advanceTime(0);
  expect(screen.getAllByTestId('lap-row')[1]).toHaveTextContent(
    '2Grace00:02.00+00:01.00',
  );
});

test("a screen reader hears a field's error", async () => {
  const app = await renderApp();
  await app.openSetup('Countdown');
  await app.typeText('Duration minutes', '0');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter at least 1 second.',
  );
});

test('a switch has a name for screen readers', async () => {
  const app = await renderApp();
  await app.openSetup('Stopwatch');
  expect(screen.getByLabelText('Guests can control')).toHaveProp(
    'accessibilityLabel',
    'Guests can control',
  );
});

describe('at a font scale of 2', () => {
  const originalWindow = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({
      window: { width: 390, height: 844, scale: 3, fontScale: 2 },
    }),
  );
  afterAll(() => Dimensions.set({ window: originalWindow }));

  test('a number box is twice as wide', async () => {
    const app = await renderApp();
    await app.openSetup('Interval');
    expect(screen.getByLabelText('Rounds')).toHaveStyle({ width: 112 });
  });

  test('the header keeps room for its title', async () => {
    const app = await renderApp();
    await app.startTimer('Stopwatch');
    expect(screen.getByRole('button', { name: 'Share' })).not.toHaveTextContent(
      'Share',
    );
  });
});
