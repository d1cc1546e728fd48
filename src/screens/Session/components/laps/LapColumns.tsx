import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Typography,
  type TypographyProps,
} from '../../../../components/Typography';
import { useStyles } from './LapColumns.styles';

interface LapColumnsProps extends Pick<TypographyProps, 'tone' | 'variant'> {
  /** The lap's number, its time, the total and the difference. */
  cells: [ReactNode, ReactNode, ReactNode, ReactNode];
}

/** Three times fit on one line up to this text scale. */
export const MAX_LAP_FONT_SCALE = 1.4;

export function LapColumns({
  cells,
  ...textProps
}: LapColumnsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {cells.map((cell, index) => {
        const cellStyle = index === 0 ? styles.numberCell : styles.timeCell;
        return typeof cell === 'string' ? (
          <Typography
            key={index}
            {...textProps}
            maxFontSizeMultiplier={MAX_LAP_FONT_SCALE}
            style={[cellStyle, styles.digits, index > 0 && styles.timeText]}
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
