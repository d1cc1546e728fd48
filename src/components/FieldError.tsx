import type { ReactNode } from 'react';
import { Typography } from './Typography';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  return message === undefined ? null : (
    <Typography role="alert" variant="label" tone="dangerForeground">
      {message}
    </Typography>
  );
}
