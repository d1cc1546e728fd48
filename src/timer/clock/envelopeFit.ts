/** Fits a line between the tightest bounds. It is the better fit where delay has a hard, constant minimum. */
import {
  getMidpointMs,
  getWidthMs,
  intersectBounds,
  MAX_FITTED_RATE,
  type LinkSample,
  type OffsetFit,
} from './linkSamples';
import { getSum, getWeightedMean } from './statistics';

const RATE_STEP_COUNT = 10;
const RATE_INDICES = Array.from(
  { length: RATE_STEP_COUNT + 1 },
  (_, index) => index,
);
const MIN_CANDIDATE_COUNT = 4;
/** A finer step moves the offset by under 0.1 ms over the whole history. */
const MIN_RATE_STEP = 0.1e-6;
const NEGLIGIBLE_WEIGHT = 0.01;

interface Candidate {
  rate: number;
  offsetMs: number;
  /** The likelihood, relative to that of the widest gap. */
  weight: number;
}

/** The samples with a bound tighter than that of every sample before them. */
function selectTighteningSamples(samples: readonly LinkSample[]): LinkSample[] {
  const selectedSamples: LinkSample[] = [];
  let lowerMs = -Infinity;
  let upperMs = Infinity;
  for (const sample of samples) {
    if (sample.lowerMs > lowerMs || sample.upperMs < upperMs) {
      selectedSamples.push(sample);
      lowerMs = Math.max(lowerMs, sample.lowerMs);
      upperMs = Math.min(upperMs, sample.upperMs);
    }
  }
  return selectedSamples;
}

function listCandidates(
  samples: readonly LinkSample[],
  referenceDeviceMs: number,
): Candidate[] {
  // A sample with tighter bounds both before and after it cannot be the tightest at any rate.
  const relevantSamples = selectTighteningSamples(samples).concat(
    selectTighteningSamples(samples.slice().reverse()),
  );
  const meanRoundTripMs = getSum(samples, getWidthMs) / samples.length;

  /** Tries evenly spaced rates, and narrows the interval while only a few of them are likely. */
  function searchRates(minRate: number, maxRate: number): Candidate[] {
    const rateStep = (maxRate - minRate) / RATE_STEP_COUNT;
    const gaps = RATE_INDICES.map(index => {
      const rate = minRate + index * rateStep;
      const range = intersectBounds(
        relevantSamples,
        referenceDeviceMs,
        rate,
        rate,
      );
      return { rate, offsetMs: getMidpointMs(range), gapMs: getWidthMs(range) };
    });
    const widestGapMs = Math.max(...gaps.map(({ gapMs }) => gapMs));
    const gapScaleMs =
      Math.max(meanRoundTripMs - widestGapMs, Number.EPSILON) / samples.length;
    const candidates = gaps
      .map(({ rate, offsetMs, gapMs }) => ({
        rate,
        offsetMs,
        weight: Math.exp((gapMs - widestGapMs) / gapScaleMs),
      }))
      .filter(({ weight }) => weight > NEGLIGIBLE_WEIGHT);
    if (candidates.length >= MIN_CANDIDATE_COUNT || rateStep < MIN_RATE_STEP) {
      return candidates;
    }
    const likelyRates = candidates.map(({ rate }) => rate);
    return searchRates(
      Math.max(minRate, Math.min(...likelyRates) - rateStep),
      Math.min(maxRate, Math.max(...likelyRates) + rateStep),
    );
  }
  return searchRates(-MAX_FITTED_RATE, MAX_FITTED_RATE);
}

/**
 * Each candidate rate leaves a gap between the tightest bounds, and the middle of
 * that gap is its offset. With exponential jitter, a candidate's likelihood grows
 * exponentially with gap * sampleCount / meanJitter. The likelihood-weighted mean therefore
 * approaches the widest gap as samples accumulate, and a rate of zero while they are few.
 * The variance covers only the choice of the rate.
 */
export function fitEnvelope(
  samples: readonly LinkSample[],
  referenceDeviceMs: number,
): OffsetFit {
  const candidates = listCandidates(samples, referenceDeviceMs);
  const meanOffsetMs = getWeightedMean(candidates, ({ offsetMs }) => offsetMs);
  return {
    referenceDeviceMs,
    offsetMs: meanOffsetMs,
    rate: getWeightedMean(candidates, ({ rate }) => rate),
    variance: getWeightedMean(
      candidates,
      ({ offsetMs }) => (offsetMs - meanOffsetMs) ** 2,
    ),
  };
}
