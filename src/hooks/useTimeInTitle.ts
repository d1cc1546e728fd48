import { useEffect } from 'react';
import { MODE_LABELS } from '../constants/labels';
import { isMultiPhaseMode } from '../timer/modes';
import { getPhaseAt } from '../timer/phases';
import { formatMainTime } from '../timer/readout';
import type { SessionSnapshot } from '../types/session';
import { describePhase } from '../text/descriptions';
import { RestartableTimer } from '../primitives/restartableTimer';
import { getDisplayedStatus } from '../session/sessionRules';
import { readElapsedMs } from '../timer/clock/timeSource';
import { useRuntime } from './useRuntime';

/** Shows the time, to the second, in the browser tab's title. */
export function useTimeInTitle(snapshot: SessionSnapshot): void {
  const { appWindow, scheduler, timeSource } = useRuntime().services;

  useEffect(() => {
    if (!appWindow) {
      return undefined;
    }
    const { state } = snapshot;
    const timer = new RestartableTimer(scheduler, updateTitle);
    function updateTitle(): void {
      const elapsedMs = readElapsedMs(snapshot, timeSource);
      const [time] = formatMainTime(state, elapsedMs).split('.');
      const caption = isMultiPhaseMode(state.mode)
        ? describePhase(state.config, getPhaseAt(state, elapsedMs))
        : (state.title ?? MODE_LABELS[state.mode]);
      appWindow?.setTitle(`${time} · ${caption}`);
      if (getDisplayedStatus(snapshot, elapsedMs) === 'running') {
        timer.start(1000 - (elapsedMs % 1000));
      }
    }
    updateTitle();
    return () => timer.stop();
  }, [appWindow, scheduler, snapshot, timeSource]);

  useEffect(() => () => appWindow?.setTitle(null), [appWindow]);
}
