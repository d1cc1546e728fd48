/** A run keeps its starts, pauses and jumps. Its status and time are derived from them. */
import { MAX_RUN_EVENT_COUNT } from '../../protocol/limits';
import type {
  Author,
  PhaseExtension,
  RunEvent,
  RunHistory,
  RunLap,
  TimerStatus,
  Timing,
} from '../../protocol/run';
import type { TimerSetup } from '../../protocol/timerSetup';
import {
  getElapsedMs,
  getHostMsAtElapsed,
  getStatusAtElapsed,
  type TimingState,
} from './elapsed';
import { compilePlan, type Plan } from './plan';

export interface Run {
  id: string;
  setup: TimerSetup;
  history: RunHistory;
  extensions: PhaseExtension[];
  /** Set once the host has seen the end pass. Any change to the history clears it. */
  isFinished: boolean;
  /** In time order, including the struck ones. */
  laps: RunLap[];
  authors: Author[];
}

export function createRun(
  id: string,
  { mode, config }: TimerSetup,
  createdAtMs: number,
): Run {
  return {
    id,
    setup: { mode, config },
    history: createHistory({
      status: 'idle',
      anchorMs: createdAtMs,
      accumulatedMs: 0,
    }),
    extensions: [],
    isFinished: false,
    laps: [],
    authors: [],
  };
}

export function createHistory({
  status,
  anchorMs,
  accumulatedMs,
}: Timing): RunHistory {
  return {
    createdAtMs: anchorMs,
    origin: { status, anchorMs, accumulatedMs },
    events: [],
    jumpCount: 0,
  };
}

export function getRunPlan({ setup, extensions }: Run): Plan {
  return compilePlan(setup, extensions);
}

function applyRunEvent(timing: TimingState, event: RunEvent): TimingState {
  const elapsedMs = getElapsedMs(timing, event.atMs);
  const anchored = {
    ...timing,
    anchorMs: event.atMs,
    accumulatedMs: elapsedMs,
  };
  switch (event.type) {
    case 'start':
      return { ...anchored, status: 'running' };
    case 'pause':
      return elapsedMs < timing.totalMs
        ? { ...anchored, status: 'paused' }
        : timing;
    case 'jump':
      return { ...anchored, accumulatedMs: event.toMs };
  }
}

function replayEvents(run: Run, events: readonly RunEvent[]): TimingState {
  return events.reduce(applyRunEvent, {
    ...run.history.origin,
    totalMs: getRunPlan(run).totalMs,
  });
}

/** The timing that was in force at `hostMs`. */
export function getTimingAt(run: Run, hostMs: number): TimingState {
  return replayEvents(
    run,
    run.history.events.filter(({ atMs }) => atMs <= hostMs),
  );
}

export function getElapsedAt(run: Run, hostMs: number): number {
  return getElapsedMs(getTimingAt(run, hostMs), hostMs);
}

export function getStatusAt(run: Run, hostMs: number): TimerStatus {
  const timing = getTimingAt(run, hostMs);
  return getStatusAtElapsed(timing, getElapsedMs(timing, hostMs));
}

/** The timing after the latest event. */
export function getTiming(run: Run): TimingState {
  const timing = replayEvents(run, run.history.events);
  const { totalMs } = timing;
  return run.isFinished
    ? {
        status: 'finished',
        anchorMs: getHostMsAtElapsed(timing, totalMs),
        accumulatedMs: totalMs,
        totalMs,
      }
    : timing;
}

export function hasEventAfter(
  run: Run,
  type: RunEvent['type'],
  hostMs: number,
): boolean {
  return run.history.events.some(
    event => event.type === type && event.atMs > hostMs,
  );
}

/** Whether the events around `hostMs` were folded into the origin. */
export function precedesHistory(
  { history: { origin } }: Run,
  hostMs: number,
): boolean {
  return origin.status !== 'idle' && hostMs < origin.anchorMs;
}

/** Folds the oldest of `events` into the origin when there are too many. */
export function replaceEvents(run: Run, events: readonly RunEvent[]): Run {
  const { status, anchorMs, accumulatedMs } = replayEvents(
    run,
    events.slice(0, -MAX_RUN_EVENT_COUNT),
  );
  return {
    ...run,
    isFinished: false,
    history: {
      ...run.history,
      origin: { status, anchorMs, accumulatedMs },
      events: events.slice(-MAX_RUN_EVENT_COUNT),
    },
  };
}

/** Inserts in time order, so that an event that arrives late counts at its own time. */
export function insertEvent(run: Run, event: RunEvent): Run {
  const { events } = run.history;
  return replaceEvents(run, [
    ...events.filter(({ atMs }) => atMs <= event.atMs),
    event,
    ...events.filter(({ atMs }) => atMs > event.atMs),
  ]);
}
