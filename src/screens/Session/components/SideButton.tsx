import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { MemoizedIcon } from '../../../components/MemoizedIcon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { usePalette } from '../../../hooks/usePalette';
import { useStyles } from './SideButton.styles';

export function SideButton({
  label,
  icon: Icon,
  ...touchableProps
}: TouchableProps & { label: string; icon: LucideIcon }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.button}>
      <MemoizedIcon icon={Icon} size={20} color={palette.foreground} />
      <Typography variant="label">{label}</Typography>
    </Touchable>
  );
}
