import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button, IconTile, Notice, Screen, ScreenHeader, Stack, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { getErrorMessage } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { formatPhoneNumber } from './numberingPlans';
import { useCodeVerification } from './useCodeVerification';

export function VerifyCodeScreen({ route }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { contact, recipient } = route.params;
  const verification = useCodeVerification(route.params);
  const { code, error, lockSeconds, resendSeconds } = verification;
  const isLocked = lockSeconds > 0;

  return (
    <Screen background="surface">
      <ScreenHeader title={t('auth.code.title')} offlineMessage={t('errors.network_error')} />
      <KeyboardAwareScrollView
        bottomOffset={sizes.control * 2}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Stack align="center">
          <IconTile size="large" icon={contact.email ? 'email-outline' : 'cellphone-message'} />
          <Stack gap="xs">
            <Text color="textMuted" align="center">
              {t('auth.code.sentTo')}
            </Text>
            <Text variant="heading" align="center">
              {formatPhoneNumber(recipient)}
            </Text>
          </Stack>
        </Stack>
        <CodeInput
          label={t('auth.code.label')}
          value={code}
          hasError={Boolean(error) && code === ''}
          disabled={isLocked}
          onChange={verification.changeCode}
        />
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        {isLocked && (
          <Notice
            tone="error"
            icon="lock-outline"
            message={t('auth.errors.sign_in_locked', {
              retryAfterMinutes: Math.ceil(lockSeconds / 60),
            })}
          />
        )}
        <Stack gap="sm">
          <Button
            label={t('auth.code.submit')}
            disabled={code.length < CODE_LENGTH}
            loading={verification.isVerifying}
            onPress={() => verification.submitCode(code)}
          />
          {resendSeconds > 0 && !isLocked ? (
            <Text color="textMuted" align="center" tabular style={styles.countdown}>
              {t('auth.code.resendIn', { time: formatDuration(resendSeconds) })}
            </Text>
          ) : (
            <Button
              variant="text"
              label={t('auth.code.resend')}
              disabled={isLocked}
              loading={verification.isResending}
              onPress={verification.resendCode}
            />
          )}
        </Stack>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl },
  countdown: { paddingVertical: spacing.md },
});
