import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListConnectionInvitationsInfiniteQuery } from '../../api/connections';
import { PagedList, Screen, ScreenHeader, SegmentedControl } from '../../components';
import { ReceivedInvitationRow, SentInvitationRow } from '../connections/memberRows';
import { useInvitationCount } from './useInvitationCount';

export function InvitationsScreen({ route }) {
  const { t } = useTranslation();
  const [direction, setDirection] = useState(route.params?.direction ?? 'received');
  const query = useListConnectionInvitationsInfiniteQuery({ direction });
  const InvitationRow = direction === 'sent' ? SentInvitationRow : ReceivedInvitationRow;
  const options = [
    {
      value: 'received',
      label: t('network.invitations.received.label'),
      count: useInvitationCount(),
    },
    { value: 'sent', label: t('network.invitations.sent.label') },
  ];
  return (
    <Screen background="surface">
      <ScreenHeader title={t('network.invitations.title')}>
        <SegmentedControl options={options} value={direction} onChange={setDirection} />
      </ScreenHeader>
      <PagedList
        query={query}
        layout="rows"
        renderItem={({ item }) => <InvitationRow member={item} />}
        empty={{
          icon: 'account-plus-outline',
          title: t(`network.invitations.${direction}.emptyTitle`),
          message: t(`network.invitations.${direction}.emptyMessage`),
        }}
      />
    </Screen>
  );
}
