import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Typography,
  type TypographyProps,
} from '../../../../components/Typography';
import { useStyles } from './LapColumns.styles';
import { useLapFontSize } from './useLapFontSize';

interface LapColumnsProps extends Pick<TypographyProps, 'tone' | 'variant'> {
  /** The lap's number, its time, the total and the difference. */
  cells: [ReactNode, ReactNode, ReactNode, ReactNode];
}

export function LapColumns({
  cells,
  ...textProps
}: LapColumnsProps): ReactNode {
  const styles = useStyles();
  const fontSize = useLapFontSize();
  return (
    <View style={styles.row}>
      {cells.map((cell, index) => {
        const cellStyle = index === 0 ? styles.numberCell : styles.timeCell;
        return typeof cell === 'string' ? (
          <Typography
            key={index}
            {...textProps}
            allowFontScaling={false}
            style={[
              cellStyle,
              styles.digits,
              textProps.variant === 'label' && {
                fontSize,
                lineHeight: fontSize * 1.3,
              },
              index > 0 && styles.timeText,
            ]}
          >
            {cell}
          </Typography>
        ) : (
          <View key={index} style={cellStyle}>
            {cell}
          </View>
        );
      })}
    </View>
  );
}
