import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Typography } from './Typography';

export function FieldError({
  message,
  testID,
}: {
  message: string | undefined;
  testID?: string;
}): ReactNode {
  useAnnouncement(message);
  return message === undefined ? null : (
    <Typography
      role="alert"
      testID={testID}
      variant="label"
      tone="dangerForeground"
    >
      {message}
    </Typography>
  );
}
