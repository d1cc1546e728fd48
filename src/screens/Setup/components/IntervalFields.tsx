import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { useRef, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { WorkoutItem } from '../../../../protocol/workout';
import {
  ChoiceGroup,
  type ChoiceOption,
} from '../../../components/ChoiceGroup';
import { PillButton } from '../../../components/PillButton';
import { RowGroup } from '../../../components/RowGroup';
import { Typography } from '../../../components/Typography';
import { DEFAULT_CONFIGS } from '../../../constants/defaults';
import { getIntervalWorkout } from '../../../timer/workout';
import { createEditorItems } from '../editor/editorItems';
import { ItemList } from '../editor/ItemList';
import { useWorkoutEditor } from '../editor/useWorkoutEditor';
import { parseModeConfig } from '../setupSchema';
import type { SetupValues } from '../setupValues';
import { CountField } from './CountField';
import { DurationField } from './DurationField';
import { FieldRow } from './FieldRow';
import { MoreOptions } from './MoreOptions';
import { SetupSwitch } from './SetupSwitch';
import { WorkoutChips } from './WorkoutChips';
import { WorkoutPreview } from './WorkoutPreview';
import { WorkoutTextPanel } from './WorkoutTextPanel';

const EDITOR_OPTIONS: ChoiceOption<boolean>[] = [
  { value: false, label: 'Simple' },
  { value: true, label: 'Custom' },
];

function RestField(): ReactNode {
  return useWatch<SetupValues, 'noRest'>({ name: 'noRest' }) ? (
    <FieldRow label="Rest" hint="Switched off under More options">
      <Typography tone="mutedForeground">None</Typography>
    </FieldRow>
  ) : (
    <DurationField name="restMs" />
  );
}

function SimpleFields(): ReactNode {
  return (
    <>
      <RowGroup>
        <WorkoutChips />
        <DurationField name="workMs" />
        <RestField />
        <CountField name="rounds" />
        <DurationField name="warmupMs" hint="Optional" />
        <DurationField name="cooldownMs" hint="Optional" />
        <SetupSwitch
          name="hasReadyPhase"
          label="Get ready"
          hint="10 s, so that everyone starts on one beat"
        />
        <SetupSwitch
          name="skipsLastRest"
          label="Skip last rest"
          hint="The last round ends with its work"
        />
      </RowGroup>
      <MoreOptions />
    </>
  );
}

export function IntervalFields(): ReactNode {
  const { getValues, setValue } = useFormContext<SetupValues>();
  const isCustom = useWatch<SetupValues, 'isCustom'>({ name: 'isCustom' });
  const editor = useWorkoutEditor();
  const { items, undoItems, dispatch } = editor;
  /** What Simple last gave the editor, to tell whether the user has changed it since. */
  const convertedText = useRef('[]');
  const hasOwnSteps = (): boolean =>
    JSON.stringify(items) !== convertedText.current;

  function chooseEditor(isCustomChosen: boolean): void {
    if (isCustomChosen && !isCustom && !hasOwnSteps()) {
      const workout = getIntervalWorkout(
        parseModeConfig(getValues()) ?? DEFAULT_CONFIGS.interval,
      );
      convertedText.current = JSON.stringify(createEditorItems(workout));
      dispatch({ type: 'load', workout, isUndoable: false });
    }
    setValue('isCustom', isCustomChosen, { shouldValidate: true });
  }

  function loadPastedSteps(workout: WorkoutItem[]): void {
    dispatch({ type: 'load', workout, isUndoable: hasOwnSteps() });
    setValue('isCustom', true, { shouldValidate: true });
  }

  return (
    <>
      <RowGroup title="Workout">
        <ChoiceGroup
          isQuiet
          label="Kind of workout"
          options={EDITOR_OPTIONS}
          value={isCustom}
          onChange={chooseEditor}
        />
        <WorkoutTextPanel onUseSteps={loadPastedSteps} />
        <WorkoutPreview mode="interval" />
      </RowGroup>
      {isCustom ? <ItemList {...editor} blockIds={[]} /> : <SimpleFields />}
      {isCustom && undoItems && (
        <PillButton
          label="Undo"
          icon={Undo2Icon}
          variant="outline"
          onPress={() => dispatch({ type: 'undo' })}
        />
      )}
    </>
  );
}
