import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { RowGroup } from '../../../components/RowGroup';
import type { SetupValues } from '../setupValues';
import { CountField } from './CountField';
import { DurationField } from './DurationField';
import { IntervalFields } from './IntervalFields';
import { WorkoutPreview } from './WorkoutPreview';

export function ModeFields(): ReactNode {
  switch (useWatch<SetupValues, 'mode'>({ name: 'mode' })) {
    case 'countdown':
      return (
        <RowGroup key="countdown" title="Timer">
          <DurationField name="durationMs" hasHours />
          <WorkoutPreview mode="countdown" />
        </RowGroup>
      );
    case 'interval':
      return <IntervalFields />;
    case 'pomodoro':
      return (
        <RowGroup key="pomodoro" title="Timer">
          <DurationField name="focusMs" />
          <DurationField name="shortBreakMs" />
          <DurationField name="longBreakMs" />
          <CountField name="cyclesBeforeLong" />
        </RowGroup>
      );
    default:
      return null;
  }
}
