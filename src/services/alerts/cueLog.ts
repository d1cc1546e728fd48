import type { TimerStatus, Timing } from '../../../protocol/run';
import type { SessionSnapshot } from '../../session/snapshot';
import { getNextCue, type Cue } from '../../timer/cues';
import type { Plan } from '../../timer/plan';

export const MAX_BOUNDARY_LATENESS_MS = 2000;
/** A smaller step back is the difference between two people's taps, or a prediction and its result. */
const MIN_REPLAY_STEP_MS = 1000;

/** Elapsed time, continued past the finish. */
export function getPositionMs(
  { status, anchorMs, accumulatedMs }: Timing,
  hostNowMs: number,
): number {
  return isAdvancing(status)
    ? accumulatedMs + hostNowMs - anchorMs
    : accumulatedMs;
}

export function isAdvancing(status: TimerStatus): boolean {
  return status === 'running' || status === 'finished';
}

/** Remembers which cues the timer has crossed, so that each plays once per crossing. */
export class CueLog {
  private readonly crossedTimes = new Set<number>();

  /** Re-arms the cues that the timer has gone back before. A clock correction changes no timing, so it re-arms none. */
  followTimer(
    snapshot: SessionSnapshot,
    previous: SessionSnapshot | null,
    hostNowMs: number,
  ): void {
    const { plan, timing, state } = snapshot;
    const positionMs = getPositionMs(timing, hostNowMs);
    if (!previous) {
      // After a join or a resume, what is already due stays silent. A stopped timer keeps its current cue for Start.
      this.takeOverdueCues(
        plan,
        isAdvancing(timing.status) ? positionMs : positionMs - 1,
      );
      return;
    }
    if (state.run.id !== previous.state.run.id) {
      this.crossedTimes.clear();
      return;
    }
    const stepBackMs = getPositionMs(previous.timing, hostNowMs) - positionMs;
    for (const atMs of this.crossedTimes) {
      // News of a jump arrives after the timer has already crossed the jump's own cue.
      const isCrossedAgain =
        stepBackMs >= MIN_REPLAY_STEP_MS && atMs >= timing.accumulatedMs;
      if (
        isCrossedAgain ||
        (stepBackMs > 0 && atMs > Math.max(positionMs, timing.accumulatedMs))
      ) {
        this.crossedTimes.delete(atMs);
      }
    }
  }

  markCrossed({ atMs }: Cue): void {
    this.crossedTimes.add(atMs);
  }

  findArmedCue(plan: Plan, afterMs: number): Cue | null {
    let cue = getNextCue(plan, afterMs);
    while (cue && this.crossedTimes.has(cue.atMs)) {
      cue = getNextCue(plan, cue.atMs);
    }
    return cue;
  }

  /** Marks the recent armed cues that are already due as crossed, and returns them. */
  takeOverdueCues(plan: Plan, positionMs: number): Cue[] {
    const overdueCues: Cue[] = [];
    let cue = this.findArmedCue(plan, positionMs - MAX_BOUNDARY_LATENESS_MS);
    while (cue && cue.atMs <= positionMs) {
      overdueCues.push(cue);
      this.markCrossed(cue);
      cue = this.findArmedCue(plan, cue.atMs);
    }
    return overdueCues;
  }
}
