import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import {
  bindSessionCommands,
  type SessionCommands,
} from '../redux/sessionCommands';
import { selectJoinStatus, selectSnapshot } from '../redux/sessionSelectors';
import { subscribeToNotices } from '../redux/store';
import type { Notice } from '../session/session';
import type { JoinStatus, SessionSnapshot } from '../session/snapshot';
import { useAppDispatch, useAppSelector, useAppStore } from './useAppStore';

/** Null when there is no session, and while a guest is joining. */
export function useSessionSnapshot(): SessionSnapshot | null {
  return useAppSelector(selectSnapshot);
}

/** For event handlers, which need the latest snapshot but no render when it changes. */
export function useSnapshotReader(): () => SessionSnapshot | null {
  const store = useAppStore();
  return useCallback(() => selectSnapshot(store.getState()), [store]);
}

export function useSessionId(): string | null {
  return useAppSelector(state => selectSnapshot(state)?.id ?? null);
}

export function useSessionCommands(): SessionCommands {
  const dispatch = useAppDispatch();
  return useMemo(() => bindSessionCommands(dispatch), [dispatch]);
}

export interface JoinProgressState {
  /** Null unless a guest is joining. */
  joinStatus: JoinStatus | null;
  /** Whether the host is already known to be out of reach. */
  isHostAbsent: boolean;
}

export function useJoinProgress(): JoinProgressState {
  const joinStatus = useAppSelector(selectJoinStatus);
  const isHostConnected = useAppSelector(
    ({ session }) => session?.room.isHostConnected,
  );
  return {
    joinStatus,
    isHostAbsent:
      joinStatus !== null && (!isHostConnected || joinStatus !== 'joining'),
  };
}

export function useSessionNotices(
  onNotices: (notices: Notice[], snapshot: SessionSnapshot) => void,
): void {
  const store = useAppStore();
  const handleNotices = useEffectEvent(onNotices);
  useEffect(
    () =>
      subscribeToNotices(store, notices => {
        const snapshot = selectSnapshot(store.getState());
        if (snapshot) {
          handleNotices(notices, snapshot);
        }
      }),
    [store],
  );
}
