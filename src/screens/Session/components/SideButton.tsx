import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Glyph } from '../../../components/Glyph';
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
      <Glyph icon={Icon} size={20} color={palette.ink} />
      <Typography variant="label">{label}</Typography>
    </Touchable>
  );
}
