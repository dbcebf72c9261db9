export { tones } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { DarkThemeScope, ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, radii, shadows, sizes, spacing, typography } from './tokens';
