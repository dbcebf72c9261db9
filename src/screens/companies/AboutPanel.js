import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListCard, ListRow, Stack, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { spacing } from '../../theme';
import { TranslatedText } from '../translation/TranslatedText';

export function AboutPanel({ company }) {
  const { t } = useTranslation();
  const { formatCountries, formatDate, formatLocation, formatSectors } = useFormatters();
  const { description, exportCountries } = company;
  return (
    <Stack style={styles.panel}>
      <Card>
        <Text selectable color={description ? 'text' : 'textMuted'}>
          {description || t('companies.about.noDescription')}
        </Text>
        <TranslatedText
          sourceType="company"
          sourceId={company.id}
          sourceLang={company.sourceLang}
          texts={{ description }}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title={t('companies.about.location')}
          subtitle={formatLocation(company.city, company.country)}
        />
        <ListRow
          icon="tag-outline"
          title={t('companies.fields.sectors')}
          subtitle={formatSectors(company.sectors)}
        />
        {exportCountries.length > 0 && (
          <ListRow
            icon="earth"
            title={t('companies.facts.exportCountries')}
            subtitle={formatCountries(exportCountries)}
          />
        )}
        <ListRow
          icon="calendar-outline"
          title={t('companies.about.since')}
          subtitle={formatDate(company.createdAt, { withYear: true })}
        />
      </ListCard>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
