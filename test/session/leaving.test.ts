import { NETWORK_PROFILES } from '../support/networkProfiles';
import { createCountdown, STOPWATCH, TABATA } from '../support/setups';
import { listLapSeconds, reconnectDevice, tapLaps } from './deviceActions';
import { startPair } from './startPair';

describe('End for everyone', () => {
  test('stops every cellular guest at one time within 2 s', async () => {
    const { simulation, host } = await startPair(STOPWATCH, {
      profile: NETWORK_PROFILES.cellular,
    });
    const guests = await simulation.createGuests(host, 5);
    await simulation.advanceTime(12_345 - host.getElapsedMs());
    host.commands.endSession();
    await simulation.advanceTime(2000);
    expect(
      guests.map(guest => [guest.snapshot.hostStatus, guest.readDisplay()]),
    ).toEqual(Array(5).fill(['ended', '00:12.34']));
  });

  test("cancels a guest's cues", async () => {
    const { simulation, host, guest } = await startPair(createCountdown(5000));
    await simulation.advanceTime(4000);
    host.commands.endSession();
    await simulation.advanceTime(5000);
    expect(guest.platform.getPlayedSounds()).toEqual([]);
  });

  test('reaches the guests once an offline host is connected again', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    host.platform.link.goOffline();
    host.commands.endSession();
    await reconnectDevice(simulation, host);
    expect(guest.snapshot.hostStatus).toBe('ended');
  });

  test('leaves no room and no session record behind', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    host.commands.endSession();
    await simulation.advanceTime(2000);
    expect(await guest.loadSessionRecords()).toEqual([]);
    expect(simulation.hub.relay.codeCount).toBe(0);
  });
});

describe('Leave', () => {
  test('by a host lets it resume with its guests', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    host.commands.leaveSession();
    await simulation.advanceTime(1000);
    expect(guest.snapshot.hostStatus).toBe('disconnected');
    await host.resumeSession();
    await simulation.advanceTime(1000);
    expect(guest.snapshot.hostStatus).toBe('connected');
  });

  test('by a host just after a Pause still sends that Pause', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    host.tapControl('pause');
    host.commands.leaveSession();
    await simulation.advanceTime(1000);
    expect(guest.getStatus()).toBe('paused');
  });

  test('by a guest keeps its undelivered laps for its next visit', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    await simulation.advanceTime(1000);
    guest.platform.link.goOffline();
    await tapLaps(simulation, guest, 2);
    guest.commands.leaveSession();
    await guest.commands.joinSession(host.state.code);
    await reconnectDevice(simulation, guest);
    expect(listLapSeconds(host)).toEqual([2, 3]);
  });
});

test('a running session stays on Home when another is started', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  host.commands.hostSession({
    ...TABATA,
    title: null,
    guestsCanControl: false,
  });
  await simulation.advanceTime(0);
  expect(await host.loadSessionRecords()).toHaveLength(2);
});

describe('a guest that reloads with no connection', () => {
  async function reloadOffline() {
    const pair = await startPair(STOPWATCH);
    await tapLaps(pair.simulation, pair.host, 2);
    await pair.simulation.advanceTime(1000);
    pair.guest.platform.link.goOffline();
    await pair.guest.reloadApp();
    return pair;
  }

  test('has the same time and laps', async () => {
    const { guest } = await reloadOffline();
    expect(guest.getElapsedMs()).toBeCloseTo(3000, -1);
    expect(listLapSeconds(guest)).toEqual([1, 2]);
  });

  test('can tap a lap', async () => {
    const { simulation, host, guest } = await reloadOffline();
    await tapLaps(simulation, guest, 1);
    await reconnectDevice(simulation, guest);
    expect(listLapSeconds(host)).toEqual([1, 2, 4]);
  });
});

describe('Change timer', () => {
  const WORKOUT_OPTIONS = {
    ...TABATA,
    title: 'Finisher',
    guestsCanControl: true,
  };

  test('moves the guests to the new setup under the same code', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    const { code } = host.state;
    host.commands.sendControl({ type: 'config', options: WORKOUT_OPTIONS });
    await simulation.advanceTime(1000);
    expect(guest.state).toMatchObject({
      ...WORKOUT_OPTIONS,
      code,
      status: 'idle',
    });
  });

  test('is refused to a guest', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    guest.commands.sendControl({ type: 'config', options: WORKOUT_OPTIONS });
    await simulation.advanceTime(1000);
    expect([host.state.mode, guest.state.mode]).toEqual([
      'stopwatch',
      'stopwatch',
    ]);
  });
});
