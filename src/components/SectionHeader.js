import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';

const LINK_HEIGHT = 18;

/**
 * A small inline action without a box, such as "Show translation".
 *
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {import('../theme/colors').ColorName} [props.color]
 */
export function TextLink({ label, icon, color = 'onPrimaryContainer', style, ...pressableProps }) {
  return (
    <Touchable
      aria-label={label}
      hitSlop={getHitSlop(LINK_HEIGHT)}
      style={[styles.link, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size="small" color={color} />}
      <Text variant="label" color={color} style={styles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * The heading of a section, with an optional link.
 *
 * @param {{title: string, action?: {label: string, icon?: string, onPress: () => void}}} props
 */
export function SectionHeader({ title, action, style }) {
  return (
    <Row justify="space-between" style={[styles.header, style]}>
      <Text role="heading" variant="heading" style={styles.shrink}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
});
