import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/theme';
import { PaletteContext } from '../context/appContexts';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';

/** Applies the theme setting to the app and to the platform's own controls. */
export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const { setColorScheme } = useServices();
  const [{ theme }] = useSettings();
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  useEffect(() => setColorScheme(theme), [setColorScheme, theme]);
  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
