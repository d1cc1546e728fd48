import { MAX_LAP_COUNT } from '../../protocol/limits';
import type { ModeConfig, TimerSetup } from '../../protocol/sessionState';
import {
  ACTION_LABELS,
  MODE_LABELS,
  PHASE_LABELS,
  STATUS_LABELS,
} from '../constants/labels';
import { formatRemaining } from '../timer/durationFormat';
import { getPhaseAt, type Phase } from '../timer/phases';
import { getExerciseName } from '../timer/workout';
import type { ControlFailure } from '../types/session';

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with middle dots. */
export function joinDetails(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Whole seconds or minutes as "45 s" or "25 min"; anything else as a clock time. */
function formatShortDuration(durationMs: number): string {
  if (durationMs < 60_000) {
    return `${durationMs / 1000}\u00A0s`;
  }
  const isWholeMinutes = durationMs % 60_000 === 0 && durationMs < 100 * 60_000;
  return isWholeMinutes
    ? `${durationMs / 60_000}\u00A0min`
    : formatRemaining(durationMs);
}

/** For example "Interval 20 s / 10 s × 8". */
export function describeSetup({ mode, config }: TimerSetup): string {
  const {
    durationMs,
    workMs,
    restMs,
    focusMs,
    shortBreakMs,
    rounds,
    sets = 1,
  } = config;
  const durations = [durationMs, workMs, restMs, focusMs, shortBreakMs].filter(
    value => value !== undefined,
  );
  return [
    MODE_LABELS[mode],
    durations.map(formatShortDuration).join(' / '),
    rounds && `× ${rounds}`,
    sets > 1 && `× ${sets}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** For example "8", or "3 × 8" for three sets. */
export function describeRounds({ rounds, sets = 1 }: ModeConfig): string {
  return sets > 1 ? `${sets} × ${rounds}` : String(rounds);
}

/** Undefined for a phase that is not numbered. */
function getRoundCount(
  config: ModeConfig,
  { kind }: Phase,
): number | undefined {
  if (kind === 'focus') {
    return config.cyclesBeforeLong;
  }
  return kind === 'work' || kind === 'rest' ? config.rounds : undefined;
}

/** For example "Work 3/8". `phase` is null at the finish. */
export function describePhase(config: ModeConfig, phase: Phase | null): string {
  if (!phase) {
    return STATUS_LABELS.finished;
  }
  const roundCount = getRoundCount(config, phase);
  return (
    PHASE_LABELS[phase.kind] +
    (roundCount ? ` ${phase.round}/${roundCount}` : '')
  );
}

/** For example "Set 2/3". Null outside the sets and when there is only one. */
export function describeSet(
  { sets = 1 }: ModeConfig,
  phase: Phase,
): string | null {
  const isInSet =
    sets > 1 && phase.kind !== 'warmup' && phase.kind !== 'cooldown';
  return isInSet ? `Set ${phase.set}/${sets}` : null;
}

/** What follows `phase`: its exercise or its kind, and its length. */
export function describeNextPhase(setup: TimerSetup, phase: Phase): string {
  const nextPhase = getPhaseAt(setup, phase.endMs);
  if (!nextPhase) {
    return 'Finish';
  }
  const name =
    getExerciseName(setup.config, nextPhase) ?? PHASE_LABELS[nextPhase.kind];
  return `${name} · ${formatShortDuration(nextPhase.endMs - nextPhase.startMs)}`;
}

/** The toast for the boundary at `atMs`, worded to be read aloud too. */
export function describeBoundary(setup: TimerSetup, atMs: number): string {
  const phase = getPhaseAt(setup, atMs);
  if (!phase) {
    return setup.mode === 'interval' ? 'Workout complete' : 'Time’s up';
  }
  const roundCount = getRoundCount(setup.config, phase);
  return [
    PHASE_LABELS[phase.kind],
    roundCount && `${phase.round} of ${roundCount}`,
    getExerciseName(setup.config, phase),
  ]
    .filter(Boolean)
    .join(', ');
}

const FAILURE_CAUSES: Record<ControlFailure['reason'], string> = {
  'not-allowed': 'only the host can do that',
  'not-running': 'the timer wasn’t running',
  'lap-limit': `the limit is ${MAX_LAP_COUNT} laps`,
  'run-ended': 'the timer was reset',
  unconfirmed: 'the host didn’t confirm it',
};

export function describeControlFailure({
  action,
  reason,
}: ControlFailure): string {
  return `${ACTION_LABELS[action]} didn’t go through: ${FAILURE_CAUSES[reason]}`;
}
