import { randomBytes } from 'node:crypto';
import { MAX_UNKNOWN_CODES_PER_WINDOW } from '../../backend/limits/codeLimiter';
import { MESSAGE_BURST_SIZE } from '../../backend/limits/messageRate';
import { MAX_HOST_FRAME_BYTES } from '../../protocol/limits';
import { generateSessionCode } from '../../protocol/sessionCode';
import { createSampleState } from '../support/rawClient';
import { CODE, startRelay, startRoom } from './relayFixture';

const BEHIND_PROXY = { TRUSTED_PROXIES: 'loopback' };

function connectFrom(server, address) {
  return server.connectClient(CODE, {
    headers: { 'X-Forwarded-For': address },
  });
}

async function exhaustGuesses(client) {
  for (
    let guessIndex = 0;
    guessIndex < MAX_UNKNOWN_CODES_PER_WINDOW;
    guessIndex++
  ) {
    await client.join('guest', { code: generateSessionCode(randomBytes) });
  }
}

describe('guessing', () => {
  test.each([
    ['the same address', '192.0.2.1', '192.0.2.1', 'too-many-codes'],
    ['the same IPv6 /64', '2001:db8::1', '2001:db8::2', 'too-many-codes'],
    [
      'a forged entry before the proxy’s own',
      '192.0.2.1',
      '192.0.2.9, 192.0.2.1',
      'too-many-codes',
    ],
    ['another address', '192.0.2.1', '192.0.2.2', undefined],
  ])(
    'after the limit, a right code from %s',
    async (_, guesserAddress, joinerAddress, expectedReason) => {
      const server = await startRoom(BEHIND_PROXY);
      await exhaustGuesses(await connectFrom(server, guesserAddress));
      const answer = await (
        await connectFrom(server, joinerAddress)
      ).join('guest');
      expect(answer.reason).toBe(expectedReason);
    },
  );

  test('a forwarded address is ignored without a configured proxy', async () => {
    const server = await startRelay();
    await exhaustGuesses(await connectFrom(server, '192.0.2.1'));
    expect(
      (await (await connectFrom(server, '192.0.2.2')).join('guest')).reason,
    ).toBe('too-many-codes');
  });

  test('a guesser does not lock out the class behind the same router', async () => {
    const server = await startRoom();
    await exhaustGuesses(await server.connectClient());
    expect((await server.joinClient('guest')).answer.type).toBe('presence');
  });

  test('retrying one code never meets the limit', async () => {
    const client = await (await startRelay()).connectClient();
    for (
      let retryIndex = 0;
      retryIndex < 1.5 * MAX_UNKNOWN_CODES_PER_WINDOW;
      retryIndex++
    ) {
      expect((await client.join('guest')).reason).toBe('unknown-code');
    }
  });

  test('probing by claiming codes is limited too', async () => {
    const client = await (
      await startRelay({ MAX_SOCKETS_PER_ADDRESS: '2' })
    ).connectClient();
    const reasons = [];
    for (const code of ['AAAAAA', 'BBBBBB', 'CCCCCC']) {
      reasons.push((await client.join('host', { code })).reason);
      client.send({ type: 'leave' });
    }
    expect(reasons).toEqual([undefined, undefined, 'too-many-codes']);
  });
});

test('a socket past the per-address limit is refused', async () => {
  const client = await (
    await startRoom({ MAX_SOCKETS_PER_ADDRESS: '2' })
  ).connectClient();
  expect([
    (await client.receiveMessage('error')).reason,
    await client.closeCode,
  ]).toEqual(['too-many-sockets', 1008]);
});

test("a guest's frame over 2 kB is refused", async () => {
  const { guest } = await startRoom();
  guest.send({ type: 'ping', t0: 1, padding: 'x'.repeat(2048) });
  expect([
    (await guest.receiveMessage('error')).reason,
    await guest.closeCode,
  ]).toEqual(['frame-too-large', 1008]);
});

test("a host's frame over the limit closes its socket with 1009", async () => {
  const { host } = await startRoom();
  host.socket.send('x'.repeat(MAX_HOST_FRAME_BYTES + 1));
  expect(await host.closeCode).toBe(1009);
});

test('invalid UTF-8 closes only its own socket', async () => {
  const { guest, joinClient } = await startRoom();
  guest.socket.send(Buffer.from([0xff, 0xfe]), { binary: false });
  expect(await guest.closeCode).toBe(1007);
  expect((await joinClient('guest')).answer.hostConnected).toBe(true);
});

