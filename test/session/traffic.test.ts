/** Traffic follows the change, not the history. */
import { NETWORK_PROFILES } from '../support/networkProfiles';
import { STOPWATCH } from '../support/setups';
import { Simulation } from '../support/simulation';
import { tapLaps } from './deviceActions';

const SLOW_DOWNLINK = {
  baseMs: 30,
  meanJitterMs: 0,
  downlinkKbitPerSecond: 400,
};
const SLOW_UPLINK = { baseMs: 10, meanJitterMs: 0, uplinkKbitPerSecond: 1000 };

async function startLongRun(lapCount, { hostProfile, guestProfile } = {}) {
  const simulation = new Simulation();
  const host = await simulation.createHost(STOPWATCH, { profile: hostProfile });
  host.tapControl('start');
  for (let lapIndex = 0; lapIndex < lapCount; lapIndex++) {
    host.tapControl('lap');
  }
  await simulation.advanceTime(5000);
  const guest = await simulation.createGuest(host, { profile: guestProfile });
  await simulation.advanceTime(1000);
  return { simulation, host, guest };
}

/** Joins as a guest that sends no protocol version. */
async function connectPlainGuest(simulation, code) {
  const states = [];
  const socket = simulation.hub
    .createLink(NETWORK_PROFILES.lan)
    .openSocket(code, {
      onOpen: () =>
        socket.send(
          JSON.stringify({
            type: 'join',
            code,
            deviceId: 'plain',
            displayName: '',
            role: 'guest',
          }),
        ),
      onFrame: frame =>
        frame.includes('"state"') && states.push(JSON.parse(frame).state),
      onClose: () => {},
    });
  await simulation.advanceUntil(() => states.length > 0);
  return { socket, states };
}

test('the 999th lap costs a guest under 3 kB', async () => {
  const { simulation, host, guest } = await startLongRun(998);
  let receivedByteCount = 0;
  guest.platform.link.shouldDropFrame = frame => {
    receivedByteCount += frame.includes('"state"') ? frame.length : 0;
    return false;
  };
  await tapLaps(simulation, host, 1);
  await simulation.advanceTime(1000);
  expect(guest.state.laps).toHaveLength(999);
  expect(receivedByteCount).toBeLessThan(3000);
});

test('a slow guest stops within 1 s of a Pause that follows 916 laps', async () => {
  const { simulation, host, guest } = await startLongRun(900, {
    guestProfile: SLOW_DOWNLINK,
  });
  await tapLaps(simulation, host, 16);
  host.tapControl('pause');
  await simulation.advanceTime(1000);
  expect(guest.getStatus()).toBe('paused');
});

test('a guest that misses a change asks for the whole list', async () => {
  const { simulation, host, guest } = await startLongRun(20);
  guest.platform.link.shouldDropFrame = frame => frame.includes('"state"');
  await tapLaps(simulation, host, 1);
  await simulation.advanceTime(100);
  guest.platform.link.shouldDropFrame = () => false;
  await tapLaps(simulation, host, 1);
  await simulation.advanceTime(1000);
  expect(guest.state.laps).toHaveLength(22);
});

test('a guest with no version gets the whole list of the laps that count', async () => {
  const { simulation, host } = await startLongRun(20);
  const { states } = await connectPlainGuest(simulation, host.state.code);
  await tapLaps(simulation, host, 2);
  host.correctLap(host.snapshot.laps[0].id, { isStruck: true });
  await simulation.advanceTime(1000);
  expect(Math.min(...states.map(state => state.laps.length))).toBe(20);
  expect(states.at(-1).laps).toEqual(host.state.laps);
});

test('a guest that asks for the state 20 times a second does not delay a Pause', async () => {
  const { simulation, host, guest } = await startLongRun(300, {
    hostProfile: SLOW_UPLINK,
  });
  const { socket } = await connectPlainGuest(simulation, host.state.code);
  for (let requestIndex = 0; requestIndex < 500; requestIndex++) {
    socket.send('{"type":"resync"}');
    await simulation.advanceTime(50);
  }
  host.tapControl('pause');
  await simulation.advanceTime(100);
  expect(guest.getStatus()).toBe('paused');
});

test('a guest keeps its socket when its clock probes go unanswered for 5 s', async () => {
  const { simulation, guest } = await startLongRun(0);
  guest.platform.link.shouldDropFrame = () => true;
  await simulation.advanceTime(5000);
  guest.platform.link.shouldDropFrame = () => false;
  await simulation.advanceTime(10_000);
  expect(guest.platform.link.countSentMessages('join')).toBe(1);
});
