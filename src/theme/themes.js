import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fonts } from './tokens';

function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.onPrimaryContainer,
      secondary: colors.secondary,
      secondaryContainer: colors.secondaryContainer,
      onSecondaryContainer: colors.secondary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textMuted,
      outline: colors.textMuted,
      outlineVariant: colors.border,
      error: colors.error,
      onError: colors.onError,
      errorContainer: colors.errorContainer,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
}

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  paperTheme: createPaperTheme(MD3LightTheme, lightColors),
  navigationTheme: createNavigationTheme(DefaultTheme, lightColors),
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  paperTheme: createPaperTheme(MD3DarkTheme, darkColors),
  navigationTheme: createNavigationTheme(DarkTheme, darkColors),
};
