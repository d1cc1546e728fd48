import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../../protocol/limits';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { NameDialog } from '../../components/dialogs/NameDialog';
import { EmptyState } from '../../components/EmptyState';
import { HomeButton } from '../../components/HomeButton';
import { IconButton } from '../../components/IconButton';
import { LapList } from '../../components/laps/LapList';
import { Page } from '../../components/Page';
import { Typography } from '../../components/Typography';
import { useDialogs } from '../../hooks/useDialogs';
import { useResult } from '../../hooks/useResults';
import { useSettings } from '../../hooks/useSettings';
import { parseRequiredText } from '../../input/textInput';
import type { StackRoutes } from '../../navigation/routes';
import { summarizeResult } from '../../session/result';
import { getTitle } from '../../text/phrases';
import { describeRun } from '../../text/timeOfDay';
import { useStyles } from './ResultScreen.styles';

export function ResultScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openDialog } = useDialogs();
  const [{ clock24h }] = useSettings();
  const { id } = useRoute<RouteProp<StackRoutes, 'Result'>>().params;
  const { result, renameResult, correctLap, deleteResult } = useResult(id);

  if (!result) {
    return (
      result === null && (
        <EmptyState
          icon={SearchXIcon}
          title="This result isn’t on this device"
          message="Results stay on the devices that were in the session."
        >
          <HomeButton />
        </EmptyState>
      )
    );
  }
  const summary = summarizeResult(result);
  const title = getTitle(summary.title, summary.mode);

  function askForTitle(): void {
    openDialog(
      <NameDialog
        title="Rename result"
        fieldLabel="Result title"
        initialName={title}
        actions={[
          {
            label: 'Rename',
            parseName: input => parseRequiredText(input, MAX_TITLE_LENGTH),
            onSubmit: renameResult,
          },
        ]}
      />,
    );
  }

  function askToDelete(): void {
    const onChoose = (): void => {
      navigation.goBack();
      deleteResult();
    };
    openDialog(
      <ConfirmDialog
        title="Delete this result?"
        message="Its times are erased from this device. This can’t be undone."
        choices={[{ label: 'Delete', onChoose }]}
      />,
    );
  }

  return (
    <Page
      title={title}
      onBack={navigation.goBack}
      isScrollable={false}
      actions={
        <View style={styles.actions}>
          <IconButton
            label="Rename"
            icon={PencilIcon}
            variant="plain"
            onPress={askForTitle}
          />
          <IconButton
            label="Delete"
            icon={TrashIcon}
            variant="plain"
            onPress={askToDelete}
          />
        </View>
      }
    >
      <View style={styles.content}>
        <Typography tone="mutedForeground">
          {describeRun(summary, clock24h)}
        </Typography>
        <LapList
          summary={summary}
          onCorrect={correctLap}
          emptyMessage="This run has only its final time."
        />
      </View>
    </Page>
  );
}
