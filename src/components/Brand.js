import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

const LOGO_SIZES = {
  medium: { side: 30, text: { fontSize: 22, lineHeight: 28 } },
  large: { side: 52, text: { fontSize: 40, lineHeight: 48, letterSpacing: -1.2 } },
};

const PATTERN_TILE_SIZE = 48;

/**
 * The mark and name of the app.
 *
 * @param {object} props
 * @param {keyof typeof LOGO_SIZES} [props.size]
 * @param {boolean} [props.inverted] White, for use on a BrandPattern.
 */
export function Logo({ size = 'medium', inverted = false }) {
  const { colors } = useTheme();
  const { side, text } = LOGO_SIZES[size];
  const leftColor = inverted ? colors.white : colors.primary;
  const rightColor = inverted ? colors.brandTint : colors.secondary;
  return (
    <Row gap={size === 'large' ? 'md' : 'sm'}>
      <Svg
        width={side}
        height={side}
        viewBox="0 0 64 64"
        fill="none"
        strokeWidth={6}
        strokeLinejoin="round"
      >
        <Path d="M23 14 41 32 23 50 5 32Z" stroke={leftColor} />
        <Path d="M41 14 59 32 41 50 23 32Z" stroke={rightColor} />
        <Path d="M27 18 37 28" stroke={leftColor} />
      </Svg>
      <Text
        variant="title"
        color={inverted ? 'white' : 'text'}
        allowFontScaling={false}
        style={text}
      >
        Ortak
      </Text>
    </Row>
  );
}

/** A View on the orange diamond pattern: the sign-in hero, a business card, a missing cover. */
export function BrandPattern({ style, children, ...viewProps }) {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View style={[{ backgroundColor: colors.brandEnd }, style]} {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={`${id}gradient`} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.brandStart} />
              <Stop offset="1" stopColor={colors.brandEnd} />
            </LinearGradient>
            <Pattern
              id={`${id}diamonds`}
              width={PATTERN_TILE_SIZE}
              height={PATTERN_TILE_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <Path
                d="M24 3 45 24 24 45 3 24ZM24 16 32 24 24 32 16 24Z"
                fill="none"
                stroke={colors.white}
                strokeOpacity={0.13}
                strokeWidth={1.5}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id}gradient)`} />
          <Rect width="100%" height="100%" fill={`url(#${id}diamonds)`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
