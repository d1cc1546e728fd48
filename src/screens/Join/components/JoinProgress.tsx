import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { RelayProblemBanner } from '../../../components/RelayProblemBanner';
import { WaitingNotice } from '../../../components/WaitingNotice';
import type { JoinStatus } from '../../../session/snapshot';

export function JoinProgress({ status }: { status: JoinStatus }): ReactNode {
  switch (status) {
    case 'joining':
      return <WaitingNotice message="Looking for the host…" />;
    case 'not-found':
      return (
        <Banner
          tint="warning"
          icon={SearchXIcon}
          title="Session not found or host offline"
          message="Check the code. The session may have ended. This screen keeps trying."
        />
      );
    default:
      return <RelayProblemBanner problem={status} />;
  }
}
