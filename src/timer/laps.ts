import type { Lap, LapAuthor } from '../../protocol/sessionState';
import { truncateToHundredths } from './durationFormat';

/** Inserts in time order, and renumbers and re-splits the laps that follow. */
export function insertLap(
  laps: readonly Lap[],
  newLap: Pick<Lap, 'totalMs' | 'byDeviceId'>,
): Lap[] {
  const result = laps.filter(lap => lap.totalMs <= newLap.totalMs);
  for (const { totalMs, byDeviceId } of [
    newLap,
    ...laps.slice(result.length),
  ]) {
    const lapMs = totalMs - getLastTotalMs(result);
    result.push({ index: result.length + 1, totalMs, lapMs, byDeviceId });
  }
  return result;
}

export function getLastTotalMs(laps: readonly Lap[]): number {
  return laps[laps.length - 1]?.totalMs ?? 0;
}

/** Derived from the truncated totals, so that the displayed laps add up. */
export function getDisplayedLapMs({ totalMs, lapMs }: Lap): number {
  return truncateToHundredths(totalMs) - truncateToHundredths(totalMs - lapMs);
}

export interface LapStatistics {
  fastestMs: number;
  slowestMs: number;
  averageMs: number;
}

/** Statistics of the displayed lap times. Null when there are no laps. */
export function getLapStatistics(laps: readonly Lap[]): LapStatistics | null {
  if (laps.length === 0) {
    return null;
  }
  const lapTimes = laps.map(getDisplayedLapMs);
  return {
    fastestMs: Math.min(...lapTimes),
    slowestMs: Math.max(...lapTimes),
    averageMs: truncateToHundredths(getLastTotalMs(laps)) / laps.length,
  };
}

export type LapRank = 'fastest' | 'slowest';

export function getLapRank(
  displayedLapMs: number,
  { fastestMs, slowestMs }: LapStatistics,
): LapRank | null {
  if (displayedLapMs === fastestMs) {
    return 'fastest';
  }
  return displayedLapMs === slowestMs ? 'slowest' : null;
}

export function hasMultipleAuthors(laps: readonly Lap[]): boolean {
  return laps.some(lap => lap.byDeviceId !== laps[0]?.byDeviceId);
}

/** The state names only the first MAX_LAP_AUTHOR_COUNT authors. */
export function getLapAuthorName(
  authors: readonly LapAuthor[],
  lap: Lap,
): string {
  return (
    authors.find(({ deviceId }) => deviceId === lap.byDeviceId)?.displayName ??
    'Guest'
  );
}

/** Derived from truncated times, like the displayed laps. */
export function getRunningLapMs(
  elapsedMs: number,
  lastTotalMs: number,
): number {
  'worklet';
  return Math.max(
    0,
    truncateToHundredths(elapsedMs) - truncateToHundredths(lastTotalMs),
  );
}
