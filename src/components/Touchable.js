import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../theme';

/** Returns the `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size) {
  return Math.max(0, (sizes.touchTarget - size) / 2);
}

/** A Pressable that has the button role by default and dims while pressed. */
export function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
