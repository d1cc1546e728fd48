import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography, type TypographyProps } from '../Typography';
import { useStyles } from './LapColumns.styles';
import type { LapLayout } from './lapLayout';

interface LapColumnsProps extends Pick<TypographyProps, 'tone' | 'variant'> {
  layout: LapLayout;
  /** The number or place, the lap time or name, the total, and the difference. */
  cells: [ReactNode, ReactNode, ReactNode, ReactNode];
  isStruck?: boolean;
}

export function LapColumns({
  layout,
  cells,
  isStruck,
  ...textProps
}: LapColumnsProps): ReactNode {
  const styles = useStyles();
  const { view, fontSize, columnWidths } = layout;
  const cellStyles = (
    view === 'laps'
      ? [null, styles.growingTime, styles.growingTime, styles.growingTime]
      : [null, styles.name, styles.time, styles.time]
  ).map((style, index) => [style, { width: columnWidths[index] }]);
  const textSize =
    textProps.variant === 'caption'
      ? Math.min(fontSize, Math.max(12, 0.8 * fontSize))
      : fontSize;
  return (
    <View style={styles.row}>
      {cells.map((cell, index) =>
        typeof cell === 'string' ? (
          <Typography
            key={index}
            {...textProps}
            allowFontScaling={false}
            style={[
              cellStyles[index],
              styles.digits,
              { fontSize: textSize, lineHeight: textSize * 1.3 },
              isStruck && styles.struck,
            ]}
          >
            {cell}
          </Typography>
        ) : (
          <View key={index} style={cellStyles[index]}>
            {cell}
          </View>
        ),
      )}
    </View>
  );
}
