import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, IconButton, MemberRow, Row } from '../../components';
import { useConnectionActions } from './useConnectionActions';

/** Below this width at the normal text size, a labelled button leaves no room for the name. */
const MIN_WIDTH_FOR_LABELS = 380;

/** A MemberRow that opens the member's business card. */
export function LinkedMemberRow({ member, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <MemberRow
      member={member}
      onPress={() => navigation.push('BusinessCard', { userId: member.id })}
      {...rowProps}
    />
  );
}

export function ConnectionRow({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkedMemberRow
      member={member}
      trailing={
        <IconButton
          icon="message-text-outline"
          label={t('network.messageMember', { name: member.name })}
          onPress={() => navigation.navigate('Chat', { userId: member.id })}
        />
      }
    />
  );
}

/** A member who awaits an answer. `onAccept` and `onDecline` receive the member. */
export function AnswerRow({ member, acceptLabel, isLoading, onAccept, onDecline }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const accessibleLabel = `${acceptLabel}: ${member.name}`;
  const acceptProps = { disabled: isLoading, onPress: () => onAccept(member) };
  return (
    <LinkedMemberRow
      member={member}
      trailing={
        <Row>
          <IconButton
            icon="close"
            label={t('network.declineMember', { name: member.name })}
            disabled={isLoading}
            onPress={() => onDecline(member)}
          />
          {width / fontScale < MIN_WIDTH_FOR_LABELS ? (
            <IconButton icon="check" variant="primary" label={accessibleLabel} {...acceptProps} />
          ) : (
            <Button
              size="small"
              label={acceptLabel}
              aria-label={accessibleLabel}
              {...acceptProps}
            />
          )}
        </Row>
      }
    />
  );
}

export function ReceivedInvitationRow({ member }) {
  const { t } = useTranslation();
  const { accept, decline, isLoading } = useConnectionActions();
  return (
    <AnswerRow
      member={member}
      acceptLabel={t('network.accept')}
      isLoading={isLoading}
      onAccept={accept}
      onDecline={decline}
    />
  );
}

export function SentInvitationRow({ member }) {
  const { t } = useTranslation();
  const { cancel, isLoading } = useConnectionActions();
  return (
    <LinkedMemberRow
      member={member}
      trailing={
        <Button
          size="small"
          variant="outline"
          label={t('network.withdraw.action')}
          loading={isLoading}
          onPress={() => cancel(member)}
        />
      }
    />
  );
}
