import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PHASE_LABELS } from '../constants/labels';
import { PHASE_COLORS } from '../constants/theme';
import { getPhaseAt } from '../timer/phases';
import type { Plan } from '../timer/plan';
import type { PhaseKind } from '../timer/workout';
import { Typography } from './Typography';
import { useStyles } from './WorkoutTimeline.styles';

const VIEW_BOX_WIDTH = 1000;
/** Phases that are narrower than a third of a unit of the view box are sampled. */
const MAX_BAR_COUNT = 3 * VIEW_BOX_WIDTH;

/** One path per phase kind, so that any workout makes at most six elements. */
function buildPaths(plan: Plan): [PhaseKind, string][] {
  const scale = VIEW_BOX_WIDTH / plan.totalMs;
  const paths = new Map<PhaseKind, string>();
  let startMs = 0;
  for (
    let phase = getPhaseAt(plan, 0);
    phase;
    phase = getPhaseAt(plan, startMs)
  ) {
    const endMs = Math.max(phase.endMs, startMs + plan.totalMs / MAX_BAR_COUNT);
    const width = (endMs - startMs) * scale;
    // Separates consecutive work phases in a workout with no rest.
    const gap = Math.min(3, width / 8);
    const bar = `M${(startMs * scale).toFixed(3)} 0v1h${(width - gap).toFixed(3)}V0z`;
    paths.set(phase.kind, (paths.get(phase.kind) ?? '') + bar);
    startMs = endMs;
  }
  return [...paths];
}

/** `children` are drawn over the bar. */
export function WorkoutTimeline({
  plan,
  hasLegend,
  children,
}: PropsWithChildren<{ plan: Plan; hasLegend: boolean }>): ReactNode {
  const styles = useStyles();
  const paths = useMemo(() => buildPaths(plan), [plan]);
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
