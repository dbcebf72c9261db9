import { darkColors, lightColors, tones } from './colors';

const TEXT_PAIRS = [
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ...['text', 'textMuted', 'onPrimaryContainer', 'error'].flatMap(foreground => [
    [foreground, 'surface'],
    [foreground, 'background'],
  ]),
  ['primary', 'surface'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
];

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
