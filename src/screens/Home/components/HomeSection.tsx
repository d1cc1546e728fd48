import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useStyles } from './HomeSection.styles';

export function HomeSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Typography variant="heading" role="heading" aria-level={2}>
        {title}
      </Typography>
      {children}
    </View>
  );
}
