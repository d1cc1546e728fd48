import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { WorkoutTimeline } from '../../../components/WorkoutTimeline';
import { usePalette } from '../../../hooks/usePalette';
import { useSettings } from '../../../hooks/useSettings';
import { formatRemaining } from '../../../timer/durationFormat';
import { isMultiPhaseMode } from '../../../timer/modes';
import { getTotalMs } from '../../../timer/phases';
import { describeNextPhase, describeRounds } from '../../../utils/descriptions';
import { formatTimeOfDay, getEndWallMs } from '../../../utils/timeOfDay';
import type { SessionViewProps } from '../sessionViewProps';
import { FigureRow } from './FigureRow';
import { useStyles } from './PhaseDetails.styles';
import { TimelineCursor } from './TimelineCursor';
import { TotalLeft } from './TotalLeft';
import { UpcomingPhases } from './UpcomingPhases';

/** What comes next, what is left and when it ends; at the finish, a summary. */
export function PhaseDetails({
  snapshot,
  readout,
  showsSchedule,
}: SessionViewProps & { showsSchedule: boolean }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [{ clock24h }] = useSettings();
  const { fontScale } = useWindowDimensions();
  const { setup, phase, status } = readout;
  const isWorkout = setup.mode === 'interval';
  const totalMs = getTotalMs(setup);
  const endTime = formatTimeOfDay(getEndWallMs(snapshot, phase), clock24h);

  const figures: Record<string, ReactNode> = {};
  if (phase && isMultiPhaseMode(setup.mode)) {
    if (!showsSchedule) {
      figures.Next = describeNextPhase(setup, phase);
    }
  } else {
    figures.Length = formatRemaining(totalMs);
  }
  if (isWorkout && phase) {
    figures['Total left'] = (
      <TotalLeft
        readout={readout}
        fontSize={15 * fontScale}
        color={palette.ink}
      />
    );
  } else if (isWorkout) {
    figures.Rounds = describeRounds(setup.config);
  }
  figures[phase ? 'Ends at' : 'Ended at'] =
    status === 'running' || status === 'finished' ? endTime : '–';

  return (
    <Card style={[styles.card, showsSchedule && phase && styles.expandedCard]}>
      <FigureRow figures={figures} />
      {isWorkout && (
        <WorkoutTimeline config={setup.config}>
          {phase && <TimelineCursor readout={readout} />}
        </WorkoutTimeline>
      )}
      {showsSchedule && phase && <UpcomingPhases setup={setup} phase={phase} />}
    </Card>
  );
}
