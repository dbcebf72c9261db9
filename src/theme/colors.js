/** Colours that do not follow the colour scheme: brand surfaces and content drawn over media. */
const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  brandStart: '#E0590F',
  brandEnd: '#B23A06',
  brandTint: '#FFD9BF',
  destructive: '#DC2626',
  scrim: 'rgba(15, 23, 42, 0.68)',
  track: 'rgba(148, 163, 184, 0.35)',
  whiteOverlay: 'rgba(255, 255, 255, 0.14)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F6F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1F6',
  text: '#0F172A',
  textMuted: '#5B6B82',
  border: '#E2E8F0',
  primary: '#CF4408',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFF1E8',
  onPrimaryContainer: '#B23A06',
  secondary: '#0F766E',
  secondaryContainer: '#E6F6F4',
  info: '#1D4ED8',
  infoContainer: '#EAF1FF',
  success: '#047857',
  successContainer: '#E7F8F0',
  warning: '#92400E',
  warningContainer: '#FEF3D7',
  error: '#B91C1C',
  onError: '#FFFFFF',
  errorContainer: '#FDECEC',
};

export const darkColors = {
  ...fixedColors,
  background: '#0B1120',
  surface: '#151C2C',
  surfaceMuted: '#1F2839',
  text: '#F1F5F9',
  textMuted: '#9AA8BD',
  border: '#273246',
  primary: '#FF8A4C',
  onPrimary: '#1F0E04',
  primaryContainer: '#3A2012',
  onPrimaryContainer: '#FFB48A',
  secondary: '#5EDCCB',
  secondaryContainer: '#0F2F2D',
  info: '#93B7FF',
  infoContainer: '#16274A',
  success: '#5FD9A4',
  successContainer: '#0F2E23',
  warning: '#F7C566',
  warningContainer: '#35290D',
  error: '#FF9B9B',
  onError: '#2A0A0B',
  errorContainer: '#3B1719',
};

/** @typedef {keyof typeof lightColors} ColorName */
/** @typedef {'neutral'|'primary'|'secondary'|'info'|'success'|'warning'|'error'} Tone */

/** The foreground and background colour names of each tone. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  secondary: { foreground: 'secondary', background: 'secondaryContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};
