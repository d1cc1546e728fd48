/** Fits a line through the samples' midpoints. It is the better fit where the minimum delay is rare or changes. */
import {
  getMidpointMs,
  getOffsetMs,
  getWidthMs,
  MAX_FITTED_RATE,
  type LinkSample,
  type OffsetFit,
  type OffsetLine,
} from './linkSamples';
import {
  clampValue,
  getSquaredBias,
  getSum,
  getWeightedMean,
} from './statistics';

/** Keeps the rate near zero until the samples span enough time to show it. */
const PRIOR_RATE_VARIANCE = (MAX_FITTED_RATE / 2) ** 2;
/** A midpoint moves by at most half of a change in the round-trip time. */
const PRIOR_ASYMMETRY_VARIANCE = 0.5 ** 2;
/** No midpoint is taken as exact to under 0.1 ms. */
const MIN_MIDPOINT_VARIANCE = 0.1 ** 2;

interface Point {
  timeMs: number;
  roundTripMs: number;
  /** The midpoint minus the initial line. */
  residualMs: number;
  weight: number;
}

interface Regression {
  intercept: number;
  interceptVariance: number;
  slope: number;
  slopeVariance: number;
  meanX: number;
}

/** Groups the samples by round-trip time, and weights each group by its inverse variance around `line`. */
function createPoints(
  samples: readonly LinkSample[],
  line: OffsetLine,
): Point[] {
  const points = samples
    .map(sample => ({
      timeMs: sample.deviceMs - line.referenceDeviceMs,
      roundTripMs: getWidthMs(sample),
      residualMs: getMidpointMs(sample) - getOffsetMs(line, sample.deviceMs),
      weight: 0,
    }))
    .sort((first, second) => first.roundTripMs - second.roundTripMs);
  const groupCount = Math.max(1, Math.floor(Math.sqrt(points.length) / 2));
  for (let groupIndex = 0; groupIndex < groupCount; groupIndex++) {
    const group = points.slice(
      Math.round((groupIndex * points.length) / groupCount),
      Math.round(((groupIndex + 1) * points.length) / groupCount),
    );
    const variance =
      getSum(group, ({ residualMs }) => residualMs ** 2) /
      Math.max(1, group.length - 1);
    for (const point of group) {
      point.weight = 1 / (variance + MIN_MIDPOINT_VARIANCE);
    }
  }
  return points;
}

/** Weighted least squares of the residuals on `getX`, with a prior of zero for the slope. */
function regressResiduals(
  points: readonly Point[],
  getX: (point: Point) => number,
  priorSlopeVariance: number,
): Regression {
  const meanX = getWeightedMean(points, getX);
  const meanResidualMs = getWeightedMean(points, point => point.residualMs);
  let weightSum = 0;
  let squareSum = 1 / priorSlopeVariance;
  let productSum = 0;
  for (const point of points) {
    const deviation = getX(point) - meanX;
    weightSum += point.weight;
    squareSum += point.weight * deviation * deviation;
    productSum += point.weight * deviation * point.residualMs;
  }
  const slope = productSum / squareSum;
  return {
    intercept: meanResidualMs - slope * meanX,
    interceptVariance: 1 / weightSum + meanX ** 2 / squareSum,
    slope,
    slopeVariance: 1 / squareSum,
    meanX,
  };
}

/** Refines `initialLine`. */
export function fitMidpoints(
  samples: readonly LinkSample[],
  initialLine: OffsetLine,
): OffsetFit {
  const points = createPoints(samples, initialLine);
  const correction = regressResiduals(
    points,
    ({ timeMs }) => timeMs,
    PRIOR_RATE_VARIANCE,
  );
  // Midpoints that move with the round-trip time show that one direction has more of the jitter.
  const minRoundTripMs = Math.min(...samples.map(getWidthMs));
  const asymmetry = regressResiduals(
    points,
    ({ roundTripMs }) => roundTripMs - minRoundTripMs,
    PRIOR_ASYMMETRY_VARIANCE,
  );
  return {
    referenceDeviceMs: initialLine.referenceDeviceMs,
    offsetMs: initialLine.offsetMs + correction.intercept,
    rate: clampValue(
      initialLine.rate + correction.slope,
      -MAX_FITTED_RATE,
      MAX_FITTED_RATE,
    ),
    variance:
      correction.interceptVariance +
      getSquaredBias(asymmetry.slope, asymmetry.slopeVariance) *
        asymmetry.meanX ** 2,
  };
}
