import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { useStyles } from './RowGroup.styles';
import { Typography } from './Typography';

/** An upper-case label over a card whose children are divided rows. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Typography
          variant="overline"
          tone="mutedForeground"
          role="heading"
          aria-level={2}
        >
          {title}
        </Typography>
      )}
      <Card>
        {Children.map(
          children,
          (child, index) =>
            child && (
              <View style={[styles.row, index > 0 && styles.dividedRow]}>
                {child}
              </View>
            ),
        )}
      </Card>
    </View>
  );
}
