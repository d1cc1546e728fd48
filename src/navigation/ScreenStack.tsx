import {
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef, type ReactNode } from 'react';
import { deferComponent } from '../components/deferComponent';
import { renderScreenFrame } from '../components/ScreenFrame';
import { FONTS, type Palette } from '../constants/theme';
import { useDialogs } from '../hooks/useDialogs';
import { usePalette } from '../hooks/usePalette';
import { useServices } from '../hooks/useServices';
import { SessionScreen } from '../screens/Session/SessionScreen';
import { createLinkingOptions } from './linking';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
const DeferredSetup = deferComponent(
  async () => (await import('../screens/Setup/SetupScreen')).SetupScreen,
);
const DeferredShare = deferComponent(
  async () => (await import('../screens/Share/ShareScreen')).ShareScreen,
);
const DeferredResults = deferComponent(
  async () => (await import('../screens/Results/ResultsScreen')).ResultsScreen,
);
const DeferredResult = deferComponent(
  async () => (await import('../screens/Results/ResultScreen')).ResultScreen,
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
  const { deepLinks } = useServices();
  const linking = useMemo(
    () => deepLinks && createLinkingOptions(deepLinks),
    [deepLinks],
  );

  const { closeDialog } = useDialogs();
  const containerRef = useNavigationContainerRef();
  const routeKey = useRef<string>(undefined);
  /** A dialog belongs to the screen that opened it. */
  function handleStateChange(): void {
    const currentKey = containerRef.getCurrentRoute()?.key;
    if (currentKey !== routeKey.current) {
      routeKey.current = currentKey;
      closeDialog();
    }
  }

  return (
    <NavigationContainer
      ref={containerRef}
      onStateChange={handleStateChange}
      linking={linking}
      theme={createNavigationTheme(palette)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenFrame}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Setup" component={DeferredSetup} />
        <Stack.Screen
          name="Session"
          component={SessionScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Results" component={DeferredResults} />
        <Stack.Screen name="Result" component={DeferredResult} />
        <Stack.Screen
          name="Share"
          component={DeferredShare}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
