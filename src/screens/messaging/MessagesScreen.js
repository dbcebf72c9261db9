import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, ScreenHeader, SearchField, SegmentedControl } from '../../components';
import { CallList } from '../calls/CallList';
import { useSearchText } from '../search/useSearchText';
import { ConversationList } from './list/ConversationList';

const SEGMENTS = ['all', 'unread', 'calls'];

export function MessagesScreen({ navigation }) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('all');
  const [searchText, setSearchText] = useState('');
  const q = useSearchText(searchText);

  return (
    <Screen background="surface">
      <ScreenHeader
        large
        title={t('navigation.tabs.Messages')}
        actions={
          <IconButton
            icon="square-edit-outline"
            label={t('messaging.newConversation.title')}
            onPress={() => navigation.navigate('NewConversation')}
          />
        }
      >
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('messaging.searchPlaceholder')}
        />
        <SegmentedControl
          options={SEGMENTS.map(value => ({ value, label: t(`messaging.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </ScreenHeader>
      {segment === 'calls' ? (
        <CallList q={q} />
      ) : (
        <ConversationList q={q} isUnread={segment === 'unread'} />
      )}
    </Screen>
  );
}
