import FlagIcon from 'lucide-react-native/icons/flag';
import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import SkipForwardIcon from 'lucide-react-native/icons/skip-forward';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_LAP_COUNT } from '../../../../protocol/limits';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { PillButton } from '../../../components/PillButton';
import { showToast } from '../../../components/ToastHost';
import { Typography } from '../../../components/Typography';
import { ACTION_LABELS } from '../../../constants/labels';
import { useRuntime } from '../../../hooks/useRuntime';
import { isCountUpMode, isMultiPhaseMode } from '../../../timer/modes';
import { getResetWarning } from '../../../text/lossWarnings';
import {
  getEnabledActions,
  hasControlRights,
} from '../../../session/sessionRules';
import type { SessionViewProps } from '../sessionViewProps';
import { useTimedAction } from '../useTimedAction';
import { SideButton } from './SideButton';
import { useStyles } from './TimerControls.styles';

export function TimerControls({
  snapshot,
  readout,
}: SessionViewProps): ReactNode {
  const styles = useStyles();
  const { controller } = useRuntime();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const { state } = snapshot;
  const { status, phase } = readout;
  const enabledActions = getEnabledActions(snapshot, status, phase);
  const resetWarning = getResetWarning(state, status);
  const mainAction = status === 'running' ? 'pause' : 'start';
  const mainProps = useTimedAction(mainAction, ' ', enabledActions[mainAction]);
  const lapProps = useTimedAction(
    'lap',
    'l',
    enabledActions.lap && isCountUpMode(state.mode),
  );

  const isAtLapLimit = state.laps.length >= MAX_LAP_COUNT;
  useEffect(() => {
    if (isAtLapLimit) {
      showToast(`Lap limit reached: ${MAX_LAP_COUNT} laps`);
    }
  }, [isAtLapLimit]);

  return (
    <View style={styles.controls}>
      {!hasControlRights(snapshot) && (
        <Typography
          variant="caption"
          tone="mutedForeground"
          style={styles.note}
        >
          Host controls this timer
        </Typography>
      )}
      <View style={styles.row}>
        <SideButton
          label={ACTION_LABELS.reset}
          icon={RotateCcwIcon}
          disabled={!enabledActions.reset}
          onPress={() =>
            resetWarning
              ? setIsConfirmingReset(true)
              : controller.sendControl('reset')
          }
        />
        <PillButton
          isLarge
          icon={mainAction === 'pause' ? PauseIcon : PlayIcon}
          {...mainProps}
          style={styles.mainButton}
        />
        {isCountUpMode(state.mode) && (
          <SideButton icon={FlagIcon} {...lapProps} />
        )}
        {isMultiPhaseMode(state.mode) && (
          <SideButton
            label={ACTION_LABELS.skip}
            icon={SkipForwardIcon}
            disabled={!enabledActions.skip}
            onPress={() => controller.sendControl('skip')}
          />
        )}
      </View>
      {isConfirmingReset && (
        <ConfirmDialog
          title="Reset the timer?"
          message={resetWarning ?? 'The timer goes back to the beginning.'}
          actionLabel={ACTION_LABELS.reset}
          onConfirm={() => controller.sendControl('reset')}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </View>
  );
}
