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

/** Exponential with a mean of 1. */
export function drawExponential(random: Random): number {
  return -Math.log(1 - random());
}

/** Normal with a mean of 0 and a standard deviation of 1. */
export function drawNormal(random: Random): number {
  return (
    Math.sqrt(2 * drawExponential(random)) * Math.cos(2 * Math.PI * random())
  );
}
