export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getSum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function getWeightedMean<Item extends { weight: number }>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return (
    getSum(items, item => item.weight * getValue(item)) /
    getSum(items, item => item.weight)
  );
}

/** The part of `difference` squared that two standard deviations of noise do not explain. */
export function getSquaredBias(
  difference: number,
  noiseVariance: number,
): number {
  return Math.max(0, difference ** 2 - 4 * noiseVariance);
}
