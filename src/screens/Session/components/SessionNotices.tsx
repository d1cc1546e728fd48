import { useNavigation } from '@react-navigation/native';
import FlagIcon from 'lucide-react-native/icons/flag';
import SunIcon from 'lucide-react-native/icons/sun';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { RelayProblemBanner } from '../../../components/RelayProblemBanner';
import { StorageWarning } from '../../../components/StorageWarning';
import { getResultId } from '../../../session/result';
import {
  getRelayProblem,
  type SessionSnapshot,
} from '../../../session/snapshot';
import { describeDeliveryProblem } from '../../../text/notices';
import { formatCount } from '../../../text/phrases';
import { isCountUpMode } from '../../../timer/modes';
import { HostNotice } from './HostNotice';
import { SoundPrompt } from './SoundPrompt';

/** This device's laps of the previous run, which the host never received. */
function UndeliveredLapsNotice({
  snapshot: { state, undeliveredLaps },
}: {
  snapshot: SessionSnapshot;
}): ReactNode {
  const navigation = useNavigation();
  const { previousRun } = state;
  const lapCount = undeliveredLaps.filter(
    ({ control, holdReason }) =>
      holdReason && control.runId === previousRun?.id,
  ).length;
  return (
    previousRun &&
    lapCount > 0 && (
      <Banner
        tint="warning"
        icon={FlagIcon}
        title={`${formatCount(lapCount, 'lap')} kept on this device`}
        message={describeDeliveryProblem('run-ended')}
        action={{
          label: 'View',
          onPress: () =>
            navigation.navigate('Result', { id: getResultId(previousRun) }),
        }}
      />
    )
  );
}

export function SessionNotices({
  snapshot,
  needsWakeTap,
}: {
  snapshot: SessionSnapshot;
  needsWakeTap: boolean;
}): ReactNode {
  return (
    <>
      <HostNotice snapshot={snapshot} />
      <UndeliveredLapsNotice snapshot={snapshot} />
      <StorageWarning />
      {snapshot.shareStatus === 'contested' && (
        <Banner
          tint="warning"
          icon={TriangleAlertIcon}
          title="New people can’t join with this code right now"
          message="Your guests are still with you. To invite more people, start a new session."
        />
      )}
      {getRelayProblem(snapshot) === 'outdated' && (
        <RelayProblemBanner problem="outdated" />
      )}
      {!isCountUpMode(snapshot.state.run.setup.mode) && <SoundPrompt />}
      {/* Any tap makes the wake lock try again, so this button needs no handler. */}
      {needsWakeTap && (
        <PillButton
          label="Tap to keep the screen on"
          icon={SunIcon}
          variant="tinted"
        />
      )}
    </>
  );
}
