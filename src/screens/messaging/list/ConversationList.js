import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ALL_CONVERSATIONS, useListConversationsInfiniteQuery } from '../../../api/messaging';
import { PagedList } from '../../../components';
import { selectOutboxMessages } from '../../../store/outboxSlice';
import { useNoResultsState } from '../../search/SearchControls';
import { ConversationRow } from './ConversationRow';

/** Puts the chats that have unsent messages first, also those that the server does not know yet. */
function addUnsentConversations(conversations, outboxMessages) {
  const unsentByPeerId = new Map();
  for (const message of [...outboxMessages].reverse()) {
    const peer = message.recipient;
    if (!unsentByPeerId.has(peer.id)) {
      const stored = conversations.find(conversation => conversation.peer.id === peer.id);
      unsentByPeerId.set(peer.id, { peer, unreadCount: 0, ...stored, lastMessage: message });
    }
  }
  return [
    ...unsentByPeerId.values(),
    ...conversations.filter(({ peer }) => !unsentByPeerId.has(peer.id)),
  ];
}

function getPeerId(conversation) {
  return conversation.peer.id;
}

function renderConversation({ item }) {
  return <ConversationRow {...item} />;
}

function useEmptyState(q, isUnread) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const noResultsState = useNoResultsState();
  if (q) {
    return noResultsState;
  }
  if (isUnread) {
    return {
      icon: 'check-all',
      tone: 'success',
      title: t('messaging.noUnread.title'),
      message: t('messaging.noUnread.message'),
    };
  }
  return {
    icon: 'message-text-outline',
    title: t('messaging.empty.title'),
    message: t('messaging.empty.message'),
    action: {
      label: t('messaging.newConversation.title'),
      onPress: () => navigation.navigate('NewConversation'),
    },
  };
}

export const ConversationList = memo(function ConversationList({ q, isUnread }) {
  const { t } = useTranslation();
  const isFiltered = Boolean(q) || isUnread;
  // The full list stays subscribed, so that events keep it current while a filter is shown.
  const fullQuery = useListConversationsInfiniteQuery(ALL_CONVERSATIONS);
  const filteredQuery = useListConversationsInfiniteQuery({ q, isUnread }, { skip: !isFiltered });
  const outboxMessages = useSelector(selectOutboxMessages);
  const addUnsent = useCallback(
    conversations => addUnsentConversations(conversations, outboxMessages),
    [outboxMessages],
  );

  return (
    <PagedList
      query={isFiltered ? filteredQuery : fullQuery}
      layout="rows"
      selectItems={isFiltered ? undefined : addUnsent}
      keyExtractor={getPeerId}
      renderItem={renderConversation}
      keepPreviousItems={Boolean(q)}
      empty={useEmptyState(q, isUnread)}
      errorTitle={t('messaging.loadFailed')}
    />
  );
});
