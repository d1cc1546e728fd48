import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../Typography';
import { useStyles } from './ToastMessage.styles';

export function ToastMessage({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.toast}>
      <Typography variant="label" style={styles.text}>
        {message}
      </Typography>
    </View>
  );
}
