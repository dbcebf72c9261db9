import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { STATUS_APPEARANCES } from './statuses';

/** On an admin's own showcase: the next step towards the badge, until the company has it. */
export function VerificationNotice({ company }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = company.verification;
  if (status === 'verified') {
    return null;
  }
  return (
    <Notice
      {...STATUS_APPEARANCES[status]}
      message={t(`verification.statuses.${status}.title`)}
      action={{
        label: status === 'none' ? t('verification.submitDocuments') : t('verification.details'),
        icon: status === 'none' ? 'file-upload-outline' : 'arrow-right',
        onPress: () => navigation.navigate('Verification', { companyId: company.id }),
      }}
    />
  );
}
