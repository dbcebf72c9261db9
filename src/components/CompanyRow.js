import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../utils';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';
import { MetaText } from './MetaText';
import { VerifiedName } from './VerifiedMark';

/**
 * A ListRow for a company summary, with its product count if it has one. It opens the showcase.
 *
 * @param {{company: import('../api/generated/types').CompanyCard}} props Also takes the props
 *   of ListRow.
 */
export function CompanyRow({ company, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = company.activeProductCount;
  return (
    <ListRow
      leading={<Avatar name={company.name} uri={company.logoUrl} shape="square" />}
      title={<VerifiedName name={company.name} verified={company.verified} />}
      subtitle={
        <MetaText country={company.country}>
          {joinParts([company.city, count > 0 && t('companies.productCount', { count })])}
        </MetaText>
      }
      onPress={() => navigation.push('Showcase', { companyId: company.id })}
      {...rowProps}
    />
  );
}
