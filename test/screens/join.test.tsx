import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { tapLaps } from '../session/deviceActions';
import { startPair } from '../session/startPair';
import { STOPWATCH } from '../support/setups';
import { readTime, renderApp } from './renderApp';

async function joinByLink(linkPrefix = 'sametick://join/') {
  const { simulation, host } = await startPair(STOPWATCH);
  const app = await renderApp({
    simulation,
    initialUrl: linkPrefix + host.state.code,
  });
  await app.advanceTime(1005);
  return { app, host };
}

test.each(['sametick://join/', 'https://sametick.test/join/'])(
  'a cold start from %s joins with no tap',
  async linkPrefix => {
    await joinByLink(linkPrefix);
    expect(readTime()).toBe('00:01.00');
  },
);

test('a link that arrives while the app is open joins with no tap', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  const app = await renderApp({ simulation });
  const [, deliverLink] = Linking.addEventListener.mock.lastCall;
  await act(async () =>
    deliverLink({ url: `sametick://join/${host.state.code}` }),
  );
  await app.advanceTime(1005);
  expect(readTime()).toBe('00:01.00');
});

test('a link that arrives during a hosted run asks first, then joins', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  const app = await renderApp({ simulation });
  await app.startTimer('Countdown');
  const [, deliverLink] = Linking.addEventListener.mock.lastCall;
  await act(async () =>
    deliverLink({ url: `sametick://join/${host.state.code}` }),
  );
  expect(screen.getByText('Leave your open timer?')).toBeOnTheScreen();
  await app.pressControl('Join');
  await app.advanceTime(1005);
  expect(screen.getByText('Stopwatch')).toBeOnTheScreen();
});

test('the link of an ended session says that it may have ended', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  const initialUrl = `sametick://join/${host.state.code}`;
  host.commands.endSession();
  await simulation.advanceTime(1000);
  const app = await renderApp({ simulation, initialUrl });
  await app.advanceTime(8500);
  expect(
    screen.getByText('Session not found or host offline'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/may have ended/)).toBeOnTheScreen();
});

test('joining offline shows "No connection"', async () => {
  const app = await renderApp();
  app.platform.link.goOffline();
  await app.pressControl('Join');
  await app.typeText('Session code', 'abc-234');
  fireEvent(screen.getByLabelText('Session code'), 'submitEditing');
  await app.advanceTime(100);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a lap tapped while reconnecting is marked until the host confirms it', async () => {
  const { app } = await joinByLink();
  await act(async () => app.platform.link.disconnect());
  await app.pressControl('Lap');
  expect(screen.getByTestId('lap-row')).toHaveTextContent(/Not confirmed yet/);
  await app.advanceTime(2000);
  expect(screen.getByTestId('lap-row')).not.toHaveTextContent(
    /Not confirmed yet/,
  );
});

test('Keep going shows the right time after 5 minutes without the host', async () => {
  const { app, host } = await joinByLink();
  await host.killApp();
  await app.advanceTime(360_000);
  expect(readTime()).toMatch(/^05:01/);
  await app.pressControl('Keep going');
  expect(readTime()).toMatch(/^06:01/);
});

test("someone else's Pause disables the main button for 1 s", async () => {
  const { app, host } = await joinByLink();
  host.tapControl('pause');
  await app.advanceTime(50);
  await app.advanceTime(900);
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  await app.advanceTime(150);
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('Export stays with the laps that it opened on', async () => {
  const { app, host } = await joinByLink();
  await app.pressControls('Lap', 'Export');
  host.tapControl('reset');
  await app.advanceTime(1000);
  await app.pressControl('Share as text');
  expect(app.services.requests.sharedTexts[0]).toContain('Lap 1: 00:01.0');
});

test('a link to the open session returns to it', async () => {
  const { app, host } = await joinByLink();
  await app.pressControl('Back');
  const [, deliverLink] = Linking.addEventListener.mock.lastCall;
  await act(async () =>
    deliverLink({ url: `sametick://join/${host.state.code}` }),
  );
  await app.advanceTime(0);
  expect(screen.getByTestId('time')).toBeOnTheScreen();
});

test('the badge shows the sync bound', async () => {
  const { app } = await joinByLink();
  await app.pressControl('Live');
  expect(screen.getByText(/^In sync within ±\d ms$/)).toBeOnTheScreen();
});

test('a session that a guest closed three days ago has become a result', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await tapLaps(simulation, host, 2);
  await guest.killApp();
  host.closeApp();
  const app = await renderApp({ simulation, storage: guest.platform.storage });
  app.platform.clock.stepWallClock(3 * 24 * 60 * 60 * 1000);
  await app.pressControls(/^Settings/, /^Home/);
  expect(screen.queryByText('Still open')).toBeNull();
  expect(screen.getByTestId('result-row')).toBeOnTheScreen();
});
