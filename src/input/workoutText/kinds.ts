import {
  isBlock,
  type StepKind,
  type WorkoutItem,
} from '../../../protocol/workout';

/** The written form of each kind, used for an unnamed step and in a [kind] tag. */
export const KIND_WORDS: Record<StepKind, string> = {
  work: 'work',
  rest: 'rest',
  setBreak: 'set break',
  ready: 'get ready',
  warmup: 'warm-up',
  cooldown: 'cool-down',
};

/** Words that name a kind and say nothing else, in order of precedence. */
const KIND_SOURCES: [StepKind, string][] = [
  ['warmup', 'warm(?:ing)?[ -]?up|wu'],
  ['cooldown', '(?:cool(?:ing)?|warm)[ -]?down|cd'],
  ['setBreak', 'set (?:break|rest)'],
  ['ready', 'get ready|prepare'],
  ['rest', 'rests?|off|recover(?:y|ies)?|break'],
  ['work', 'work|on'],
];
const KIND_RULES = KIND_SOURCES.map(([kind, source]) => ({
  kind,
  wordPattern: new RegExp(`(?:^|[^a-z-])(?:${source})(?![a-z-])`, 'i'),
  namePattern: new RegExp(`^(?:${source})$`, 'i'),
}));
const LOW_EFFORT_PATTERN =
  /\b(?:easy|easier|walk(?:ing)?|floats?|stroll(?:ing)?|resting|rec)\b/i;
const EXERCISE_PATTERN =
  /\b(?:farmer|crab|bear|duck|monster|lateral|plank|wall|band|lunge|walk[ -]out|pose|hard)/i;

function findNamedKind(text: string): StepKind | undefined {
  return KIND_RULES.find(({ wordPattern }) => wordPattern.test(text))?.kind;
}

export function inferKind(text: string): StepKind {
  const kind = findNamedKind(text) ?? 'work';
  if (kind !== 'work' && kind !== 'rest') {
    return kind;
  }
  if (kind === 'rest' && !/\boff (?:the|your|floor|ground)/i.test(text)) {
    return 'rest';
  }
  return LOW_EFFORT_PATTERN.test(text) && !EXERCISE_PATTERN.test(text)
    ? 'rest'
    : 'work';
}

export function isKindName(name: string, kind: StepKind): boolean {
  return KIND_RULES.some(
    rule => rule.kind === kind && rule.namePattern.test(name),
  );
}

/** The kind that a heading gives to the steps under it. */
export function findSectionKind(heading: string): StepKind | undefined {
  const kind = findNamedKind(heading);
  return kind === 'warmup' || kind === 'cooldown' ? kind : undefined;
}

/** Under Warm-up, "easy" describes the warm-up, while "rest" is still a rest. */
export function applySectionKind(
  items: WorkoutItem[],
  kind: StepKind | undefined,
): WorkoutItem[] {
  if (!kind) {
    return items;
  }
  return items.map(item => {
    if (isBlock(item)) {
      return { ...item, items: applySectionKind(item.items, kind) };
    }
    const isLowEffort =
      item.kind === 'rest' && findNamedKind(item.name ?? 'rest') !== 'rest';
    return item.kind === 'work' || isLowEffort ? { ...item, kind } : item;
  });
}

export function hasKind(
  item: WorkoutItem | undefined,
  ...kinds: StepKind[]
): boolean {
  return item !== undefined && !isBlock(item) && kinds.includes(item.kind);
}

export function isRest(item: WorkoutItem | undefined): boolean {
  return hasKind(item, 'rest', 'setBreak');
}

/** A jog or spin is work by itself, but beside an effort it is that effort's recovery. */
export function isRecovery(item: WorkoutItem | undefined): boolean {
  const name =
    item && !isBlock(item) && item.kind === 'work' ? item.name : undefined;
  return isRest(item) || /\b(?:jog|spin|paddl|slow|light)/i.test(name ?? '');
}
