import dayjs from 'dayjs';
import { getHostMsAtElapsed } from '../timer/elapsed';
import { getTotalMs, type Phase } from '../timer/phases';
import type { SessionSnapshot } from '../types/session';

/** `wallMs` is an epoch time, shown in the device's time zone. */
export function formatTimeOfDay(wallMs: number, clock24h: boolean): string {
  return dayjs(wallMs).format(clock24h ? 'HH:mm' : 'h:mm A');
}

/** When a running timer ends, on this device's wall clock. An endless Pomodoro gives its phase's end. */
export function getEndWallMs(
  { state, timeBase }: Pick<SessionSnapshot, 'state' | 'timeBase'>,
  phase: Phase | null,
): number {
  const endMs =
    state.mode === 'pomodoro' && phase ? phase.endMs : getTotalMs(state);
  return timeBase.wallMs + getHostMsAtElapsed(state, endMs) - timeBase.hostMs;
}
