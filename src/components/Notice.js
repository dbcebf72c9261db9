import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../hooks';
import { usePlatform } from '../platform/PlatformContext';
import { radii, spacing, tones, useTheme } from '../theme';
import { Icon } from './Icon';
import { TextLink } from './SectionHeader';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const TONE_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/**
 * A tinted message inside the content. Screen readers announce the `error` tone.
 *
 * @param {object} props
 * @param {string} props.message
 * @param {string} [props.title]
 * @param {import('../theme/colors').Tone} [props.tone]
 * @param {string} [props.icon] Default: the icon of the tone.
 * @param {{label: string, onPress: () => void}} [props.action]
 */
export function Notice({ message, title, tone = 'info', icon, action, style }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Row
      align="flex-start"
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon
        name={icon ?? TONE_ICONS[tone] ?? 'information-outline'}
        size="small"
        color={foreground}
        style={styles.icon}
      />
      <Stack gap="xs" align="flex-start" grow>
        {title && (
          <Text variant="label" weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="secondary" weight="medium" color={foreground}>
          {message}
        </Text>
        {action && <TextLink color="text" {...action} />}
      </Stack>
    </Row>
  );
}

/**
 * Says that a permission is denied and links to the system settings.
 *
 * @param {{permission: import('../platform/types').PermissionName, message?: string}} props
 */
export function PermissionNotice({ permission, message, style }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  return (
    <Notice
      tone="warning"
      message={message ?? t(`common.permissionDenied.${permission}`)}
      action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
      style={style}
    />
  );
}

/** A full-width banner, shown only while the device is offline. ScreenHeader includes one. */
export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      message={message ?? t('common.offline')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.control },
  icon: { marginTop: 1 },
  banner: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm, borderRadius: 0 },
});
