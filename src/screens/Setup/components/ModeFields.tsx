import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { RowGroup } from '../../../components/RowGroup';
import { Typography } from '../../../components/Typography';
import type { SetupValues } from '../setupValues';
import { CountField } from './CountField';
import { DurationField } from './DurationField';
import { FieldRow } from './FieldRow';
import { MoreOptions } from './MoreOptions';
import { WorkoutChips } from './WorkoutChips';
import { WorkoutPreview } from './WorkoutPreview';

export function ModeFields(): ReactNode {
  switch (useWatch<SetupValues, 'mode'>({ name: 'mode' })) {
    case 'countdown':
      return (
        <RowGroup key="countdown" title="Timer">
          <DurationField name="durationMs" label="Duration" hasHours />
        </RowGroup>
      );
    case 'interval':
      return (
        <>
          <RowGroup title="Workout">
            <WorkoutChips />
            <WorkoutPreview />
            <DurationField name="workMs" label="Work" />
            <RestField />
            <CountField name="rounds" label="Rounds" />
            <DurationField name="warmupMs" label="Warm-up" hint="Optional" />
            <DurationField
              name="cooldownMs"
              label="Cool-down"
              hint="Optional"
            />
          </RowGroup>
          <MoreOptions />
        </>
      );
    case 'pomodoro':
      return (
        <RowGroup key="pomodoro" title="Timer">
          <DurationField name="focusMs" label="Focus" />
          <DurationField name="shortBreakMs" label="Short break" />
          <DurationField name="longBreakMs" label="Long break" />
          <CountField
            name="cyclesBeforeLong"
            label="Cycles before the long break"
          />
        </RowGroup>
      );
    default:
      return null;
  }
}

function RestField(): ReactNode {
  return useWatch<SetupValues, 'noRest'>({ name: 'noRest' }) ? (
    <FieldRow label="Rest" hint="Switched off under More options">
      <Typography tone="mutedForeground">None</Typography>
    </FieldRow>
  ) : (
    <DurationField name="restMs" label="Rest" />
  );
}
