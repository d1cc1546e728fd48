import { useEffect, type ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import { useSessionSnapshot } from '../hooks/useSession';
import { useTickingElapsedMs } from '../hooks/useTickingElapsedMs';
import type { SessionSnapshot } from '../session/snapshot';
import { describePhase } from '../text/descriptions';
import { getTitle } from '../text/phrases';
import { readElapsedMs } from '../timer/clock/timeSource';
import { isMultiPhaseMode } from '../timer/modes';
import { getPhaseAt } from '../timer/phases';
import { formatTimeToSecond } from '../timer/readout';
import type { AppWindow } from '../types/services';

/** Shows the open session's time, to the second, in the browser tab's title, and its id to the other tabs. */
export function BrowserTabStatus({
  appWindow,
}: {
  appWindow: AppWindow;
}): ReactNode {
  const { timeSource } = useServices();
  const snapshot = useSessionSnapshot();
  const elapsedMs = useTickingElapsedMs(
    snapshot?.timing.status === 'running',
    () => (snapshot ? readElapsedMs(snapshot, timeSource) : 0),
  );
  const activeId =
    snapshot && snapshot.access !== 'inactive' ? snapshot.id : null;
  const title = snapshot && describeWindowTitle(snapshot, elapsedMs);
  useEffect(() => appWindow.setTitle(title), [appWindow, title]);
  useEffect(() => appWindow.setOpenSessionId(activeId), [appWindow, activeId]);
  return null;
}

function describeWindowTitle(
  { state, plan }: SessionSnapshot,
  elapsedMs: number,
): string {
  const { mode } = state.run.setup;
  const caption = isMultiPhaseMode(mode)
    ? describePhase(getPhaseAt(plan, elapsedMs))
    : getTitle(state.title, mode);
  return `${formatTimeToSecond(plan, elapsedMs)} · ${caption}`;
}
