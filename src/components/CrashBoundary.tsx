import { useNavigation } from '@react-navigation/native';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { PillButton } from './PillButton';

function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={TriangleAlertIcon}
      title="This screen ran into a problem"
      message="A running timer keeps going, and nothing you saved is lost."
    >
      <PillButton label="Try again" onPress={() => resetErrorBoundary()} />
      <PillButton
        label="Go to Home"
        variant="outline"
        onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
      />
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
