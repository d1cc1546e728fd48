import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import {
  NameDialog,
  type NameAction,
} from '../../components/dialogs/NameDialog';
import { useSessionSwitch } from '../../components/dialogs/useSessionSwitch';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { useDialogs } from '../../hooks/useDialogs';
import { useOpenSession } from '../../hooks/useOpenSession';
import { usePresets } from '../../hooks/usePresets';
import { useSessionCommands } from '../../hooks/useSession';
import { isolateText } from '../../text/phrases';
import { getPresetTitle, parsePresetName } from '../../text/presetName';
import type { Preset } from '../../types/records';
import { PresetRow } from './components/PresetRow';
import { useStyles } from './PresetsScreen.styles';

export function PresetsScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const switchSession = useSessionSwitch();
  const { hostSession } = useSessionCommands();
  const { openDialog } = useDialogs();
  const { presets, savePreset, renamePreset, deletePreset } = usePresets();

  function startPreset(preset: Preset): void {
    switchSession('Start session', () => {
      savePreset(preset, preset.id);
      openSession(hostSession({ ...preset, title: getPresetTitle(preset) }));
    });
  }

  function askForName(preset: Preset): void {
    const renameAction: NameAction = {
      label: 'Rename',
      parseName: input => parsePresetName(input, presets, preset.id),
      onSubmit: name => renamePreset(preset, name),
    };
    openDialog(
      <NameDialog
        title="Rename preset"
        fieldLabel="Preset name"
        initialName={preset.name}
        actions={[renameAction]}
      />,
    );
  }

  function askToDelete({ id, name }: Preset): void {
    openDialog(
      <ConfirmDialog
        title={`Delete “${isolateText(name)}”?`}
        message="This can’t be undone."
        choices={[{ label: 'Delete', onChoose: () => deletePreset(id) }]}
      />,
    );
  }

  if (presets.length === 0) {
    return (
      <Page title="Presets">
        <Card>
          <EmptyState
            icon={BookmarkIcon}
            title="Saved setups appear here"
            message="When you set up a session, tick the box to keep it."
          >
            <PillButton
              label="Set up a timer"
              variant="tinted"
              onPress={() => navigation.navigate('Setup')}
            />
          </EmptyState>
        </Card>
      </Page>
    );
  }
  return (
    <Page title="Presets" isScrollable={false}>
      <FlashList
        data={presets}
        keyExtractor={preset => preset.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <PresetRow
            // The list recycles rows, which would pass an open swipe on to another preset.
            key={item.id}
            preset={item}
            onEdit={() => navigation.navigate('Setup', { presetId: item.id })}
            onStart={() => startPreset(item)}
            onRename={() => askForName(item)}
            onDelete={() => askToDelete(item)}
          />
        )}
      />
    </Page>
  );
}
