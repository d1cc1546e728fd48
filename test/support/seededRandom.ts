import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a uniform value from 0 up to, but not including, 1. */
export type Random = () => number;

export function createSeededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Uniform from `-magnitude` to `magnitude`. */
export function drawSymmetric(random: Random, magnitude: number): number {
  return (2 * random() - 1) * magnitude;
}
