import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { WorkoutTimeline } from '../../../components/WorkoutTimeline';
import { useSettings } from '../../../hooks/useSettings';
import { formatRemaining } from '../../../timer/durationFormat';
import { isMultiPhaseMode } from '../../../timer/modes';
import { getTotalMs } from '../../../timer/phases';
import { describeRounds } from '../../../text/descriptions';
import { formatTimeOfDay, getEndWallMs } from '../../../text/timeOfDay';
import type { SessionViewProps } from '../sessionViewProps';
import { FigureRow } from './FigureRow';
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
  const [{ clock24h }] = useSettings();
  const { setup, phase, status } = readout;
  const isWorkout = setup.mode === 'interval';
  const hasEndTime = status === 'running' || status === 'finished';

  const figures: Record<string, ReactNode> = {};
  if (isWorkout && phase) {
    figures['Total left'] = <TotalLeft readout={readout} />;
  } else if (isWorkout) {
    figures.Rounds = describeRounds(setup.config);
    figures.Length = formatRemaining(getTotalMs(setup));
  } else {
    figures.Length = formatRemaining(
      phase ? phase.endMs - phase.startMs : getTotalMs(setup),
    );
  }
  figures[phase ? 'Ends at' : 'Ended at'] = hasEndTime
    ? formatTimeOfDay(getEndWallMs(snapshot, phase), clock24h)
    : '–';

  const upcomingPhases = phase && isMultiPhaseMode(setup.mode) && (
    <UpcomingPhases
      setup={setup}
      phase={phase}
      maxCount={isTall ? TALL_LIST_LENGTH : 1}
    />
  );

  return (
    <Card style={[styles.card, isTall && styles.tallCard]}>
      {!isTall && upcomingPhases}
      <FigureRow figures={figures} />
      {isWorkout && (
        <WorkoutTimeline config={setup.config} hasLegend={isTall}>
          {phase && <TimelineCursor readout={readout} />}
        </WorkoutTimeline>
      )}
      {isTall && upcomingPhases}
    </Card>
  );
}
