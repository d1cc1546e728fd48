import { getEstimatedHostMs, getSleepMs } from '../../timer/clock/timeBase';
import { getNextCue, isBoundaryCue, type Cue } from '../../timer/cues';
import type { Settings } from '../../types/records';
import type { CancelSound, Services } from '../../types/services';
import type { SessionSnapshot } from '../../types/session';
import type { Cancel } from '../../types/time';
import { RestartableTimer } from '../../primitives/restartableTimer';
import { readRawClocks } from '../../timer/clock/timeSource';

const LOOKAHEAD_MS = 1500;
const MAX_BOUNDARY_LATENESS_MS = 2000;
const MAX_WARNING_LATENESS_MS = 150;
/** A sound this close to its time may already be in the output buffer, so it is not moved. */
const RESCHEDULE_CUTOFF_MS = 300;

export type CueServices = Pick<
  Services,
  'timeSource' | 'scheduler' | 'visibility' | 'sound' | 'haptics'
>;

export interface CueDelegate {
  getSettings(): Settings;
  onCue(cue: Cue, snapshot: SessionSnapshot): void;
}

interface ScheduledCue extends Cue {
  dueMonotonicMs: number;
  /** Null for a cue without a sound. */
  cancelSound: CancelSound | null;
}

/** Schedules each cue's sound ahead on the shared clock, and plays each cue at most once per run. */
export class CueScheduler {
  private readonly timer: RestartableTimer;
  private readonly unsubscribeVisibility: Cancel;
  private snapshot: SessionSnapshot | null = null;
  private scheduledCue: ScheduledCue | null = null;
  /** The `atMs` of a cue that was cancelled after its sound had begun. */
  private uncancelledSoundAtMs: number | null = null;
  /** The `atMs` of each cue that was played or skipped in this run. */
  private readonly handledCueTimes = new Set<number>();

  constructor(
    private readonly services: CueServices,
    private readonly delegate: CueDelegate,
  ) {
    this.timer = new RestartableTimer(services.scheduler, () =>
      this.refreshSchedule(),
    );
    this.unsubscribeVisibility = services.visibility.onChange(() =>
      this.refreshSchedule(),
    );
  }

  setSnapshot(snapshot: SessionSnapshot): void {
    const previousRunId = this.snapshot?.state.runId;
    const { runId } = snapshot.state;
    this.snapshot = snapshot;
    if (runId !== previousRunId) {
      this.cancelScheduledCue();
      this.handledCueTimes.clear();
      this.uncancelledSoundAtMs = null;
      // After a join, a resume or a refused reset, the cues that are already due stay silent.
      const isNewRun = previousRunId !== undefined && runId > previousRunId;
      if (!isNewRun) {
        // A stopped timer keeps the cue at its current time for the next Start.
        const positionMs =
          this.getPositionMs(snapshot) ?? snapshot.state.accumulatedMs - 1;
        this.takeOverdueCues(snapshot, positionMs);
      }
    }
    this.refreshSchedule();
  }

  /** Must be called when a setting changes. */
  refreshSchedule(): void {
    const { snapshot } = this;
    const positionMs = snapshot?.isClockVerified
      ? this.getPositionMs(snapshot)
      : null;
    this.timer.stop();
    if (snapshot) {
      this.completeScheduledCue(snapshot, positionMs);
    }
    if (!snapshot || positionMs === null) {
      this.cancelScheduledCue();
      return;
    }
    if (!this.isScheduledCueFinal(positionMs)) {
      this.cancelScheduledCue();
      this.playOverdueCue(snapshot, positionMs);
      this.scheduleNextCue(snapshot, positionMs);
    }
    if (this.scheduledCue) {
      this.timer.start(
        this.scheduledCue.dueMonotonicMs -
          this.services.timeSource.readMonotonicMs(),
      );
    }
  }

  stop(): void {
    this.timer.stop();
    this.cancelScheduledCue();
    this.unsubscribeVisibility();
  }

  /** Elapsed time, continued past the finish. Null while no cue can become due. */
  private getPositionMs({ state, timeBase }: SessionSnapshot): number | null {
    const reading = readRawClocks(this.services.timeSource);
    const hostNowMs = getEstimatedHostMs(timeBase, reading);
    const isAdvancing =
      state.status === 'running' || state.status === 'finished';
    // A clock jump that the session has not seen yet is followed by a new snapshot.
    const isTimeBaseCurrent =
      getSleepMs(timeBase, reading) === 0 &&
      hostNowMs <= (timeBase.limitHostMs ?? Infinity);
    return isAdvancing && isTimeBaseCurrent
      ? state.accumulatedMs + hostNowMs - state.anchorMs
      : null;
  }

