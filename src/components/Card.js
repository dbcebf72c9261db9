import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

const CARD_PADDING = 14;

/**
 * A bordered surface with a gap between its children. With `onPress` it is a button; screen
 * readers then skip the controls inside it, so a card with buttons makes only its top pressable.
 *
 * @param {object} props Also takes the props of View, or of Pressable with `onPress`.
 * @param {boolean} [props.padded] False for content that reaches the edges, such as a photo.
 * @param {boolean} [props.highlighted] An orange border: the card needs the member's action.
 */
export function Card({ padded = true, highlighted = false, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        padded ? styles.padded : styles.clipped,
        highlighted && styles.highlighted,
        style,
      ]}
      {...containerProps}
    />
  );
}

/** A horizontal rule. `inset` keeps it clear of the edges of a card or list. */
export function Divider({ inset = false, style }) {
  const styles = useStyles();
  return <View style={[styles.divider, inset && styles.inset, style]} />;
}

/** A card of ListRows or MemberRows, with a divider between them. */
export function ListCard({ children, style }) {
  return (
    <Card padded={false} style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  padded: { padding: CARD_PADDING, gap: spacing.sm + 2 },
  clipped: { overflow: 'hidden' },
  highlighted: { borderColor: colors.primary },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.lg },
}));
