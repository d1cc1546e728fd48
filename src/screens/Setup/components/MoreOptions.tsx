import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { ModeConfig } from '../../../../protocol/timerSetup';
import { Banner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { RowGroup } from '../../../components/RowGroup';
import { isolateText } from '../../../text/phrases';
import { parseModeConfig } from '../setupSchema';
import type { SetupValues } from '../setupValues';
import { CountField } from './CountField';
import { DurationField } from './DurationField';
import { useStyles } from './MoreOptions.styles';
import { SetupSwitch } from './SetupSwitch';
import { SetupTextField } from './SetupTextField';

function describeUnusedOptions({
  rounds = 0,
  sets,
  setBreakMs,
  exercises = [],
}: ModeConfig): string {
  const unusedNames = exercises.slice(rounds).map(isolateText).join(', ');
  return [
    unusedNames &&
      `${unusedNames} won’t run: there are more exercises than rounds.`,
    sets === 1 &&
      setBreakMs &&
      'The set break won’t run: there is only one set.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function MoreOptions(): ReactNode {
  const styles = useStyles();
  const { control, getValues } = useFormContext<SetupValues>();
  const [isExpanded, setIsExpanded] = useState(() => {
    const { noRest, sets, exercises } = getValues();
    return noRest || sets !== '1' || exercises !== '';
  });
  const unusedOptions = useWatch({
    control,
    compute: values => describeUnusedOptions(parseModeConfig(values) ?? {}),
  });

  return (
    <View style={styles.section}>
      <PillButton
        label="More options"
        variant="outline"
        icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <RowGroup>
          <SetupSwitch
            name="noRest"
            label="No rest"
            hint="Each round runs straight into the next"
          />
          <CountField name="sets" />
          <DurationField name="setBreakMs" hint="Optional" />
          <SetupTextField
            multiline
            name="exercises"
            label="Exercise names"
            hint="One a line. They repeat over the rounds."
            style={styles.exercises}
          />
        </RowGroup>
      )}
      {unusedOptions !== '' && (
        <Banner tint="warning" icon={TriangleAlertIcon} title={unusedOptions} />
      )}
    </View>
  );
}
