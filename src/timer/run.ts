import type { SessionState } from '../../protocol/sessionState';
import {
  getElapsedMs,
  getHostMsAtElapsed,
  getStatusAtElapsed,
} from './elapsed';
import { getTotalMs } from './phases';

/** A span of host time from a start or skip to the following pause. */
export interface RunSegment {
  startHostMs: number;
  endHostMs: number;
  startElapsedMs: number;
}

/** The broadcast state plus the history needed to judge events that arrive late. */
export interface Run {
  state: SessionState;
  /** Oldest first. A guest has none. */
  segments: RunSegment[];
}

export type SessionOptions = Pick<
  SessionState,
  'mode' | 'config' | 'title' | 'guestsCanControl'
>;

export function createRun(
  options: SessionOptions,
  code: string,
  hostId: string,
  hostNowMs: number,
): Run {
  const { mode, config, title, guestsCanControl } = options;
  return {
    state: {
      code,
      mode,
      config,
      title,
      guestsCanControl,
      hostId,
      status: 'idle',
      anchorMs: Math.floor(hostNowMs),
      accumulatedMs: 0,
      laps: [],
      lapAuthors: [],
      version: 0,
      epoch: 0,
      runId: 0,
      startCount: 0,
    },
    segments: [],
  };
}

/** Applies `changes` and increments the version. */
export function updateRun(
  run: Run,
  changes: Partial<SessionState>,
  segments: RunSegment[] = run.segments,
): Run {
  return {
    state: { ...run.state, ...changes, version: run.state.version + 1 },
    segments,
  };
}

/** A new epoch makes the guests discard their clock samples and sync again. */
export function incrementEpoch(run: Run): Run {
  return updateRun(run, { epoch: run.state.epoch + 1 });
}

/** Returns `run` itself unless its end has passed and is not yet recorded. */
export function commitFinish(run: Run, hostNowMs: number): Run {
  const { state } = run;
  if (
    getStatusAtElapsed(state, getElapsedMs(state, hostNowMs)) === state.status
  ) {
    return run;
  }
  const totalMs = getTotalMs(state);
  return updateRun(run, {
    status: 'finished',
    accumulatedMs: totalMs,
    anchorMs: getHostMsAtElapsed(state, totalMs),
  });
}

export type Revision = Pick<SessionState, 'epoch' | 'version'>;

/** Orders by epoch, then version. Positive when `first` is newer. */
export function compareRevisions(first: Revision, second: Revision): number {
  return first.epoch - second.epoch || first.version - second.version;
}
