import type { ModeConfig, TimerMode } from '../../protocol/timerSetup';
import type { Settings } from '../types/records';

const MINUTE_MS = 60_000;

export const GET_READY_MS = 10_000;

export const DEFAULT_CONFIGS: Record<TimerMode, ModeConfig> = {
  stopwatch: {},
  countdown: { durationMs: 5 * MINUTE_MS },
  interval: { workMs: 20_000, restMs: 10_000, rounds: 8 },
  pomodoro: {
    focusMs: 25 * MINUTE_MS,
    shortBreakMs: 5 * MINUTE_MS,
    longBreakMs: 15 * MINUTE_MS,
    cyclesBeforeLong: 4,
  },
  lap: {},
};

export const DEFAULT_PREFERENCES: Omit<
  Settings,
  'deviceId' | 'deviceSecret' | 'defaultName'
> = {
  sound: true,
  vibration: true,
  warningCues: true,
  halfwayCue: true,
  spokenCues: false,
  alertWhenHidden: false,
  keepAwake: true,
  clock24h: false,
  theme: 'system',
  displayName: '',
};
