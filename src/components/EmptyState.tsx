import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './EmptyState.styles';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** `children` are the actions that lead on from here. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Typography variant="strong" style={styles.centered}>
          {title}
        </Typography>
        <Typography
          variant="caption"
          tone="mutedForeground"
          style={styles.centered}
        >
          {message}
        </Typography>
      </View>
      {children}
    </View>
  );
}
