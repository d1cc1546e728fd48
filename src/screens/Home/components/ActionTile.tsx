import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile, type Tint } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useStyles } from './ActionTile.styles';

interface ActionTileProps {
  label: string;
  icon: LucideIcon;
  tint: Tint;
  onPress: () => void;
}

export function ActionTile({
  label,
  icon,
  tint,
  onPress,
}: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tint={tint} size={56} />
      <Typography variant="heading" style={styles.centered}>
        {label}
      </Typography>
    </Touchable>
  );
}
