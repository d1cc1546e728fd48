import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  TOAST_HEIGHT,
  ToastSlot,
} from '../../../../components/toasts/ToastSlot';
import { CONNECTION_LABELS, STATUS_LABELS } from '../../../../constants/labels';
import { BADGE_COLORS } from '../../../../constants/theme';
import { getDisplayedStatus } from '../../../../session/snapshot';
import type { SessionViewProps } from '../../sessionViewProps';
import { DisplayText } from '../DisplayText';
import { useStyles } from './WallBadges.styles';

/** What a class must not miss: that the timer is not running, or that this screen may be out of date. */
export function WallBadges({
  snapshot,
  readout,
  unit,
}: SessionViewProps & { unit: number }): ReactNode {
  const styles = useStyles();
  const { connection } = snapshot;
  const status = getDisplayedStatus(snapshot, readout.status);
  const labels = [
    (status === 'idle' || status === 'paused') && STATUS_LABELS[status],
    connection !== 'live' && CONNECTION_LABELS[connection],
  ].filter(label => label !== false);

  return (
    <View
      style={[
        styles.row,
        { gap: 2 * unit, minHeight: Math.max(10 * unit, TOAST_HEIGHT) },
      ]}
    >
      {labels.map(label => (
        <View
          key={label}
          style={[styles.badge, { paddingHorizontal: 4 * unit }]}
        >
          <DisplayText size={8 * unit} color={BADGE_COLORS.foreground}>
            {label}
          </DisplayText>
        </View>
      ))}
      <ToastSlot />
    </View>
  );
}
