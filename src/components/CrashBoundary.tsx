import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { HomeButton } from './HomeButton';
import { PillButton } from './PillButton';

function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlertIcon}
      title="This screen ran into a problem"
      message="A running timer keeps going, and nothing you saved is lost."
    >
      <PillButton label="Try again" onPress={() => resetErrorBoundary()} />
      <HomeButton variant="outline" />
    </EmptyState>
  );
}

/** A navigator's `screenLayout`. */
export function renderWithCrashBoundary({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>
  );
}
