import { useTranslation } from 'react-i18next';

import {
  useAcceptTeamInvitationMutation,
  useDeclineTeamInvitationMutation,
  useListReceivedTeamInvitationsInfiniteQuery,
} from '../../../api/companies';
import {
  Button,
  Card,
  CompanyRow,
  FactTiles,
  PagedList,
  Row,
  Screen,
  ScreenHeader,
  showErrorToast,
  showToast,
  Text,
} from '../../../components';
import { useFormatters } from '../../../hooks';

export function TeamInvitationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListReceivedTeamInvitationsInfiniteQuery({});

  function openShowcase(company) {
    showToast(t('companies.invitations.joined', { name: company.name }));
    navigation.replace('Showcase', { companyId: company.id });
  }

  return (
    <Screen>
      <ScreenHeader title={t('companies.invitations.title')} />
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <InvitationCard key={item.id} invitation={item} onAccepted={openShowcase} />
        )}
        empty={{
          icon: 'email-open-outline',
          title: t('companies.invitations.emptyTitle'),
          message: t('companies.invitations.emptyMessage'),
        }}
      />
    </Screen>
  );
}

function InvitationCard({ invitation, onAccepted }) {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const [acceptInvitation, { isLoading: isAccepting }] = useAcceptTeamInvitationMutation();
  const [declineInvitation, { isLoading: isDeclining }] = useDeclineTeamInvitationMutation();
  const argument = { invitationId: invitation.id };
  return (
    <Card>
      <CompanyRow company={invitation.company} padded={false} />
      <FactTiles
        facts={[
          {
            label: t('companies.invitations.inviter'),
            value: formatMemberName(invitation.inviter),
          },
          {
            label: t('companies.invitations.role'),
            value: t(`companies.roles.${invitation.role}`),
          },
        ]}
      />
      <Text variant="secondary" color="textMuted">
        {t(`companies.roleDescriptions.${invitation.role}`)}
      </Text>
      <Row align="stretch" wrap>
        <Button
          grow
          variant="outline"
          label={t('companies.invitations.decline')}
          loading={isDeclining}
          disabled={isAccepting}
          onPress={() => declineInvitation(argument).unwrap().catch(showErrorToast)}
        />
        <Button
          grow
          label={t('companies.invitations.accept')}
          loading={isAccepting}
          disabled={isDeclining}
          onPress={() => acceptInvitation(argument).unwrap().then(onAccepted, showErrorToast)}
        />
      </Row>
    </Card>
  );
}
