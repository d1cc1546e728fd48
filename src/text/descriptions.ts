/** Describes setups and phases. */
import type { TimerMode, TimerSetup } from '../../protocol/timerSetup';
import { listSteps } from '../../protocol/workout';
import { MODE_LABELS, PHASE_LABELS, STATUS_LABELS } from '../constants/labels';
import { getStatusAtElapsed, type TimingState } from '../timer/elapsed';
import { getPhaseAt, type Phase } from '../timer/phases';
import { compilePlan, type Ordinal, type Plan } from '../timer/plan';
import { formatMainTime, formatTimeToSecond } from '../timer/readout';
import { isRestKind, isWorkKind } from '../timer/workout';
import { formatCount, formatShortDuration, joinDetails } from './phrases';

/** For example "20 s / 10 s × 8", or "6 steps, 12 min" for a custom workout. */
export function describeDurations(setup: TimerSetup): string {
  const {
    durationMs,
    workMs,
    restMs,
    focusMs,
    shortBreakMs,
    rounds,
    sets = 1,
    workout,
  } = setup.config;
  if (workout) {
    return `${formatCount(listSteps(workout).length, 'step')}, ${formatShortDuration(compilePlan(setup).totalMs)}`;
  }
  const durations = [durationMs, workMs, restMs, focusMs, shortBreakMs].filter(
    value => value !== undefined,
  );
  return [
    durations.map(formatShortDuration).join(' / '),
    rounds && `× ${rounds}`,
    sets > 1 && `× ${sets}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** For example "Interval 20 s / 10 s × 8". */
export function describeSetup(setup: TimerSetup): string {
  return `${MODE_LABELS[setup.mode]} ${describeDurations(setup)}`.trim();
}

function getNamedRound({ kind, round }: Phase): Ordinal | undefined {
  return isWorkKind(kind) || kind === 'rest' ? round : undefined;
}

function formatOrdinal(label: string, ordinal: Ordinal | undefined): string {
  return ordinal ? `${label} ${ordinal.number}/${ordinal.count}` : label;
}

/** For example "Work 3/8". `phase` is null at the finish. */
export function describePhase(phase: Phase | null): string {
  return phase
    ? formatOrdinal(PHASE_LABELS[phase.kind], getNamedRound(phase))
    : STATUS_LABELS.finished;
}

/** What `describePhase` leaves out: "Set 2/3" in a workout, or "Cycle 2/4" in a Pomodoro break. */
export function describePosition(phase: Phase | null): string | null {
  if (phase?.kind === 'shortBreak' || phase?.kind === 'longBreak') {
    return formatOrdinal('Cycle', phase.round);
  }
  return phase?.set ? formatOrdinal('Set', phase.set) : null;
}

export function getPhaseName({
  name,
  kind,
}: Pick<Phase, 'name' | 'kind'>): string {
  return name || PHASE_LABELS[kind];
}

/** What follows `phase`: its name and its length. */
export function describeNextPhase(plan: Plan, phase: Phase): string {
  const nextPhase = getPhaseAt(plan, phase.endMs);
  return nextPhase
    ? joinDetails([
        getPhaseName(nextPhase),
        formatShortDuration(nextPhase.endMs - nextPhase.startMs),
      ])
    : 'Finish';
}

function describeFinish(mode: TimerMode): string {
  return mode === 'interval' ? 'Workout complete' : 'Time’s up';
}

/** Keeps the toast on one line of the narrowest screen. */
const MAX_TOAST_NAME_LENGTH = 18;

/** The toast for the boundary at `atMs`, worded to be read aloud too. */
export function describeBoundary(
  plan: Plan,
  mode: TimerMode,
  atMs: number,
): string {
  const phase = getPhaseAt(plan, atMs);
  if (!phase) {
    return describeFinish(mode);
  }
  const round = getNamedRound(phase);
  const { name = '' } = phase;
  return [
    PHASE_LABELS[phase.kind],
    round && `${round.number} of ${round.count}`,
    name.length <= MAX_TOAST_NAME_LENGTH && name,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The spoken cue for the boundary at `atMs`. A rest also names what follows it. */
export function describeBoundaryAloud(
  plan: Plan,
  mode: TimerMode,
  atMs: number,
): string {
  const phase = getPhaseAt(plan, atMs);
  if (!phase) {
    return describeFinish(mode);
  }
  const nextPhase =
    (isRestKind(phase.kind) || phase.kind === 'ready') &&
    getPhaseAt(plan, phase.endMs);
  return nextPhase
    ? `${getPhaseName(phase)}. Next: ${getPhaseName(nextPhase)}`
    : getPhaseName(phase);
}

/** For example "Running · 00:14 · Work 3/8". */
export function describeProgress(
  plan: Plan,
  timing: TimingState,
  elapsedMs: number,
): string {
  const phase = getPhaseAt(plan, elapsedMs);
  const status = getStatusAtElapsed(timing, elapsedMs);
  return joinDetails([
    STATUS_LABELS[status],
    status === 'running'
      ? formatTimeToSecond(plan, elapsedMs)
      : formatMainTime(plan, elapsedMs),
    phase && phase.kind !== 'countdown' && describePhase(phase),
  ]);
}
