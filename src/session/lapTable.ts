/** The two ways of reading one list of laps. */
import type { Author } from '../../protocol/run';
import { truncateToHundredths } from '../timer/durationFormat';
import {
  getLapStatistics,
  numberLaps,
  type LapStatistics,
  type Split,
} from '../timer/laps';
import { sortLaps } from '../timer/runLaps';
import type { LapEntry } from './lapEntries';

export type LapView = 'laps' | 'finishers';

/** A lap that counts, with its figures for both views. */
export interface CountedLap extends LapEntry, Split {
  /** Equal hundredths share a place. */
  place: number;
  /** To the first finisher, from the truncated totals. */
  gapMs: number;
}

export interface LapTable {
  /** In time order, including the struck laps. */
  rows: (CountedLap | LapEntry)[];
  countedLaps: CountedLap[];
  statistics: LapStatistics | null;
}

export function isCounted(row: CountedLap | LapEntry): row is CountedLap {
  return !row.isStruck;
}

/** With `authorId`, every figure is as if nobody else had tapped. */
export function createLapTable(
  laps: readonly LapEntry[],
  authorId: string | null,
): LapTable {
  const entries = laps.filter(
    lap => authorId === null || lap.authorId === authorId,
  );
  const splits = numberLaps(entries);
  const firstMs = truncateToHundredths(splits[0]?.totalMs ?? 0);
  const countedLaps: CountedLap[] = [];
  for (const split of splits) {
    const previous = countedLaps[countedLaps.length - 1];
    const gapMs = truncateToHundredths(split.totalMs) - firstMs;
    countedLaps.push({
      place: gapMs === previous?.gapMs ? previous.place : split.index,
      gapMs,
      ...split,
    });
  }
  return {
    rows: sortLaps([...countedLaps, ...entries.filter(lap => lap.isStruck)]),
    countedLaps,
    statistics: getLapStatistics(countedLaps),
  };
}

export function listLapAuthors(laps: readonly LapEntry[]): Author[] {
  const names = new Map(laps.map(lap => [lap.authorId, lap.authorName]));
  return Array.from(names, ([id, displayName]) => ({ id, displayName }));
}
