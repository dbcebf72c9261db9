import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SECTORS } from '../../api/generated/reference';
import { Card, IconTile, Row, SectionHeader, Text } from '../../components';
import { useAccount } from '../../hooks';
import { spacing } from '../../theme';

const COLLAPSED_TILE_COUNT = 6;
/** Fits the longest word of any label. Two fit on the narrowest phone, and one at large text. */
const TILE_WIDTH = 156;

const TILE_BY_SECTOR = {
  textiles: { icon: 'rug', tone: 'primary' },
  apparel: { icon: 'tshirt-crew-outline', tone: 'info' },
  leather: { icon: 'bag-personal-outline', tone: 'warning' },
  food: { icon: 'food-apple-outline', tone: 'success' },
  agriculture: { icon: 'barley', tone: 'warning' },
  construction: { icon: 'wall', tone: 'secondary' },
  metals: { icon: 'anvil', tone: 'info' },
  machinery: { icon: 'cog-outline', tone: 'secondary' },
  automotive: { icon: 'car-outline', tone: 'primary' },
  chemicals: { icon: 'flask-outline', tone: 'success' },
  plastics: { icon: 'bottle-soda-outline', tone: 'info' },
  energy: { icon: 'lightning-bolt-outline', tone: 'warning' },
  mining: { icon: 'pickaxe', tone: 'secondary' },
  furniture: { icon: 'sofa-outline', tone: 'primary' },
  electronics: { icon: 'chip', tone: 'info' },
  medical: { icon: 'stethoscope', tone: 'success' },
  cosmetics: { icon: 'lipstick', tone: 'primary' },
  packaging: { icon: 'package-variant-closed', tone: 'warning' },
  logistics: { icon: 'truck-outline', tone: 'info' },
  tourism: { icon: 'airplane', tone: 'secondary' },
  software: { icon: 'code-tags', tone: 'success' },
  business_services: { icon: 'briefcase-outline', tone: 'primary' },
};

/** The sectors to browse by, the member's own first. */
export function SectorTiles({ onSelect }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const sectors = [...new Set([...useAccount().sectors, ...SECTORS])];
  const toggleLabel = isExpanded
    ? t('common.showLess')
    : t('catalogue.sectors.showAll', { total: sectors.length });
  return (
    <>
      <SectionHeader
        title={t('catalogue.sectors.title')}
        action={{ label: toggleLabel, onPress: () => setIsExpanded(!isExpanded) }}
      />
      <Row wrap align="stretch">
        {(isExpanded ? sectors : sectors.slice(0, COLLAPSED_TILE_COUNT)).map(sector => (
          <Card
            key={sector}
            aria-label={t(`reference.sectors.${sector}`)}
            onPress={() => onSelect(sector)}
            style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}
          >
            <IconTile {...TILE_BY_SECTOR[sector]} />
            <Text variant="label" style={styles.label}>
              {t(`reference.sectors.${sector}`)}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.sm,
    paddingRight: spacing.xs,
  },
  label: { flex: 1 },
});
