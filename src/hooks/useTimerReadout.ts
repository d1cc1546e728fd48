import { useCallback, useLayoutEffect, useMemo, useReducer } from 'react';
import {
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { RestartableTimer } from '../primitives/restartableTimer';
import type { TimerView } from '../session/controls/control';
import { getDisplayedStatus, type SessionSnapshot } from '../session/snapshot';
import { readElapsedMs } from '../timer/clock/timeSource';
import { getStatusAtElapsed } from '../timer/elapsed';
import { getPhaseAt } from '../timer/phases';
import type { Plan } from '../timer/plan';
import { formatMainTime } from '../timer/readout';
import { useServices } from './useServices';

/** Frames run from this long before a second turns over until as long after it, which absorbs a late timer. */
const TURNOVER_MARGIN_MS = 20;

/** A session's time, for rendering. */
export interface TimerReadout extends TimerView {
  plan: Plan;
  /** Updated on the UI thread whenever the displayed time changes. */
  liveElapsedMs: SharedValue<number>;
  /** Like the inherited fields, this is as of the current render. */
  elapsedMs: number;
}

/** Re-renders only when the phase or the number of digits changes. Frames run only while the digits can change. */
export function useTimerReadout({
  state,
  plan,
  timing,
  timeBase,
  hostStatus,
}: SessionSnapshot): TimerReadout {
  const { timeSource, scheduler } = useServices();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const clock = useMemo(() => ({ timing, timeBase }), [timing, timeBase]);
  const elapsedMs = readElapsedMs(clock, timeSource);
  const status = getStatusAtElapsed(timing, elapsedMs);
  const isMoving = getDisplayedStatus({ hostStatus }, status) === 'running';
  const showsWholeSeconds = plan.root !== null;

  const liveClock = useSharedValue(clock);
  const liveElapsedMs = useSharedValue(elapsedMs);
  const updateFrame = useCallback(() => {
    'worklet';
    const currentMs = readElapsedMs(liveClock.value, timeSource);
    if (
      !showsWholeSeconds ||
      Math.floor(currentMs / 1000) !== Math.floor(liveElapsedMs.value / 1000)
    ) {
      liveElapsedMs.value = currentMs;
    }
  }, [liveClock, liveElapsedMs, showsWholeSeconds, timeSource]);
  const frameLoop = useFrameCallback(updateFrame, false);

  useLayoutEffect(() => {
    liveClock.value = clock;
    const timer = new RestartableTimer(scheduler, updateFrameLoop);
    function updateFrameLoop(): void {
      const windowOffsetMs =
        (readElapsedMs(clock, timeSource) + TURNOVER_MARGIN_MS) % 1000;
      const isInWindow = windowOffsetMs < 2 * TURNOVER_MARGIN_MS;
      frameLoop.setActive(isInWindow);
      timer.start(
        (isInWindow ? 2 * TURNOVER_MARGIN_MS : 1000) - windowOffsetMs,
      );
      // No frame may have run in the window.
      if (!isInWindow) {
        scheduleOnUI(updateFrame);
      }
    }
    liveElapsedMs.value = readElapsedMs(clock, timeSource);
    if (isMoving && showsWholeSeconds) {
      updateFrameLoop();
    } else {
      frameLoop.setActive(isMoving);
    }
    return () => timer.stop();
  }, [
    clock,
    frameLoop,
    isMoving,
    liveClock,
    liveElapsedMs,
    scheduler,
    showsWholeSeconds,
    timeSource,
    updateFrame,
  ]);

  useAnimatedReaction(
    () =>
      `${getPhaseAt(plan, liveElapsedMs.value)?.index}/${formatMainTime(plan, liveElapsedMs.value).length}`,
    (layoutKey, previousLayoutKey) => {
      if (layoutKey !== previousLayoutKey) {
        scheduleOnRN(requestRender);
      }
    },
  );

  return {
    state,
    plan,
    liveElapsedMs,
    elapsedMs,
    status,
    phase: getPhaseAt(plan, elapsedMs),
  };
}
