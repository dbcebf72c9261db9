import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  BrandPattern,
  Button,
  Card,
  EditButton,
  MetaText,
  Row,
  Stack,
  Text,
  VerifiedName,
} from '../../components';
import { useAccount, useFormatters } from '../../hooks';
import { spacing } from '../../theme';
import { joinParts } from '../../utils';

/** The member's own summary, with the ways to their business card and its form. */
export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { formatLocation } = useFormatters();
  const position = joinParts([account.title, account.companyName], ', ');
  return (
    <Card padded={false}>
      <BrandPattern style={styles.cover} />
      <Stack style={styles.body}>
        <Avatar
          name={account.name}
          uri={account.photoUrl}
          size="xlarge"
          ringed
          style={styles.avatar}
        />
        <Stack gap="xs">
          <VerifiedName variant="heading" name={account.name} verified={account.verified} />
          {Boolean(position) && <Text variant="secondary">{position}</Text>}
          <MetaText country={account.country}>
            {formatLocation(account.city, account.country)}
          </MetaText>
        </Stack>
        <Row align="stretch" wrap>
          <Button
            grow
            variant="tonal"
            icon="qrcode"
            label={t('profile.myCard')}
            onPress={() => navigation.navigate('BusinessCard', { userId: account.id })}
          />
          <EditButton onPress={() => navigation.navigate('EditProfile')} />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 64 },
  body: { padding: spacing.lg },
  avatar: { alignSelf: 'flex-start', marginTop: -60, marginBottom: -spacing.xs },
});
