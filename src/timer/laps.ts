/** The figures that are derived from a list of laps. */
import type { RunLap } from '../../protocol/run';
import { truncateToHundredths } from './durationFormat';

type LapTime = Pick<RunLap, 'totalMs' | 'isStruck'>;

export interface Split {
  /** 1-based position in time order. */
  index: number;
  totalMs: number;
  lapMs: number;
}

/** Numbers and splits the laps that count. `laps` must be in time order. */
export function numberLaps<Lap extends LapTime>(
  laps: readonly Lap[],
): (Lap & Split)[] {
  return laps
    .filter(lap => !lap.isStruck)
    .map((lap, lapIndex, countedLaps) => ({
      index: lapIndex + 1,
      lapMs: lap.totalMs - (countedLaps[lapIndex - 1]?.totalMs ?? 0),
      ...lap,
    }));
}

export function getLastTotalMs(splits: readonly Split[]): number {
  return splits[splits.length - 1]?.totalMs ?? 0;
}

/** Derived from the truncated totals, so that the displayed laps add up. */
export function getDisplayedLapMs({ totalMs, lapMs }: Split): number {
  return truncateToHundredths(totalMs) - truncateToHundredths(totalMs - lapMs);
}

export interface LapStatistics {
  fastestMs: number;
  slowestMs: number;
  averageMs: number;
}

/** Statistics of the displayed lap times. Null when there are no laps. */
export function getLapStatistics(
  splits: readonly Split[],
): LapStatistics | null {
  if (splits.length === 0) {
    return null;
  }
  const lapTimes = splits.map(getDisplayedLapMs);
  return {
    fastestMs: Math.min(...lapTimes),
    slowestMs: Math.max(...lapTimes),
    averageMs: truncateToHundredths(getLastTotalMs(splits)) / splits.length,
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
