import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { Typography } from './Typography';
import { useStyles } from './WaitingNotice.styles';

export function WaitingNotice({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="status" style={styles.row}>
      <ActivityIndicator aria-hidden color={palette.accentForeground} />
      <Typography tone="mutedForeground">{message}</Typography>
    </View>
  );
}
