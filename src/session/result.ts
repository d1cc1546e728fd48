/** What a device keeps of a stopwatch or lap timer run. */
import type { LapCorrection } from '../../protocol/run';
import type { TimerMode } from '../../protocol/timerSetup';
import { createTimeBase } from '../timer/clock/hostClock';
import { convertToWallMs, type TimeBase } from '../timer/clock/timeBase';
import { isCountUpMode } from '../timer/modes';
import { getTiming, type Run } from '../timer/run';
import { applyCorrection, mergeById, mergeLaps } from '../timer/runLaps';
import { listLapEntries, type LapEntry } from './lapEntries';
import { isSessionActive, type Session } from './session';
import type { SharedState } from './sharedState';

/** What a list of laps is shown and exported with. */
export interface RunSummary {
  mode: TimerMode;
  title: string | null;
  startedAtWallMs: number;
  /** The time at which the run was paused. */
  finalMs: number | null;
  laps: LapEntry[];
}

export interface Result extends RunSummary {
  /** Begins with the run's creation time, so that ids sort by age. */
  id: string;
  /** This device's own changes. They are kept apart, so that saving the run again cannot undo them. */
  localTitle: string | null;
  localCorrections: ({ id: string } & LapCorrection)[];
}

const TIMESTAMP_DIGIT_COUNT = 14;

export function getResultId({ id, history }: Run): string {
  return `${String(Math.round(history.createdAtMs)).padStart(TIMESTAMP_DIGIT_COUNT, '0')}-${id}`;
}

export function summarizeRun(
  run: Run,
  title: string | null,
  laps: LapEntry[],
  timeBase: TimeBase,
): RunSummary {
  const { status, accumulatedMs } = getTiming(run);
  const { events, createdAtMs } = run.history;
  return {
    mode: run.setup.mode,
    title,
    startedAtWallMs: convertToWallMs(timeBase, events[0]?.atMs ?? createdAtMs),
    finalMs: status === 'paused' ? accumulatedMs : null,
    laps,
  };
}

/** Null when the run has neither a lap nor a paused time. */
function createResult(
  { outbox, deviceClock, hostClock }: Session,
  { run, title }: SharedState,
): Result | null {
  const summary = summarizeRun(
    run,
    title,
    listLapEntries(run, outbox),
    createTimeBase(deviceClock, hostClock, Infinity),
  );
  return isCountUpMode(summary.mode) &&
    (summary.laps.length > 0 || summary.finalMs !== null)
    ? {
        ...summary,
        id: getResultId(run),
        localTitle: null,
        localCorrections: [],
      }
    : null;
}

/** The results to save because the session changed from `previous` to `session`. */
export function listFinishedResults(
  session: Session,
  previous: Session,
): Result[] {
  const results: (Result | null)[] = [];
  // A run that this guest only predicted also counts, since it may have laps.
  for (const key of ['state', 'predictedState'] as const) {
    const previousState = previous[key];
    const isSameAsConfirmed =
      key === 'predictedState' &&
      previousState?.run.id === previous.state?.run.id;
    if (
      previousState &&
      !isSameAsConfirmed &&
      previousState.run.id !== session[key]?.run.id
    ) {
      results.push(createResult(session, previousState));
    }
  }
  // A correction can be saved from a dialog that was opened before the run ended.
  const previousRun = session.state?.previousRun;
  const hasLateControl = session.outbox.some(
    pending =>
      pending.control.runId === previousRun?.id &&
      !previous.outbox.includes(pending),
  );
  if (session.state && previousRun && hasLateControl) {
    results.push(createResult(session, { ...session.state, run: previousRun }));
  }
  // A replaced tab goes on comparing its laps with its successor's, and keeps those that the successor lacks.
  const hasChanged =
    isSessionActive(previous) ||
    session.lifecycle !== previous.lifecycle ||
    session.outbox !== previous.outbox;
  if (!isSessionActive(session) && hasChanged && session.predictedState) {
    results.push(createResult(session, session.predictedState));
  }
  return results.filter(result => result !== null);
}

/** Saves a run again. No lap and no correction of `storedResult` is lost. */
export function mergeResults(
  storedResult: Result | null,
  result: Result,
): Result {
  if (!storedResult) {
    return result;
  }
  const storedLaps = new Map(storedResult.laps.map(lap => [lap.id, lap]));
  const laps = mergeLaps(
    storedResult.laps,
    result.laps.map(lap =>
      applyCorrection(applyCorrection(lap, storedLaps.get(lap.id)), lap),
    ),
  );
  const finalMs = result.finalMs ?? storedResult.finalMs;
  const isStillFinal = laps.every(
    lap => lap.problem || lap.isStruck || lap.totalMs <= (finalMs ?? 0),
  );
  return { ...storedResult, laps, finalMs: isStillFinal ? finalMs : null };
}

export function correctResultLap(
  result: Result,
  lapId: string,
  correction: LapCorrection,
): Result {
  const { localCorrections } = result;
  const earlierCorrection = localCorrections.find(({ id }) => id === lapId) ?? {
    id: lapId,
  };
  return {
    ...result,
    localCorrections: mergeById(localCorrections, [
      applyCorrection(earlierCorrection, correction),
    ]),
  };
}

/** The result with this device's own changes applied. */
export function summarizeResult(result: Result): RunSummary {
  const corrections = new Map(
    result.localCorrections.map(correction => [correction.id, correction]),
  );
  return {
    ...result,
    title: result.localTitle ?? result.title,
    laps: result.laps.map(lap => applyCorrection(lap, corrections.get(lap.id))),
  };
}
