import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, ScreenHeader } from '../../../components';
import { useFormatters } from '../../../hooks';
import { CallButton } from '../../calls/CallButton';
import { useIsPeerTyping } from './typing';

/** `peer` is undefined until the chat has loaded. */
export function ChatHeader({ peer, restriction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMemberName } = useFormatters();
  const isTyping = useIsPeerTyping(peer?.id);
  const hasCard = peer && restriction !== 'recipient_unavailable';

  return (
    <ScreenHeader
      title={peer && formatMemberName(peer)}
      subtitle={isTyping ? t('messaging.typing') : peer?.companyName || peer?.title}
      verified={peer?.verified}
      leading={<Avatar name={peer?.name} uri={peer?.photoUrl} />}
      onTitlePress={
        hasCard ? () => navigation.push('BusinessCard', { userId: peer.id }) : undefined
      }
      actions={
        peer &&
        !restriction && (
          <>
            <CallButton member={peer} kind="voice" />
            <CallButton member={peer} kind="video" />
          </>
        )
      }
      offlineMessage={t('messaging.offline')}
    />
  );
}
