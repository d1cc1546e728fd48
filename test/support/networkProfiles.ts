import type { Random } from './seededRandom';
import type { Timeline } from './virtualTime';

/** The one-way delay between a device and the relay. */
export interface NetworkProfile {
  baseMs: number;
  meanJitterMs: number;
  /** Exponential unless set. */
  lognormalSigma?: number;
  spike?: { probability: number; minMs: number; maxMs: number };
  extraUplinkMs?: number;
  /** Unlimited unless set. Frames then queue by their size. */
  uplinkKbitPerSecond?: number;
  downlinkKbitPerSecond?: number;
}

const wifi = {
  baseMs: 8,
  meanJitterMs: 12,
  spike: { probability: 0.02, minMs: 100, maxMs: 300 },
};

export const NETWORK_PROFILES = {
  lan: { baseMs: 1, meanJitterMs: 1 },
  wifi,
  cellular: {
    baseMs: 30,
    meanJitterMs: 35,
    spike: { probability: 0.05, minMs: 200, maxMs: 800 },
  },
  uneven: { ...wifi, extraUplinkMs: 40 },
} satisfies Record<string, NetworkProfile>;

export type Direction = 'uplink' | 'downlink';

/** A draw with a mean of 1. */
function drawJitter(
  random: Random,
  lognormalSigma: number | undefined,
): number {
  const exponential = -Math.log(1 - random());
  if (lognormalSigma === undefined) {
    return exponential;
  }
  const normal = Math.sqrt(2 * exponential) * Math.cos(2 * Math.PI * random());
  return Math.exp(lognormalSigma * normal - lognormalSigma ** 2 / 2);
}

function drawDelayMs(
  profile: NetworkProfile,
  direction: Direction,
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
    (direction === 'uplink' ? extraUplinkMs : 0)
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
      lastSentMs + drawDelayMs(profile, direction, random),
    );
    queue.push(deliver);
    timeline.setTimer(() => queue.shift()?.(), lastDueMs - nowMs);
  };
}
