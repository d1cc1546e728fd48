import { yupResolver } from '@hookform/resolvers/yup';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { parseJson } from '../../../protocol/parseJson';
import { Page } from '../../components/Page';
import { RowGroup } from '../../components/RowGroup';
import {
  CONTROL_LABELS,
  GUEST_CONTROL_HINT,
  GUEST_CONTROL_LABEL,
} from '../../constants/labels';
import { usePresets } from '../../hooks/usePresets';
import { useSessionId, useSnapshotReader } from '../../hooks/useSession';
import { useSessionRestore } from '../../hooks/useSessionRestore';
import { useSetupDraft, type SetupDraft } from '../../hooks/useSetupDraft';
import type { StackRoutes } from '../../navigation/routes';
import { getSessionOptions } from '../../session/sharedState';
import { getPresetTitle } from '../../text/presetName';
import type { Preset } from '../../types/records';
import { ModeFields } from './components/ModeFields';
import { ModePicker } from './components/ModePicker';
import { SavePresetCheckbox } from './components/SavePresetCheckbox';
import { SetupFooter } from './components/SetupFooter';
import { SetupSwitch } from './components/SetupSwitch';
import { SetupTextField } from './components/SetupTextField';
import { setupSchema } from './setupSchema';
import {
  createSetupValues,
  setupValuesSchema,
  type SetupValues,
} from './setupValues';
import { useDraftGuard } from './useDraftGuard';

interface SetupFormProps {
  /** What the form was opened with. */
  initialValues: SetupValues;
  draft: SetupDraft;
  preset: Preset | undefined;
  /** Set when the form changes the open session's timer. */
  sessionId: string | undefined;
}

function SetupForm({
  initialValues,
  draft,
  preset,
  sessionId,
}: SetupFormProps): ReactNode {
  const navigation = useNavigation();
  const form = useForm<SetupValues>({
    mode: 'onChange',
    defaultValues:
      parseJson(setupValuesSchema, draft.storedText) ?? initialValues,
    resolver: yupResolver(setupSchema),
  });
  const markSaved = useDraftGuard(form, initialValues, draft);

  return (
    <FormProvider {...form}>
      <Page
        title={sessionId ? CONTROL_LABELS.config : 'Session setup'}
        onBack={navigation.goBack}
        footer={
          <SetupFooter
            preset={preset}
            sessionId={sessionId}
            onSaved={markSaved}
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
            hint={GUEST_CONTROL_HINT}
          />
          <SavePresetCheckbox />
        </RowGroup>
      </Page>
    </FormProvider>
  );
}

function ChangeTimerForm({
  sessionId,
  draft,
}: {
  sessionId: string;
  draft: SetupDraft;
}): ReactNode {
  const isMissing = useSessionRestore(sessionId);
  const isOpen = useSessionId() === sessionId;
  const snapshot = useSnapshotReader()();
  if (isOpen && snapshot) {
    return (
      <SetupForm
        initialValues={createSetupValues(getSessionOptions(snapshot.state))}
        draft={draft}
        preset={undefined}
        sessionId={sessionId}
      />
    );
  }
  return (
    isMissing && (
      <SetupForm
        initialValues={createSetupValues()}
        draft={draft}
        preset={undefined}
        sessionId={undefined}
      />
    )
  );
}

export function SetupScreen(): ReactNode {
  const { presetId, sessionId } =
    useRoute<RouteProp<StackRoutes, 'Setup'>>().params ?? {};
  const preset = usePresets().presets.find(({ id }) => id === presetId);
  const draft = useSetupDraft(sessionId ?? presetId ?? 'new');
  if (!draft) {
    return null;
  }
  if (sessionId) {
    return <ChangeTimerForm sessionId={sessionId} draft={draft} />;
  }
  const initialValues = createSetupValues(
    preset && { ...preset, title: getPresetTitle(preset) },
  );
  return (
    <SetupForm
      initialValues={initialValues}
      draft={draft}
      preset={preset}
      sessionId={undefined}
    />
  );
}
