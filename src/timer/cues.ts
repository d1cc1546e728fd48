import { STEP_KINDS } from '../../protocol/workout';
import { getPhaseAt, type Phase } from './phases';
import type { Plan } from './plan';
import { isWorkKind, type PhaseKind } from './workout';

/** `break` begins a set break, and `closing` is the 10-second warning. */
export const CUE_KINDS = [
  'work',
  'rest',
  'break',
  'finish',
  'warning',
  'halfway',
  'closing',
] as const;
export type CueKind = (typeof CUE_KINDS)[number];

export interface Cue {
  kind: CueKind;
  /** Elapsed time at which the cue plays. No two cues of a plan share one. */
  atMs: number;
}

const WARNING_LEAD_TIMES_MS = [3000, 2000, 1000];
const MIN_WARNED_PHASE_MS = 5000;
const MIN_HALFWAY_WORK_MS = 30_000;
const MIN_CLOSING_WORK_MS = 120_000;
const CLOSING_LEAD_TIME_MS = 10_000;

export function isBoundaryCue({ kind }: Cue): boolean {
  return kind !== 'warning' && kind !== 'halfway' && kind !== 'closing';
}

function getOpeningCueKind(kind: PhaseKind): CueKind {
  if (kind === 'setBreak') {
    return 'break';
  }
  return isWorkKind(kind) ? 'work' : 'rest';
}

/** The cues from the start of `phase` up to, but not including, its end. */
function listPhaseCues({ kind, startMs, endMs }: Phase): Cue[] {
  if (kind === 'countdown') {
    return [];
  }
  const durationMs = endMs - startMs;
  const cues: Cue[] = [{ kind: getOpeningCueKind(kind), atMs: startMs }];
  if (kind === 'work' && durationMs >= MIN_HALFWAY_WORK_MS) {
    cues.push({ kind: 'halfway', atMs: startMs + durationMs / 2 });
  }
  if (kind === 'work' && durationMs >= MIN_CLOSING_WORK_MS) {
    cues.push({ kind: 'closing', atMs: endMs - CLOSING_LEAD_TIME_MS });
  }
  const isWorkoutStep = STEP_KINDS.some(stepKind => stepKind === kind);
  if (isWorkoutStep && durationMs >= MIN_WARNED_PHASE_MS) {
    for (const leadTimeMs of WARNING_LEAD_TIMES_MS) {
      cues.push({ kind: 'warning', atMs: endMs - leadTimeMs });
    }
  }
  return cues;
}

/** The first cue strictly after `afterMs`. A negative `afterMs` includes the opening cue. */
export function getNextCue(plan: Plan, afterMs: number): Cue | null {
  const phase = getPhaseAt(plan, Math.max(0, afterMs));
  if (!phase) {
    return null;
  }
  const nextPhase = getPhaseAt(plan, phase.endMs);
  const laterCues: Cue[] = nextPhase
    ? listPhaseCues(nextPhase)
    : [{ kind: 'finish', atMs: phase.endMs }];
  return (
    [...listPhaseCues(phase), ...laterCues].find(cue => cue.atMs > afterMs) ??
    null
  );
}
