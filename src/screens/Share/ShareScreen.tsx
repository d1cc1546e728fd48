import { useNavigation } from '@react-navigation/native';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { WaitingNotice } from '../../components/WaitingNotice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import type { SessionSnapshot } from '../../types/session';
import { isCodeClaimed } from '../../session/sessionRules';
import { BottomSheet } from './components/BottomSheet';
import { Invitation } from './components/Invitation';

export function ShareScreen(): ReactNode {
  const navigation = useNavigation();
  const { controller } = useRuntime();
  const snapshot = useAppSelector(state => state.session.snapshot);
  const hasSession = snapshot !== null;

  useEffect(() => {
    if (hasSession) {
      controller.shareSession();
    } else {
      // Reached through the browser's history after the session ended.
      navigation.goBack();
    }
  }, [controller, hasSession, navigation]);

  return (
    snapshot && (
      <BottomSheet title="Share this timer" onClose={navigation.goBack}>
        <ShareContent snapshot={snapshot} />
      </BottomSheet>
    )
  );
}

function ShareContent({ snapshot }: { snapshot: SessionSnapshot }): ReactNode {
  const { connection, shareStatus } = snapshot;
  if (connection === 'offline' || connection === 'reconnecting') {
    return (
      <Banner
        tint="warning"
        icon={WifiOffIcon}
        title="No connection"
        message="Your timer keeps running. The link appears here once you’re back online."
      />
    );
  }
  return isCodeClaimed(shareStatus) ? (
    <Invitation snapshot={snapshot} />
  ) : (
    <WaitingNotice message="Getting a code…" />
  );
}
