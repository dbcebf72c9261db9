import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRemoveTeamMemberMutation } from '../../../api/companies';
import { useAction } from '../../../components';
import { useAccount } from '../../../hooks';

/** Asks, then takes the member off their team. The only member is told that the company closes. */
export function useLeaveCompany({ isOnlyMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isLoading } = useAction();
  const { id: userId, companyId, companyName } = useAccount();
  const [removeTeamMember] = useRemoveTeamMemberMutation();

  async function requestLeave() {
    const textKey = isOnlyMember ? 'companies.close' : 'companies.leave';
    const leaveTeam = () => removeTeamMember({ companyId, userId, closeCompany: isOnlyMember });
    const hasLeft = await runAction(leaveTeam, {
      confirmation: {
        title: t(`${textKey}.title`, { name: companyName }),
        message: t(`${textKey}.message`),
        confirmLabel: t(`${textKey}.action`),
        destructive: true,
      },
      successMessage: t(`${textKey}.done`),
    });
    if (hasLeft) {
      navigation.popToTop();
    }
  }

  return { requestLeave, isLeaving: isLoading };
}
