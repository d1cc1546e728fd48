import { useRoute, type RouteProp } from '@react-navigation/native';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { HomeButton } from '../../components/HomeButton';
import { useSessionSnapshot } from '../../hooks/useSession';
import { useSessionRestore } from '../../hooks/useSessionRestore';
import type { StackRoutes } from '../../navigation/routes';
import { ActiveSession } from './components/ActiveSession';

export function SessionScreen(): ReactNode {
  const { id } = useRoute<RouteProp<StackRoutes, 'Session'>>().params;
  const snapshot = useSessionSnapshot();
  const isMissing = useSessionRestore(id);

  if (snapshot?.id === id) {
    return <ActiveSession snapshot={snapshot} />;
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
