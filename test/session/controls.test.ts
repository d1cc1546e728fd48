import { NETWORK_PROFILES } from '../support/networkProfiles';
import { STOPWATCH, TABATA } from '../support/setups';
import { startPair } from './startPair';

const SLOW_LINK = { baseMs: 200, meanJitterMs: 0 };

test('a pause at 12,347 ms reads 00:12.34 on the host and 25 guests', async () => {
  const { simulation, host } = await startPair(STOPWATCH);
  const guests = await simulation.createGuests(host, 25);
  await simulation.advanceTime(12_347 - host.getElapsedMs());
  host.tapControl('pause');
  await simulation.advanceTime(500);
  expect([host, ...guests].map(device => device.readDisplay())).toEqual(
    Array(26).fill('00:12.34'),
  );
});

test("a guest's pause at 11.50 s that takes 400 ms reads 00:11.50 everywhere", async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH, {
    profile: SLOW_LINK,
  });
  await simulation.advanceTime(11_505);
  guest.tapControl('pause');
  await simulation.advanceTime(2000);
  expect([host.readDisplay(), guest.readDisplay()]).toEqual([
    '00:11.50',
    '00:11.50',
  ]);
});

test('a guest sees its own pause before the host does', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH, {
    profile: SLOW_LINK,
  });
  await simulation.advanceTime(1000);
  guest.tapControl('pause');
  expect([guest.state.status, host.state.status]).toEqual([
    'paused',
    'running',
  ]);
});

test("a slow guest's earlier pause replaces the host's later one", async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH, {
    profile: SLOW_LINK,
  });
  await simulation.advanceTime(5005);
  guest.tapControl('pause');
  await simulation.advanceTime(100);
  host.tapControl('pause');
  await simulation.advanceTime(3000);
  expect([host.readDisplay(), guest.readDisplay()]).toEqual([
    '00:05.00',
    '00:05.00',
  ]);
});

test('ten pauses and resumes under jitter give equal paused values and no reversal while running', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH, {
    profile: {
      baseMs: 20,
      meanJitterMs: 0,
      spike: { probability: 1, minMs: 0, maxMs: 180 },
    },
  });
  for (let cycleIndex = 0; cycleIndex < 10; cycleIndex++) {
    for (let frameIndex = 0; frameIndex < 100; frameIndex++) {
      const previousMs = guest.getElapsedMs();
      await simulation.advanceTime(16);
      expect(guest.getElapsedMs()).toBeGreaterThanOrEqual(previousMs);
    }
    const tapper = cycleIndex % 2 === 0 ? host : guest;
    tapper.tapControl('pause');
    await simulation.advanceTime(1500);
    expect(guest.readDisplay()).toBe(host.readDisplay());
    tapper.tapControl('start');
  }
});

test.each([
  [120, 4880],
  [1000, 4000],
  [60_000, 5000],
  [-50, 5000],
])(
  'an input event that is %d ms old pauses at %d ms',
  async (ageMs, expectedMs) => {
    const { simulation, host } = await startPair(STOPWATCH);
    await simulation.advanceTime(5000);
    const { clock, services } = host.platform;
    // An earlier touch, handled without delay.
    services.convertInputTimestamp(clock.readUptimeMs());
    host.commands.sendControl({ type: 'pause' }, clock.readUptimeMs() - ageMs);
    expect(host.state.accumulatedMs).toBeCloseTo(expectedMs, -1);
  },
);

test('a pause that crosses a lock is refused, and the guest is told', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await simulation.advanceTime(1000);
  host.commands.setGuestsCanControl(false);
  guest.tapControl('pause');
  await simulation.advanceTime(1000);
  expect([host.state.status, guest.state.status]).toEqual([
    'running',
    'running',
  ]);
  expect(guest.listNotices('pause-kept')).toHaveLength(1);
});

test('a lap whose confirmation is lost is recorded once', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await simulation.advanceTime(1000);
  guest.platform.link.shouldDropFrame = frame => frame.includes('"state"');
  guest.tapControl('lap');
  await simulation.advanceTime(9000);
  expect(guest.platform.link.countSentMessages('control')).toBeGreaterThan(1);
  expect([host.state.laps.length, guest.state.laps.length]).toEqual([1, 1]);
});

