import type { TimerStatus, Timing } from '../../protocol/run';

/** Everything that determines the time. */
export interface TimingState extends Timing {
  totalMs: number;
}

export function getElapsedMs(timing: TimingState, hostNowMs: number): number {
  'worklet';
  if (timing.status !== 'running') {
    return timing.accumulatedMs;
  }
  const sinceAnchorMs = Math.max(0, hostNowMs - timing.anchorMs);
  return Math.min(timing.accumulatedMs + sinceAnchorMs, timing.totalMs);
}

/** The host time at which a running timer reaches `elapsedMs`. */
export function getHostMsAtElapsed(timing: Timing, elapsedMs: number): number {
  return timing.anchorMs + elapsedMs - timing.accumulatedMs;
}

/** Reports `finished` without waiting for the host to commit it. */
export function getStatusAtElapsed(
  timing: TimingState,
  elapsedMs: number,
): TimerStatus {
  return elapsedMs >= timing.totalMs ? 'finished' : timing.status;
}

export function isUnderWay(status: TimerStatus): boolean {
  return status === 'running' || status === 'paused';
}
