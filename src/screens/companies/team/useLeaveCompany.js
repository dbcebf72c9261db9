import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRemoveTeamMemberMutation } from '../../../api/companies';
import { showErrorToast, showToast, useConfirm } from '../../../components';
import { useAccount } from '../../../hooks';

/** Asks, then takes the member off their team. The only member is told that the company closes. */
export function useLeaveCompany({ isOnlyMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { id: userId, companyId, companyName } = useAccount();
  const [removeTeamMember, { isLoading }] = useRemoveTeamMemberMutation();

  async function requestLeave() {
    const textKey = isOnlyMember ? 'companies.close' : 'companies.leave';
    const isConfirmed = await confirm({
      title: t(`${textKey}.title`, { name: companyName }),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.action`),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await removeTeamMember({ companyId, userId, closeCompany: isOnlyMember }).unwrap();
      showToast(t(`${textKey}.done`));
      navigation.popToTop();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { requestLeave, isLeaving: isLoading };
}
