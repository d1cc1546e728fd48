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
  ['Tabata', '04:10'],
  ['40/20', '09:50'],
  ['Every minute on the minute', '10:10'],
  ['Boxing rounds', '47:10'],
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
  for (const name of ['Start session', 'Start', 'Menu', 'Leave', 'Leave']) {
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
  for (const name of ['Start session', 'Menu', 'Leave', /Legs/]) {
    await app.pressControl(name);
  }
  expect(screen.getByLabelText('Sets')).toHaveDisplayValue('3');
  expect(screen.getByLabelText('Exercise names')).toHaveDisplayValue(
    'Squats\nPlank',
  );
  expect(screen.getByText('Switched off under More options')).toBeOnTheScreen();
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
    'Back',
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

test('a chosen chip looks chosen until a field differs', async () => {
  const app = await renderApp();
  await app.openSetup('Interval');
  await app.pressControl('Tabata');
  expect(screen.getByRole('button', { name: 'Tabata' })).toBeSelected();
  await app.typeText('Rounds', '9');
  expect(screen.getByRole('button', { name: 'Tabata' })).not.toBeSelected();
});

test.each([
  ['Exercise names', 'A\nB\nC\nPlank', /^Plank won’t run/],
  ['Set break seconds', '30', /^The set break won’t run/],
])(
  'with 3 rounds and one set, %s of %j is reported as unused',
  async (label, text, expectedNote) => {
    const app = await renderApp();
    await app.openSetup('Interval');
    await app.typeText('Rounds', '3');
    await app.pressControl('More options');
    await app.typeText(label, text);
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  },
);

test('the reason for a disabled Start session is beside the button', async () => {
  const app = await renderApp();
  await app.openSetup('Interval');
  await app.typeText('Rounds', '');
  expect(screen.getByText(/^Check “Rounds”/)).toBeOnTheScreen();
});

test('More options stays open while Sets is cleared and typed again', async () => {
  const app = await renderApp();
  await app.openSetup('Interval');
  await app.pressControl('More options');
  for (const text of ['', '1', '12']) {
    await app.typeText('Sets', text);
  }
  expect(screen.getByLabelText('Sets')).toHaveDisplayValue('12');
});

test("a countdown's total includes overflowing seconds", async () => {
  const app = await renderApp();
  await app.openSetup('Countdown');
  await app.typeText('Duration seconds', '90');
  expect(screen.getByTestId('workout-total')).toHaveTextContent('06:30');
});

describe('saving a preset', () => {
  async function editSavedPreset() {
    const app = await renderApp();
    await app.openSetup('Interval');
    await app.typeText('Session title', 'Legs');
    await app.pressControls('Save', 'Save', 'Back', /^Presets/, 'Edit Legs');
    await app.typeText('Rounds', '5');
    return app;
  }
  const listSavedRounds = app =>
    readStoredRecords(app, 'preset').map(
      ({ name, config }) => `${name}: ${config.rounds}`,
    );

  test('updates the one that was opened', async () => {
    const app = await editSavedPreset();
    await app.pressControls('Save', 'Save');
    expect(listSavedRounds(app)).toEqual(['Legs: 5']);
  });

  test('as new needs a name of its own', async () => {
    const app = await editSavedPreset();
    await app.pressControls('Save', 'Save as new');
    expect(screen.getByText('Another preset has this name.')).toBeOnTheScreen();
    await app.typeText('Preset name', 'Short legs');
    await app.pressControl('Save as new');
    expect(listSavedRounds(app)).toEqual(['Legs: 8', 'Short legs: 5']);
  });

  test('under a title that is too long asks for a name that fits', async () => {
    const app = await renderApp();
    await app.openSetup('Interval');
    await app.typeText(
      'Session title',
      'Tuesday evening circuit class beginners',
    );
    await app.pressControl('Save as preset', 'checkbox');
    await app.pressControl('Start session');
    await app.typeText('Preset name', 'Tuesday beginners');
    await app.pressControl('Save');
    expect(listSavedRounds(app)).toEqual(['Tuesday beginners: 8']);
  });
});

test('a display name that grows too long is not saved in part', async () => {
  const app = await renderApp();
  await app.pressControl(/^Settings/);
  await app.typeText('Display name', 'x'.repeat(20));
  await app.typeText('Display name', 'x'.repeat(24));
  expect(readStoredRecords(app, 'settings')).toMatchObject([
    { displayName: '' },
  ]);
});
