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
/** Of the window's height. In one column the pad shares it with the lap list. */
const PAD_HEIGHT_FRACTIONS = { twoColumns: 0.3, short: 0.13, tall: 0.17 };

/** The controls of the modes that count up. Lap is the large pad under the thumb. */
export function RaceControls({
  hasTwoColumns,
  ...viewProps
}: SessionViewProps & { hasTwoColumns: boolean }): ReactNode {
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const { height } = useWindowDimensions();
  const lapProps = useLapControl(viewProps);
  const columnSize = isShort ? 'short' : 'tall';
  const padHeight = Math.min(
    MAX_PAD_HEIGHT,
    height * PAD_HEIGHT_FRACTIONS[hasTwoColumns ? 'twoColumns' : columnSize],
  );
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
