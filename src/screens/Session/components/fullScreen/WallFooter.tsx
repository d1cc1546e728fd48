import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { WorkoutTimeline } from '../../../../components/WorkoutTimeline';
import type { TimerReadout } from '../../../../hooks/useTimerReadout';
import { describeNextPhase } from '../../../../text/descriptions';
import { estimateTimeWidthEm } from '../../../../text/textWidth';
import { formatRemaining } from '../../../../timer/durationFormat';
import { isMultiPhaseMode } from '../../../../timer/modes';
import { DisplayText } from '../DisplayText';
import { TimelineCursor } from '../TimelineCursor';
import { TotalLeft } from '../TotalLeft';
import { FittedText } from './FittedText';
import { useStyles } from './WallFooter.styles';

/** What is next, what is left and how far the workout has come. `children` go in the corner. */
export function WallFooter({
  readout,
  unit,
  color,
  children,
}: PropsWithChildren<{
  readout: TimerReadout;
  unit: number;
  color: string;
}>): ReactNode {
  const styles = useStyles();
  const { plan, phase, state } = readout;
  const { mode } = state.run.setup;
  const totalText = mode === 'interval' ? formatRemaining(plan.totalMs) : '';
  const valueSize = 7 * unit;
  const valueHeight = Math.max(44, 9 * unit);
  const totalWidth = valueSize * estimateTimeWidthEm(totalText);

  return (
    <View style={[styles.row, { gap: 4 * unit }]}>
      <View style={[styles.fill, { gap: unit }]}>
        {isMultiPhaseMode(mode) && (
          <View style={[styles.row, { gap: 3 * unit }]}>
            <View style={styles.fill}>
              <DisplayText size={3.5 * unit} color={color}>
                {phase ? 'Next' : 'Length'}
              </DisplayText>
              <FittedText
                text={phase ? describeNextPhase(plan, phase) : totalText}
                height={valueHeight}
                maxSize={valueSize}
                color={color}
              />
            </View>
            {mode === 'interval' && phase && (
              <View style={{ minWidth: totalWidth }}>
                <DisplayText
                  size={3.5 * unit}
                  color={color}
                  style={styles.centered}
                >
                  Total left
                </DisplayText>
                <View
                  style={[
                    styles.value,
                    { height: valueHeight, width: totalWidth },
                  ]}
                >
                  <TotalLeft
                    readout={readout}
                    fontSize={valueSize}
                    color={color}
                  />
                </View>
              </View>
            )}
          </View>
        )}
        {mode === 'interval' && (
          <View style={styles.timeline}>
            <WorkoutTimeline plan={plan} hasLegend={false}>
              {phase && <TimelineCursor readout={readout} />}
            </WorkoutTimeline>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
