import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_STEP_NAME_LENGTH } from '../../../../protocol/limits';
import { STEP_KINDS } from '../../../../protocol/workout';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { PHASE_LABELS } from '../../../constants/labels';
import { PHASE_COLORS } from '../../../constants/theme';
import { parseDuration } from '../../../input/durationInput';
import { parseText } from '../../../input/textInput';
import { getPhaseName } from '../../../text/descriptions';
import { formatShortDuration } from '../../../text/phrases';
import { DurationBoxes } from '../components/DurationBoxes';
import type { EditorStep } from './editorItems';
import { parseEditorStep } from './editorParsing';
import { ItemActions } from './ItemActions';
import { useStyles } from './StepRow.styles';
import type { WorkoutEditorState } from './useWorkoutEditor';

interface StepRowProps {
  step: EditorStep;
  isOpen: boolean;
  dispatch: WorkoutEditorState['dispatch'];
}

const KIND_OPTIONS = STEP_KINDS.map(kind => ({
  value: kind,
  label: PHASE_LABELS[kind],
}));

function StepRowContent({ step, isOpen, dispatch }: StepRowProps): ReactNode {
  const styles = useStyles();
  const { id, kind, name, duration } = step;
  const durationMs = parseEditorStep(step).value?.durationMs;
  const updateStep = (changes: Partial<EditorStep>): void =>
    dispatch({ type: 'replace', item: { ...step, ...changes } });

  return (
    <View style={[styles.step, { borderLeftColor: PHASE_COLORS[kind].fill }]}>
      <Touchable
        testID="step-row"
        aria-expanded={isOpen}
        onPress={() => dispatch({ type: 'toggle', id })}
        style={styles.summary}
      >
        <View style={styles.names}>
          <Typography variant="strong">{getPhaseName(step)}</Typography>
          {name !== '' && kind !== 'work' && (
            <Typography variant="caption" tone="mutedForeground">
              {PHASE_LABELS[kind]}
            </Typography>
          )}
        </View>
        <Typography
          variant="strong"
          tone={durationMs ? 'mutedForeground' : 'dangerForeground'}
        >
          {durationMs ? formatShortDuration(durationMs) : 'Check'}
        </Typography>
      </Touchable>
      {isOpen && (
        <View style={styles.fields}>
          <TextField
            label="Step name"
            placeholder="Optional"
            autoComplete="off"
            value={name}
            error={parseText(name, MAX_STEP_NAME_LENGTH).error}
            onChangeText={text => updateStep({ name: text })}
          />
          <DurationBoxes
            label="Length"
            value={duration}
            error={parseDuration(duration).error}
            onChange={value => updateStep({ duration: value })}
          />
          <ChoiceGroup
            isQuiet
            label="Kind of step"
            options={KIND_OPTIONS}
            value={kind}
            onChange={value => updateStep({ kind: value })}
          />
          <ItemActions id={id} noun="step" dispatch={dispatch} />
        </View>
      )}
    </View>
  );
}

export const StepRow = memo(StepRowContent);
