import { RestartableTimer } from '../../primitives/restartableTimer';
import type { SessionSnapshot } from '../../session/snapshot';
import { describeBoundaryAloud } from '../../text/descriptions';
import { getEstimatedHostMs, getSleepMs } from '../../timer/clock/timeBase';
import { readRawClocks } from '../../timer/clock/timeSource';
import { isBoundaryCue, type Cue } from '../../timer/cues';
import type { Settings } from '../../types/records';
import type { CancelSound, Services } from '../../types/services';
import {
  CueLog,
  getPositionMs,
  isAdvancing,
  MAX_BOUNDARY_LATENESS_MS,
} from './cueLog';
import { CueSpeaker } from './cueSpeaker';

const LOOKAHEAD_MS = 1500;
const MAX_WARNING_LATENESS_MS = 150;
/** A sound this close to its time may already be in the output buffer, so it is not moved. */
const RESCHEDULE_CUTOFF_MS = 300;

export interface CueDelegate {
  getSettings(): Settings;
  onCue(cue: Cue): void;
}

interface ScheduledCue extends Cue {
  dueMonotonicMs: number;
  /** Null for a cue without a sound. */
  cancelSound: CancelSound | null;
}

/** Schedules each cue's sound ahead on the shared clock. */
export class CueScheduler {
  private readonly timer: RestartableTimer;
  private readonly log = new CueLog();
  private readonly speaker: CueSpeaker;
  private snapshot: SessionSnapshot | null = null;
  private scheduledCue: ScheduledCue | null = null;
  /** The `atMs` of a cue that was cancelled after its sound had begun. */
  private uncancelledSoundAtMs: number | null = null;

  constructor(
    private readonly services: Services,
    private readonly delegate: CueDelegate,
  ) {
    this.speaker = new CueSpeaker(services);
    this.timer = new RestartableTimer(services.scheduler, () =>
      this.refreshSchedule(),
    );
  }

  /** Must also be called when a setting changes. */
  setSnapshot(snapshot: SessionSnapshot): void {
    const previous = this.snapshot;
    if (snapshot.plan !== previous?.plan) {
      this.cancelScheduledCue();
      this.uncancelledSoundAtMs = null;
    }
    if (!isAdvancing(snapshot.timing.status) || !this.canSpeak()) {
      this.speaker.stop();
    }
    this.snapshot = snapshot;
    this.log.followTimer(
      snapshot,
      previous,
      getEstimatedHostMs(
        snapshot.timeBase,
        readRawClocks(this.services.timeSource),
      ),
    );
    this.refreshSchedule();
  }

  stop(): void {
    this.speaker.stop();
    this.timer.stop();
    this.cancelScheduledCue();
  }

  private refreshSchedule(): void {
    const { snapshot } = this;
    if (!snapshot) {
      return;
    }
    const positionMs = this.readPositionMs(snapshot);
    const dueCues = this.takeScheduledCue(positionMs);
    this.timer.stop();
    if (positionMs === null) {
      this.cancelScheduledCue();
    } else if (!this.isScheduledCueFinal(positionMs)) {
      this.cancelScheduledCue();
      dueCues.push(...this.playOverdueCue(snapshot, positionMs));
      this.scheduleNextCue(snapshot, positionMs);
    }
    if (this.scheduledCue) {
      this.timer.start(
        this.scheduledCue.dueMonotonicMs -
          this.services.timeSource.readMonotonicMs(),
      );
    }
    // Announcing comes last, because it takes time and can lead back to this method.
    dueCues.forEach(cue => this.announceCue(cue, snapshot));
  }

  /** Null while no cue can become due. */
  private readPositionMs({
    timing,
    timeBase,
    isClockTrusted,
    access,
  }: SessionSnapshot): number | null {
    const reading = readRawClocks(this.services.timeSource);
    const hostNowMs = getEstimatedHostMs(timeBase, reading);
    // A clock jump that the session has not seen yet is followed by a new snapshot.
    const isTimeBaseCurrent =
      isClockTrusted &&
      getSleepMs(timeBase, reading) === 0 &&
      hostNowMs <= timeBase.limitHostMs;
    return isAdvancing(timing.status) &&
      isTimeBaseCurrent &&
      access !== 'inactive'
      ? getPositionMs(timing, hostNowMs)
      : null;
  }

  /** Returns the scheduled cue if it has just become due. */
  private takeScheduledCue(positionMs: number | null): Cue[] {
    const cue = this.scheduledCue;
    if (
      !cue ||
      positionMs === null ||
      this.services.timeSource.readMonotonicMs() < cue.dueMonotonicMs
    ) {
      return [];
    }
    const latenessMs = positionMs - cue.atMs;
    if (
      latenessMs < -RESCHEDULE_CUTOFF_MS ||
      latenessMs > MAX_BOUNDARY_LATENESS_MS
    ) {
      return [];
    }
    this.log.markCrossed(cue);
    this.scheduledCue = null;
    return [cue];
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

  /** Plays and returns the latest cue that is already due, such as the one that a Start or a Skip begins. */
  private playOverdueCue({ plan }: SessionSnapshot, positionMs: number): Cue[] {
    const overdueCue = this.log
      .takeOverdueCues(plan, positionMs)
      .filter(
        cue =>
          isBoundaryCue(cue) ||
          positionMs - cue.atMs <= MAX_WARNING_LATENESS_MS,
      )
      .pop();
    if (!overdueCue || !this.isCueEnabled(overdueCue)) {
      return [];
    }
    this.scheduleSound(overdueCue, 0);
    return [overdueCue];
  }

  private scheduleNextCue(snapshot: SessionSnapshot, positionMs: number): void {
    const cue = this.log.findArmedCue(snapshot.plan, positionMs);
    if (!cue) {
      return;
    }
    // Read again: starting the previous sound may have taken several milliseconds.
    const delayMs = Math.max(
      0,
      cue.atMs - (this.readPositionMs(snapshot) ?? positionMs),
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

  private canAlert(): boolean {
    const { visibility } = this.services;
    return (
      visibility.isForeground() ||
      (visibility.supportsBackgroundAlerts &&
        this.delegate.getSettings().alertWhenHidden)
    );
  }

  private canSpeak(): boolean {
    const { sound, spokenCues } = this.delegate.getSettings();
    return sound && spokenCues && this.canAlert();
  }

  private isCueEnabled(cue: Cue): boolean {
    const { warningCues, halfwayCue } = this.delegate.getSettings();
    return (
      this.canAlert() &&
      (isBoundaryCue(cue) ||
        (cue.kind === 'halfway' ? halfwayCue : warningCues))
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

  private announceCue(
    { kind, atMs }: Cue,
    { plan, state }: SessionSnapshot,
  ): void {
    this.uncancelledSoundAtMs = null;
    if (this.delegate.getSettings().vibration) {
      this.services.haptics?.playPattern(kind);
    }
    if (this.canSpeak() && isBoundaryCue({ kind, atMs })) {
      this.speaker.scheduleSpeech(
        describeBoundaryAloud(plan, state.run.setup.mode, atMs),
      );
    }
    this.delegate.onCue({ kind, atMs });
  }

  private cancelScheduledCue(): void {
    if (this.scheduledCue?.cancelSound?.() === false) {
      this.uncancelledSoundAtMs = this.scheduledCue.atMs;
    }
    this.scheduledCue = null;
  }
}
