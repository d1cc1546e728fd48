import { drawExponential, drawNormal, type Random } from './seededRandom';
import type { Timeline } from './virtualTime';

/** The one-way delay between a device and the relay. */
export interface NetworkProfile {
  baseMs: number;
  meanJitterMs: number;
  /** Exponential unless set. */
  lognormalSigma?: number;
  spike?: { probability: number; minMs: number; maxMs: number };
  extraUplinkMs?: number;
  /** Any other part of the delay of a frame that leaves at `sentMs` on the timeline. */
  drawExtraMs?(direction: Direction, sentMs: number, random: Random): number;
  /** Unlimited unless set. Frames then queue by their size. */
  uplinkKbitPerSecond?: number;
  downlinkKbitPerSecond?: number;
}

const SWELL_PERIODS_MS = { uplink: 44_000, downlink: 69_000 };

const wifi = {
  baseMs: 8,
  meanJitterMs: 12,
  spike: { probability: 0.02, minMs: 100, maxMs: 300 },
};

export const NETWORK_PROFILES = {
  lan: { baseMs: 1, meanJitterMs: 1 },
  goodWifi: { baseMs: 8, meanJitterMs: 3 },
  wifi,
  cellular: {
    baseMs: 30,
    meanJitterMs: 35,
    spike: { probability: 0.05, minMs: 200, maxMs: 800 },
  },
  uneven: { ...wifi, extraUplinkMs: 40 },
  normal: {
    baseMs: 40,
    meanJitterMs: 0,
    drawExtraMs: (_direction, _sentMs, random) => 8 * drawNormal(random),
  },
  /** An upload fills the uplink's buffer for 90 s in every 180. */
  queue: {
    baseMs: 8,
    meanJitterMs: 12,
    drawExtraMs: (direction, sentMs, random) =>
      direction === 'uplink' && sentMs % 180_000 >= 90_000
        ? 150 + 150 * random()
        : 0,
  },
  /** The uplink sends only in a slot that comes every 20 ms. */
  grants: {
    baseMs: 12,
    meanJitterMs: 0,
    extraUplinkMs: 8,
    drawExtraMs: (direction, sentMs) =>
      direction === 'uplink' ? 20 - (sentMs % 20) : 0,
  },
  swell: {
    baseMs: 45,
    meanJitterMs: 6,
    drawExtraMs: (direction, sentMs) =>
      25 * Math.sin((2 * Math.PI * sentMs) / SWELL_PERIODS_MS[direction]),
  },
  /** The route changes to a longer one after 10 minutes. */
  route: {
    baseMs: 8,
    meanJitterMs: 12,
    drawExtraMs: (_direction, sentMs) => (sentMs >= 600_000 ? 37 : 0),
  },
} satisfies Record<string, NetworkProfile>;

export type Direction = 'uplink' | 'downlink';

/** A draw with a mean of 1. */
function drawJitter(
  random: Random,
  lognormalSigma: number | undefined,
): number {
  return lognormalSigma === undefined
    ? drawExponential(random)
    : Math.exp(lognormalSigma * drawNormal(random) - lognormalSigma ** 2 / 2);
}

function drawDelayMs(
  profile: NetworkProfile,
  direction: Direction,
  sentMs: number,
  random: Random,
): number {
  const {
    baseMs,
    meanJitterMs,
    lognormalSigma,
    spike,
    extraUplinkMs = 0,
  } = profile;
  const spikeMs =
    spike && random() < spike.probability
      ? spike.minMs + random() * (spike.maxMs - spike.minMs)
      : 0;
  return (
    baseMs +
    meanJitterMs * drawJitter(random, lognormalSigma) +
    spikeMs +
    (direction === 'uplink' ? extraUplinkMs : 0) +
    (profile.drawExtraMs?.(direction, sentMs, random) ?? 0)
  );
}

export type DelayLine = (deliver: () => void, byteCount?: number) => void;

/** One direction of a link. It delays each delivery but keeps their order, as TCP does. */
export function createDelayLine(
  { timeline, random }: { timeline: Timeline; random: Random },
  direction: Direction,
  getProfile: () => NetworkProfile,
): DelayLine {
  const queue: (() => void)[] = [];
  let lastSentMs = 0;
  let lastDueMs = 0;
  return (deliver, byteCount = 0) => {
    const profile = getProfile();
    const nowMs = timeline.getNowMs();
    const bitsPerMs = profile[`${direction}KbitPerSecond`] ?? Infinity;
    lastSentMs = Math.max(lastSentMs, nowMs) + (8 * byteCount) / bitsPerMs;
    lastDueMs = Math.max(
      lastDueMs,
      lastSentMs + drawDelayMs(profile, direction, lastSentMs, random),
    );
    queue.push(deliver);
    timeline.setTimer(() => queue.shift()?.(), lastDueMs - nowMs);
  };
}
