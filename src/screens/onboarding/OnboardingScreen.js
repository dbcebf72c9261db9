import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, LanguageField, Row, TextLink } from '../../components';
import { useAccount } from '../../hooks';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppliedLanguage } from '../../hooks/useAppliedLanguage';
import { ProfileForm } from '../profile/ProfileForm';

/** Applies the chosen language at once, so that the rest of the form is readable. */
function PreferredLanguageField() {
  const { t } = useTranslation();
  const language = useWatch({ name: 'language' });
  useAppliedLanguage(language);
  return (
    <LanguageField
      name="language"
      label={t('profile.form.language')}
      hint={t('profile.form.languageHint')}
      required
    />
  );
}

/** Saving the form makes the account onboarded, and RootNavigator then moves on. */
export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const { language } = useAccount();
  const { requestSignOut, isSigningOut } = useSignOut();
  return (
    <ProfileForm
      title={t('onboarding.title')}
      subtitle={t('onboarding.step', { step: 1 })}
      showBack={false}
      actions={
        <IconButton
          icon="logout"
          label={t('auth.signOut.action')}
          loading={isSigningOut}
          onPress={requestSignOut}
        />
      }
      submitLabel={t('common.continue')}
      extraValues={{ language }}
      footer={
        <Row justify="center">
          <TextLink
            label={t('deletion.entry')}
            color="textMuted"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Row>
      }
    >
      <PreferredLanguageField />
    </ProfileForm>
  );
}
