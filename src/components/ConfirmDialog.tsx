import type { ReactNode } from 'react';
import { Dialog } from './Dialog';
import { Typography } from './Typography';

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** The name of the action being confirmed. */
  actionLabel: string;
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  actionLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      confirmButton={{
        label: actionLabel,
        variant: 'danger',
        onPress: handleConfirm,
      }}
    >
      <Typography tone="mutedForeground">{message}</Typography>
    </Dialog>
  );
}
