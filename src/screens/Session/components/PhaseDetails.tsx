import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/FigureRow';
import { WorkoutTimeline } from '../../../components/WorkoutTimeline';
import { usePalette } from '../../../hooks/usePalette';
import { useSettings } from '../../../hooks/useSettings';
import { formatTimeOfDay, getEndWallMs } from '../../../text/timeOfDay';
import { formatRemaining } from '../../../timer/durationFormat';
import { isMultiPhaseMode } from '../../../timer/modes';
import type { SessionViewProps } from '../sessionViewProps';
import { useStyles } from './PhaseDetails.styles';
import { TimelineCursor } from './TimelineCursor';
import { TotalLeft } from './TotalLeft';
import { UpcomingPhases } from './UpcomingPhases';

const TALL_LIST_LENGTH = 8;

/** What comes next, what is left and when it ends; at the finish, a summary. A tall card fills its column. */
export function PhaseDetails({
  snapshot,
  readout,
  isTall,
}: SessionViewProps & { isTall: boolean }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [{ clock24h }] = useSettings();
  const { plan, phase, status } = readout;
  const { setup } = snapshot.state.run;
  const isWorkout = setup.mode === 'interval';
  const hasEndTime = status === 'running' || status === 'finished';

  const figures: Record<string, ReactNode> = {};
  if (isWorkout && phase) {
    figures['Total left'] = (
      <TotalLeft
        readout={readout}
        fontSize={15 * fontScale}
        color={palette.foreground}
      />
    );
  } else {
    figures.Length = formatRemaining(
      phase ? phase.endMs - phase.startMs : plan.totalMs,
    );
  }
  figures[phase ? 'Ends at' : 'Ended at'] = hasEndTime
    ? formatTimeOfDay(getEndWallMs(snapshot, phase), clock24h)
    : '–';

  const upcomingPhases = phase && isMultiPhaseMode(setup.mode) && (
    <UpcomingPhases
      plan={plan}
      phase={phase}
      maxCount={isTall ? TALL_LIST_LENGTH : 1}
    />
  );

  return (
    <Card style={[styles.card, isTall && styles.tallCard]}>
      {!isTall && upcomingPhases}
      <FigureRow figures={figures} />
      {isWorkout && (
        <WorkoutTimeline plan={plan} hasLegend={isTall}>
          {phase && <TimelineCursor readout={readout} />}
        </WorkoutTimeline>
      )}
      {isTall && upcomingPhases}
    </Card>
  );
}
