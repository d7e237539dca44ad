import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { ColorScheme } from '../platform/types';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  fontScale: number;
  /** True at text sizes that need fewer items on a line. */
  hasLargeText: boolean;
}

const LARGE_FONT_SCALE = 1.2;
const MAX_FONT_SCALE = 2;

export function createTheme(scheme: ColorScheme, fontScale: number): Theme {
  const isDark = scheme === 'dark';
  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}

export const ThemeContext = createContext(createTheme('light', 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles of `buildStyles`, which runs once per theme. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
