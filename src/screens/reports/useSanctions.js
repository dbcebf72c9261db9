import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useRevokeCertificationMutation,
  useRevokeVerificationMutation,
  useSuspendMemberMutation,
} from '../../api/moderation';
import { useDecision } from './useDecision';
import { useIsModerator } from './useIsModerator';

/** Returns the functions that list a moderator's menu actions; for other members they list none. */
export function useSanctions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useIsModerator();
  const requestDecision = useDecision();
  const [revokeVerification] = useRevokeVerificationMutation();
  const [revokeCertification] = useRevokeCertificationMutation();
  const [suspendMember] = useSuspendMemberMutation();

  const createRevokeAction = (label, holder, revokeBadge) => ({
    label,
    icon: 'shield-remove-outline',
    destructive: true,
    onPress: () =>
      requestDecision({
        outcome: 'revoked',
        title: label,
        message: t('moderation.revoke.message', { name: holder.name }),
        submitLabel: label,
        sendDecision: body => revokeBadge({ caseId: holder.id, body }),
      }),
  });

  async function requestSuspension(member) {
    const isSuspended = await requestDecision({
      outcome: 'suspended',
      title: t('moderation.suspend.title', { name: member.name }),
      message: t('moderation.suspend.message'),
      submitLabel: t('moderation.suspend.action'),
      sendDecision: body => suspendMember({ userId: member.id, body }),
    });
    if (isSuspended) {
      navigation.goBack();
    }
  }

  return {
    listCompanyActions: company =>
      isModerator && company.verified && !company.viewerRole
        ? [createRevokeAction(t('moderation.revoke.verification'), company, revokeVerification)]
        : [],
    listMemberActions: member =>
      isModerator
        ? [
            member.expertType &&
              createRevokeAction(t('moderation.revoke.certification'), member, revokeCertification),
            {
              label: t('moderation.suspend.action'),
              icon: 'account-lock-outline',
              destructive: true,
              onPress: () => requestSuspension(member),
            },
          ].filter(Boolean)
        : [],
  };
}
