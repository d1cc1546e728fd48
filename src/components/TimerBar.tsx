import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { STATUS_LABELS } from '../constants/labels';
import { ACCENT_PAIR, getPhaseColors } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { useSessionSnapshot } from '../hooks/useSession';
import { useTickingElapsedMs } from '../hooks/useTickingElapsedMs';
import type { HostStatus, SessionSnapshot } from '../session/snapshot';
import { describePhase } from '../text/descriptions';
import { getTitle, joinDetails } from '../text/phrases';
import { readElapsedMs } from '../timer/clock/timeSource';
import { getStatusAtElapsed } from '../timer/elapsed';
import { isCountUpMode, isMultiPhaseMode } from '../timer/modes';
import { getPhaseAt } from '../timer/phases';
import { formatTimeToSecond } from '../timer/readout';
import { MemoizedIcon } from './MemoizedIcon';
import { useStyles } from './TimerBar.styles';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const HOST_STATUS_NOTES: Record<HostStatus, string | null> = {
  connected: null,
  disconnected: 'Host disconnected',
  'timed-out': 'Host disconnected',
  ended: 'Ended',
  discarded: 'Ended',
  replaced: 'Open in another tab',
};

function TimerBarContent({
  snapshot,
}: {
  snapshot: SessionSnapshot;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { timeSource } = useServices();
  const { id, state, plan, timing, hostStatus } = snapshot;
  const elapsedMs = useTickingElapsedMs(timing.status === 'running', () =>
    readElapsedMs(snapshot, timeSource),
  );
  const { mode } = state.run.setup;
  const phase = getPhaseAt(plan, elapsedMs);
  const { fill, foreground: color } = isCountUpMode(mode)
    ? ACCENT_PAIR
    : getPhaseColors(phase);
  const title = getTitle(state.title, mode);
  const time = formatTimeToSecond(plan, elapsedMs);
  const detail = joinDetails([
    HOST_STATUS_NOTES[hostStatus] ??
      STATUS_LABELS[getStatusAtElapsed(timing, elapsedMs)],
    isMultiPhaseMode(mode) && phase && describePhase(phase),
  ]);

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.column}>
      <Touchable
        aria-label={`Return to timer, ${title}, ${detail}, ${time}`}
        onPress={() => navigation.navigate('Session', { id })}
        style={[styles.bar, { backgroundColor: fill }]}
      >
        <View style={styles.text}>
          <Typography variant="strong" numberOfLines={1} style={{ color }}>
            {title}
          </Typography>
          <Typography variant="caption" style={{ color }}>
            {detail}
          </Typography>
        </View>
        <Typography
          variant="title"
          maxFontSizeMultiplier={1.3}
          style={[styles.time, { color }]}
        >
          {time}
        </Typography>
        <MemoizedIcon icon={ChevronRightIcon} size={20} color={color} />
      </Touchable>
    </SafeAreaView>
  );
}

/** Shows the open session on the tabs, and leads back to it. */
export function TimerBar(): ReactNode {
  const snapshot = useSessionSnapshot();
  return useIsFocused() && snapshot && <TimerBarContent snapshot={snapshot} />;
}
