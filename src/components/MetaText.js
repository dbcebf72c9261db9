import { StyleSheet, useWindowDimensions } from 'react-native';

import { Flag } from './Flag';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/**
 * Muted text after a flag or a small icon: a location, a deadline, a status. It takes one line,
 * or two with large text.
 *
 * @param {object} props Also takes the props of Text.
 * @param {string} [props.country]
 * @param {string} [props.icon]
 */
export function MetaText({ country, icon, color = 'textMuted', ...textProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs" style={styles.shrink}>
      {country && <Flag country={country} />}
      {icon && <Icon name={icon} size="tiny" color={color} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={fontScale > 1 ? 2 : 1}
        style={styles.shrink}
        {...textProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1, maxWidth: '100%' },
});
