import { NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { renderWithCrashBoundary } from '../components/CrashBoundary';
import {
  deferComponent,
  preloadDeferredComponents,
} from '../components/deferComponent';
import { FONTS, type Palette } from '../constants/theme';
import { useAppSelector } from '../hooks/useAppSelector';
import { usePalette } from '../hooks/usePalette';
import { useRuntime } from '../hooks/useRuntime';
import { SessionScreen } from '../screens/Session/SessionScreen';
import { ShareScreen } from '../screens/Share/ShareScreen';
import type { StackRoutes } from '../types/routes';
import { createLinkingOptions } from './linking';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();
const DeferredSetup = deferComponent(
  async () => (await import('../screens/Setup/SetupScreen')).SetupScreen,
);

function createNavigationTheme(palette: Palette): Theme {
  const font = { fontFamily: FONTS.semiBold, fontWeight: 'normal' } as const;
  return {
    dark: palette.isDark,
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.card,
      text: palette.foreground,
      border: palette.line,
      notification: palette.danger,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}

export function ScreenStack(): ReactNode {
  const palette = usePalette();
  const { deepLinks } = useRuntime().services;
  const linking = useMemo(
    () => deepLinks && createLinkingOptions(deepLinks),
    [deepLinks],
  );

  const [isReady, setIsReady] = useState(false);
  const hasSession = useAppSelector(
    ({ session }) =>
      session.joinAttempt?.status === 'joining' || session.snapshot !== null,
  );

  useEffect(() => {
    // A session opened by its address draws its timer first, and preloads afterwards.
    if (isReady && !hasSession) {
      preloadDeferredComponents();
    }
  }, [hasSession, isReady]);

  return (
    <NavigationContainer
      linking={linking}
      theme={createNavigationTheme(palette)}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderWithCrashBoundary}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Setup" component={DeferredSetup} />
        <Stack.Screen
          name="Session"
          component={SessionScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="Share"
          component={ShareScreen}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
