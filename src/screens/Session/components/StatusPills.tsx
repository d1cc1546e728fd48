import UsersIcon from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Role } from '../../../../protocol/clientMessages';
import { MemoizedIcon } from '../../../components/MemoizedIcon';
import { showToast } from '../../../components/toasts/showToast';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { CONNECTION_LABELS } from '../../../constants/labels';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePalette } from '../../../hooks/usePalette';
import { useSessionCommands } from '../../../hooks/useSession';
import type { SessionSnapshot } from '../../../session/snapshot';
import { formatCount } from '../../../text/phrases';
import { PeopleDialog } from './PeopleDialog';
import { useStyles } from './StatusPills.styles';

const CONNECTION_TONES = {
  connecting: 'mutedForeground',
  offline: 'mutedForeground',
  live: 'successForeground',
  reconnecting: 'warningForeground',
} as const;

function describeSync(role: Role, boundMs: number | null): string {
  if (role === 'host') {
    return 'This device keeps the time for everyone';
  }
  return boundMs === null
    ? 'Still syncing with the host'
    : `In sync within ±${Math.ceil(boundMs)} ms`;
}

export function StatusPills({
  snapshot,
}: {
  snapshot: SessionSnapshot;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { readSyncBoundMs } = useSessionCommands();
  const { openDialog } = useDialogs();
  const { role, connection, hostStatus, isClockSynced } = snapshot;
  const { participantCount } = snapshot.room;
  const tone = CONNECTION_TONES[connection];
  const isSyncing =
    connection === 'live' && hostStatus === 'connected' && !isClockSynced;

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Shows how closely this device is in sync"
        onPress={() => showToast(describeSync(role, readSyncBoundMs()))}
        style={styles.target}
      >
        <View style={styles.pill}>
          <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
          <Typography testID="connection" variant="label" tone={tone}>
            {CONNECTION_LABELS[connection]}
          </Typography>
          {isSyncing && (
            <Typography variant="caption" tone="mutedForeground">
              Syncing
            </Typography>
          )}
        </View>
      </Touchable>
      <Touchable
        aria-label={formatCount(participantCount, 'participant')}
        onPress={() => openDialog(<PeopleDialog />)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <MemoizedIcon
            icon={UsersIcon}
            size={15}
            color={palette.mutedForeground}
          />
          <Typography testID="participants" variant="label">
            {participantCount}
          </Typography>
        </View>
      </Touchable>
    </View>
  );
}
