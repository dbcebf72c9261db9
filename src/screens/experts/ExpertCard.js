import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Divider, FlagRow, MemberRow, MetaText, Row } from '../../components';
import { joinParts } from '../../utils';
import { useExpertOptions } from './useExpertOptions';

/** @param {{expert: import('../../api/generated/types').ExpertSummary}} props */
export function ExpertCard({ expert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLanguages } = useExpertOptions();
  const { member, userId } = expert;
  return (
    <Card onPress={() => navigation.navigate('Expert', { userId })}>
      <MemberRow
        member={member}
        subtitle={joinParts([t(`experts.types.${expert.type}`), member.city])}
        endIcon="chevron-right"
        padded={false}
      />
      <Divider />
      <MetaText icon="translate" numberOfLines={2}>
        {formatLanguages(expert.languages)}
      </MetaText>
      <Row>
        <MetaText icon="earth">{t('experts.fields.countries')}</MetaText>
        <FlagRow countries={expert.countries} />
      </Row>
    </Card>
  );
}
