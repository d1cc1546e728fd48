import DownloadIcon from 'lucide-react-native/icons/download';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Author } from '../../../protocol/run';
import type { LapReport } from '../../export/lapReport';
import { useDialogs } from '../../hooks/useDialogs';
import type { LapView } from '../../session/lapTable';
import { getPersonName } from '../../text/phrases';
import { ChoiceGroup, type ChoiceOption } from '../ChoiceGroup';
import { Dialog } from '../dialogs/Dialog';
import { IconButton } from '../IconButton';
import { Typography } from '../Typography';
import { ExportDialog } from './ExportDialog';
import { useStyles } from './LapToolbar.styles';

interface LapToolbarProps {
  report: LapReport;
  onViewChange: (view: LapView) => void;
  authors: Author[];
  /** Null shows everyone's taps. */
  authorId: string | null;
  onAuthorChange: (authorId: string | null) => void;
}

const VIEW_OPTIONS: ChoiceOption<LapView>[] = [
  { value: 'laps', label: 'Laps' },
  { value: 'finishers', label: 'Finishers' },
];

export function LapToolbar({
  report,
  onViewChange,
  authors,
  authorId,
  onAuthorChange,
}: LapToolbarProps): ReactNode {
  const styles = useStyles();
  const { openDialog, closeDialog } = useDialogs();
  const authorOptions = [
    { value: null, label: 'Everyone' },
    ...authors.map(({ id, displayName }) => ({
      value: id,
      label: getPersonName(displayName),
    })),
  ];

  function chooseAuthor(): void {
    openDialog(
      <Dialog title="Show taps by" dismissLabel="Close">
        <ChoiceGroup
          label="Tapped by"
          options={authorOptions}
          value={authorId}
          onChange={chosenId => {
            closeDialog();
            onAuthorChange(chosenId);
          }}
        />
      </Dialog>,
    );
  }

  return (
    <View style={styles.toolbar}>
      <ChoiceGroup
        isQuiet
        label="View"
        options={VIEW_OPTIONS}
        value={report.view}
        onChange={onViewChange}
      />
      <Typography
        variant="label"
        tone="accentForeground"
        numberOfLines={2}
        style={styles.filterName}
      >
        {authorId !== null &&
          authorOptions.find(({ value }) => value === authorId)?.label}
      </Typography>
      {authors.length > 1 && (
        <IconButton
          label="Tapped by"
          icon={ListFilterIcon}
          variant={authorId === null ? 'plain' : 'tinted'}
          onPress={chooseAuthor}
        />
      )}
      <IconButton
        label="Export"
        icon={DownloadIcon}
        variant="plain"
        onPress={() => openDialog(<ExportDialog report={report} />)}
      />
    </View>
  );
}
