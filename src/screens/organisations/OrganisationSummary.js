import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  AvatarGroup,
  BrandPattern,
  Card,
  CountBadge,
  ExpandableText,
  ListCard,
  ListRow,
  MetaText,
  Notice,
  Row,
  Stack,
  Text,
} from '../../components';
import { useFormatters } from '../../hooks';
import { spacing } from '../../theme';
import { TranslatedText } from '../translation/TranslatedText';
import { OrganisationBadges } from './OrganisationBadges';

const SHOWN_AVATAR_COUNT = 3;

function StatusNotice({ organisation: { status, rejectReason } }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={status === 'pending' ? 'warning' : 'error'}
      title={t(`organisations.statuses.${status}.label`)}
      message={rejectReason ?? t(`organisations.statuses.${status}.message`)}
    />
  );
}

function MemberLinks({ organisation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { id: organisationId, memberCount, firstMembers, joinRequestCount } = organisation;
  return (
    <ListCard>
      {joinRequestCount > 0 && (
        <ListRow
          icon="account-clock-outline"
          tone="warning"
          title={
            <Row>
              <Text weight="semiBold" style={styles.shrink}>
                {t('organisations.requests.title')}
              </Text>
              <CountBadge count={joinRequestCount} />
            </Row>
          }
          onPress={() => navigation.navigate('JoinRequests', { organisationId })}
        />
      )}
      <ListRow
        leading={
          <AvatarGroup
            avatars={firstMembers
              .slice(0, SHOWN_AVATAR_COUNT)
              .map(member => ({ name: member.name, uri: member.photoUrl }))}
          />
        }
        title={t('organisations.memberCount', {
          count: memberCount,
          total: formatNumber(memberCount),
        })}
        onPress={() => navigation.navigate('OrganisationMembers', { organisationId })}
      />
    </ListCard>
  );
}

export function OrganisationIdentity({ organisation }) {
  const { formatLocation } = useFormatters();
  const { name, city, country, description } = organisation;
  return (
    <Card padded={false}>
      <BrandPattern style={styles.cover} />
      <Stack gap="sm" style={styles.body}>
        <Avatar name={name} uri={organisation.logoUrl} shape="square" size="xlarge" ringed />
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <MetaText country={country} variant="secondary">
          {formatLocation(city, country)}
        </MetaText>
        <OrganisationBadges organisation={organisation} role={organisation.viewerRole} />
        <ExpandableText>{description}</ExpandableText>
        <TranslatedText
          sourceType="organisation"
          sourceId={organisation.id}
          sourceLang={organisation.sourceLang}
          texts={{ description }}
        />
      </Stack>
    </Card>
  );
}

/** The top of an organisation's page: its status, identity, description and members. */
export function OrganisationSummary({ organisation }) {
  return (
    <>
      {organisation.status !== 'listed' && <StatusNotice organisation={organisation} />}
      <OrganisationIdentity organisation={organisation} />
      <MemberLinks organisation={organisation} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { height: 72 },
  body: { marginTop: -44, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  shrink: { flexShrink: 1 },
});
