import SearchXIcon from 'lucide-react-native/icons/search-x';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner, type BannerProps } from '../../../components/Banner';
import { WaitingNotice } from '../../../components/WaitingNotice';
import type { JoinStatus } from '../../../types/session';

const FAILURE_BANNERS: Record<
  Exclude<JoinStatus, 'joining'>,
  Omit<BannerProps, 'tint'>
> = {
  'not-found': {
    icon: SearchXIcon,
    title: 'Session not found or host offline',
    message:
      'Check the code, or stay here and you’ll get in when the host is back.',
  },
  'no-connection': {
    icon: WifiOffIcon,
    title: 'No connection',
    message:
      'Check your Wi-Fi or mobile data. You’ll get in once you’re back online.',
  },
  'too-many-attempts': {
    icon: TriangleAlertIcon,
    title: 'Too many attempts from this network',
    message: 'Check the code. You can try again in a few minutes.',
  },
  outdated: {
    icon: TriangleAlertIcon,
    title: 'This version is out of date',
    message: 'Update or reopen Sametick, then try again.',
  },
};

export function JoinProgress({ status }: { status: JoinStatus }): ReactNode {
  return status === 'joining' ? (
    <WaitingNotice message="Looking for the host…" />
  ) : (
    <Banner tint="warning" {...FAILURE_BANNERS[status]} />
  );
}
