import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  BrandPattern,
  FactTiles,
  FlagRow,
  MetaText,
  Photo,
  Row,
  Stack,
  Text,
} from '../../components';
import { useFormatters } from '../../hooks';
import { createThemedStyles, spacing } from '../../theme';
import { joinParts } from '../../utils';
import { VerificationNotice } from '../verification/VerificationNotice';
import { VerifiedBadge } from '../verification/VerifiedBadge';

export const COVER_ASPECT_RATIO = 2.2;

const LOGO_OVERLAP = 36;

/** The cover, identity and figures of a company, followed by `children`. */
export function ShowcaseHero({ company, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatLocation, formatNumber, formatSectors } = useFormatters();
  const { exportCountries } = company;
  return (
    <View style={styles.hero}>
      {company.coverUrl ? (
        <Photo uri={company.coverUrl} style={styles.cover} />
      ) : (
        <BrandPattern style={styles.cover} />
      )}
      <Stack gap="sm" style={styles.body}>
        <Row align="flex-end" justify="space-between">
          <Avatar name={company.name} uri={company.logoUrl} shape="square" size="xlarge" ringed />
          {company.verified && <VerifiedBadge company={company} />}
        </Row>
        <Stack gap="none">
          <Text role="heading" variant="title">
            {company.name}
          </Text>
          <MetaText country={company.country} variant="secondary">
            {joinParts([
              formatLocation(company.city, company.country),
              formatSectors(company.sectors),
            ])}
          </MetaText>
        </Stack>
        <FactTiles
          facts={[
            {
              label: t('companies.tabs.products'),
              value: formatNumber(company.activeProductCount),
            },
            { label: t('companies.facts.deals'), value: formatNumber(company.awardedDealCount) },
            {
              label: t('companies.facts.exportCountries'),
              value: exportCountries.length > 0 ? <FlagRow countries={exportCountries} /> : null,
            },
          ]}
        />
        {company.viewerRole === 'admin' && <VerificationNotice company={company} />}
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  body: { marginTop: -LOGO_OVERLAP, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
}));
