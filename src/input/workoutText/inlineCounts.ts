/** Decides which steps of a line each of its counts repeats. */
import { isBlock, type WorkoutItem } from '../../../protocol/workout';
import { createBlock, getTotalMs } from './blocks';
import { hasKind, isRecovery, isRest } from './kinds';
import { STRENGTH, type Part } from './parts';
import { LineError } from './problems';

/** A step this long at the end of a line may be an unlabelled warm-up or cool-down. */
const LONG_STEP_MS = 5 * 60_000;

function isOutsideCounts({ items, isGroup }: Part): boolean {
  return isGroup || hasKind(items[0], 'warmup', 'cooldown', 'ready');
}

/** Whether `next` follows a finished pair, as in "6 x 7 s on / 3 s off, then 3 min rest". */
function followsCountedPair(scope: readonly Part[], next: Part): boolean {
  const [work, recovery] = scope;
  return (
    scope.length === 2 &&
    /[x×]$/i.test(work?.leadingCounts[0]?.text ?? '') &&
    isRest(recovery?.items[0]) &&
    next.strength > (recovery?.strength ?? STRENGTH.none) &&
    (next.strength === STRENGTH.sentence || isRest(next.items[0]))
  );
}

/** A count reaches as far as the next count, group, warm-up or cool-down. */
function splitScopes(parts: readonly Part[]): Part[][] {
  const scopes: Part[][] = [];
  parts.forEach((part, index) => {
    const previous = parts[index - 1];
    if (
      !previous ||
      previous.trailingCounts.length > 0 ||
      part.leadingCounts.length > 0 ||
      isOutsideCounts(previous) ||
      isOutsideCounts(part) ||
      followsCountedPair(scopes.at(-1) ?? [], part)
    ) {
      scopes.push([]);
    }
    scopes.at(-1)?.push(part);
  });
  return scopes;
}

/** Whether a count with no brackets could as well repeat fewer or more steps. */
function isAmbiguous(
  scope: Part[],
  previous: Part | undefined,
  next: Part | undefined,
): boolean {
  const [first, ...others] = scope;
  if (!first) {
    return false;
  }
  // "3 sets of 5 x (30 s on, 30 s off), 2 min rest"
  if (
    first.leadingCounts.length > 1 &&
    (others.length > 1 || isRest(next?.items[0]))
  ) {
    return true;
  }
  if (first.isGroup) {
    return false;
  }
  const items = scope.flatMap(part => part.items);
  const strengths = new Set(others.map(({ strength }) => strength));
  const isLeading = first.leadingCounts.length > 0;
  // "4 x 1 min on / 1 min off, 5 min steady"
  const hasMixedSeparators = strengths.size > 1;
  // "4 x 5 min hard, then 10 min easy"
  const crossesSentence = isLeading && strengths.has(STRENGTH.sentence);
  // "10 min easy, 1 min hard, 1 min easy x 6"
  const hasAdjacentRests = items.some(
    (item, index) => isRest(item) && isRest(items.at(index - 1)),
  );
  // "10 min jog + 6 x 20 s strides + 10 min jog"
  const continuesList =
    isLeading &&
    !next &&
    previous?.leadingCounts.length === 0 &&
    strengths.has(first.strength);
  // "30 s sprint x 6, 1 min rest"
  const leavesOutRest = others.length === 0 && isRecovery(next?.items[0]);
  // "6 x 2 min hard, 1 min jog, 10 min steady"
  const farthestMs = getTotalMs(
    isLeading ? items.slice(-1) : items.slice(0, 1),
  );
  const reachesLongStep =
    items.length > 2 &&
    farthestMs >= LONG_STEP_MS &&
    farthestMs * 2 >= getTotalMs(items);
  return (
    hasMixedSeparators ||
    crossesSentence ||
    hasAdjacentRests ||
    continuesList ||
    leavesOutRest ||
    reachesLongStep
  );
}

/** Two bare times around a slash, as in "40s/20s", are work and rest. */
function listScopeItems(scope: readonly Part[]): WorkoutItem[] {
  const items = scope.flatMap(part => part.items);
  const [first, second] = items;
  const isPair =
    scope.length === 2 &&
    scope[1]?.isBare &&
    scope[1].strength === STRENGTH.slash;
  return isPair && first && hasKind(first, 'work') && second
    ? [first, { ...second, kind: 'rest' }]
    : items;
}

function applySkip(
  items: WorkoutItem[],
  scope: readonly Part[],
): WorkoutItem[] {
  const skip = scope.find(part => part.skip)?.skip;
  if (!skip) {
    return items;
  }
  const [block, ...others] = items;
  if (
    !block ||
    !isBlock(block) ||
    others.length > 0 ||
    block.items.slice(-1).some(isBlock)
  ) {
    throw new LineError('skip', skip.text);
  }
  return [{ ...block, skipsLastRest: true }];
}

export function applyInlineCounts(parts: readonly Part[]): WorkoutItem[] {
  return splitScopes(parts).flatMap((scope, index, scopes) => {
    const leadingCounts = scope.flatMap(part => part.leadingCounts);
    const innermostFirst = [
      ...leadingCounts.reverse(),
      ...scope.flatMap(part => part.trailingCounts),
    ];
    const [count] = innermostFirst;
    if (
      count &&
      isAmbiguous(scope, scopes[index - 1]?.[0], scopes[index + 1]?.[0])
    ) {
      throw new LineError('inlineScope', count.text);
    }
    const items = innermostFirst.reduce<WorkoutItem[]>(
      (inner, token) => [createBlock(token, inner)],
      listScopeItems(scope),
    );
    return applySkip(items, scope);
  });
}
