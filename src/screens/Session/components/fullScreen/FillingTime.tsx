import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize';
import type { TimerReadout } from '../../../../hooks/useTimerReadout';
import { MainTime } from '../MainTime';
import { useStyles } from './FillingTime.styles';

/** The large time, as large as the space that is left. */
export function FillingTime(timeProps: {
  readout: TimerReadout;
  color: string;
  widestText?: string;
}): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [area, handleLayout] = useMeasuredSize({
    width: width * 0.85,
    height: height * 0.4,
  });
  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={styles.layer}>
        <MainTime
          {...timeProps}
          maxWidth={area.width}
          maxFontSize={area.height}
        />
      </View>
    </View>
  );
}
