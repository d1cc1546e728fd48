import { useIsFocused } from '@react-navigation/native';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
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

/** Catches the screen's crashes, and keeps the keyboard's focus out of it while it is hidden. */
function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View inert={!useIsFocused()} style={StyleSheet.absoluteFill}>
      <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>
    </View>
  );
}

/** A navigator's `screenLayout`. */
export function renderScreenFrame({
  children,
}: PropsWithChildren): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}
