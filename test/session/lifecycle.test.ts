import { createCountdown, STOPWATCH, TABATA } from '../support/setups';
import { Simulation } from '../support/simulation';
import { startPair } from './startPair';

const SOLO_OPTIONS = { ...STOPWATCH, title: null, guestsCanControl: false };

/** Creates another device that claims `host`'s code under `host`'s deviceId, with its own key. */
async function createConflictingHost(simulation, host) {
  const [record] = await host.loadSessionRecords();
  const conflictingHost = simulation.createDevice({
    deviceId: host.deviceId,
  });
  await conflictingHost.app.records.sessions.saveRecord(record.id, {
    ...record,
    state: { ...record.state, title: 'Other host' },
    roomKey: 'other',
    shareStatus: 'shared',
  });
  await conflictingHost.resumeSession();
  await simulation.advanceTime(100);
  return conflictingHost;
}

describe('before sharing', () => {
  test('a solo timer opens the socket and sends nothing', async () => {
    const simulation = new Simulation();
    const host = simulation.createDevice();
    host.commands.hostSession(SOLO_OPTIONS);
    host.tapControl('start');
    await simulation.advanceTime(60_000);
    expect([host.snapshot.connection, host.platform.link.sentFrames]).toEqual([
      'live',
      [],
    ]);
  });

  test('a code that is in use is drawn again', async () => {
    const simulation = new Simulation();
    const host = simulation.createDevice();
    host.commands.hostSession(SOLO_OPTIONS);
    const conflictingHost = await createConflictingHost(simulation, host);
    host.commands.shareSession();
    await simulation.advanceTime(1000);
    expect(host.snapshot.shareStatus).toBe('shared');
    expect(host.state.code).not.toBe(conflictingHost.state.code);
  });
});

describe('joining', () => {
  test('an unknown code is reported at 8 s', async () => {
    const simulation = new Simulation();
    const guest = simulation.createDevice();
    guest.commands.joinSession('ZZZZZZ');
    await simulation.advanceTime(7990);
    expect(guest.joinStatus).toBe('joining');
    await simulation.advanceTime(20);
    expect(guest.joinStatus).toBe('not-found');
  });

  test('a silent host is reported like an unknown code', async () => {
    const { simulation, host } = await startPair(STOPWATCH);
    host.platform.link.shouldDropFrame = (_, direction) =>
      direction === 'uplink';
    const guest = simulation.startGuest(host);
    await simulation.advanceTime(8010);
    expect(guest.joinStatus).toBe('not-found');
  });

  test('a friend who opens the link while the host is away gets in when it returns', async () => {
    const simulation = new Simulation();
    const host = await simulation.createHost(STOPWATCH);
    const guest = simulation.startGuest(host);
    await simulation.sleepDevice(host, 30_000);
    await simulation.advanceTime(6000);
    expect(guest.snapshot.room.participantCount).toBe(2);
  });
});

describe("a guest's own link", () => {
  test('reads Reconnecting when lost, then Offline after 10 s', async () => {
    const { simulation, guest } = await startPair(STOPWATCH);
    guest.platform.link.goOffline();
    await simulation.advanceTime(9999);
    expect(guest.snapshot.connection).toBe('reconnecting');
    await simulation.advanceTime(1);
    expect(guest.snapshot).toMatchObject({
      connection: 'offline',
      hostStatus: 'connected',
    });
  });

  test('is retried at once on coming to the foreground', async () => {
    const { simulation, guest } = await startPair(STOPWATCH);
    guest.platform.link.disconnect();
    guest.platform.setForeground(true);
    await simulation.advanceTime(50);
    expect(guest.snapshot.connection).toBe('live');
  });

  test('when silently dropped for 60 s, leaves Live, keeps ticking and then takes the paused value', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    await simulation.advanceTime(1000);
    guest.platform.link.shouldDropFrame = () => true;
    host.tapControl('pause');
    await simulation.advanceTime(15_000);
    expect([guest.snapshot.connection, guest.getStatus()]).toEqual([
      'reconnecting',
      'running',
    ]);
    await simulation.advanceTime(45_000);
    guest.platform.link.shouldDropFrame = () => false;
    await simulation.advanceTime(12_000);
    expect([guest.snapshot.connection, guest.readDisplay()]).toEqual([
      'live',
      host.readDisplay(),
    ]);
  });
});

