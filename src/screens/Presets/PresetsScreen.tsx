import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useRuntime } from '../../hooks/useRuntime';
import {
  presetActions,
  presetSelectors,
} from '../../redux/slices/presetsSlice';
import type { Preset } from '../../types/records';
import { getPresetTitle } from '../../text/presetName';
import { PresetRow } from './components/PresetRow';
import { RenameDialog } from './components/RenameDialog';
import { useStyles } from './PresetsScreen.styles';

export function PresetsScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const { controller, services, store } = useRuntime();
  const presets = useAppSelector(presetSelectors.selectAll);
  const [renamedPreset, setRenamedPreset] = useState<Preset | null>(null);
  const [deletedPreset, setDeletedPreset] = useState<Preset | null>(null);

  function startPreset(preset: Preset): void {
    store.dispatch(
      presetActions.savePreset({
        ...preset,
        lastUsedAt: services.timeSource.readWallMs(),
      }),
    );
    openSession(
      controller.hostSession({ ...preset, title: getPresetTitle(preset) }),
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
      {/* Rooted here, its only use, to keep the gesture library out of the first download. */}
      <GestureHandlerRootView>
        <FlashList
          data={presets}
          keyExtractor={preset => preset.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <PresetRow
              preset={item}
              onStart={() => startPreset(item)}
              onRename={() => setRenamedPreset(item)}
              onDelete={() => setDeletedPreset(item)}
            />
          )}
        />
      </GestureHandlerRootView>
      {renamedPreset && (
        <RenameDialog
          preset={renamedPreset}
          onClose={() => setRenamedPreset(null)}
        />
      )}
      {deletedPreset && (
        <ConfirmDialog
          title={`Delete “${deletedPreset.name}”?`}
          message="This can’t be undone."
          actionLabel="Delete"
          onConfirm={() =>
            store.dispatch(presetActions.deletePreset(deletedPreset.id))
          }
          onClose={() => setDeletedPreset(null)}
        />
      )}
    </Page>
  );
}
