import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { RelayProblemBanner } from '../../components/RelayProblemBanner';
import { TapGuard } from '../../components/TapGuard';
import { WaitingNotice } from '../../components/WaitingNotice';
import { useSessionCommands, useSessionSnapshot } from '../../hooks/useSession';
import { isCodeClaimed } from '../../session/session';
import { getRelayProblem, type SessionSnapshot } from '../../session/snapshot';
import { BottomSheet } from './components/BottomSheet';
import { Invitation } from './components/Invitation';

export function ShareScreen(): ReactNode {
  const navigation = useNavigation();
  const { shareSession } = useSessionCommands();
  const snapshot = useSessionSnapshot();
  const hasSession = snapshot !== null;

  useEffect(() => {
    if (hasSession) {
      shareSession();
    } else {
      // Reached through the browser's history after the session ended.
      navigation.goBack();
    }
  }, [hasSession, navigation, shareSession]);

  return (
    snapshot && (
      <TapGuard>
        <BottomSheet title="Share this timer" onClose={navigation.goBack}>
          <ShareContent snapshot={snapshot} />
        </BottomSheet>
      </TapGuard>
    )
  );
}

function ShareContent({ snapshot }: { snapshot: SessionSnapshot }): ReactNode {
  const { connection, shareStatus } = snapshot;
  const problem =
    getRelayProblem(snapshot) ??
    (connection === 'reconnecting' && 'no-connection');
  if (problem) {
    return <RelayProblemBanner problem={problem} />;
  }
  return isCodeClaimed(shareStatus) ? (
    <Invitation snapshot={snapshot} />
  ) : (
    <WaitingNotice message="Getting a code…" />
  );
}
