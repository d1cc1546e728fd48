import type { LapEntry } from '../../src/session/lapEntries';

export function createLapEntries(
  totalsMs: number[],
  fields: Partial<LapEntry> = {},
): LapEntry[] {
  return totalsMs.map((totalMs, index) => ({
    id: `lap-${index}`,
    totalMs,
    authorId: 'first',
    authorName: 'Lane 1',
    ...fields,
  }));
}
