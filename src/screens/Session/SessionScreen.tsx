import { useRoute, type RouteProp } from '@react-navigation/native';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { HomeButton } from '../../components/HomeButton';
import { RemovalGuard } from '../../components/RemovalGuard';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import type { StackRoutes } from '../../types/routes';
import { getLeaveWarning } from '../../text/lossWarnings';
import { ActiveSession } from './components/ActiveSession';
import { useSessionRestore } from './useSessionRestore';

export function SessionScreen(): ReactNode {
  const { controller } = useRuntime();
  const { id } = useRoute<RouteProp<StackRoutes, 'Session'>>().params;
  const snapshot = useAppSelector(({ session }) =>
    session.snapshot?.id === id ? session.snapshot : null,
  );
  const isMissing = useSessionRestore(id);

  if (snapshot) {
    return (
      <>
        <ActiveSession
          key={JSON.stringify([id, snapshot.state.mode, snapshot.state.config])}
          snapshot={snapshot}
        />
        <RemovalGuard
          title="Leave this session?"
          actionLabel="Leave"
          getWarning={() => getLeaveWarning(snapshot)}
          onRemove={() => controller.leaveSession()}
        />
      </>
    );
  }
  return (
    isMissing && (
      <EmptyState
        icon={SearchXIcon}
        title="This timer isn’t on this device"
        message="It has ended, or this is the host’s own address. Ask them for the link under Share."
      >
        <HomeButton />
      </EmptyState>
    )
  );
}