test('a flooding guest is refused, and the host that answers it is not', async () => {
  const { host, guest } = await startRoom();
  for (let t0 = 0; t0 < 10 * MESSAGE_BURST_SIZE; t0++) {
    guest.send({ type: 'ping', t0 });
  }
  expect((await guest.receiveMessage('error')).reason).toBe('rate-limited');
  await host.flushMessages();
  for (const { t0, from } of host.inbox.filter(
    message => message.type === 'ping',
  )) {
    host.send({ type: 'pong', t0, hostTime: 0, to: from });
  }
  for (let stateIndex = 0; stateIndex < MESSAGE_BURST_SIZE / 2; stateIndex++) {
    host.send({ type: 'state', state: createSampleState(CODE) });
  }
  await host.flushMessages();
  expect(host.inbox).not.toContainEqual(
    expect.objectContaining({ type: 'error' }),
  );
});

test('a guest that stops reading is disconnected before its backlog grows', async () => {
  const { host, guest } = await startRoom();
  const laps = Array.from({ length: 999 }, (_, index) => ({
    index,
    totalMs: 1,
    lapMs: 1,
    byDeviceId: 'x'.repeat(64),
  }));
  const hasGuestLeft = () =>
    host.inbox.some(message => message.type === 'leave');
  guest.socket.pause();
  for (let stateIndex = 0; stateIndex < 300 && !hasGuestLeft(); stateIndex++) {
    // Unsolicited pongs rule out the liveness check as the cause.
    guest.socket.pong();
    host.send({ type: 'state', state: { ...createSampleState(CODE), laps } });
    await new Promise(resolve => setTimeout(resolve, 12));
  }
  expect(hasGuestLeft()).toBe(true);
});

test('a link that answers no pings is dropped', async () => {
  const { host, connectClient } = await startRoom();
  const deadGuest = await connectClient(CODE, { autoPong: false });
  await deadGuest.join('guest');
  expect((await host.receiveMessage('leave')).from).toBe(
    host.inbox.findLast(message => message.type === 'joined').from,
  );
  expect(
    deadGuest.inbox.filter(message => message.type === 'heartbeat'),
  ).toHaveLength(3);
});

describe('an address that has used up its claims', () => {
  const MAX_CLAIM_COUNT = 5;

  async function exhaustClaims(server) {
    const client = await server.connectClient();
    for (let claimIndex = 0; claimIndex < MAX_CLAIM_COUNT; claimIndex++) {
      await client.join('host', { code: generateSessionCode(randomBytes) });
      client.send({ type: 'leave' });
    }
    await exhaustGuesses(client);
  }

  test('still lets a host and its guests find each other', async () => {
    const { hostTag } = (await startRoom()).guest.answer;
    const server = await startRelay({
      MAX_SOCKETS_PER_ADDRESS: String(MAX_CLAIM_COUNT),
    });
    await exhaustClaims(server);
    await server.joinClient('host', { hostKey: 'secret' });
    expect(
      (await server.joinClient('guest', { hostTag })).answer.hostConnected,
    ).toBe(true);
  });

  test('gets the same answer for a live code as for a free one', async () => {
    const server = await startRelay({
      ...BEHIND_PROXY,
      MAX_SOCKETS_PER_ADDRESS: String(MAX_CLAIM_COUNT),
    });
    await (await connectFrom(server, '192.0.2.1')).join('host');
    await exhaustClaims(server);
    const liveClaim = await server.joinClient('host');
    const freeClaim = await server.joinClient('host', { code: 'XYZ789' });
    await Promise.all([liveClaim.flushMessages(), freeClaim.flushMessages()]);
    expect([liveClaim.answer, liveClaim.inbox]).toEqual([
      freeClaim.answer,
      freeClaim.inbox,
    ]);
  });
});

test('a stranger who waits on a live code does not get it when its host reloads', async () => {
  const { joinClient } = await startRelay();
  const host = await joinClient('host', { hostKey: 'secret' });
  await joinClient('host', { hostKey: 'stranger' });
  host.send({ type: 'leave' });
  await host.flushMessages();
  await joinClient('host', { hostKey: 'secret' });
  expect((await joinClient('guest')).answer.hostTag).toBe(host.answer.hostTag);
});

test.each([
  ['resync', guest => guest.send({ type: 'resync' })],
  ['join', guest => guest.sendJoin('guest')],
])(
  'a guest that repeats %s 50 times reaches the host only a few times',
  async (_, sendRequest) => {
    const { host, guest } = await startRoom();
    for (let requestIndex = 0; requestIndex < 50; requestIndex++) {
      sendRequest(guest);
    }
    await guest.flushMessages();
    await host.flushMessages();
    expect(
      host.inbox.filter(({ type }) => type === 'joined' || type === 'resync')
        .length,
    ).toBeLessThanOrEqual(5);
  },
);
