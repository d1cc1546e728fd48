import { useCallback } from 'react';
import { RecordsContext, useRequiredContext } from '../context/appContexts';
import type { SessionRecord } from '../session/sessionRecord';
import { useSessionId } from './useSession';
import { useStoredData } from './useStoredData';

/** The sessions that this device can resume, newest first, without the one that is open. */
export function useStoredSessions(): SessionRecord[] {
  const { sessions } = useRequiredContext(RecordsContext);
  const openId = useSessionId();
  const records = useStoredData(
    sessions,
    useCallback(() => sessions.loadAllRecords(), [sessions]),
  );
  return (records ?? [])
    .filter(({ id }) => id !== openId)
    .sort((first, second) => second.savedAtWallMs - first.savedAtWallMs);
}
