import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { TimerMode } from '../../protocol/timerSetup';
import { usePalette } from '../hooks/usePalette';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { MODE_APPEARANCE } from './modeAppearance';
import { useStyles } from './ModeCard.styles';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ModeCardProps extends PropsWithChildren {
  mode: TimerMode;
  title: string;
  subtitle: string;
  onPress: () => void;
  testID?: string;
}

/** A list card for a timer setup. `children` are buttons at its end. */
export function ModeCard({
  mode,
  title,
  subtitle,
  onPress,
  testID,
  children,
}: ModeCardProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { icon, tint } = MODE_APPEARANCE[mode];
  return (
    <Card
      style={[styles.card, { borderLeftColor: palette[`${tint}Foreground`] }]}
    >
      <Touchable testID={testID} onPress={onPress} style={styles.main}>
        <IconTile icon={icon} tint={tint} size={40} />
        <View style={styles.text}>
          <Typography variant="strong">{title}</Typography>
          <Typography variant="caption" tone="mutedForeground">
            {subtitle}
          </Typography>
        </View>
      </Touchable>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}