describe('when the host is gone', () => {
  test('from 00:30, the guest reads 01:30 a minute later', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    await simulation.advanceTime(30_100);
    await host.killApp();
    await simulation.advanceTime(60_000);
    expect([
      guest.snapshot.hostStatus,
      guest.readDisplay().slice(0, 5),
    ]).toEqual(['disconnected', '01:30']);
  });

  test('the guest finishes and alerts by itself', async () => {
    const { simulation, host, guest } = await startPair(createCountdown(5000));
    await simulation.advanceTime(1000);
    await host.killApp();
    await simulation.advanceTime(5000);
    expect([guest.getStatus(), guest.platform.vibrations]).toEqual([
      'finished',
      ['finish'],
    ]);
  });

  test('the display stops after 5 minutes and keeps its laps', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    host.tapControl('lap');
    await simulation.advanceTime(10_100);
    await host.killApp();
    await simulation.advanceTime(400_000);
    expect([
      guest.snapshot.hostStatus,
      guest.readDisplay().slice(0, 5),
      guest.state.laps.length,
    ]).toEqual(['timed-out', '05:10', 1]);
  });

  test('a stopped display resumes when the host returns', async () => {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    await host.killApp();
    await simulation.advanceTime(400_000);
    await host.resumeSession();
    await simulation.advanceTime(2000);
    expect(guest.snapshot.hostStatus).toBe('connected');
    expect(guest.getElapsedMs()).toBeCloseTo(402_000, -2);
  });
});

describe('a host killed at 40 s with two laps and reopened 20 s later', () => {
  async function killAndResume(beforeKill) {
    const { simulation, host, guest } = await startPair(STOPWATCH);
    for (let lapIndex = 0; lapIndex < 2; lapIndex++) {
      await simulation.advanceTime(20_050);
      host.tapControl('lap');
    }
    beforeKill(host);
    await simulation.advanceTime(600);
    await host.killApp();
    await simulation.advanceTime(19_400);
    await host.resumeSession();
    await simulation.advanceTime(200);
    return [host, guest].map(device => [
      device.readDisplay().slice(0, 5),
      device.state.laps.length,
      device.snapshot.room.participantCount,
    ]);
  }

  test('reads 01:00 with its laps and its guest', async () => {
    expect(await killAndResume(() => {})).toEqual(
      Array(2).fill(['01:00', 2, 2]),
    );
  });

  test('is still at 00:40 if it was paused', async () => {
    expect(await killAndResume(host => host.tapControl('pause'))).toEqual(
      Array(2).fill(['00:40', 2, 2]),
    );
  });

  test('reads 01:00 although its clock was set back before the kill', async () => {
    expect(
      await killAndResume(host => host.platform.clock.stepWallClock(-300_000)),
    ).toEqual(Array(2).fill(['01:00', 2, 2]));
  });
});

describe('the recovery record', () => {
  test('is deleted by End for everyone', async () => {
    const { simulation, host } = await startPair(TABATA);
    host.commands.endSession();
    await simulation.advanceTime(1000);
    expect(host.platform.storage.items.size).toBe(0);
  });

  test.each([true, false])(
    'passes to a second tab, and the first never touches it (shared: %s)',
    async isShared => {
      const simulation = new Simulation();
      const firstTab = simulation.createDevice();
      firstTab.commands.hostSession(SOLO_OPTIONS);
      if (isShared) {
        firstTab.commands.shareSession();
      }
      await simulation.advanceTime(1000);
      const secondTab = simulation.createDevice({
        storage: firstTab.platform.storage,
      });
      await secondTab.resumeSession();
      await simulation.advanceTime(20_000);
      expect([
        firstTab.snapshot.hostStatus,
        secondTab.snapshot.hostStatus,
      ]).toEqual(['replaced', 'connected']);
      firstTab.commands.leaveSession();
      await simulation.advanceTime(1000);
      expect(secondTab.platform.storage.items.size).toBe(1);
    },
  );
});

describe('after a relay restart in which a conflicting host claims the code first', () => {
  async function contestCode() {
    const pair = await startPair(STOPWATCH);
    pair.simulation.hub.restartRelay();
    const conflictingHost = await createConflictingHost(
      pair.simulation,
      pair.host,
    );
    await pair.simulation.advanceTime(5000);
    return { ...pair, conflictingHost };
  }

  test('the guest finds its own host', async () => {
    const { simulation, host, guest } = await contestCode();
    host.tapControl('pause');
    await simulation.advanceTime(500);
    expect(guest.state).toEqual(host.state);
  });

  test('the host is told until a conflicting host leaves', async () => {
    const { simulation, host, conflictingHost } = await contestCode();
    expect(host.snapshot.shareStatus).toBe('contested');
    conflictingHost.commands.leaveSession();
    await simulation.advanceTime(3500);
    expect(host.snapshot.shareStatus).toBe('shared');
  });
});

test('a host notices a silently dead link within 15 s', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  host.platform.link.shouldDropFrame = () => true;
  await simulation.advanceTime(15_000);
  expect(host.snapshot.connection).not.toBe('live');
});

test("guests join one after another while the host's timers are stopped", async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  // Android stops JavaScript timers, but not socket messages, under the share dialog.
  jest.spyOn(host.platform.clock, 'setTimer').mockReturnValue(() => {});
  await simulation.createGuest(host);
  await simulation.advanceTime(1000);
  const secondGuest = simulation.startGuest(host);
  await simulation.advanceTime(1000);
  expect(secondGuest.hasSnapshot).toBe(true);
});
