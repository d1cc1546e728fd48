import fc from 'fast-check';
import { parseRelayMessage } from '../../protocol/relayMessages';
import { PROPERTY_OPTIONS } from '../support/arbitraries';
import { createSampleState } from '../support/rawClient';
import { STOPWATCH, TABATA } from '../support/setups';
import { Simulation } from '../support/simulation';

const CODE = 'ABC234';
const state = {
  ...createSampleState(CODE),
  status: 'running',
  epoch: 1,
  version: 50,
};
const event = {
  type: 'lap',
  byDeviceId: 'a',
  sentAtHostMs: 1,
  baseVersion: 99,
  eventId: 'e',
};
const VALID_MESSAGES = [
  {
    type: 'join',
    code: CODE,
    deviceId: 'a',
    displayName: 'A',
    role: 'host',
    hostKey: 'k',
  },
  {
    type: 'join',
    code: CODE,
    deviceId: 'b',
    displayName: 'B',
    role: 'guest',
    clientId: 'c',
  },
  { type: 'state', state },
  ...['lap', 'start', 'pause', 'skip'].map(type => ({
    type: 'control',
    event: { ...event, type },
    from: '1',
    displayName: 'A',
  })),
  { type: 'ping', t0: 1, from: '1', relayPingTime: 2 },
  { type: 'pong', t0: 1, hostTime: 2, to: '2', relayPongTime: 3, relayId: 'r' },
  { type: 'rename', displayName: 'Lane 2' },
  {
    type: 'presence',
    count: 2,
    hostTag: 't',
    hostConnected: true,
    acceptsNewGuests: true,
  },
  { type: 'heartbeat', t0: 1, relayTime: 2, relayId: 'r' },
  { type: 'resync', from: '1' },
  { type: 'leave', from: '1' },
];

function listPaths(value) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  return keys.flatMap(key => [
    [key],
    ...listPaths(value[key]).map(path => [key, ...path]),
  ]);
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  return key === undefined
    ? replacement
    : {
        ...value,
        [key]: replaceAtPath(value[key], remainingPath, replacement),
      };
}

const replacementArbitrary = fc.oneof(
  fc.jsonValue(),
  fc.constantFrom(
    0,
    -1,
    1e9,
    2 ** 53 - 1,
    -(2 ** 53 - 1),
    1e308,
    '__proto__',
    'pomodoro',
    undefined,
  ),
);
const mutatedMessageArbitrary = fc
  .constantFrom(...VALID_MESSAGES)
  .chain(message =>
    fc.tuple(
      fc.constant(message),
      fc.constantFrom(...listPaths(message)),
      replacementArbitrary,
    ),
  )
  .map(([message, path, replacement]) =>
    replaceAtPath(message, path, replacement),
  );
const frameArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  {
    arbitrary: fc
      .constantFrom(...VALID_MESSAGES)
      .map(message => JSON.stringify(message)),
    weight: 2,
  },
  {
    arbitrary: mutatedMessageArbitrary.map(message => JSON.stringify(message)),
    weight: 6,
  },
);
const deliveriesArbitrary = fc.array(fc.tuple(fc.nat(3), frameArbitrary), {
  minLength: 20,
  maxLength: 60,
});

test('the relay survives any frames, and its map is empty once the sockets close', async () => {
  await fc.assert(
    fc.asyncProperty(deliveriesArbitrary, async deliveries => {
      const simulation = new Simulation();
      const link = simulation.hub.createLink(simulation.profile);
      const handlers = {
        onOpen() {},
        onClose() {},
        onFrame: frame => expect(parseRelayMessage(frame)).not.toBeNull(),
      };
      const sockets = Array.from({ length: 4 }, () =>
        link.openSocket(CODE, handlers),
      );
      deliveries.forEach(([socketIndex, frame]) =>
        sockets[socketIndex].send(frame),
      );
      await simulation.advanceTime(1000);
      link.disconnect();
      expect(simulation.hub.relay.codeCount).toBe(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a host and a guest survive any frames and keep a well-formed time', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(STOPWATCH, TABATA),
      deliveriesArbitrary,
      async (setup, deliveries) => {
        const simulation = new Simulation();
        const host = await simulation.createHost(setup);
        const devices = [host, await simulation.createGuest(host)];
        for (const [deviceIndex, frame] of deliveries) {
          const device = devices[deviceIndex % 2];
          device.platform.link.injectFrame(
            frame.replace(CODE, host.state.code),
          );
          await simulation.advanceTime(50);
          expect(device.readDisplay()).toMatch(/^(\d+:)?\d\d:\d\d(\.\d\d)?$/);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a state with a billion rounds is rejected', () => {
  const message = replaceAtPath(
    { type: 'state', state },
    ['state', 'config', 'rounds'],
    1e9,
  );
  expect(parseRelayMessage(JSON.stringify(message))).toBeNull();
});
