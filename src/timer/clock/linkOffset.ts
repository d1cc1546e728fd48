/** Estimates the offset between the two clocks at the ends of one network link. */

/** One round trip. Delays are never negative, so it bounds the offset on both sides. */
export interface OffsetBounds extends OffsetRange {
  ageMs: number;
}

export interface OffsetRange {
  lowerMs: number;
  upperMs: number;
}

export interface LinkOffset {
  offsetMs: number;
  /** Change of the offset per millisecond. */
  rate: number;
}

/** Two quartz clocks, each within 50 ppm. */
const MAX_FITTED_RATE = 100e-6;
/** MAX_FITTED_RATE plus a margin for a rate that varies with temperature. */
export const MAX_DRIFT_RATE = 125e-6;
const RATE_STEP_COUNT = 50;
/** Above 1 because real delays have a softer minimum than an exponential distribution. */
const LIKELIHOOD_SCALE = 2;

/** The tightest bounds at age 0 if the offset changes at a rate from `minRate` to `maxRate`. */
function intersectBounds(
  samples: readonly OffsetBounds[],
  minRate: number,
  maxRate: number,
): OffsetRange {
  let lowerMs = -Infinity;
  let upperMs = Infinity;
  for (const sample of samples) {
    lowerMs = Math.max(lowerMs, sample.lowerMs + minRate * sample.ageMs);
    upperMs = Math.min(upperMs, sample.upperMs + maxRate * sample.ageMs);
  }
  return { lowerMs, upperMs };
}

/** Contains the true offset whatever the delays were. Inverted if the samples contradict. */
export function getGuaranteedRange(
  samples: readonly OffsetBounds[],
): OffsetRange {
  return intersectBounds(samples, -MAX_DRIFT_RATE, MAX_DRIFT_RATE);
}

/** The samples with a bound tighter than that of every sample before them. */
function selectTighteningSamples(
  samples: readonly OffsetBounds[],
): OffsetBounds[] {
  const selectedSamples: OffsetBounds[] = [];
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

/**
 * Each candidate rate leaves a gap between the tightest bounds, and the middle of
 * that gap is its offset. With exponential jitter, a candidate's likelihood grows as
 * exp(gap * sampleCount / meanJitter). The likelihood-weighted mean therefore
 * approaches the widest gap as samples accumulate, and a rate of zero while they are few.
 */
export function fitLinkOffset(samples: readonly OffsetBounds[]): LinkOffset {
  // A sample with tighter bounds both before and after it cannot be the tightest at any rate.
  const relevantSamples = [
    ...selectTighteningSamples(samples),
    ...selectTighteningSamples([...samples].reverse()),
  ];
  const candidates = Array.from(
    { length: 2 * RATE_STEP_COUNT + 1 },
    (_, index) => {
      const rate = (index / RATE_STEP_COUNT - 1) * MAX_FITTED_RATE;
      const { lowerMs, upperMs } = intersectBounds(relevantSamples, rate, rate);
      return {
        rate,
        gapMs: upperMs - lowerMs,
        offsetMs: (lowerMs + upperMs) / 2,
      };
    },
  );
  const widestGapMs = Math.max(...candidates.map(({ gapMs }) => gapMs));
  const meanRoundTripMs =
    samples.reduce(
      (sum, { lowerMs, upperMs }) => sum + (upperMs - lowerMs),
      0,
    ) / samples.length;
  const meanJitterMs = Math.max(
    (meanRoundTripMs - widestGapMs) / 2,
    Number.EPSILON,
  );
  const gapScaleMs = (LIKELIHOOD_SCALE * meanJitterMs) / samples.length;

  let weightSum = 0;
  let offsetSum = 0;
  let rateSum = 0;
  for (const { rate, gapMs, offsetMs } of candidates) {
    const weight = Math.exp((gapMs - widestGapMs) / gapScaleMs);
    weightSum += weight;
    offsetSum += weight * offsetMs;
    rateSum += weight * rate;
  }
  return { offsetMs: offsetSum / weightSum, rate: rateSum / weightSum };
}
