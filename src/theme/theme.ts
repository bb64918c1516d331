import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { memoizeByKey } from '../utils/memoize';
import { palettes, type ColorScheme, type Palette } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return palettes[useActiveScheme()];
}

/** Returns a hook that gives the styles for the active theme, built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const getStyles = memoizeByKey((scheme: ColorScheme) => StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): Styles {
    return getStyles(useActiveScheme());
  };
}
