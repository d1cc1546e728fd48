/** Turns every setup into steps and blocks, so that one engine finds the phases of all. */
import type { ModeConfig, TimerSetup } from '../../protocol/timerSetup';
import type {
  Block,
  Step,
  StepKind,
  WorkoutItem,
} from '../../protocol/workout';

export type PhaseKind =
  StepKind | 'countdown' | 'focus' | 'shortBreak' | 'longBreak';

export function isWorkKind(kind: PhaseKind): boolean {
  return kind === 'work' || kind === 'focus';
}

export function isRestKind(kind: PhaseKind): boolean {
  return ['rest', 'setBreak', 'shortBreak', 'longBreak'].includes(kind);
}

/** Empty when `durationMs` is undefined. */
function listOptionalStep<Kind extends PhaseKind>(
  kind: Kind,
  durationMs: number | undefined,
  name?: string,
): Step<Kind>[] {
  return durationMs === undefined ? [] : [{ kind, durationMs, name }];
}

/** One set of the simple form. Rounds whose names differ are written out. */
function createSetBlock({
  workMs,
  restMs,
  rounds = 1,
  exercises = [],
}: ModeConfig): Block {
  const listRoundSteps = (name: string | undefined): Step[] => [
    ...listOptionalStep('work', workMs, name),
    ...listOptionalStep('rest', restMs),
  ];
  if (exercises.length <= 1) {
    return { repeatCount: rounds, items: listRoundSteps(exercises[0]) };
  }
  const names = Array.from(
    { length: rounds },
    (_, index) => exercises[index % exercises.length],
  );
  return { repeatCount: 1, items: names.flatMap(listRoundSteps) };
}

function listSetItems(config: ModeConfig): WorkoutItem[] {
  const { restMs, sets = 1, setBreakMs, skipsLastRest } = config;
  const setBlock = createSetBlock(config);
  if (sets === 1) {
    return [{ ...setBlock, skipsLastRest }];
  }
  const restSteps = listOptionalStep('rest', restMs);
  const separatorSteps =
    setBreakMs === undefined
      ? restSteps
      : listOptionalStep('setBreak', setBreakMs);
  return [
    {
      repeatCount: sets,
      skipsLastRest: true,
      items: [{ ...setBlock, skipsLastRest: true }, ...separatorSteps],
    },
    ...(skipsLastRest ? [] : restSteps),
  ];
}

export function getIntervalWorkout(config: ModeConfig): WorkoutItem[] {
  return (
    config.workout ?? [
      ...listOptionalStep('ready', config.readyMs),
      ...listOptionalStep('warmup', config.warmupMs),
      ...listSetItems(config),
      ...listOptionalStep('cooldown', config.cooldownMs),
    ]
  );
}

function createPomodoroBlock(config: ModeConfig): Block<PhaseKind> {
  const cycleBlock = {
    repeatCount: config.cyclesBeforeLong ?? 1,
    skipsLastRest: true,
    items: [
      ...listOptionalStep('focus', config.focusMs),
      ...listOptionalStep('shortBreak', config.shortBreakMs),
    ],
  };
  return {
    repeatCount: Infinity,
    items: [cycleBlock, ...listOptionalStep('longBreak', config.longBreakMs)],
  };
}

/** Null for the modes that count up. */
export function getRootBlock({
  mode,
  config,
}: TimerSetup): Block<PhaseKind> | null {
  switch (mode) {
    case 'countdown':
      return {
        repeatCount: 1,
        items: listOptionalStep('countdown', config.durationMs),
      };
    case 'interval':
      return { repeatCount: 1, items: getIntervalWorkout(config) };
    case 'pomodoro':
      return createPomodoroBlock(config);
    default:
      return null;
  }
}
