/** Estimates the offset between the two clocks at the ends of one network link. */
import { fitEnvelope } from './envelopeFit';
import type { LinkSample, OffsetLine } from './linkSamples';
import { fitMidpoints } from './midpointFit';
import { getSquaredBias, getSum } from './statistics';

const SUBSET_COUNT = 5;
/** With fewer samples, a few slow round trips decide both variances. */
const MIN_BLENDED_SAMPLE_COUNT = 36;

/** The mean squared distance from `envelope` to the same fit of interleaved subsets. */
function getSubsetVariance(
  samples: readonly LinkSample[],
  { referenceDeviceMs, offsetMs }: OffsetLine,
): number {
  const subsets = Array.from({ length: SUBSET_COUNT }, (_, subsetIndex) =>
    samples.filter((_sample, index) => index % SUBSET_COUNT === subsetIndex),
  );
  return (
    getSum(
      subsets,
      subset =>
        (fitEnvelope(subset, referenceDeviceMs).offsetMs - offsetMs) ** 2,
    ) / subsets.length
  );
}

/**
 * Blends two fits by the error that each shows on these samples, so that the network decides
 * between them. `samples` must be in time order and not empty.
 */
export function fitLinkOffset(
  samples: readonly LinkSample[],
  referenceDeviceMs: number,
): OffsetLine {
  const envelope = fitEnvelope(samples, referenceDeviceMs);
  if (samples.length < MIN_BLENDED_SAMPLE_COUNT) {
    return envelope;
  }
  const midpoints = fitMidpoints(samples, envelope);
  const differenceMs = midpoints.offsetMs - envelope.offsetMs;

  const subsetVariance = getSubsetVariance(samples, envelope);
  const envelopeVariance = envelope.variance + subsetVariance / SUBSET_COUNT;
  // A queue in one direction moves only the midpoints, so a clear disagreement counts against them.
  const midpointVariance =
    midpoints.variance +
    getSquaredBias(differenceMs, envelope.variance + subsetVariance);
  // The variances are squared because the fits share their samples, so the worse one adds little.
  const midpointShare =
    envelopeVariance ** 2 / (envelopeVariance ** 2 + midpointVariance ** 2);
  return {
    referenceDeviceMs,
    offsetMs: envelope.offsetMs + midpointShare * differenceMs,
    rate: envelope.rate + midpointShare * (midpoints.rate - envelope.rate),
  };
}
