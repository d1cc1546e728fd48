import UsersIcon from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Role } from '../../../../protocol/clientMessages';
import { MemoizedIcon } from '../../../components/MemoizedIcon';
import { showToast } from '../../../components/ToastHost';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { usePalette } from '../../../hooks/usePalette';
import { useRuntime } from '../../../hooks/useRuntime';
import type { SessionSnapshot } from '../../../types/session';
import { formatCount } from '../../../text/descriptions';
import { useStyles } from './StatusPills.styles';

const OFFLINE_BADGE = { label: 'Offline', tone: 'mutedForeground' } as const;
const CONNECTION_BADGES = {
  connecting: OFFLINE_BADGE,
  offline: OFFLINE_BADGE,
  live: { label: 'Live', tone: 'successForeground' },
  reconnecting: { label: 'Reconnecting', tone: 'warningForeground' },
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
  const { controller } = useRuntime();
  const { role, connection, hostStatus, participantCount } = snapshot;
  const { label, tone } = CONNECTION_BADGES[connection];
  const isSyncing =
    connection === 'live' &&
    hostStatus === 'connected' &&
    controller.getSyncBoundMs() === null;

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Shows how closely this device is in sync"
        onPress={() =>
          showToast(describeSync(role, controller.getSyncBoundMs()))
        }
        style={styles.target}
      >
        <View style={styles.pill}>
          <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
          <Typography testID="connection" variant="label" tone={tone}>
            {label}
          </Typography>
          {isSyncing && (
            <Typography variant="caption" tone="mutedForeground">
              Syncing
            </Typography>
          )}
        </View>
      </Touchable>
      <View
        accessible
        role="img"
        aria-label={formatCount(participantCount, 'participant')}
        style={styles.pill}
      >
        <MemoizedIcon
          icon={UsersIcon}
          size={15}
          color={palette.mutedForeground}
        />
        <Typography testID="participants" variant="label">
          {participantCount}
        </Typography>
      </View>
    </View>
  );
}
