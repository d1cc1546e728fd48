import {
  BUILT_SERVER_PATH,
  spawnServer,
  stopProcess,
  waitUntil,
} from '../support/processes';
import { RawClient } from '../support/rawClient';
import { STOPWATCH } from '../support/setups';
import { SocketDeviceGroup } from '../support/socketDevice';
import { createLoadBalancer } from './loadBalancer';

const ROOM_COUNT = 200;
let loadBalancer;
let relays;
let devices;
let rooms;

function spawnRelay(port = '0') {
  return spawnServer([BUILT_SERVER_PATH], {
    PORT: port,
    TRUSTED_PROXIES: 'loopback',
  });
}

/** A new guest gets a snapshot, and everyone counts it, only if the whole room is on one relay. */
async function countSplitRooms() {
  const results = await Promise.allSettled(
    rooms.map(async members => {
      members.push(await devices.createGuest(members[0].state.code));
      await waitUntil(() =>
        members.every(
          ({ snapshot }) => snapshot.room.participantCount === members.length,
        ),
      );
    }),
  );
  return results.filter(({ status }) => status === 'rejected').length;
}

beforeAll(async () => {
  relays = await Promise.all([spawnRelay(), spawnRelay(), spawnRelay()]);
  loadBalancer = await createLoadBalancer();
  await loadBalancer.loadRelays(relays);
  devices = new SocketDeviceGroup(loadBalancer.origin, {
    ca: loadBalancer.certificate,
  });
  rooms = await Promise.all(
    Array.from({ length: ROOM_COUNT }, async () => [
      await devices.createHost(STOPWATCH),
    ]),
  );
  rooms.forEach(([host]) => host.tapControl('start'));
});

afterAll(async () => {
  devices?.closeDevices();
  await Promise.all([
    loadBalancer?.stop(),
    ...relays.map(relay => stopProcess(relay.child)),
  ]);
});

// The tests are consecutive stages in the life of one cluster.

test('no room is split across three relays', async () => {
  expect(await countSplitRooms()).toBe(0);
});

test('no lap is lost when a relay dies', async () => {
  await stopProcess(relays[0].child);
  rooms.forEach(([, guest]) => guest.tapControl('lap'));
  await waitUntil(() =>
    rooms.every(([, guest]) => guest.snapshot.undeliveredLaps.length === 0),
  );
  expect(rooms.map(([host]) => host.state.laps.length)).toEqual(
    Array(ROOM_COUNT).fill(1),
  );
});

test('no room is split while that relay is down', async () => {
  await loadBalancer.waitForHealthyRelays(2);
  expect(await countSplitRooms()).toBe(0);
});

test('no room is split when that relay returns', async () => {
  relays[0] = await spawnRelay(relays[0].port);
  await loadBalancer.waitForHealthyRelays(3);
  expect(await countSplitRooms()).toBe(0);
});

test('no room is split when a fourth relay is added', async () => {
  relays.push(await spawnRelay());
  await loadBalancer.loadRelays(relays);
  expect(await countSplitRooms()).toBe(0);
});

test('new codes reach all four relays', async () => {
  const relayIds = new Set();
  for (let codeIndex = 0; codeIndex < 100; codeIndex++) {
    const client = await RawClient.connect(
      loadBalancer.origin,
      `NEW${codeIndex}`,
      { ca: loadBalancer.certificate },
    );
    relayIds.add((await client.receiveMessage('heartbeat')).relayId);
    client.socket.terminate();
  }
  expect(relayIds.size).toBe(4);
});
