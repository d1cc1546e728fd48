import UnplugIcon from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { Banner, type BannerProps } from '../../../components/Banner';
import { useSessionCommands } from '../../../hooks/useSession';
import type { HostStatus, SessionSnapshot } from '../../../session/snapshot';
import { useLeaveQuestion } from '../useLeaveQuestion';

/** Says why the session is not following its host, and offers the way on. */
export function HostNotice({
  snapshot: { id, hostStatus, keepsGoing },
}: {
  snapshot: SessionSnapshot;
}): ReactNode {
  const { keepGoing, resumeSession } = useSessionCommands();
  const homeAction = { label: 'Go to Home', onPress: useLeaveQuestion() };
  const keepGoingAction = { label: 'Keep going', onPress: () => keepGoing() };
  const notices: Record<HostStatus, Omit<BannerProps, 'tint' | 'icon'> | null> =
    {
      connected: null,
      disconnected: keepsGoing
        ? { title: 'Host disconnected', message: 'The timer keeps going here.' }
        : {
            title: 'Host disconnected',
            message: 'It stops here after 5 minutes.',
            action: keepGoingAction,
          },
      'timed-out': {
        title: 'Host disconnected',
        message: 'It stopped here after 5 minutes.',
        action: keepGoingAction,
      },
      ended: { title: 'The host ended this session', action: homeAction },
      discarded: {
        title: 'This session was ended in another tab',
        action: homeAction,
      },
      replaced: {
        title: 'Open in another tab',
        action: { label: 'Take over', onPress: () => resumeSession(id) },
      },
    };
  const notice = notices[hostStatus];
  return notice && <Banner tint="warning" icon={UnplugIcon} {...notice} />;
}
