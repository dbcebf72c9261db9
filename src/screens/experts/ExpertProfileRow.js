import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetOwnExpertProfileQuery } from '../../api/experts';
import { ListRow } from '../../components';

/** The Profile tab's way to apply as an expert, and then to the application's status. */
export function ExpertProfileRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useGetOwnExpertProfileQuery().data?.profile;
  return (
    <ListRow
      icon="certificate-outline"
      tone="secondary"
      title={t('experts.profile')}
      subtitle={
        profile ? t(`experts.statuses.${profile.certStatus}.title`) : t('experts.applyHint')
      }
      onPress={() => navigation.navigate('ExpertApplication')}
    />
  );
}
