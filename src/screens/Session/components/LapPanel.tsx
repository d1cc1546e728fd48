import { useCallback, type ReactNode } from 'react';
import type { LapCorrection } from '../../../../protocol/run';
import { LapList } from '../../../components/laps/LapList';
import { usePalette } from '../../../hooks/usePalette';
import { useSessionCommands } from '../../../hooks/useSession';
import type { TimerReadout } from '../../../hooks/useTimerReadout';
import { hasControlRights } from '../../../session/controls/controlAccess';
import { summarizeRun } from '../../../session/result';
import { formatElapsed } from '../../../timer/durationFormat';
import { getRunningLapMs } from '../../../timer/laps';
import type { SessionViewProps } from '../sessionViewProps';
import { LiveText } from './LiveText';

function RunningLap({
  readout,
  lastTotalMs,
  fontSize,
}: {
  readout: TimerReadout;
  lastTotalMs: number;
  fontSize: number;
}): ReactNode {
  const palette = usePalette();
  const formatText = useCallback(
    (elapsedMs: number) => {
      'worklet';
      return formatElapsed(getRunningLapMs(elapsedMs, lastTotalMs));
    },
    [lastTotalMs],
  );
  return (
    <LiveText
      label="Running lap"
      readout={readout}
      formatText={formatText}
      fontSize={fontSize}
      color={palette.accentForeground}
      textAlign="right"
    />
  );
}

export function LapPanel({
  snapshot: { state, laps, timeBase, access },
  readout,
}: SessionViewProps): ReactNode {
  const { sendControl } = useSessionCommands();
  const canControl = hasControlRights(access);
  const correctLap = (lapId: string, correction: LapCorrection): void =>
    sendControl({ type: 'correctLap', runId: state.run.id, lapId, correction });
  return (
    <LapList
      summary={summarizeRun(state.run, state.title, laps, timeBase)}
      onCorrect={canControl ? correctLap : undefined}
      renderRunningLap={(lastTotalMs, fontSize) => (
        <RunningLap
          readout={readout}
          lastTotalMs={lastTotalMs}
          fontSize={fontSize}
        />
      )}
      emptyMessage={
        canControl
          ? 'Tap Lap while the timer runs.'
          : 'They appear here as they are recorded.'
      }
    />
  );
}
