import { fireEvent, screen } from '@testing-library/react-native';
import { MemoryStorage } from '../support/memoryStorage';
import { readTime, renderApp } from './renderApp';

function readStoredRecords(app, collectionName) {
  return [...app.platform.storage.items]
    .filter(([key]) => key.includes(`/${collectionName}/`))
    .map(([, text]) => JSON.parse(text).data);
}

test.each(['', '0', '-5', 'abc', '1441'])(
  'a countdown of %j minutes disables Start and shows an error',
  async minutes => {
    const app = await renderApp();
    await app.openSetup('Countdown');
    await app.typeText('Duration minutes', minutes);
    expect(
      screen.getByRole('button', { name: 'Start session' }),
    ).toBeDisabled();
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  },
);

test("another mode's invalid field does not block Start", async () => {
  const app = await renderApp();
  await app.openSetup('Countdown');
  await app.typeText('Duration minutes', '0');
  await app.pressControl('Stopwatch', 'radio');
  expect(screen.getByRole('button', { name: 'Start session' })).toBeEnabled();
});

test.each([
  ['Tabata', '04:00'],
  ['40/20', '10:00'],
  ['Every minute on the minute', '10:00'],
  ['Boxing rounds', '48:00'],
])('the %s chip gives a total of %s', async (chipName, expectedTotal) => {
  const app = await renderApp();
  await app.openSetup('Interval');
  await app.typeText('Rounds', '0');
  await app.pressControl(chipName);
  expect(screen.getByTestId('workout-total')).toHaveTextContent(expectedTotal);
});

test('30/15 × 4 after a run of 45/15 × 4 has 30 s of work and a total of 03:00', async () => {
  const app = await renderApp();
  async function fillWorkout(workSeconds) {
    await app.openSetup('Interval');
    await app.typeText('Work seconds', workSeconds);
    await app.typeText('Rest seconds', '15');
    await app.typeText('Rounds', '4');
  }
  await fillWorkout('45');
  for (const name of ['Start session', 'Start', 'Leave', 'Leave']) {
    await app.pressControl(name);
  }
  await fillWorkout('30');
  expect(screen.getByTestId('workout-total')).toHaveTextContent('03:00');
  await app.pressControl('Start session');
  expect(readTime()).toBe('00:30');
});

test('a preset on Home reopens Setup with its further options', async () => {
  const app = await renderApp();
  await app.openSetup('Interval');
  await app.pressControl('Every minute on the minute');
  await app.pressControl('More options');
  await app.typeText('Sets', '3');
  await app.typeText('Exercise names', 'Squats\r\n\r\nPlank');
  await app.typeText('Session title', 'Legs');
  await app.pressControl('Save as preset', 'checkbox');
  for (const name of ['Start session', 'Leave', /Legs/]) {
    await app.pressControl(name);
  }
  expect(screen.getByLabelText('Sets')).toHaveDisplayValue('3');
  expect(screen.getByLabelText('Exercise names')).toHaveDisplayValue(
    'Squats\nPlank',
  );
  expect(screen.getByLabelText('No rest')).toBeChecked();
});

test('Back asks before it discards typed text', async () => {
  const app = await renderApp();
  await app.openSetup('Stopwatch');
  await app.typeText('Session title', '400 m');
  await app.pressControl('Back');
  await app.pressControl('Cancel');
  expect(screen.getByLabelText('Session title')).toHaveDisplayValue('400 m');
});

test('a preset can be renamed', async () => {
  const app = await renderApp();
  await app.openSetup('Stopwatch');
  await app.pressControl('Save as preset', 'checkbox');
  for (const name of [
    'Start session',
    'Leave',
    /^Presets/,
    'Rename Stopwatch',
  ]) {
    await app.pressControl(name);
  }
  await app.typeText('Preset name', ' Sprints ');
  await app.pressControl('Rename');
  expect(readStoredRecords(app, 'preset')).toMatchObject([{ name: 'Sprints' }]);
});

test('changes in Settings are stored', async () => {
  const app = await renderApp();
  await app.pressControl(/^Settings/);
  fireEvent(screen.getByLabelText('Vibration'), 'valueChange', false);
  await app.typeText('Display name', 'Lane 1');
  expect(readStoredRecords(app, 'settings')).toMatchObject([
    { vibration: false, displayName: 'Lane 1' },
  ]);
});

test('Home reports a record that cannot be read', async () => {
  const storage = new MemoryStorage();
  storage.items.set('sametick/preset/broken', '{');
  await renderApp({ storage });
  expect(screen.getByText('1 saved item can’t be read')).toBeOnTheScreen();
});
