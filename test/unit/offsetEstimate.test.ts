import {
  addClockSample,
  estimateOffset,
} from '../../src/timer/clock/offsetEstimate';

const TRUE_OFFSET_MS = 5000;
const RELAY_OFFSET_MS = -700;

/** `delaysMs` are guest to relay, relay to host, host to relay and relay to guest. */
function createSample(sentDeviceMs, delaysMs, offsetMs = TRUE_OFFSET_MS) {
  const [pingMs, hostMs, pongMs, receivedDeviceMs] = delaysMs.map((_, index) =>
    delaysMs
      .slice(0, index + 1)
      .reduce((sum, delayMs) => sum + delayMs, sentDeviceMs),
  );
  return {
    sentDeviceMs,
    receivedDeviceMs,
    hostMs: hostMs + offsetMs,
    relayStamps: {
      pingMs: pingMs + RELAY_OFFSET_MS,
      pongMs: pongMs + RELAY_OFFSET_MS,
    },
    timelineId: 'first',
  };
}

test('one sample gives hostTime - (t0 + t1) / 2', () => {
  expect(estimateOffset([createSample(0, [30, 10, 10, 10])], 60).offsetMs).toBe(
    TRUE_OFFSET_MS + 10,
  );
});

test('without relay stamps the smallest round trip decides', () => {
  const samples = [
    createSample(0, [90, 10, 10, 10]),
    createSample(200, [14, 10, 10, 10]),
  ];
  expect(
    estimateOffset(
      samples.map(sample => ({ ...sample, relayStamps: null })),
      300,
    ).offsetMs,
  ).toBe(TRUE_OFFSET_MS + 2);
});

test('the fastest leg of each direction decides when no round trip is fast throughout', () => {
  const samples = [
    createSample(0, [90, 10, 10, 10]),
    createSample(200, [10, 90, 10, 10]),
  ];
  expect(estimateOffset(samples, 400).offsetMs).toBeCloseTo(TRUE_OFFSET_MS, 1);
});

test("the host's own link estimate is held within the guest's bounds", () => {
  const samples = [
    createSample(0, [5, 5, 5, 5]),
    { ...createSample(50, [5, 5, 5, 5]), hostLink: { offsetMs: 1e9, rate: 0 } },
  ];
  expect(estimateOffset(samples, 70).offsetMs).toBeCloseTo(
    TRUE_OFFSET_MS + 5,
    1,
  );
});

test.each([
  ['contradicts it', createSample(1000, [5, 5, 5, 5], TRUE_OFFSET_MS + 500)],
  [
    'is on another timeline',
    { ...createSample(1000, [5, 5, 5, 5]), timelineId: 'second' },
  ],
  ['is 16 minutes later', createSample(16 * 60_000, [5, 5, 5, 5])],
])('the history is discarded when a sample %s', (_, sample) => {
  expect(addClockSample([createSample(0, [5, 5, 5, 5])], sample)).toEqual([
    sample,
  ]);
});
