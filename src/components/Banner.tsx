import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../hooks/usePalette';
import { useStyles } from './Banner.styles';
import type { Tint } from './IconTile';
import { PillButton } from './PillButton';
import { Typography } from './Typography';

export interface BannerProps {
  tint: Tint;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tint,
  icon: Icon,
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: palette[`${tint}Tint`] }]}
    >
      <Icon size={20} color={palette[`${tint}Foreground`]} />
      <View style={styles.text}>
        <Typography variant="strong" tone={`${tint}Foreground`}>
          {title}
        </Typography>
        {message !== undefined && (
          <Typography variant="caption">{message}</Typography>
        )}
      </View>
      {action && <PillButton variant="outline" size="small" {...action} />}
    </View>
  );
}
