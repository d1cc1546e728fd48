/**
 * Maps elapsed time to a phase in constant time. Every function is a worklet, and
 * worklets are not hoisted, so each is defined before its first caller.
 */
import type { ModeConfig, TimerSetup } from '../../protocol/sessionState';

export type PhaseKind =
  | 'countdown'
  | 'warmup'
  | 'work'
  | 'rest'
  | 'setBreak'
  | 'cooldown'
  | 'focus'
  | 'shortBreak'
  | 'longBreak';

/** Covers elapsed times from `startMs` up to, but not including, `endMs`. */
export interface Phase {
  kind: PhaseKind;
  startMs: number;
  endMs: number;
  /** 1-based interval round or Pomodoro cycle. */
  round: number;
  /** 1-based interval set. */
  set: number;
}

function createPhase(
  kind: PhaseKind,
  startMs: number,
  durationMs: number,
  round: number = 1,
  set: number = 1,
): Phase {
  'worklet';
  return { kind, startMs, endMs: startMs + durationMs, round, set };
}

/** Elapsed time at which the last rest of the last set ends. */
function getRoundsEndMs(config: ModeConfig): number {
  'worklet';
  const { warmupMs = 0, workMs = 0, restMs = 0, rounds = 1, sets = 1 } = config;
  const setBreakMs = config.setBreakMs ?? restMs;
  return (
    warmupMs +
    sets * rounds * (workMs + restMs) +
    (sets - 1) * (setBreakMs - restMs)
  );
}

function getIntervalPhase(config: ModeConfig, elapsedMs: number): Phase {
  'worklet';
  const {
    warmupMs = 0,
    workMs = 0,
    restMs = 0,
    rounds = 1,
    sets = 1,
    cooldownMs = 0,
    setBreakMs,
  } = config;
  if (elapsedMs < warmupMs) {
    return createPhase('warmup', 0, warmupMs);
  }
  const roundsEndMs = getRoundsEndMs(config);
  if (elapsedMs >= roundsEndMs) {
    return createPhase('cooldown', roundsEndMs, cooldownMs, rounds, sets);
  }

  const roundMs = workMs + restMs;
  const setMs = rounds * roundMs - restMs + (setBreakMs ?? restMs);
  const set = Math.min(Math.floor((elapsedMs - warmupMs) / setMs) + 1, sets);
  const setStartMs = warmupMs + (set - 1) * setMs;
  const round = Math.min(
    Math.floor((elapsedMs - setStartMs) / roundMs) + 1,
    rounds,
  );
  const workStartMs = setStartMs + (round - 1) * roundMs;
  const workEndMs = workStartMs + workMs;

  if (elapsedMs < workEndMs) {
    return createPhase('work', workStartMs, workMs, round, set);
  }
  if (setBreakMs !== undefined && round === rounds && set < sets) {
    return createPhase('setBreak', workEndMs, setBreakMs, round, set);
  }
  return createPhase('rest', workEndMs, restMs, round, set);
}

function getPomodoroPhase(config: ModeConfig, elapsedMs: number): Phase {
  'worklet';
  const {
    focusMs = 0,
    shortBreakMs = 0,
    longBreakMs = 0,
    cyclesBeforeLong = 1,
  } = config;
  const cycleMs = focusMs + shortBreakMs;
  const periodMs = cyclesBeforeLong * cycleMs - shortBreakMs + longBreakMs;
  const periodStartMs = Math.floor(elapsedMs / periodMs) * periodMs;
  const cycle = Math.min(
    Math.floor((elapsedMs - periodStartMs) / cycleMs) + 1,
    cyclesBeforeLong,
  );
  const focusStartMs = periodStartMs + (cycle - 1) * cycleMs;
  const focusEndMs = focusStartMs + focusMs;

  if (elapsedMs < focusEndMs) {
    return createPhase('focus', focusStartMs, focusMs, cycle);
  }
  return cycle === cyclesBeforeLong
    ? createPhase('longBreak', focusEndMs, longBreakMs, cycle)
    : createPhase('shortBreak', focusEndMs, shortBreakMs, cycle);
}

/** Infinity for the modes that run until they are stopped. */
export function getTotalMs({ mode, config }: TimerSetup): number {
  'worklet';
  switch (mode) {
    case 'countdown':
      return config.durationMs ?? 0;
    case 'interval':
      return getRoundsEndMs(config) + (config.cooldownMs ?? 0);
    default:
      return Infinity;
  }
}

/** Null in the modes that count up, and from the finish on. */
export function getPhaseAt(setup: TimerSetup, elapsedMs: number): Phase | null {
  'worklet';
  const totalMs = getTotalMs(setup);
  if (elapsedMs >= totalMs) {
    return null;
  }
  switch (setup.mode) {
    case 'countdown':
      return createPhase('countdown', 0, totalMs);
    case 'interval':
      return getIntervalPhase(setup.config, elapsedMs);
    case 'pomodoro':
      return getPomodoroPhase(setup.config, elapsedMs);
    default:
      return null;
  }
}
