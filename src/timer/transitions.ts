import type { ControlEvent, RefusalReason } from '../../protocol/controlEvent';
import { MAX_LAP_AUTHOR_COUNT, MAX_LAP_COUNT } from '../../protocol/limits';
import type { LapAuthor } from '../../protocol/sessionState';
import { getElapsedMs } from './elapsed';
import { getLastTotalMs, insertLap } from './laps';
import { isCountUpMode, isMultiPhaseMode } from './modes';
import { getPhaseAt, getTotalMs } from './phases';
import { commitFinish, updateRun, type Run, type RunSegment } from './run';

/** Bounds the recovery record. A lap older than the oldest segment is refused. */
const MAX_SEGMENT_COUNT = 1000;

export interface ControlResult {
  /** The same object when nothing changed. */
  run: Run;
  refusal?: RefusalReason;
}

/** Host time of the latest start, pause, skip or reset. */
function getLastEventHostMs({ state, segments }: Run): number {
  return Math.max(
    state.anchorMs,
    segments[segments.length - 1]?.endHostMs ?? 0,
  );
}

function applyStart(run: Run, tapHostMs: number): Run {
  const { status, startCount } = run.state;
  if (status !== 'idle' && status !== 'paused') {
    return run;
  }
  return updateRun(run, {
    status: 'running',
    anchorMs: Math.max(tapHostMs, getLastEventHostMs(run)),
    startCount: startCount + 1,
  });
}

/** Ends a segment at `tapHostMs`, but not before its start or its last lap. */
function closeSegment(
  run: Run,
  earlierSegments: RunSegment[],
  { startHostMs, startElapsedMs }: Omit<RunSegment, 'endHostMs'>,
  tapHostMs: number,
): Run {
  const durationMs = Math.max(
    0,
    tapHostMs - startHostMs,
    getLastTotalMs(run.state.laps) - startElapsedMs,
  );
  const segment = {
    startHostMs,
    startElapsedMs,
    endHostMs: startHostMs + durationMs,
  };
  return updateRun(
    run,
    { status: 'paused', accumulatedMs: startElapsedMs + durationMs },
    [...earlierSegments, segment].slice(-MAX_SEGMENT_COUNT),
  );
}

function applyPause(run: Run, tapHostMs: number): Run {
  const { state, segments } = run;
  if (state.status === 'running') {
    const openSegment = {
      startHostMs: state.anchorMs,
      startElapsedMs: state.accumulatedMs,
    };
    return closeSegment(run, segments, openSegment, tapHostMs);
  }

  // Of two pauses the earlier tap wins, unless a skip has moved the anchor since.
  const lastSegment = segments[segments.length - 1];
  if (
    state.status !== 'paused' ||
    lastSegment?.startHostMs !== state.anchorMs ||
    tapHostMs < lastSegment.startHostMs
  ) {
    return run;
  }
  const revisedRun = closeSegment(
    run,
    segments.slice(0, -1),
    lastSegment,
    tapHostMs,
  );
  return revisedRun.state.accumulatedMs < state.accumulatedMs
    ? revisedRun
    : run;
}

function applyReset(run: Run, tapHostMs: number): Run {
  if (run.state.status === 'idle') {
    return run;
  }
  return updateRun(
    run,
    {
      status: 'idle',
      anchorMs: Math.max(tapHostMs, getLastEventHostMs(run)),
      accumulatedMs: 0,
      laps: [],
      lapAuthors: [],
      runId: run.state.runId + 1,
    },
    [],
  );
}

/** Null when the timer was not running at `tapHostMs`. */
function findElapsedAtTap(
  { state, segments }: Run,
  tapHostMs: number,
): number | null {
  if (state.status === 'running' && tapHostMs >= state.anchorMs) {
    return getElapsedMs(state, tapHostMs);
  }
  const segment = segments.find(
    ({ startHostMs, endHostMs }) =>
      startHostMs <= tapHostMs && tapHostMs <= endHostMs,
  );
  return segment
    ? segment.startElapsedMs + tapHostMs - segment.startHostMs
    : null;
}

function applyLap(
  run: Run,
  tapHostMs: number,
  author: LapAuthor,
): ControlResult {
  const { mode, laps, lapAuthors } = run.state;
  if (!isCountUpMode(mode)) {
    return { run, refusal: 'not-allowed' };
  }
  const totalMs = findElapsedAtTap(run, tapHostMs);
  if (totalMs === null) {
    return { run, refusal: 'not-running' };
  }
  if (laps.length >= MAX_LAP_COUNT) {
    return { run, refusal: 'lap-limit' };
  }
  const otherAuthors = lapAuthors.filter(
    ({ deviceId }) => deviceId !== author.deviceId,
  );
  return {
    run: updateRun(run, {
      laps: insertLap(laps, { totalMs, byDeviceId: author.deviceId }),
      lapAuthors: [...otherAuthors, author].slice(0, MAX_LAP_AUTHOR_COUNT),
    }),
  };
}

function applySkip(
  run: Run,
  tapHostMs: number,
  hostNowMs: number,
  phaseStartMs: number | undefined,
): Run {
  const { state } = run;
  const phase = getPhaseAt(state, getElapsedMs(state, hostNowMs));
  if (!phase || !isMultiPhaseMode(state.mode) || state.status === 'idle') {
    return run;
  }
  const tappedPhaseStartMs =
    phaseStartMs ?? getPhaseAt(state, getElapsedMs(state, tapHostMs))?.startMs;
  const isPausedInLastPhase =
    state.status === 'paused' && phase.endMs === getTotalMs(state);
  if (tappedPhaseStartMs !== phase.startMs || isPausedInLastPhase) {
    return run;
  }
  const skippedRun = updateRun(run, {
    accumulatedMs: phase.endMs,
    anchorMs: Math.max(tapHostMs, getLastEventHostMs(run)),
  });
  return commitFinish(skippedRun, hostNowMs);
}

/**
 * Applies `event` at its own timestamp, capped at `hostNowMs`.
 * The caller checks the sender's permission and `baseVersion`.
 */
export function applyControl(
  previousRun: Run,
  event: ControlEvent,
  senderName: string,
  hostNowMs: number,
): ControlResult {
  const run = commitFinish(previousRun, hostNowMs);
  if (event.runId !== undefined && event.runId !== run.state.runId) {
    return { run, refusal: 'run-ended' };
  }
  const tapHostMs = Math.round(Math.min(event.sentAtHostMs, hostNowMs));
  switch (event.type) {
    case 'start':
      return { run: applyStart(run, tapHostMs) };
    case 'pause':
      return { run: applyPause(run, tapHostMs) };
    case 'reset':
      return { run: applyReset(run, tapHostMs) };
    case 'lap':
      return applyLap(run, tapHostMs, {
        deviceId: event.byDeviceId,
        displayName: senderName,
      });
    case 'skip':
      return { run: applySkip(run, tapHostMs, hostNowMs, event.phaseStartMs) };
    case 'config':
      return { run, refusal: 'not-allowed' };
  }
}
