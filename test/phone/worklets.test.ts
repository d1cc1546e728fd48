import { runInNewContext } from 'node:vm';
import { readElapsedMs } from '../../src/timer/clock/timeSource';
import { getRunningLapMs } from '../../src/timer/laps';
import { compilePlan } from '../../src/timer/plan';
import { formatMainTime, getRemainingFraction } from '../../src/timer/readout';
import { POMODORO, STOPWATCH, TABATA } from '../support/setups';

/** Rebuilds a worklet from its serialised code and closure, as the phone's UI runtime does. */
function copyToUiRuntime(value) {
  if (typeof value !== 'function') {
    return value;
  }
  if (!value.__initData) {
    throw new Error(`${value.name} is not a worklet`);
  }
  const closure = Object.fromEntries(
    Object.entries(value.__closure).map(([name, captured]) => [
      name,
      copyToUiRuntime(captured),
    ]),
  );
  return runInNewContext(`(${value.__initData.code})`).bind({
    __closure: Array.isArray(value.__closure)
      ? Object.values(closure)
      : closure,
  });
}

const timing = {
  timing: {
    totalMs: 240_000,
    status: 'running',
    anchorMs: 0,
    accumulatedMs: 0,
  },
  timeBase: {
    monotonicMs: 0,
    wallMs: 0,
    hostMs: 0,
    rate: 0,
    residualMs: 0,
    limitHostMs: Infinity,
    countsSleep: false,
  },
};
const timeSource = { readMonotonicMs: () => 5000, readWallMs: () => 95_000 };

test.each([
  ['readElapsedMs', readElapsedMs, [timing, timeSource], 95_000],
  [
    'formatMainTime for a workout',
    formatMainTime,
    [compilePlan(TABATA, [{ phaseIndex: 6, addedMs: 15_000 }]), 95_000],
    '00:30',
  ],
  [
    'formatMainTime for a Pomodoro',
    formatMainTime,
    [compilePlan(POMODORO), 60_000],
    '24:00',
  ],
  [
    'formatMainTime for a stopwatch',
    formatMainTime,
    [compilePlan(STOPWATCH), 12_347],
    '00:12.34',
  ],
  [
    'getRemainingFraction',
    getRemainingFraction,
    [compilePlan(TABATA), 5000],
    0.75,
  ],
  ['getRunningLapMs', getRunningLapMs, [32_000, 25_000], 7000],
])(
  '%s runs in an isolated runtime',
  (_, worklet, workletArguments, expected) => {
    expect(copyToUiRuntime(worklet)(...workletArguments)).toBe(expected);
  },
);
