import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { darkTheme, lightTheme } from './themes';

/**
 * Returns a hook that gives the style sheet of the current theme.
 *
 * @example
 * const useStyles = createThemedStyles(({ colors }) => ({ row: { borderColor: colors.border } }));
 *
 * @template Styles
 * @param {(theme: typeof lightTheme) => Styles} getStyles
 * @returns {() => Styles}
 */
export function createThemedStyles(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(lightTheme));
  const darkStyles = StyleSheet.create(getStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
