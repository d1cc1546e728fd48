import type { TimerSetup } from '../../protocol/sessionState';
import { getPhaseAt, type Phase } from './phases';

export const CUE_KINDS = [
  'work',
  'rest',
  'finish',
  'warning',
  'halfway',
] as const;
export type CueKind = (typeof CUE_KINDS)[number];

export interface Cue {
  kind: CueKind;
  /** Elapsed time at which the cue plays. */
  atMs: number;
}

const WARNING_LEAD_TIMES_MS = [3000, 2000, 1000];
const MIN_WARNED_PHASE_MS = 5000;
const MIN_HALFWAY_WORK_MS = 30_000;

export function isBoundaryCue({ kind }: Cue): boolean {
  return kind !== 'warning' && kind !== 'halfway';
}

/** The cues from the start of `phase` up to, but not including, its end. */
function listPhaseCues(
  { mode }: TimerSetup,
  { kind, startMs, endMs }: Phase,
): Cue[] {
  if (kind === 'countdown') {
    return [];
  }
  const durationMs = endMs - startMs;
  const cues: Cue[] = [
    {
      kind: kind === 'work' || kind === 'focus' ? 'work' : 'rest',
      atMs: startMs,
    },
  ];
  if (kind === 'work' && durationMs >= MIN_HALFWAY_WORK_MS) {
    cues.push({ kind: 'halfway', atMs: startMs + durationMs / 2 });
  }
  if (mode === 'interval' && durationMs >= MIN_WARNED_PHASE_MS) {
    for (const leadTimeMs of WARNING_LEAD_TIMES_MS) {
      cues.push({ kind: 'warning', atMs: endMs - leadTimeMs });
    }
  }
  return cues;
}

/** The first cue strictly after `afterMs`. A negative `afterMs` includes the opening cue. */
export function getNextCue(setup: TimerSetup, afterMs: number): Cue | null {
  const phase = getPhaseAt(setup, Math.max(0, afterMs));
  if (!phase) {
    return null;
  }
  const nextPhase = getPhaseAt(setup, phase.endMs);
  const laterCues: Cue[] = nextPhase
    ? listPhaseCues(setup, nextPhase)
    : [{ kind: 'finish', atMs: phase.endMs }];
  return (
    [...listPhaseCues(setup, phase), ...laterCues].find(
      cue => cue.atMs > afterMs,
    ) ?? null
  );
}
