import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PillButton } from '../../../../components/PillButton';
import { ToastSlot } from '../../../../components/toasts/ToastSlot';
import { CONTROL_LABELS } from '../../../../constants/labels';
import type { SessionViewProps } from '../../sessionViewProps';
import { useIsShortWindow } from '../../useIsShortWindow';
import { LockedNote } from './LockedNote';
import { RaceButtonRow } from './RaceButtonRow';
import { useStyles } from './RaceControls.styles';
import { useLapControl } from './useLapControl';

const MAX_PAD_HEIGHT = 190;

/** The controls of the modes that count up. Lap is the large pad under the thumb. */
export function RaceControls(viewProps: SessionViewProps): ReactNode {
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const { height } = useWindowDimensions();
  const lapProps = useLapControl(viewProps);
  const padHeight = Math.min(MAX_PAD_HEIGHT, height * (isShort ? 0.13 : 0.17));
  return (
    <View style={styles.controls}>
      <ToastSlot />
      <LockedNote access={viewProps.snapshot.access} />
      <RaceButtonRow {...viewProps} />
      <PillButton
        {...lapProps}
        label={CONTROL_LABELS.lap}
        icon={FlagIcon}
        size="large"
        variant={lapProps.disabled ? 'tinted' : 'primary'}
        style={[
          styles.pad,
          viewProps.snapshot.access !== 'locked' && { height: padHeight },
        ]}
      />
    </View>
  );
}
