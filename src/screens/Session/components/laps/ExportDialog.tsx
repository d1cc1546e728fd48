import CopyIcon from 'lucide-react-native/icons/copy';
import DownloadIcon from 'lucide-react-native/icons/download';
import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import type { SessionState } from '../../../../../protocol/sessionState';
import { Dialog } from '../../../../components/Dialog';
import {
  SharingButtons,
  type SharingAction,
} from '../../../../components/SharingButtons';
import { Typography } from '../../../../components/Typography';
import { useRuntime } from '../../../../hooks/useRuntime';
import { formatCount } from '../../../../text/descriptions';
import {
  createLapsCsvFile,
  formatLapsAsText,
} from '../../../../export/lapExport';

export function ExportDialog({
  state,
  onClose,
}: {
  state: SessionState;
  onClose: () => void;
}): ReactNode {
  const { copyText, shareText, exportFile } = useRuntime().services.sharing;
  const actions: SharingAction[] = [
    {
      label: 'Copy as text',
      icon: CopyIcon,
      variant: 'tinted',
      run: () => copyText(formatLapsAsText(state)),
      successMessage: 'Laps copied.',
    },
    {
      label: 'Export CSV',
      icon: DownloadIcon,
      variant: 'tinted',
      run: () => exportFile(createLapsCsvFile(state)),
    },
  ];
  if (shareText) {
    actions.push({
      label: 'Share as text',
      icon: Share2Icon,
      variant: 'tinted',
      run: () => shareText(formatLapsAsText(state)),
    });
  }
  return (
    <Dialog
      title={`Export ${formatCount(state.laps.length, 'lap')}`}
      dismissLabel="Close"
      onDismiss={onClose}
    >
      <Typography tone="mutedForeground">
        Text suits a message. CSV opens in a spreadsheet and includes
        milliseconds.
      </Typography>
      <SharingButtons actions={actions} />
    </Dialog>
  );
}
