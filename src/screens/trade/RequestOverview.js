import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Card,
  Divider,
  ExpandableText,
  FileRow,
  ListRow,
  MetaText,
  Row,
  Text,
  VerifiedName,
} from '../../components';
import { useFormatters } from '../../hooks';
import { TranslatedText } from '../translation/TranslatedText';
import { RequestFacts } from './RequestParts';
import { RequestStatusBadge } from './StatusBadges';

function BuyerRow({ company }) {
  const navigation = useNavigation();
  const { formatLocation } = useFormatters();
  return (
    <ListRow
      padded={false}
      leading={<Avatar name={company.name} uri={company.logoUrl} shape="square" />}
      title={<VerifiedName name={company.name} verified={company.verified} />}
      subtitle={
        <MetaText country={company.country}>
          {formatLocation(company.city, company.country)}
        </MetaText>
      }
      onPress={() => navigation.navigate('Showcase', { companyId: company.id })}
    />
  );
}

/** Everything that the buyer wrote and attached; for a supplier, also who the buyer is. */
export function RequestOverview({ request }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { title, description, sector, deadline } = request;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Row wrap>
          <RequestStatusBadge request={request} />
          {sector && <Badge label={t(`reference.sectors.${sector}`)} />}
        </Row>
        {deadline && (
          <MetaText icon="clock-outline">
            {t('trade.request.until', { date: formatDate(deadline) })}
          </MetaText>
        )}
      </Row>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {Boolean(description) && <ExpandableText lineCount={4}>{description}</ExpandableText>}
      <TranslatedText
        sourceType="request"
        sourceId={request.id}
        sourceLang={request.sourceLang}
        texts={{ title, description }}
      />
      <RequestFacts request={request} />
      {request.attachments.map(media => (
        <FileRow key={media.id} media={media} />
      ))}
      {request.side === 'supplier' && (
        <>
          <Divider />
          <BuyerRow company={request.company} />
        </>
      )}
    </Card>
  );
}
