import { fitLinkOffset } from '../../src/timer/clock/linkOffset';
import {
  addLinkSample,
  createLinkSample,
} from '../../src/timer/clock/linkSamples';
import {
  getClockQuality,
  selectMeasurement,
} from '../../src/timer/clock/measurement';
import { estimateOffset } from '../../src/timer/clock/offsetEstimate';
import {
  createSeededRandom,
  drawExponential,
  drawNormal,
} from '../support/seededRandom';

const TRUE_OFFSET_MS = 5000;
const MINUTE_MS = 60_000;

function createSample(sentMs, uplinkMs, downlinkMs, offsetMs = TRUE_OFFSET_MS) {
  const remoteMs = sentMs + uplinkMs + offsetMs;
  return createLinkSample(
    {
      sentMs,
      remoteReceivedMs: remoteMs,
      remoteSentMs: remoteMs,
      receivedMs: sentMs + uplinkMs + downlinkMs,
    },
    'first',
  );
}

describe('estimateOffset', () => {
  const noSamples = {
    path: [],
    guestLink: [],
    hostLink: [],
    reportedHostLink: null,
  };

  test('one sample gives hostTime - (t0 + t1) / 2', () => {
    const samples = {
      ...noSamples,
      guestLink: [createSample(0, 30, 10, 0)],
      hostLink: [createSample(30, 10, 10)],
    };
    expect(estimateOffset(samples, 60).offsetMs).toBeCloseTo(
      TRUE_OFFSET_MS + 10,
    );
  });

  test('without relay timestamps the smallest round trip decides', () => {
    const path = [createSample(0, 100, 20), createSample(200, 24, 20)];
    expect(estimateOffset({ ...noSamples, path }, 300).offsetMs).toBe(
      TRUE_OFFSET_MS + 2,
    );
  });

  test("the host's own link estimate is held within the guest's bounds", () => {
    const samples = {
      ...noSamples,
      guestLink: [createSample(0, 5, 5, 0)],
      hostLink: [createSample(5, 5, 5)],
      reportedHostLink: { referenceDeviceMs: 10, offsetMs: 1e9, rate: 0 },
    };
    expect(estimateOffset(samples, 20).offsetMs).toBeCloseTo(
      TRUE_OFFSET_MS + 5,
      1,
    );
  });
});

describe('fitLinkOffset', () => {
  const RATE = 40e-6;
  const END_MS = 20 * MINUTE_MS;

  /** The median error over 9 seeds, for a sample every 2 s of two drifting clocks. */
  function measureErrorMs(drawDelayMs) {
    const errorsMs = Array.from({ length: 9 }, (_, seed) => {
      const random = createSeededRandom(seed);
      const samples = [];
      for (let sentMs = 0; sentMs < END_MS; sentMs += 2000) {
        samples.push(
          createSample(
            sentMs,
            drawDelayMs({ random, sentMs, isUplink: true }),
            drawDelayMs({ random, sentMs, isUplink: false }),
            RATE * sentMs,
          ),
        );
      }
      return Math.abs(fitLinkOffset(samples, END_MS).offsetMs - RATE * END_MS);
    });
    return errorsMs.sort((first, second) => first - second)[4];
  }

  test.each([
    ['constant', () => 20],
    ['exponential', ({ random }) => 30 + 35 * drawExponential(random)],
    ['normally distributed', ({ random }) => 40 + 8 * drawNormal(random)],
    [
      'longer after a route change',
      ({ random, sentMs }) =>
        (sentMs < 10_000 ? 8 : 90) + 12 * drawExponential(random),
    ],
    [
      'more variable on the uplink',
      ({ random, isUplink }) =>
        20 + (isUplink ? 60 : 5) * drawExponential(random),
    ],
    [
      'raised by an uplink queue for the last 10 minutes',
      ({ random, sentMs, isUplink }) =>
        (isUplink && sentMs > END_MS / 2 ? 60 : 20) +
        8 * drawExponential(random),
    ],
  ])('is within 1 ms when the delay is %s', (_, drawDelayMs) => {
    expect(measureErrorMs(drawDelayMs)).toBeLessThan(1);
  });

  test('the fastest leg of each direction decides when no round trip is fast throughout', () => {
    const samples = [createSample(0, 90, 10), createSample(200, 10, 90)];
    expect(fitLinkOffset(samples, 300).offsetMs).toBeCloseTo(TRUE_OFFSET_MS, 1);
  });
});

test.each([
  ['contradicts it', createSample(1000, 5, 5, TRUE_OFFSET_MS + 500)],
  [
    'is on another timeline',
    { ...createSample(1000, 5, 5), timelineId: 'second' },
  ],
  ['is 26 minutes later', createSample(26 * MINUTE_MS, 5, 5)],
])('the history is discarded when a sample %s', (_, sample) => {
  expect(addLinkSample([createSample(0, 5, 5)], sample)).toEqual([sample]);
});

describe('a measurement from 200 samples', () => {
  const previous = {
    referenceDeviceMs: 0,
    offsetMs: 0,
    rate: 0,
    lowerMs: -60,
    upperMs: 60,
    sampleCount: 200,
    timelineId: 'first',
  };

  function createLatest(lowerMs, upperMs, sampleCount, timelineId = 'first') {
    const offsetMs = (lowerMs + upperMs) / 2;
    return {
      referenceDeviceMs: 10_000,
      offsetMs,
      rate: 0,
      lowerMs,
      upperMs,
      sampleCount,
      timelineId,
    };
  }

  test('is kept over a single slow round trip', () => {
    expect(selectMeasurement(previous, createLatest(-70, 900, 1))).toBe(
      previous,
    );
  });

  test('is replaced by a single round trip that contradicts it', () => {
    const latest = createLatest(10, 900, 1);
    expect(selectMeasurement(previous, latest)).toBe(latest);
  });

  test('is kept over 15 samples on the same timeline', () => {
    expect(selectMeasurement(previous, createLatest(-60, 70, 15))).toBe(
      previous,
    );
  });

  test('is replaced by 15 samples on another timeline', () => {
    const latest = createLatest(-60, 70, 15, 'second');
    expect(selectMeasurement(previous, latest)).toBe(latest);
  });

  test.each([
    ['converged', 'first'],
    ['rough', 'second'],
  ])('is %s after one sample on the %s timeline', (quality, timelineId) => {
    expect(
      getClockQuality(previous, createLatest(-70, 900, 1, timelineId)),
    ).toBe(quality);
  });
});
