import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ModeConfig } from '../../protocol/sessionState';
import { PHASE_LABELS } from '../constants/labels';
import { PHASE_COLORS } from '../constants/theme';
import { getTotalMs, type PhaseKind } from '../timer/phases';
import { listWorkoutPhases } from '../timer/workout';
import { Typography } from './Typography';
import { useStyles } from './WorkoutTimeline.styles';

const VIEW_BOX_WIDTH = 1000;

/** One path per phase kind, so that the largest workout's 3,962 phases make five elements. */
function buildPaths(config: ModeConfig): [PhaseKind, string][] {
  const scale = VIEW_BOX_WIDTH / getTotalMs({ mode: 'interval', config });
  const paths = new Map<PhaseKind, string>();
  for (const { kind, startMs, endMs } of listWorkoutPhases(config)) {
    const width = (endMs - startMs) * scale;
    // Separates consecutive work phases in a workout with no rest.
    const gap = Math.min(3, width / 8);
    const bar = `M${(startMs * scale).toFixed(3)} 0v1h${(width - gap).toFixed(3)}V0z`;
    paths.set(kind, (paths.get(kind) ?? '') + bar);
  }
  return [...paths];
}

/** `children` are drawn over the bar. */
export function WorkoutTimeline({
  config,
  hasLegend,
  children,
}: PropsWithChildren<{ config: ModeConfig; hasLegend: boolean }>): ReactNode {
  const styles = useStyles();
  const paths = useMemo(() => buildPaths(config), [config]);
  return (
    <View style={styles.container}>
      <View role="img" aria-label="Workout timeline" style={styles.bar}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${VIEW_BOX_WIDTH} 1`}
          preserveAspectRatio="none"
        >
          {paths.map(([kind, path]) => (
            <Path key={kind} d={path} fill={PHASE_COLORS[kind].fill} />
          ))}
        </Svg>
        {children}
      </View>
      {hasLegend && (
        <View aria-hidden style={styles.legend}>
          {paths.map(([kind]) => (
            <View key={kind} style={styles.legendItem}>
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: PHASE_COLORS[kind].fill },
                ]}
              />
              <Typography variant="caption" tone="mutedForeground">
                {PHASE_LABELS[kind]}
              </Typography>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
