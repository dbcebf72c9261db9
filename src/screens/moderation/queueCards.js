import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, IconTile, MetaText, Row, Stack, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { TARGET_ICONS } from './categories';

function CaseCard({ leading, title, subtitle, submittedAt, onPress, children }) {
  const { formatRelativeTime } = useFormatters();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {leading}
        <Stack gap="none" grow>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle}
        </Stack>
      </Row>
      <Row wrap justify="space-between">
        <Row wrap>{children}</Row>
        <MetaText icon="clock-outline">{formatRelativeTime(submittedAt)}</MetaText>
      </Row>
    </Card>
  );
}

/** `applicant` is the summary of a company, a member or an organisation. */
function ApplicationCard({ applicant, shape, ...cardProps }) {
  const { formatLocation } = useFormatters();
  const { name, city, country } = applicant;
  return (
    <CaseCard
      leading={<Avatar name={name} uri={applicant.logoUrl ?? applicant.photoUrl} shape={shape} />}
      title={name}
      subtitle={<MetaText country={country}>{formatLocation(city, country)}</MetaText>}
      {...cardProps}
    />
  );
}

export function VerificationCaseCard({ item: { company, taxNumber, submittedAt }, onPress }) {
  return (
    <ApplicationCard applicant={company} shape="square" submittedAt={submittedAt} onPress={onPress}>
      <Badge icon="identifier" label={taxNumber} />
    </ApplicationCard>
  );
}

export function CertificateCaseCard({ item: { member, type, submittedAt }, onPress }) {
  const { t } = useTranslation();
  return (
    <ApplicationCard applicant={member} submittedAt={submittedAt} onPress={onPress}>
      <Badge tone="secondary" label={t(`experts.types.${type}`)} />
    </ApplicationCard>
  );
}

export function OrganisationCaseCard({ item, onPress }) {
  const { t } = useTranslation();
  return (
    <ApplicationCard
      applicant={item}
      shape="square"
      submittedAt={item.submittedAt}
      onPress={onPress}
    >
      <Badge tone="info" label={t(`organisations.kinds.${item.kind}`)} />
    </ApplicationCard>
  );
}

export function ReportCaseCard({ item, onPress }) {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  return (
    <CaseCard
      leading={<IconTile icon={TARGET_ICONS[item.targetType]} tone="warning" />}
      title={item.company?.name ?? formatMemberName(item.author)}
      subtitle={<MetaText>{t(`moderation.reasons.${item.firstReason}`)}</MetaText>}
      submittedAt={item.submittedAt}
      onPress={onPress}
    >
      <Badge label={t(`moderation.targets.${item.targetType}`)} />
      <Badge tone="warning" label={t('moderation.case.reportCount', { count: item.reportCount })} />
    </CaseCard>
  );
}
