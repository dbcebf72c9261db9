import { View } from 'react-native';

import { spacing } from '../theme';

/**
 * Lays out its children vertically with a gap from the spacing scale.
 *
 * @param {object} props Also takes the props of View.
 * @param {keyof typeof spacing | 'none'} [props.gap]
 * @param {'flex-start'|'center'|'flex-end'|'stretch'} [props.align]
 * @param {boolean} [props.grow] Takes the free space of its parent.
 */
export function Stack({ gap = 'md', align, grow = false, style, ...viewProps }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, grow && { flex: 1 }, style]}
      {...viewProps}
    />
  );
}

/**
 * Lays out its children horizontally, centred on the cross axis by default.
 *
 * @param {object} props Also takes the props of Stack.
 * @param {'flex-start'|'center'|'flex-end'|'space-between'} [props.justify]
 * @param {boolean} [props.wrap]
 */
export function Row({ gap = 'sm', align = 'center', justify, wrap = false, style, ...stackProps }) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row', justifyContent: justify },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...stackProps}
    />
  );
}
