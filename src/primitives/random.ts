import type { RandomSource } from '../types/services';

export function generateHexId(
  random: RandomSource,
  byteCount: number = 8,
): string {
  return Array.from(random.getBytes(byteCount), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

/** 128 bits. */
export function generateSecret(random: RandomSource): string {
  return generateHexId(random, 16);
}

/** Shortens `delayMs` by up to `fraction`, so that devices do not all send at once. */
export function applyJitter(
  random: RandomSource,
  delayMs: number,
  fraction: number,
): number {
  const [byte = 0] = random.getBytes(1);
  return delayMs * (1 - (fraction * byte) / 255);
}
