import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useListCallsInfiniteQuery } from '../../api/calls';
import { Avatar, IconButton, ListRow, MetaText, PagedList, VerifiedName } from '../../components';
import { useFormatters } from '../../hooks';
import { joinParts } from '../../utils';
import { useNoResultsState } from '../search/SearchControls';
import { CALL_KIND_ICONS } from './CallButton';
import { describeCall } from './describeCall';
import { useStartCall } from './useStartCall';

function CallRow({ call, onCallBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatCallDuration, formatMemberName } = useFormatters();
  const { peer, kind, state, isOutgoing } = call;
  const { labelKey, isMissed } = describeCall({ kind, outcome: state }, isOutgoing);
  const name = formatMemberName(peer);

  return (
    <ListRow
      leading={<Avatar name={peer.name} uri={peer.photoUrl} size="large" />}
      title={<VerifiedName name={name} verified={peer.verified} />}
      subtitle={
        <>
          <MetaText
            icon={isOutgoing ? 'call-made' : 'call-received'}
            variant="secondary"
            color={isMissed ? 'error' : 'textMuted'}
          >
            {joinParts([
              t(labelKey),
              state === 'ended' && formatCallDuration(call.durationSeconds),
            ])}
          </MetaText>
          <MetaText>
            {joinParts([
              t(isOutgoing ? 'calls.log.outgoing' : 'calls.log.incoming'),
              formatDateTime(call.startedAt),
            ])}
          </MetaText>
        </>
      }
      trailing={
        !peer.isDeleted && (
          <IconButton
            icon={CALL_KIND_ICONS[kind]}
            label={t('calls.callBack', { name })}
            onPress={() => onCallBack(peer, kind)}
          />
        )
      }
      endIcon={null}
      onPress={() => navigation.navigate('Chat', { userId: peer.id })}
    />
  );
}

/** The member's call log. `q` searches the other members' cards. */
export const CallList = memo(function CallList({ q }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListCallsInfiniteQuery(q ? { q } : {});
  const startCall = useStartCall();
  const noResultsState = useNoResultsState();
  const emptyState = {
    icon: 'phone-outline',
    title: t('calls.log.emptyTitle'),
    message: t('calls.log.emptyMessage'),
    action: {
      label: t('calls.log.emptyAction'),
      onPress: () => navigation.navigate('NewConversation'),
    },
  };

  return (
    <PagedList
      query={query}
      layout="rows"
      renderItem={({ item }) => <CallRow call={item} onCallBack={startCall} />}
      keepPreviousItems={Boolean(q)}
      empty={q ? noResultsState : emptyState}
    />
  );
});
