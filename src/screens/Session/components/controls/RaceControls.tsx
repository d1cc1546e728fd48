import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PillButton } from '../../../../components/PillButton';
import { ToastSlot } from '../../../../components/toasts/ToastSlot';
import { CONTROL_LABELS } from '../../../../constants/labels';
import { MIN_TOUCH_SIZE } from '../../../../constants/theme';
import { clampValue } from '../../../../timer/clock/statistics';
import type { SessionViewProps } from '../../sessionViewProps';
import { useIsShortWindow } from '../../useIsShortWindow';
import { LockedNote } from './LockedNote';
import { RaceButtonRow } from './RaceButtonRow';
import { useStyles } from './RaceControls.styles';
import { useLapControl } from './useLapControl';

const MAX_PAD_HEIGHT = 190;
/** In two columns, the pad gets what the header, the time and the buttons leave. */
const TWO_COLUMN_RESERVED_HEIGHT = 280;

/** The controls of the modes that count up. Lap is the large pad under the thumb. */
export function RaceControls({
  hasTwoColumns,
  ...viewProps
}: SessionViewProps & { hasTwoColumns: boolean }): ReactNode {
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const { height } = useWindowDimensions();
  const lapProps = useLapControl(viewProps);
  const heightFraction = isShort ? 0.13 : 0.17;
  const padHeight = clampValue(
    hasTwoColumns
      ? height - TWO_COLUMN_RESERVED_HEIGHT
      : height * heightFraction,
    MIN_TOUCH_SIZE,
    MAX_PAD_HEIGHT,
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
