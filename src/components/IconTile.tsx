import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { useStyles } from './IconTile.styles';

export type Tint = 'accent' | 'success' | 'warning' | 'danger';

interface IconTileProps {
  icon: LucideIcon;
  tint?: Tint;
  size?: number;
}

export function IconTile({
  icon: Icon,
  tint = 'accent',
  size = 52,
}: IconTileProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: palette[`${tint}Tint`],
        },
      ]}
    >
      <Icon size={size / 2} color={palette[`${tint}Foreground`]} />
    </View>
  );
}
