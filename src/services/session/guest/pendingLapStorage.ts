/** Keeps a guest's unconfirmed laps across a reload. */
import type { SessionState } from '../../../../protocol/sessionState';
import type { SessionContext } from '../sessionContext';
import { createTapEvent } from '../tapEvent';
import {
  createPendingControl,
  LAP_TIMEOUT_MS,
  type PendingControl,
} from './pendingControl';

export function savePendingLap(
  { records, timeSource }: SessionContext,
  { event, seen }: PendingControl,
  hostTag: string,
): void {
  const { eventId, runId, sentAtHostMs } = event;
  void records.pendingLaps.saveRecord(eventId, {
    eventId,
    runId,
    sentAtHostMs,
    hostTag,
    totalMs: seen.elapsedMs,
    savedAtWallMs: timeSource.readWallMs(),
  });
}

export function deletePendingLap(
  { records }: SessionContext,
  { event }: PendingControl,
): void {
  if (event.type === 'lap') {
    void records.pendingLaps.removeRecord(event.eventId);
  }
}

/** Returns the laps of the room `hostTag`. Deletes and reports other rooms' expired laps. */
export async function loadPendingLaps(
  context: SessionContext,
  state: SessionState,
  hostTag: string,
): Promise<PendingControl[]> {
  const { records, timeSource, profile, listener } = context;
  const controls: PendingControl[] = [];
  for (const record of await records.pendingLaps.loadAllRecords()) {
    const { eventId, runId, sentAtHostMs } = record;
    if (record.hostTag === hostTag) {
      const event = {
        ...createTapEvent(state, 'lap', sentAtHostMs, profile.deviceId),
        eventId,
        runId,
      };
      controls.push(createPendingControl(state, event, record.totalMs));
    } else if (
      timeSource.readWallMs() - record.savedAtWallMs >
      LAP_TIMEOUT_MS
    ) {
      void records.pendingLaps.removeRecord(eventId);
      listener.onControlFailure({ action: 'lap', reason: 'unconfirmed' });
    }
  }
  return controls;
}
