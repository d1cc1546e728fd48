/** Compiles a workout into a tree with running totals. Repetitions are never written out. */
import type { PhaseExtension } from '../../protocol/run';
import type { TimerSetup } from '../../protocol/timerSetup';
import {
  isBlock,
  type Block,
  type Step,
  type WorkoutItem,
} from '../../protocol/workout';
import {
  getRootBlock,
  isRestKind,
  isWorkKind,
  type PhaseKind,
} from './workout';

/** A position or a length, in time and in phases. */
export interface Span {
  durationMs: number;
  phaseCount: number;
}

/** For example round 3 of 8. */
export interface Ordinal {
  number: number;
  count: number;
}

export interface Numbering {
  round?: Ordinal;
  set?: Ordinal;
}

export interface PlanNode {
  /** From the start of one repetition of the parent. */
  offset: Span;
  length: Span;
  /** Overrides the numbering that the ancestors give. */
  numbering: Numbering;
  content: Step<PhaseKind> | PlanBlock;
}

export interface PlanBlock {
  children: PlanNode[];
  repetition: Span;
  repeatCount: number;
  /** What the repetitions are numbered as. */
  counter: keyof Numbering | null;
}

/** Plain data, so that it can be copied to the UI thread. */
export interface Plan {
  /** Null in the modes that count up. */
  root: PlanNode | null;
  extensions: readonly PhaseExtension[];
  /** Infinity in the modes that run until they are stopped. */
  totalMs: number;
}

const ZERO_SPAN: Span = { durationMs: 0, phaseCount: 0 };

function addSpans(first: Span, second: Span, factor: number = 1): Span {
  return {
    durationMs: first.durationMs + factor * second.durationMs,
    phaseCount: first.phaseCount + factor * second.phaseCount,
  };
}

function getStepSpan({ durationMs }: Step<PhaseKind>): Span {
  return { durationMs, phaseCount: 1 };
}

/** The numbering of the last phase of `node`. */
function getFinalNumbering(node: PlanNode | undefined): Numbering {
  if (!node || !('children' in node.content)) {
    return node?.numbering ?? {};
  }
  const { counter, repeatCount, children } = node.content;
  return {
    ...(counter && { [counter]: { number: repeatCount, count: repeatCount } }),
    ...getFinalNumbering(children[children.length - 1]),
  };
}

function getCounter({
  repeatCount,
  items,
}: Block<PhaseKind>): PlanBlock['counter'] {
  if (repeatCount === 1 || repeatCount === Infinity) {
    return null;
  }
  return items.some(isBlock) ? 'set' : 'round';
}

/**
 * Unless the repetitions are the rounds, each work step is one. A rest takes the
 * numbering of the phase before it.
 */
function compileChildren(block: Block<PhaseKind>): PlanNode[] {
  const roundCount = block.items.filter(
    item => !isBlock(item) && isWorkKind(item.kind),
  ).length;
  const numbersWorkSteps = getCounter(block) !== 'round';
  const children: PlanNode[] = [];
  let roundNumber = 0;
  for (const item of block.items) {
    const previous = children[children.length - 1];
    const offset = previous
      ? addSpans(previous.offset, previous.length)
      : ZERO_SPAN;
    if (isBlock(item)) {
      children.push(compileBlock(item, offset));
      continue;
    }
    let numbering = isRestKind(item.kind) ? getFinalNumbering(previous) : {};
    if (numbersWorkSteps && isWorkKind(item.kind)) {
      roundNumber += 1;
      numbering = { round: { number: roundNumber, count: roundCount } };
    }
    children.push({
      offset,
      length: getStepSpan(item),
      numbering,
      content: item,
    });
  }
  return children;
}

/** The step that `skipsLastRest` omits, if `items` ends with one. */
function findClosingRest(
  items: readonly WorkoutItem<PhaseKind>[],
): Step<PhaseKind> | null {
  const lastItem = items[items.length - 1];
  return items.length > 1 &&
    lastItem &&
    !isBlock(lastItem) &&
    isRestKind(lastItem.kind)
    ? lastItem
    : null;
}

function compileBlock(block: Block<PhaseKind>, offset: Span): PlanNode {
  const { repeatCount, skipsLastRest, items } = block;
  const children = compileChildren(block);
  const repetition = children.reduce(
    (sum, child) => addSpans(sum, child.length),
    ZERO_SPAN,
  );
  const fullLength = addSpans(ZERO_SPAN, repetition, repeatCount);
  const skippedStep = skipsLastRest && findClosingRest(items);
  return {
    offset,
    length: skippedStep
      ? addSpans(fullLength, getStepSpan(skippedStep), -1)
      : fullLength,
    numbering: {},
    content: { children, repetition, repeatCount, counter: getCounter(block) },
  };
}

export function compilePlan(
  setup: TimerSetup,
  extensions: readonly PhaseExtension[] = [],
): Plan {
  const rootBlock = getRootBlock(setup);
  const root = rootBlock && compileBlock(rootBlock, ZERO_SPAN);
  const totalMs = extensions.reduce(
    (sum, { addedMs }) => sum + addedMs,
    root?.length.durationMs ?? Infinity,
  );
  return { root, extensions, totalMs };
}

/** Lists each step once, however often it repeats. */
export function listPlanSteps(node: PlanNode | null): Step<PhaseKind>[] {
  if (!node) {
    return [];
  }
  return 'children' in node.content
    ? node.content.children.flatMap(listPlanSteps)
    : [node.content];
}
