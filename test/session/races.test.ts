import { correctResultLap, summarizeResult } from '../../src/session/result';
import { STOPWATCH, TABATA } from '../support/setups';
import { reconnectDevice, tapLaps } from './deviceActions';
import { startPair } from './startPair';

async function startRace(lapCount, setup = STOPWATCH) {
  const pair = await startPair(setup);
  await tapLaps(pair.simulation, pair.host, lapCount);
  await pair.simulation.advanceTime(500);
  return { ...pair, lapIds: pair.host.snapshot.laps.map(lap => lap.id) };
}

describe('a correction', () => {
  test('by a guest while paused reaches every device', async () => {
    const { simulation, host, guest, lapIds } = await startRace(2);
    host.tapControl('pause');
    guest.correctLap(lapIds[0], { name: 'Ada' });
    guest.correctLap(lapIds[1], { isStruck: true });
    await simulation.advanceTime(1000);
    expect(host.state.laps).toMatchObject([{ name: 'Ada' }]);
    expect(guest.state).toEqual(host.state);
  });

  test('keeps what someone else changed in the other field', async () => {
    const { simulation, host, guest, lapIds } = await startRace(1);
    guest.correctLap(lapIds[0], { name: 'Ada' });
    host.correctLap(lapIds[0], { isStruck: true });
    await simulation.advanceTime(1000);
    expect(guest.snapshot.laps).toMatchObject([
      { name: 'Ada', isStruck: true },
    ]);
  });

  test('of an undelivered lap arrives with it', async () => {
    const { simulation, host, guest } = await startRace(0);
    guest.platform.link.goOffline();
    guest.tapControl('lap');
    guest.correctLap(guest.snapshot.laps[0].id, { name: 'Ada' });
    await reconnectDevice(simulation, guest);
    expect(host.state.laps).toMatchObject([{ name: 'Ada' }]);
  });

  test('saved after a reset goes into the result', async () => {
    const { host, lapIds } = await startRace(1);
    const { runId } = host.state;
    host.tapControl('reset');
    host.commands.sendControl({
      type: 'correctLap',
      runId,
      lapId: lapIds[0],
      correction: { name: 'Ada' },
    });
    expect(await host.loadResults()).toMatchObject([
      { laps: [{ name: 'Ada' }] },
    ]);
  });
});

test.each([
  [true, ['lap']],
  [false, []],
])(
  'with vibration %s, a lap is felt as %j',
  async (vibration, expectedVibrations) => {
    const { guest } = await startRace(0);
    guest.updateSettings({ vibration });
    guest.tapControl('lap');
    expect(guest.platform.vibrations).toEqual(expectedVibrations);
  },
);

describe('authors', () => {
  test('60 people who tap a lap each have 60 names', async () => {
    const { simulation, host } = await startRace(0);
    const guests = await simulation.createGuests(host, 60);
    guests.forEach(guest => guest.tapControl('lap'));
    await simulation.advanceTime(1000);
    expect(
      new Set(guests[0].snapshot.laps.map(lap => lap.authorName)).size,
    ).toBe(60);
  });

  test("a guest with the host's deviceId does not take over the host's laps", async () => {
    const { simulation, host } = await startRace(1);
    const impostor = await simulation.createGuest(host, {
      deviceId: host.deviceId,
    });
    impostor.updateSettings({ displayName: 'Impostor' });
    await tapLaps(simulation, impostor, 1);
    await simulation.advanceTime(1000);
    expect(host.snapshot.laps.map(lap => lap.authorName)).toEqual([
      host.deviceId,
      'Impostor',
    ]);
  });

  test('a new name applies to earlier laps', async () => {
    const { simulation, host, guest } = await startRace(0);
    await tapLaps(simulation, guest, 1);
    await simulation.advanceTime(1000);
    guest.updateSettings({ displayName: 'Finish' });
    await simulation.advanceTime(1000);
    expect(host.snapshot.laps).toMatchObject([{ authorName: 'Finish' }]);
  });
});

describe('the right to control that one person is given', () => {
  async function grantControl() {
    const race = await startRace(0, { ...STOPWATCH, guestsCanControl: false });
    race.host.commands.setParticipantCanControl(
      race.guest.snapshot.participantId,
      true,
    );
    await race.simulation.advanceTime(500);
    return race;
  }

  test('holds after both sides reload', async () => {
    const { simulation, host, guest } = await grantControl();
    await host.reloadApp();
    await guest.reloadApp();
    await simulation.advanceTime(2000);
    guest.tapControl('pause');
    await simulation.advanceTime(1000);
    expect(host.state.status).toBe('paused');
  });

  test('does not pass to a device that copies their deviceId', async () => {
    const { simulation, host, guest } = await grantControl();
    const impostor = await simulation.createGuest(host, {
      deviceId: guest.deviceId,
    });
    expect(impostor.snapshot.access).toBe('locked');
  });

  test('is cleared by switching "Guests can control" off', async () => {
    const { simulation, host, guest } = await grantControl();
    host.commands.setGuestsCanControl(true);
    host.commands.setGuestsCanControl(false);
    await simulation.advanceTime(500);
    expect(guest.snapshot.access).toBe('locked');
  });
});

describe('a result', () => {
  test.each([
    ['reset', host => host.tapControl('reset')],
    [
      'changed',
      host =>
        host.commands.sendControl({
          type: 'config',
          options: { ...TABATA, title: null, guestsCanControl: true },
        }),
    ],
    ['ended', host => host.commands.endSession()],
  ])('is kept on each device when the run is %s', async (_, endRun) => {
    const { simulation, host, guest } = await startRace(2, {
      ...STOPWATCH,
      title: 'Heat 1',
    });
    host.tapControl('pause');
    await simulation.advanceTime(500);
    endRun(host);
    await simulation.advanceTime(1000);
    const expectedResults = [
      { title: 'Heat 1', finalMs: expect.closeTo(2500, -1), laps: [{}, {}] },
    ];
    expect(await host.loadResults()).toMatchObject(expectedResults);
    expect(await guest.loadResults()).toMatchObject(expectedResults);
  });

  test('is not kept of a run with no lap and no paused time', async () => {
    const { host } = await startRace(0);
    host.tapControl('reset');
    expect(await host.loadResults()).toEqual([]);
  });

  test('includes the undelivered laps, marked', async () => {
    const { simulation, host, guest } = await startRace(0);
    guest.platform.link.goOffline();
    guest.tapControl('lap');
    host.tapControl('reset');
    await reconnectDevice(simulation, guest);
    expect(await guest.loadResults()).toMatchObject([
      { laps: [{ problem: 'run-ended' }] },
    ]);
  });

  test('that is saved again after Undo gains the new laps and keeps a local correction', async () => {
    const { simulation, host, lapIds } = await startRace(1);
    host.tapControl('reset');
    const [{ id }] = await host.loadResults();
    await host.app.records.results.updateRecord(id, result =>
      correctResultLap(result, lapIds[0], { name: 'Ada' }),
    );
    host.tapControl('undo');
    await tapLaps(simulation, host, 1);
    host.tapControl('reset');
    expect((await host.loadResults()).map(summarizeResult)).toMatchObject([
      { laps: [{ name: 'Ada' }, {}] },
    ]);
  });
});
