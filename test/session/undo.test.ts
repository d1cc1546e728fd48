import { createCountdown, STOPWATCH } from '../support/setups';
import { listLapSeconds, tapLaps } from './deviceActions';
import { startPair } from './startPair';

test('Pause at 31.20, Reset and two Undos together leave the timer paused at 31.20', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await simulation.advanceTime(31_205);
  host.tapControl('pause');
  host.tapControl('reset');
  await simulation.advanceTime(1000);
  host.tapControl('undo');
  guest.tapControl('undo');
  await simulation.advanceTime(5000);
  expect([host.readDisplay(), guest.readDisplay()]).toEqual([
    '00:31.20',
    '00:31.20',
  ]);
});

test.each([
  ['stopwatch', STOPWATCH],
  ['countdown', createCountdown(60_000)],
])(
  'Undo brings a reset %s back as if it had kept running',
  async (_, setup) => {
    const { simulation, host, guest } = await startPair(setup);
    const { runId } = host.state;
    await simulation.advanceTime(4000);
    guest.tapControl('reset');
    await simulation.advanceTime(2000);
    guest.tapControl('undo');
    await simulation.advanceTime(1000);
    expect(host.state.runId).toBe(runId);
    expect(host.getElapsedMs()).toBeCloseTo(7000, -1);
  },
);

test('a guest that joined after a Reset can undo it', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  await tapLaps(simulation, host, 2);
  host.tapControl('reset');
  const guest = await simulation.createGuest(host);
  guest.tapControl('undo');
  await simulation.advanceTime(1000);
  expect(listLapSeconds(guest)).toEqual([1, 2]);
});

describe('a stray Pause at 4 s that is undone at 6 s', () => {
  async function undoStrayPause() {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    await simulation.advanceTime(4000);
    guest.tapControl('pause');
    await simulation.advanceTime(2000);
    host.tapControl('undo');
    return { host, guest };
  }

  test('leaves the clock at 6 s', async () => {
    const { host } = await undoStrayPause();
    expect(host.getElapsedMs()).toBeCloseTo(6000, -1);
  });

  test("is kept as its author's struck lap", async () => {
    const { host, guest } = await undoStrayPause();
    expect(host.snapshot.laps).toMatchObject([
      {
        totalMs: expect.closeTo(4000, -1),
        isStruck: true,
        authorName: guest.deviceId,
      },
    ]);
  });
});

describe('a control', () => {
  async function resetAsSam() {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    const spectator = await simulation.createGuest(host);
    guest.updateSettings({ displayName: 'Sam' });
    guest.tapControl('reset');
    await simulation.advanceTime(1000);
    return { host, guest, spectator };
  }

  test.each(['host', 'spectator'])(
    'is announced by name to the %s',
    async role => {
      const devices = await resetAsSam();
      expect(devices[role].notices.at(-1).control).toMatchObject({
        type: 'reset',
        author: { displayName: 'Sam' },
      });
    },
  );

  test('is not announced to its author', async () => {
    const { guest } = await resetAsSam();
    expect(
      guest.listNotices('control').map(({ control }) => control.type),
    ).toEqual(['start']);
  });
});
