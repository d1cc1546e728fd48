import PlusIcon from 'lucide-react-native/icons/plus';
import SkipBackIcon from 'lucide-react-native/icons/skip-back';
import SkipForwardIcon from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PillButton } from '../../../../components/PillButton';
import { ToastSlot } from '../../../../components/toasts/ToastSlot';
import { CONTROL_LABELS } from '../../../../constants/labels';
import { useSessionCommands } from '../../../../hooks/useSession';
import { useTapGuard } from '../../../../hooks/useTapGuard';
import { isControlEnabled } from '../../../../session/controls/controlAccess';
import type { SessionViewProps } from '../../sessionViewProps';
import { LockedNote } from './LockedNote';
import { MainButton } from './MainButton';
import { useStyles } from './PhaseControls.styles';
import { ResetButton } from './ResetButton';
import { UndoButton } from './UndoButton';

const PHASE_BUTTONS = {
  previous: { icon: SkipBackIcon, text: 'Previous' },
  extend: { icon: PlusIcon, text: '15 seconds' },
  skip: { icon: SkipForwardIcon, text: 'Skip' },
} as const;

function PhaseButton({
  type,
  snapshot,
  readout,
}: SessionViewProps & { type: keyof typeof PHASE_BUTTONS }): ReactNode {
  const styles = useStyles();
  const { sendControl } = useSessionCommands();
  const [pressCount, setPressCount] = useState(0);
  // Adding time twice is the way to add 30 seconds.
  const isGuarded = useTapGuard(type === 'extend' ? null : pressCount);
  return (
    <PillButton
      {...PHASE_BUTTONS[type]}
      label={CONTROL_LABELS[type]}
      variant="outline"
      size="small"
      disabled={!isControlEnabled(type, snapshot.access, readout)}
      isGuarded={isGuarded}
      onPress={() => {
        setPressCount(pressCount + 1);
        sendControl({ type });
      }}
      style={styles.sideButton}
    />
  );
}

export function PhaseButtons(viewProps: SessionViewProps): ReactNode {
  const styles = useStyles();
  const { mode } = viewProps.snapshot.state.run.setup;
  return (
    <View style={styles.controls}>
      {mode === 'interval' && (
        <View style={styles.row}>
          <PhaseButton type="previous" {...viewProps} />
          <PhaseButton type="extend" {...viewProps} />
          <PhaseButton type="skip" {...viewProps} />
        </View>
      )}
      <View style={styles.row}>
        <ResetButton {...viewProps} size="small" style={styles.sideButton} />
        <MainButton {...viewProps} size="large" style={styles.mainButton} />
        {mode === 'pomodoro' && <PhaseButton type="skip" {...viewProps} />}
      </View>
    </View>
  );
}

/** The controls of the modes that count down, under a line that is kept free for toasts. */
export function PhaseControls(viewProps: SessionViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <View style={styles.messageLine}>
        <ToastSlot />
        <UndoButton {...viewProps} />
      </View>
      <LockedNote access={viewProps.snapshot.access} />
      <PhaseButtons {...viewProps} />
    </View>
  );
}
