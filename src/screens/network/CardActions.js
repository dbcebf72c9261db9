import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar, Button, EditButton, Notice, Row, Stack, Text } from '../../components';
import { CallButton } from '../calls/CallButton';
import { useBlockActions } from '../connections/useBlockActions';
import { useConnectionActions } from '../connections/useConnectionActions';

export function MessageButton({ userId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      grow
      icon="message-text-outline"
      label={t('network.message')}
      onPress={() => navigation.navigate('Chat', { userId })}
      {...buttonProps}
    />
  );
}

export function OwnCardActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionBar>
      <EditButton onPress={() => navigation.navigate('EditProfile')} />
      <Button
        grow
        icon="qrcode-scan"
        label={t('network.scan.action')}
        onPress={() => navigation.navigate('ScanCard')}
      />
    </ActionBar>
  );
}

function BlockedCardActions({ card }) {
  const { t } = useTranslation();
  const { unblock, isLoading } = useBlockActions();
  return (
    <ActionBar
      summary={
        <Notice tone="neutral" icon="account-cancel-outline" message={t('network.block.notice')} />
      }
    >
      <Button
        grow
        variant="outline"
        label={t('profile.blocked.unblock')}
        loading={isLoading}
        onPress={() => unblock(card)}
      />
    </ActionBar>
  );
}

function ConnectionButton({ card }) {
  const { t } = useTranslation();
  const { invite, cancel, accept, isLoading } = useConnectionActions();
  const { action, ...buttonProps } = {
    none: { label: t('network.connect'), icon: 'account-plus-outline', action: invite },
    sent: { label: t('network.invited'), icon: 'clock-outline', variant: 'tonal', action: cancel },
    received: { label: t('network.accept'), icon: 'check', action: accept },
  }[card.connectionState];
  return <Button grow loading={isLoading} onPress={() => action(card)} {...buttonProps} />;
}

function InvitationSummary({ card }) {
  const { t } = useTranslation();
  const { decline, isLoading } = useConnectionActions();
  return (
    <Row gap="md">
      <Stack grow>
        <Text variant="secondary" weight="medium">
          {t('network.card.invitation', { name: card.name })}
        </Text>
      </Stack>
      <Button
        size="small"
        variant="outline"
        label={t('network.decline')}
        loading={isLoading}
        onPress={() => decline(card)}
      />
    </Row>
  );
}

/** The action bar of another member's card. */
export function CardActions({ card }) {
  if (card.isBlocked) {
    return <BlockedCardActions card={card} />;
  }
  const isConnected = card.connectionState === 'connected';
  return (
    <ActionBar summary={card.connectionState === 'received' && <InvitationSummary card={card} />}>
      {!isConnected && <ConnectionButton card={card} />}
      <Row align="stretch" style={styles.contactActions}>
        <MessageButton userId={card.id} variant={isConnected ? 'primary' : 'outline'} />
        <CallButton member={card} kind="voice" size="large" />
        {isConnected && <CallButton member={card} kind="video" size="large" />}
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  contactActions: { flexGrow: 1, maxWidth: '100%' },
});
