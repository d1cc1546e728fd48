import type { SessionState, TimerStatus } from '../../protocol/sessionState';
import { getTotalMs } from './phases';

/** The part of the state that determines the time. */
export type TimingState = Pick<
  SessionState,
  'mode' | 'config' | 'status' | 'anchorMs' | 'accumulatedMs'
>;

export function getElapsedMs(state: TimingState, hostNowMs: number): number {
  'worklet';
  if (state.status !== 'running') {
    return state.accumulatedMs;
  }
  const sinceAnchorMs = Math.max(0, hostNowMs - state.anchorMs);
  return Math.min(state.accumulatedMs + sinceAnchorMs, getTotalMs(state));
}

/** The host time at which a running timer reaches `elapsedMs`. */
export function getHostMsAtElapsed(
  state: TimingState,
  elapsedMs: number,
): number {
  'worklet';
  return state.anchorMs + elapsedMs - state.accumulatedMs;
}

/** Reports `finished` without waiting for the host to commit it. */
export function getStatusAtElapsed(
  state: TimingState,
  elapsedMs: number,
): TimerStatus {
  return elapsedMs >= getTotalMs(state) ? 'finished' : state.status;
}
