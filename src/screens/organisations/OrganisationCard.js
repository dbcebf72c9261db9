import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow, MetaText, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { joinParts } from '../../utils';
import { OrganisationBadges } from './OrganisationBadges';

/**
 * @param {object} props
 * @param {import('../../api/generated/types').OrganisationSummary} props.organisation
 * @param {'admin'|'member'} [props.role]
 */
export function OrganisationCard({ organisation, role }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { id, name, city, country, memberCount } = organisation;
  return (
    <Card onPress={() => navigation.navigate('Organisation', { organisationId: id })}>
      <ListRow
        leading={<Avatar name={name} uri={organisation.logoUrl} shape="square" size="large" />}
        title={
          <Text weight="semiBold" numberOfLines={2}>
            {name}
          </Text>
        }
        subtitle={
          <MetaText country={country}>
            {joinParts([
              city || t(`reference.countries.${country}`),
              t('organisations.memberCount', {
                count: memberCount,
                total: formatNumber(memberCount),
              }),
            ])}
          </MetaText>
        }
        endIcon="chevron-right"
        padded={false}
      />
      <OrganisationBadges organisation={organisation} role={role} />
    </Card>
  );
}
