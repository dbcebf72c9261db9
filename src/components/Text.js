import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';

import { fonts, typography, useTheme } from '../theme';

export const MAX_FONT_SCALE = 1.6;

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

const IsNestedContext = createContext(false);

/**
 * Text in a style of the type scale. Nested in another Text, it inherits what it does not set.
 *
 * @param {object} props Also takes the props of React Native's Text.
 * @param {keyof typeof typography} [props.variant] Default `body`.
 * @param {import('../theme/colors').ColorName} [props.color] Default `text`.
 * @param {keyof typeof fonts} [props.weight]
 * @param {'left'|'center'|'right'} [props.align]
 * @param {boolean} [props.tabular] Figures of equal width, for prices, rates and timers.
 */
export function Text({ variant, color, weight, align, tabular, style, children, ...textProps }) {
  const { colors } = useTheme();
  const isNested = useContext(IsNestedContext);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        !isNested && [typography.body, { color: colors.text }],
        variant && typography[variant],
        color && { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && TABULAR_FIGURES,
        style,
      ]}
      {...textProps}
    >
      <IsNestedContext.Provider value={true}>{children}</IsNestedContext.Provider>
    </NativeText>
  );
}
