import { useTranslation } from 'react-i18next';

import {
  useApproveJoinRequestMutation,
  useDeclineJoinRequestMutation,
  useGetOrganisationQuery,
  useListJoinRequestsInfiniteQuery,
} from '../../api/organisations';
import { PagedList, Screen, ScreenHeader, useAction } from '../../components';
import { AnswerRow } from '../connections/memberRows';

function JoinRequestRow({ organisationId, member }) {
  const { t } = useTranslation();
  const { runAction, isLoading } = useAction();
  const [approveJoinRequest] = useApproveJoinRequestMutation();
  const [declineJoinRequest] = useDeclineJoinRequestMutation();
  const answerRequest = (mutate, successMessage) =>
    runAction(() => mutate({ organisationId, userId: member.id }), { successMessage });
  return (
    <AnswerRow
      member={member}
      acceptLabel={t('organisations.requests.approve')}
      isLoading={isLoading}
      onAccept={() => answerRequest(approveJoinRequest, t('organisations.requests.approved'))}
      onDecline={() => answerRequest(declineJoinRequest, t('organisations.requests.declined'))}
    />
  );
}

export function JoinRequestsScreen({ route }) {
  const { organisationId } = route.params;
  const { t } = useTranslation();
  const { data: organisation } = useGetOrganisationQuery({ organisationId });
  const query = useListJoinRequestsInfiniteQuery({ organisationId });
  return (
    <Screen background="surface">
      <ScreenHeader title={t('organisations.requests.title')} subtitle={organisation?.name} />
      <PagedList
        query={query}
        layout="rows"
        renderItem={({ item }) => <JoinRequestRow organisationId={organisationId} member={item} />}
        empty={{
          icon: 'account-check-outline',
          title: t('organisations.requests.emptyTitle'),
          message: t('organisations.requests.emptyMessage'),
        }}
      />
    </Screen>
  );
}
