import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import {
  darkColors,
  darkTints,
  layout,
  lightColors,
  lightTints,
  spacing,
  type ColorName,
  type Palette,
  type Tint,
} from './tokens';

export interface AppTheme {
  isDark: boolean;
  colors: Palette;
  tints: Tint[];
}

const lightTheme: AppTheme = { isDark: false, colors: lightColors, tints: lightTints };
const darkTheme: AppTheme = { isDark: true, colors: darkColors, tints: darkTints };

/** One subscription to the color scheme serves every text and row. */
export const IsDarkContext = createContext(false);

export function useTheme(): AppTheme {
  return useContext(IsDarkContext) ? darkTheme : lightTheme;
}

/** Builds the styles once per color scheme and returns a hook that selects the current ones. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Palette) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

export function getProfitColor(profit: number): ColorName {
  if (profit === 0) return 'textPrimary';
  return profit > 0 ? 'success' : 'error';
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Centers content with the screen padding, at most `layout.maxContentWidth` wide. */
  contentColumn: {
    width: '100%',
    maxWidth: layout.maxContentWidth + 2 * layout.screenPadding,
    alignSelf: 'center',
    paddingHorizontal: layout.screenPadding,
  },
  /** Spaces related elements, such as a field and its suggestions. */
  group: { gap: spacing.sm },
});
