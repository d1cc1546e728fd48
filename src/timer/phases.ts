/**
 * Maps elapsed time to a phase, in at most three binary searches over the steps as
 * written. Worklets are not hoisted, so each is defined before its first caller.
 */
import type { Numbering, Plan, PlanNode, Span } from './plan';
import type { PhaseKind } from './workout';

/** Covers elapsed times from `startMs` up to, but not including, `endMs`. */
export interface Phase extends Numbering {
  /** 0-based position among all the phases of the run. */
  index: number;
  kind: PhaseKind;
  name?: string;
  startMs: number;
  endMs: number;
}

/** The last child that starts at or before `position`. */
function findChild(
  children: readonly PlanNode[],
  axis: keyof Span,
  position: number,
): PlanNode {
  'worklet';
  let lowIndex = 0;
  let highIndex = children.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (children[middleIndex]!.offset[axis] <= position) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return children[lowIndex]!;
}

/** The phase at a time or at an index, as planned before any extension. */
function findPlannedPhase(
  root: PlanNode,
  axis: keyof Span,
  position: number,
): Phase {
  'worklet';
  const start: Span = { durationMs: 0, phaseCount: 0 };
  const numbering: Numbering = {};
  let { content } = root;
  while ('children' in content) {
    const { children, repetition, repeatCount, counter } = content;
    const offset = position - start[axis];
    const repetitionIndex = Math.floor(offset / repetition[axis]);
    const child = findChild(
      children,
      axis,
      offset - repetitionIndex * repetition[axis],
    );
    start.durationMs +=
      repetitionIndex * repetition.durationMs + child.offset.durationMs;
    start.phaseCount +=
      repetitionIndex * repetition.phaseCount + child.offset.phaseCount;
    if (counter) {
      numbering[counter] = { number: repetitionIndex + 1, count: repeatCount };
    }
    Object.assign(numbering, child.numbering);
    content = child.content;
  }
  return {
    index: start.phaseCount,
    kind: content.kind,
    name: content.name,
    startMs: start.durationMs,
    endMs: start.durationMs + content.durationMs,
    round: numbering.round,
    set: numbering.set,
  };
}

function shiftPhase(
  phase: Phase,
  startShiftMs: number,
  endShiftMs: number,
): Phase {
  'worklet';
  return {
    ...phase,
    startMs: phase.startMs + startShiftMs,
    endMs: phase.endMs + endShiftMs,
  };
}

/** Null in the modes that count up, and from the finish on. */
export function getPhaseAt(plan: Plan, elapsedMs: number): Phase | null {
  'worklet';
  const { root, extensions, totalMs } = plan;
  if (!root || elapsedMs >= totalMs) {
    return null;
  }
  let shiftMs = 0;
  for (const { phaseIndex, addedMs } of extensions) {
    const extendedPhase = shiftPhase(
      findPlannedPhase(root, 'phaseCount', phaseIndex),
      shiftMs,
      shiftMs + addedMs,
    );
    if (elapsedMs < extendedPhase.startMs) {
      break;
    }
    if (elapsedMs < extendedPhase.endMs) {
      return extendedPhase;
    }
    shiftMs += addedMs;
  }
  return shiftPhase(
    findPlannedPhase(root, 'durationMs', elapsedMs - shiftMs),
    shiftMs,
    shiftMs,
  );
}

/** The phase at `fromMs` and those after it, up to `maxCount` in all. */
export function listPhases(
  plan: Plan,
  fromMs: number,
  maxCount: number,
): Phase[] {
  const phases: Phase[] = [];
  let phase = getPhaseAt(plan, fromMs);
  while (phase && phases.length < maxCount) {
    phases.push(phase);
    phase = getPhaseAt(plan, phase.endMs);
  }
  return phases;
}
