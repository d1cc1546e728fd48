import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../constants/theme';
import { PaletteContext } from '../context/appContexts';

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds a style sheet for each palette and returns a hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return usePalette().isDark ? darkStyles : lightStyles;
  };
}
