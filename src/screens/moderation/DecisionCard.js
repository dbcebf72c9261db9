import { useTranslation } from 'react-i18next';

import { Badge, Card, IconTile, MetaText, Row, Stack, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { joinParts } from '../../utils';
import { CATEGORY_TILES, OUTCOME_TONES } from './categories';

/** @param {{decision: import('../../api/generated/types').ModerationDecision, onPress?: Function}} props */
export function DecisionCard({ decision, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMemberName } = useFormatters();
  const { category, outcome, reason, targetType, company, organisation, member } = decision;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile {...CATEGORY_TILES[category]} />
        <Stack gap="xs" grow>
          <Text variant="subheading" numberOfLines={2}>
            {(company ?? organisation)?.name || formatMemberName(member)}
          </Text>
          <Row wrap>
            <Badge tone={OUTCOME_TONES[outcome]} label={t(`moderation.outcomes.${outcome}`)} />
            {category !== 'suspension' && (
              <Badge
                label={
                  targetType
                    ? t(`moderation.targets.${targetType}`)
                    : t(`moderation.categories.${category}`)
                }
              />
            )}
          </Row>
        </Stack>
      </Row>
      {Boolean(reason) && <Text>{reason}</Text>}
      <MetaText icon="shield-account-outline" numberOfLines={2}>
        {joinParts([formatDateTime(decision.createdAt), formatMemberName(decision.moderator)])}
      </MetaText>
    </Card>
  );
}