  private completeScheduledCue(
    snapshot: SessionSnapshot,
    positionMs: number | null,
  ): void {
    const cue = this.scheduledCue;
    if (
      !cue ||
      this.services.timeSource.readMonotonicMs() < cue.dueMonotonicMs
    ) {
      return;
    }
    this.handledCueTimes.add(cue.atMs);
    if (
      positionMs !== null &&
      positionMs - cue.atMs <= MAX_BOUNDARY_LATENESS_MS
    ) {
      this.scheduledCue = null;
      this.announceCue(cue, snapshot);
    }
  }

  private isScheduledCueFinal(positionMs: number): boolean {
    const cue = this.scheduledCue;
    if (
      !cue ||
      !this.isCueEnabled(cue) ||
      (cue.cancelSound !== null) !== this.delegate.getSettings().sound
    ) {
      return false;
    }
    const scheduledDelayMs =
      cue.dueMonotonicMs - this.services.timeSource.readMonotonicMs();
    return (
      Math.max(scheduledDelayMs, Math.abs(cue.atMs - positionMs)) <
      RESCHEDULE_CUTOFF_MS
    );
  }

  private findUnhandledCue(
    { state }: SessionSnapshot,
    afterMs: number,
  ): Cue | null {
    let cue = getNextCue(state, afterMs);
    while (cue && this.handledCueTimes.has(cue.atMs)) {
      cue = getNextCue(state, cue.atMs);
    }
    return cue;
  }

  /** Marks the recent cues that are already due as handled, and returns them. */
  private takeOverdueCues(
    snapshot: SessionSnapshot,
    positionMs: number,
  ): Cue[] {
    const overdueCues: Cue[] = [];
    let cue = this.findUnhandledCue(
      snapshot,
      positionMs - MAX_BOUNDARY_LATENESS_MS,
    );
    while (cue && cue.atMs <= positionMs) {
      overdueCues.push(cue);
      this.handledCueTimes.add(cue.atMs);
      cue = this.findUnhandledCue(snapshot, cue.atMs);
    }
    return overdueCues;
  }

  /** Plays the latest cue that is already due, such as the one that a Start or a Skip begins. */
  private playOverdueCue(snapshot: SessionSnapshot, positionMs: number): void {
    const overdueCue = this.takeOverdueCues(snapshot, positionMs)
      .filter(
        cue =>
          isBoundaryCue(cue) ||
          positionMs - cue.atMs <= MAX_WARNING_LATENESS_MS,
      )
      .pop();
    if (overdueCue && this.isCueEnabled(overdueCue)) {
      this.scheduleSound(overdueCue, 0);
      this.announceCue(overdueCue, snapshot);
    }
  }

  private scheduleNextCue(snapshot: SessionSnapshot, positionMs: number): void {
    const cue = this.findUnhandledCue(snapshot, positionMs);
    if (!cue) {
      return;
    }
    // Read again: announcing the previous cue may have taken several milliseconds.
    const delayMs = Math.max(
      0,
      cue.atMs - (this.getPositionMs(snapshot) ?? positionMs),
    );
    if (!this.isCueEnabled(cue)) {
      this.timer.start(delayMs);
    } else if (delayMs > LOOKAHEAD_MS) {
      this.timer.start(delayMs - LOOKAHEAD_MS);
    } else {
      const dueMonotonicMs =
        this.services.timeSource.readMonotonicMs() + delayMs;
      this.scheduledCue = {
        ...cue,
        dueMonotonicMs,
        cancelSound: this.scheduleSound(cue, delayMs),
      };
    }
  }

  private isCueEnabled({ kind }: Cue): boolean {
    const { visibility } = this.services;
    const { alertWhenHidden, warningCues, halfwayCue } =
      this.delegate.getSettings();
    const canAlert =
      visibility.isForeground() ||
      (visibility.supportsBackgroundAlerts && alertWhenHidden);
    return (
      canAlert &&
      (kind !== 'warning' || warningCues) &&
      (kind !== 'halfway' || halfwayCue)
    );
  }

  private scheduleSound(
    { kind, atMs }: Cue,
    delayMs: number,
  ): CancelSound | null {
    const isAudible =
      this.delegate.getSettings().sound && atMs !== this.uncancelledSoundAtMs;
    return isAudible ? this.services.sound.scheduleCue(kind, delayMs) : null;
  }

  private announceCue({ kind, atMs }: Cue, snapshot: SessionSnapshot): void {
    if (this.delegate.getSettings().vibration) {
      this.services.haptics.playCue(kind);
    }
    this.delegate.onCue({ kind, atMs }, snapshot);
  }

  private cancelScheduledCue(): void {
    if (this.scheduledCue?.cancelSound?.() === false) {
      this.uncancelledSoundAtMs = this.scheduledCue.atMs;
    }
    this.scheduledCue = null;
  }
}
