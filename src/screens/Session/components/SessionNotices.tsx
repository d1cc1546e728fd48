import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UnplugIcon from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { Banner, type BannerProps } from '../../../components/Banner';
import { isCountUpMode } from '../../../timer/modes';
import type { HostStatus, SessionSnapshot } from '../../../types/session';
import { SoundPrompt } from './SoundPrompt';

const HOST_NOTICES: Record<
  HostStatus,
  Pick<BannerProps, 'title' | 'message'> | null
> = {
  connected: null,
  disconnected: {
    title: 'Host disconnected',
    message: 'The timer keeps going here for up to 5 minutes.',
  },
  ended: {
    title: 'Session ended',
    message: 'It picks up again here if the host comes back.',
  },
  replaced: {
    title: 'Open in another tab',
    message: 'That tab runs this timer now. You can close this one.',
  },
};

export function SessionNotices({
  snapshot,
}: {
  snapshot: SessionSnapshot;
}): ReactNode {
  const hostNotice = HOST_NOTICES[snapshot.hostStatus];
  return (
    <>
      {hostNotice && (
        <Banner tint="warning" icon={UnplugIcon} {...hostNotice} />
      )}
      {snapshot.shareStatus === 'contested' && (
        <Banner
          tint="warning"
          icon={TriangleAlertIcon}
          title="Another session is using your code"
          message="Your guests are still with you. To invite more people, start a new session."
        />
      )}
      {!isCountUpMode(snapshot.state.mode) && <SoundPrompt />}
    </>
  );
}
