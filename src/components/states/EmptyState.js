import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../i18n';
import { spacing } from '../../theme';
import { IconTile } from '../Badge';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { Text } from '../Text';

/**
 * Says why there is no content and what to do next.
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {import('../../theme/colors').Tone} [props.tone]
 * @param {{label: string, onPress: () => void}} [props.action] The props of a Button.
 */
export function EmptyState({ icon, title, message, tone = 'primary', action, style }) {
  return (
    <Stack align="center" style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Stack gap="sm" align="center" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="secondary" color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button variant="tonal" {...action} />}
    </Stack>
  );
}

/**
 * Says that loading failed, with the reason and a retry.
 *
 * @param {{error?: object, title?: string, onRetry: () => void}} props
 */
export function ErrorState({ error, title, onRetry, style }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error?.code === 'network_error' ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={title ?? t('common.states.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), variant: 'outline', onPress: () => onRetry() }}
      style={style}
    />
  );
}

/** Says that a record was removed or hidden. Also takes the props of EmptyState. */
export function UnavailableState(props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title={t('common.states.unavailable')}
      message={t('common.states.unavailableReason')}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xl * 2,
  },
  text: { maxWidth: 320 },
});
