import { StyleSheet } from 'react-native';

import { Flag } from './Flag';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/**
 * One muted line after a flag or a small icon: a location, a deadline, a status.
 *
 * @param {object} props Also takes the props of Text.
 * @param {string} [props.country]
 * @param {string} [props.icon]
 */
export function MetaText({ country, icon, color = 'textMuted', ...textProps }) {
  return (
    <Row gap="xs" style={styles.shrink}>
      {country && <Flag country={country} />}
      {icon && <Icon name={icon} size="tiny" color={color} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        style={styles.shrink}
        {...textProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
