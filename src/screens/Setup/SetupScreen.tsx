import { yupResolver } from '@hookform/resolvers/yup';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { RowGroup } from '../../components/RowGroup';
import { GUEST_CONTROL_LABEL } from '../../constants/labels';
import { useAppSelector } from '../../hooks/useAppSelector';
import { presetSelectors } from '../../redux/slices/presetsSlice';
import type { StackRoutes } from '../../types/routes';
import { DiscardGuard } from './components/DiscardGuard';
import { ModeFields } from './components/ModeFields';
import { ModePicker } from './components/ModePicker';
import { SavePresetCheckbox } from './components/SavePresetCheckbox';
import { SetupSwitch } from './components/SetupSwitch';
import { SetupTextField } from './components/SetupTextField';
import { setupSchema } from './setupSchema';
import { createSetupValues, type SetupValues } from './setupValues';
import { useStartSession } from './useStartSession';

export function SetupScreen(): ReactNode {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<StackRoutes, 'Setup'>>();
  const preset = useAppSelector(presetSelectors.selectAll).find(
    ({ id }) => id === params?.presetId,
  );
  const startSession = useStartSession(preset);
  const form = useForm<SetupValues>({
    mode: 'onChange',
    defaultValues: createSetupValues(preset),
    resolver: yupResolver(setupSchema),
  });

  return (
    <FormProvider {...form}>
      <Page
        title="Session setup"
        onBack={navigation.goBack}
        footer={
          <PillButton
            isLarge
            label="Start session"
            disabled={!form.formState.isValid}
            onPress={() => form.handleSubmit(startSession)()}
          />
        }
      >
        <ModePicker />
        <ModeFields />
        <RowGroup title="Session">
          <SetupTextField
            name="title"
            label="Session title"
            placeholder="Optional"
          />
          <SetupSwitch
            name="guestsCanControl"
            label={GUEST_CONTROL_LABEL}
            hint="Anyone who joins can use the buttons"
          />
          <SavePresetCheckbox />
        </RowGroup>
      </Page>
      <DiscardGuard />
    </FormProvider>
  );
}
