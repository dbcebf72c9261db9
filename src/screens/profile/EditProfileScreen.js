import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();

  function handleSaved() {
    showToast(t('profile.saved'));
    navigation.goBack();
  }

  return (
    <ProfileForm title={t('profile.edit')} submitLabel={t('common.save')} onSaved={handleSaved} />
  );
}
