import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { PillButton } from '../../../components/PillButton';
import { RowGroup } from '../../../components/RowGroup';
import type { SetupValues } from '../setupValues';
import { CountField } from './CountField';
import { DurationField } from './DurationField';
import { useStyles } from './MoreOptions.styles';
import { SetupSwitch } from './SetupSwitch';
import { SetupTextField } from './SetupTextField';

export function MoreOptions(): ReactNode {
  const styles = useStyles();
  const { getValues } = useFormContext<SetupValues>();
  const { errors } = useFormState<SetupValues>();
  const [isOpened, setIsOpened] = useState(() => {
    const { noRest, sets, exercises } = getValues();
    return noRest || sets !== '1' || exercises !== '';
  });
  // An error that disables Start must stay in view.
  const isExpanded =
    isOpened || Boolean(errors.sets ?? errors.setBreakMs ?? errors.exercises);

  return (
    <View style={styles.section}>
      <PillButton
        label="More options"
        variant="outline"
        icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isExpanded)}
      />
      {isExpanded && (
        <RowGroup>
          <SetupSwitch
            name="noRest"
            label="No rest"
            hint="Each round runs straight into the next"
          />
          <CountField name="sets" label="Sets" />
          <DurationField name="setBreakMs" label="Set break" hint="Optional" />
          <SetupTextField
            multiline
            name="exercises"
            label="Exercise names"
            hint="One a line. They repeat over the rounds."
            style={styles.exercises}
          />
        </RowGroup>
      )}
    </View>
  );
}
