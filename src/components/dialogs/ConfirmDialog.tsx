import type { ReactNode } from 'react';
import { useDialogs } from '../../hooks/useDialogs';
import type { PillButtonProps } from '../PillButton';
import { Typography } from '../Typography';
import { Dialog } from './Dialog';

export interface Choice extends Pick<PillButtonProps, 'label' | 'variant'> {
  onChoose: () => void;
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** A choice's label repeats the name of the action that it confirms. */
  choices: Choice[];
}

export function ConfirmDialog({
  title,
  message,
  choices,
}: ConfirmDialogProps): ReactNode {
  const { closeDialog } = useDialogs();
  const buttons = choices.map(({ label, variant = 'danger', onChoose }) => ({
    label,
    variant,
    onPress() {
      closeDialog();
      onChoose();
    },
  }));
  return (
    <Dialog title={title} buttons={buttons}>
      <Typography tone="mutedForeground">{message}</Typography>
    </Dialog>
  );
}
