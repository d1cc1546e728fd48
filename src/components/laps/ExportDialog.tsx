import CopyIcon from 'lucide-react-native/icons/copy';
import DownloadIcon from 'lucide-react-native/icons/download';
import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { createLapsCsvFile } from '../../export/lapCsv';
import type { LapReport } from '../../export/lapReport';
import { formatLapsAsText } from '../../export/lapText';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { formatCount } from '../../text/phrases';
import { Dialog } from '../dialogs/Dialog';
import { SharingButtons, type SharingAction } from '../SharingButtons';
import { Typography } from '../Typography';

export function ExportDialog({ report }: { report: LapReport }): ReactNode {
  const { copyText, shareText, exportFile } = useServices().sharing;
  const [{ clock24h }] = useSettings();
  const actions: SharingAction[] = [
    {
      label: 'Copy as text',
      icon: CopyIcon,
      variant: 'tinted',
      run: () => copyText(formatLapsAsText(report, clock24h)),
      successMessage: 'Copied. Paste it into a message.',
    },
    {
      label: 'Export CSV',
      icon: DownloadIcon,
      variant: 'tinted',
      run: () => exportFile(createLapsCsvFile(report)),
    },
  ];
  if (shareText) {
    actions.push({
      label: 'Share as text',
      icon: Share2Icon,
      variant: 'tinted',
      run: () => shareText(formatLapsAsText(report, clock24h)),
    });
  }
  return (
    <Dialog
      title={`Export ${formatCount(report.table.countedLaps.length, report.view === 'laps' ? 'lap' : 'finisher')}`}
      dismissLabel="Close"
    >
      <Typography tone="mutedForeground">
        Text suits a message. CSV opens in a spreadsheet and includes
        milliseconds.
      </Typography>
      <SharingButtons actions={actions} />
    </Dialog>
  );
}
