import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { readTime, renderApp } from './renderApp';

describe('stopwatch', () => {
  test('the time follows the clock', async () => {
    const app = await renderApp();
    await app.startTimer('Stopwatch');
    await app.advanceTime(12_347);
    expect(readTime()).toBe('00:12.34');
  });

  test('a touch pauses at its own timestamp, and its release does nothing more', async () => {
    const app = await renderApp();
    await app.startTimer('Stopwatch');
    await app.advanceTime(5000);
    const button = screen.getByRole('button', { name: 'Pause' });
    app.services.convertInputTimestamp(app.platform.clock.readUptimeMs());
    fireEvent(button, 'pressIn', {
      nativeEvent: {
        timestamp: app.services.timeSource.readMonotonicMs() - 80,
      },
    });
    await app.advanceTime(2000);
    fireEvent(button, 'pressOut');
    await app.pressControl('Start');
    await app.advanceTime(1000);
    expect(readTime()).toBe('00:04.92');
  });

  test('laps are listed newest first, with the fastest and slowest named', async () => {
    const app = await renderApp();
    await app.startTimer('Lap timer');
    for (const lapMs of [10_000, 15_000]) {
      await app.advanceTime(lapMs);
      await app.pressControl('Lap');
    }
    const [secondLap, firstLap] = screen.getAllByTestId('lap-row');
    expect(firstLap).toHaveTextContent('100:10.0000:10.00+00:00.00Fastest');
    expect(secondLap).toHaveTextContent('200:15.0000:25.00+00:05.00Slowest');
  });

  test.each([[['Reset']], [['Menu', 'Leave']]])(
    '%j asks before it clears laps',
    async buttonNames => {
      const app = await renderApp();
      await app.startTimer('Stopwatch');
      await app.pressControls('Lap', ...buttonNames);
      expect(screen.getByText(/kept under Results/)).toBeOnTheScreen();
      await app.pressControl('Cancel');
      expect(screen.getAllByTestId('lap-row')).toHaveLength(1);
    },
  );

  test('laps can be shared as text', async () => {
    const app = await renderApp();
    await app.startTimer('Stopwatch');
    await app.advanceTime(1500);
    for (const name of ['Lap', 'Export', 'Share as text']) {
      await app.pressControl(name);
    }
    expect(app.services.requests.sharedTexts[0]).toContain('Lap 1: 00:01.50');
  });
});

describe('interval', () => {
  test('the phase and the time follow the clock', async () => {
    const app = await renderApp();
    await app.startTimer('Interval');
    await app.advanceTime(95_001);
    expect(screen.getByTestId('phase')).toHaveTextContent('Work 4/8');
    expect(readTime()).toBe('00:15');
  });

  test('a screen reader hears 16 phases and the finish of a Tabata', async () => {
    const app = await renderApp();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await app.startTimer('Interval');
    await app.advanceTime(250_000);
    const rounds = [1, 2, 3, 4, 5, 6, 7, 8];
    expect(
      AccessibilityInfo.announceForAccessibility.mock.calls.flat(),
    ).toEqual([
      ...rounds.flatMap(round => [
        `Work, ${round} of 8`,
        `Rest, ${round} of 8`,
      ]),
      'Workout complete',
    ]);
  });

  test('Skip is disabled while paused in the last phase', async () => {
    const app = await renderApp();
    await app.startTimer('Interval');
    await app.advanceTime(235_000);
    await app.pressControl('Pause');
    expect(screen.getByRole('button', { name: 'Skip phase' })).toBeDisabled();
  });

  test('Mute silences this device', async () => {
    const app = await renderApp();
    await app.startTimer('Interval');
    await app.pressControl('Mute');
    await app.advanceTime(30_000);
    expect(app.platform.getPlayedSounds()).toHaveLength(1);
  });

  test.each([
    ['Share', 1],
    ['Back', 0],
  ])('after %s, %d wake locks are held', async (buttonName, expectedCount) => {
    const app = await renderApp();
    await app.startTimer('Interval');
    await app.pressControl(buttonName);
    expect(app.services.requests.wakeLockCount).toBe(expectedCount);
  });

  test('the cues go on in Settings', async () => {
    const app = await renderApp();
    await app.startTimer('Interval');
    await app.pressControls('Back', /^Settings/);
    await app.advanceTime(21_000);
    expect(app.platform.getPlayedSounds().at(-1).kind).toBe('rest');
  });

  test('one tap runs a finished workout again, from 1 s after the finish', async () => {
    const app = await renderApp();
    await app.startTimer('Interval');
    await app.advanceTime(240_100);
    await app.advanceTime(800);
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    await app.pressControl('Start');
    expect(screen.getByTestId('phase')).toHaveTextContent('Work 1/8');
  });
});

test('Share hands the link to the system dialog', async () => {
  const app = await renderApp();
  await app.startTimer('Countdown');
  await app.pressControl('Share');
  await app.advanceTime(100);
  await app.pressControl('Share');
  expect(app.services.requests.sharedTexts).toEqual([
    expect.stringMatching(/https:\/\/sametick\.test\/join\/[A-Z2-9]{6}$/),
  ]);
});

test('a crash in the screen shows a way back and keeps the timer', async () => {
  const app = await renderApp();
  await app.startTimer('Stopwatch');
  await app.advanceTime(1000);
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  jest.spyOn(app.services.scheduler, 'setTimer').mockImplementationOnce(() => {
    throw new Error('Injected failure');
  });
  await app.pressControl('Full screen');
  await app.advanceTime(6000);
  await app.pressControl('Try again');
  consoleError.mockRestore();
  expect(readTime()).toBe('00:07.00');
});

test.each(['Stopwatch', 'Interval'])(
  'a running %s renders nothing per frame',
  async mode => {
    const app = await renderApp();
    await app.startTimer(mode);
    await app.advanceTime(3000);
    app.onRender.mockClear();
    for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
      await app.advanceTime(310);
    }
    expect(readTime()).toMatch(/^00:(06|14)/);
    expect(app.onRender).not.toHaveBeenCalled();
  },
);

test.each([
  ['unsupported-protocol', 'This version is out of date'],
  ['too-many-codes', 'Too many attempts from this network'],
])(
  'Share names the cause when the relay answers %s',
  async (reason, expectedText) => {
    const app = await renderApp();
    await app.startTimer('Stopwatch');
    app.platform.link.shouldDropFrame = frame => frame.includes('"join"');
    await app.pressControl('Share');
    app.platform.link.injectFrame(JSON.stringify({ type: 'error', reason }));
    await app.advanceTime(100);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a device that cannot store says so on the timer', async () => {
  const app = await renderApp();
  app.platform.storage.isFull = true;
  await app.startTimer('Stopwatch');
  await app.advanceTime(60_000);
  expect(screen.getByText('Changes aren’t being saved')).toBeOnTheScreen();
});
