import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { RelayProblem } from '../session/snapshot';
import { Banner, type BannerProps } from './Banner';

export const RELAY_PROBLEM_BANNERS: Record<
  RelayProblem,
  Omit<BannerProps, 'tint'>
> = {
  'no-connection': {
    icon: WifiOffIcon,
    title: 'No connection',
    message:
      'Check your Wi-Fi or mobile data. This carries on once you’re back online.',
  },
  'too-many-attempts': {
    icon: TriangleAlertIcon,
    title: 'Too many attempts from this network',
    message: 'Try again in a few minutes, or use another network.',
  },
  outdated: {
    icon: TriangleAlertIcon,
    title: 'This version is out of date',
    message:
      'Update the app. In a browser, close every Sametick tab and open it again.',
  },
};

export function RelayProblemBanner({
  problem,
}: {
  problem: RelayProblem;
}): ReactNode {
  return <Banner tint="warning" {...RELAY_PROBLEM_BANNERS[problem]} />;
}
