import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useReducer,
  useState,
} from 'react';
import {
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TimerSetup, TimerStatus } from '../../protocol/sessionState';
import { getPhaseAt, type Phase } from '../timer/phases';
import { formatMainTime } from '../timer/readout';
import type { SessionSnapshot } from '../types/session';
import { getDisplayedStatus } from '../session/sessionRules';
import { readElapsedMs } from '../timer/clock/timeSource';
import { useRuntime } from './useRuntime';

/** A session's time, for rendering. */
export interface TimerReadout {
  setup: TimerSetup;
  /** Updated every frame on the UI thread while the timer runs. */
  liveElapsedMs: SharedValue<number>;
  /** The remaining fields are as of this render. */
  elapsedMs: number;
  status: TimerStatus;
  phase: Phase | null;
}

/** Re-renders only when the phase or the number of digits changes. No frame loop runs unless the time moves. */
export function useTimerReadout({
  state,
  timeBase,
  hostStatus,
}: SessionSnapshot): TimerReadout {
  const { timeSource } = useRuntime().services;
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  // The caller remounts for another setup. A stable object keeps worklets and memos from rebuilding.
  const [setup] = useState<TimerSetup>({
    mode: state.mode,
    config: state.config,
  });
  // Excludes the laps, which would be copied to the UI thread on each change.
  const timing = useMemo(
    () => ({
      timeBase,
      state: {
        ...setup,
        status: state.status,
        anchorMs: state.anchorMs,
        accumulatedMs: state.accumulatedMs,
      },
    }),
    [setup, timeBase, state.status, state.anchorMs, state.accumulatedMs],
  );

  const elapsedMs = readElapsedMs(timing, timeSource);
  const status = getDisplayedStatus({ state, hostStatus }, elapsedMs);
  const isMoving = status === 'running';

  const liveTiming = useSharedValue(timing);
  const liveElapsedMs = useSharedValue(elapsedMs);
  const updateFrame = useCallback(() => {
    'worklet';
    liveElapsedMs.value = readElapsedMs(liveTiming.value, timeSource);
  }, [liveElapsedMs, liveTiming, timeSource]);
  const frameLoop = useFrameCallback(updateFrame, false);

  useLayoutEffect(() => {
    liveTiming.value = timing;
    frameLoop.setActive(isMoving);
    if (!isMoving) {
      liveElapsedMs.value = readElapsedMs(timing, timeSource);
    }
  }, [frameLoop, isMoving, liveElapsedMs, liveTiming, timeSource, timing]);

  useAnimatedReaction(
    () =>
      `${getPhaseAt(setup, liveElapsedMs.value)?.startMs}/${formatMainTime(setup, liveElapsedMs.value).length}`,
    (layoutKey, previousLayoutKey) => {
      if (layoutKey !== previousLayoutKey) {
        scheduleOnRN(requestRender);
      }
    },
  );

  return {
    setup,
    liveElapsedMs,
    elapsedMs,
    status,
    phase: getPhaseAt(setup, elapsedMs),
  };
}
