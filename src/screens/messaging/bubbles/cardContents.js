import { useTranslation } from 'react-i18next';

import { IconTile, Row, Stack, Text, Touchable } from '../../../components';
import { useOpenLink } from '../../../navigation/links';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { OfferSummary, ProductSummary } from '../cardSummaries';

function CardFrame({ link, isOwn, onLongPress, children }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <Touchable
      role={link ? 'link' : 'none'}
      onPress={link ? () => openLink(link) : undefined}
      onLongPress={onLongPress}
      style={[styles.frame, isOwn && styles.ownFrame]}
    >
      {children}
    </Touchable>
  );
}

function HiddenCard({ icon, title, reason }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone="neutral" />
      <Stack gap="none" grow>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {reason}
        </Text>
      </Stack>
    </Row>
  );
}

export function ProductContent({ message: { product }, ...frameProps }) {
  const { t } = useTranslation();
  return (
    <CardFrame link={product && `ortak://products/${product.id}`} {...frameProps}>
      {product ? (
        <ProductSummary product={product} />
      ) : (
        <HiddenCard
          icon="package-variant-closed-remove"
          title={t('messaging.types.product')}
          reason={t('common.states.unavailable')}
        />
      )}
    </CardFrame>
  );
}

export function OfferContent({ message: { offer }, ...frameProps }) {
  const { t } = useTranslation();
  return (
    <CardFrame link={offer && `ortak://offers/${offer.id}`} {...frameProps}>
      {offer ? (
        <OfferSummary offer={offer} />
      ) : (
        <HiddenCard
          icon="lock-outline"
          title={t('messaging.types.offer')}
          reason={t('messaging.privateOffer')}
        />
      )}
    </CardFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownFrame: { borderColor: colors.surface },
}));