test('a lost state is requested again', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await simulation.advanceTime(1000);
  guest.platform.link.shouldDropFrame = frame => frame.includes('"state"');
  host.tapControl('pause');
  await simulation.advanceTime(1000);
  guest.platform.link.shouldDropFrame = () => false;
  await simulation.advanceTime(35_000);
  expect(guest.state).toEqual(host.state);
});

test('several people pressing Skip together skip one phase', async () => {
  const { simulation, host } = await startPair(TABATA, {
    profile: NETWORK_PROFILES.wifi,
  });
  const guests = await simulation.createGuests(host, 5);
  await simulation.advanceTime(5000);
  [...guests, host].forEach(device => device.tapControl('skip'));
  await simulation.advanceTime(3000);
  expect(host.getPhase()).toMatchObject({
    kind: 'rest',
    round: { number: 1 },
  });
});

test('a reset that races with an unseen lap is abandoned, and its sender is told', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH, {
    profile: SLOW_LINK,
  });
  await simulation.advanceTime(1000);
  host.tapControl('lap');
  guest.tapControl('reset');
  await simulation.advanceTime(15_000);
  expect([host.state.laps.length, guest.state.laps.length]).toEqual([1, 1]);
  expect(guest.listNotices('refusal')).toMatchObject([
    { controlType: 'reset', reason: 'unseen-laps' },
  ]);
});

describe('a guest that taps while its link is down', () => {
  async function tapOffline(action) {
    const pair = await startPair(STOPWATCH);
    await pair.simulation.advanceTime(3000);
    pair.guest.platform.link.goOffline();
    pair.guest.tapControl(action);
    const reconnectAfter = async delayMs => {
      await pair.simulation.advanceTime(delayMs);
      pair.guest.platform.link.isOnline = true;
      await pair.simulation.advanceTime(6000);
    };
    return { ...pair, reconnectAfter };
  }

  test('sees its lap marked as unconfirmed', async () => {
    const { guest } = await tapOffline('lap');
    expect(guest.snapshot.laps).toMatchObject([{ problem: 'unconfirmed' }]);
  });

  test('has its lap recorded at the tap time 4 minutes later', async () => {
    const { host, reconnectAfter } = await tapOffline('lap');
    await reconnectAfter(240_000);
    expect(host.state.laps).toMatchObject([
      { totalMs: expect.closeTo(3000, -1) },
    ]);
  });

  test('has its lap recorded after a reload', async () => {
    const { host, guest, reconnectAfter } = await tapOffline('lap');
    await guest.killApp();
    guest.commands.joinSession(host.state.code);
    await reconnectAfter(1000);
    expect(host.state.laps).toMatchObject([
      { totalMs: expect.closeTo(3000, -1) },
    ]);
    expect(await guest.loadSessionRecords()).toMatchObject([{ outbox: [] }]);
  });

  test('is told when its reset times out', async () => {
    const { host, guest, reconnectAfter } = await tapOffline('reset');
    await reconnectAfter(16_000);
    expect(guest.listNotices('refusal')).toMatchObject([
      { controlType: 'reset', reason: 'timed-out' },
    ]);
    expect(host.state.status).toBe('running');
  });

  test('is told when a reset makes its lap obsolete', async () => {
    const { host, guest, reconnectAfter } = await tapOffline('lap');
    host.tapControl('reset');
    host.tapControl('start');
    await reconnectAfter(1000);
    expect(guest.listNotices('refusal')).toMatchObject([
      { controlType: 'lap', reason: 'run-ended' },
    ]);
  });

  test('does not pause a timer that was started again since', async () => {
    const { simulation, host, reconnectAfter } = await tapOffline('pause');
    await simulation.advanceTime(500);
    host.tapControl('pause');
    host.tapControl('start');
    await reconnectAfter(500);
    expect(host.state.status).toBe('running');
  });
});

test('a guest that taps 200 times in 2 s causes at most 20 broadcasts a second', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await simulation.advanceTime(100);
  const initialCount = host.platform.link.countSentMessages('state');
  for (let tapIndex = 0; tapIndex < 200; tapIndex++) {
    guest.tapControl('lap');
    await simulation.advanceTime(10);
  }
  expect(host.state.laps.length).toBeGreaterThan(100);
  expect(
    host.platform.link.countSentMessages('state') - initialCount,
  ).toBeLessThanOrEqual(40);
});
