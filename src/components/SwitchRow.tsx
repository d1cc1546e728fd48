import type { ReactNode } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { useStyles } from './SwitchRow.styles';
import { Typography } from './Typography';

export interface SwitchRowProps {
  label: string;
  /** Shown in place of `label`, which remains its accessible name. */
  text?: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  text = label,
  hint,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {/* Widens the touch target. Assistive technology operates the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <Typography variant="strong">{text}</Typography>
        {hint !== undefined && (
          <Typography variant="caption" tone="mutedForeground">
            {hint}
          </Typography>
        )}
      </Pressable>
      <Switch
        {...Platform.select({
          web: { 'aria-label': label },
          default: { accessibilityLabel: label },
        })}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.strongLine, true: palette.ring }}
        ios_backgroundColor={palette.strongLine}
        thumbColor={palette.onAccent}
        activeThumbColor={palette.onAccent}
        style={styles.control}
      />
    </View>
  );
}
