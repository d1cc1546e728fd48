import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';
import { useStyles } from './FigureRow.styles';

/** Captioned figures in equal columns. A value is text or a live component. */
export function FigureRow({
  figures,
}: {
  figures: Record<string, ReactNode>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Object.entries(figures).map(([caption, value]) => (
        <View key={caption} style={styles.figure}>
          <Typography variant="caption" tone="mutedForeground">
            {caption}
          </Typography>
          {typeof value === 'string' ? (
            <Typography variant="strong" style={styles.value}>
              {value}
            </Typography>
          ) : (
            value
          )}
        </View>
      ))}
    </View>
  );
}
