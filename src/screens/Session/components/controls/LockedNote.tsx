import type { ReactNode } from 'react';
import { Typography } from '../../../../components/Typography';
import { LOCKED_NOTE } from '../../../../constants/labels';
import type { ControlAccess } from '../../../../session/controls/controlAccess';
import { useStyles } from './LockedNote.styles';

export function LockedNote({ access }: { access: ControlAccess }): ReactNode {
  const styles = useStyles();
  return (
    access === 'locked' && (
      <Typography variant="caption" tone="mutedForeground" style={styles.note}>
        {LOCKED_NOTE}
      </Typography>
    )
  );
}
