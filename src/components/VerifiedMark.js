import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** The blue mark of a verified company or member. */
function VerifiedMark({ size = 'small' }) {
  const { t } = useTranslation();
  return <Icon name="check-decagram" size={size} color="info" label={t('common.verified')} />;
}

/**
 * A name, followed by the verified mark when `verified` and then by `children`, such as a Badge.
 * The name is truncated before the mark is. Also takes the props of Text.
 */
export function VerifiedName({ name, verified = false, children, ...textProps }) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Text
        weight={textProps.variant ? undefined : 'semiBold'}
        numberOfLines={1}
        style={styles.shrink}
        {...textProps}
      >
        {name}
      </Text>
      {verified && <VerifiedMark />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1, maxWidth: '100%' },
});
