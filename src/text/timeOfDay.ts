import dayjs from 'dayjs';
import { isCounted } from '../session/lapTable';
import type { RunSummary } from '../session/result';
import type { SessionSnapshot } from '../session/snapshot';
import { convertToWallMs } from '../timer/clock/timeBase';
import { formatElapsed } from '../timer/durationFormat';
import { getHostMsAtElapsed } from '../timer/elapsed';
import type { Phase } from '../timer/phases';
import { formatCount, joinDetails } from './phrases';

/** `wallMs` is an epoch time, shown in the device's time zone. */
export function formatTimeOfDay(wallMs: number, clock24h: boolean): string {
  return dayjs(wallMs).format(clock24h ? 'HH:mm' : 'h:mm A');
}

export function formatDateTime(wallMs: number, clock24h: boolean): string {
  return `${dayjs(wallMs).format('D MMM YYYY')}, ${formatTimeOfDay(wallMs, clock24h)}`;
}

/** When a running timer ends, on this device's wall clock. An endless Pomodoro gives its phase's end. */
export function getEndWallMs(
  { timing, timeBase }: SessionSnapshot,
  phase: Phase | null,
): number {
  const endMs =
    timing.totalMs === Infinity && phase ? phase.endMs : timing.totalMs;
  return convertToWallMs(timeBase, getHostMsAtElapsed(timing, endMs));
}

/** Two lines: the final time and the number of laps, then the date. */
export function describeRun(
  { finalMs, laps, startedAtWallMs }: RunSummary,
  clock24h: boolean,
): string {
  const figures = joinDetails([
    finalMs !== null && `Final time ${formatElapsed(finalMs)}`,
    formatCount(laps.filter(isCounted).length, 'lap'),
  ]);
  return `${figures}\n${formatDateTime(startedAtWallMs, clock24h)}`;
}
