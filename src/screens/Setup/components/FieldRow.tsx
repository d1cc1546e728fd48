import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../../components/FieldError';
import { Typography } from '../../../components/Typography';
import { useStyles } from './FieldRow.styles';

interface FieldRowProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

/** A label with its boxes beside it, or below it when they do not fit. */
export function FieldRow({
  label,
  hint,
  error,
  children,
}: FieldRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.label}>
          <Typography variant="strong">{label}</Typography>
          {hint !== undefined && (
            <Typography variant="caption" tone="mutedForeground">
              {hint}
            </Typography>
          )}
        </View>
        <View style={styles.boxes}>{children}</View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
