import { useTranslation } from 'react-i18next';

import { useSavedProductIdsPrefetch } from '../../api/catalogue';
import { useGetProductQuery } from '../../api/products';
import {
  Badge,
  Card,
  CompanyRow,
  CoverHeader,
  CoverScreen,
  ExpandableText,
  FactTiles,
  FlagRow,
  Gallery,
  Notice,
  Row,
  ScreenContent,
  Stack,
  Text,
  useCoverScroll,
} from '../../components';
import { useFormatters } from '../../hooks';
import { createThemedStyles, spacing } from '../../theme';
import { formatHsCode } from '../../utils';
import { ApproximatePrice } from '../markets/ApproximatePrice';
import { TranslatedText } from '../translation/TranslatedText';
import { ProductActionBar, ProductHeaderActions } from './ProductActions';
import { ProductPrice } from './ProductPrice';

const GALLERY_ASPECT_RATIO = 1.15;

export function ProductDetailScreen({ route }) {
  const query = useGetProductQuery({ productId: route.params.productId });
  useSavedProductIdsPrefetch();
  return (
    <CoverScreen query={query} coverAspectRatio={GALLERY_ASPECT_RATIO}>
      {product => <ProductDetail product={product} onRefresh={query.refetch} />}
    </CoverScreen>
  );
}

function ProductDetail({ product, onRefresh }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isCoverHidden, scrollProps } = useCoverScroll(GALLERY_ASPECT_RATIO);
  return (
    <>
      <ScreenContent padded={false} onRefresh={onRefresh} {...scrollProps}>
        <Gallery images={product.photos} aspectRatio={GALLERY_ASPECT_RATIO} />
        <ProductSummary product={product} />
        <Stack style={styles.details}>
          {product.status === 'hidden' && (
            <Notice tone="warning" icon="eye-off-outline" message={t('products.hiddenNotice')} />
          )}
          <Card padded={false}>
            <CompanyRow company={product.company} />
          </Card>
          <ProductDescription product={product} />
        </Stack>
      </ScreenContent>
      <ProductActionBar product={product} />
      <CoverHeader
        isCoverHidden={isCoverHidden}
        title={product.title}
        actions={<ProductHeaderActions product={product} />}
      />
    </>
  );
}

function ProductSummary({ product }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { hsCode, exportCountries } = product;
  return (
    <Stack gap="sm" style={styles.summary}>
      <Stack gap="none">
        <ProductPrice product={product} large />
        <ApproximatePrice
          minimum={product.priceMin}
          maximum={product.priceMax}
          currency={product.currency}
        />
      </Stack>
      <Text role="heading" variant="heading" selectable>
        {product.title}
      </Text>
      <TranslatedText
        sourceType="product"
        sourceId={product.id}
        sourceLang={product.sourceLang}
        texts={{ title: product.title, description: product.description }}
      />
      <FactTiles
        facts={[
          { label: t('products.facts.moq'), value: formatQuantity(product.moq, product.unit) },
          hsCode && { label: t('products.fields.hsCode'), value: formatHsCode(hsCode) },
          exportCountries.length > 0 && {
            label: t('companies.facts.exportCountries'),
            value: <FlagRow countries={exportCountries} />,
          },
        ]}
      />
    </Stack>
  );
}

function ProductDescription({ product }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {Boolean(product.description) && (
        <>
          <Text role="heading" variant="subheading">
            {t('products.fields.description')}
          </Text>
          <ExpandableText lineCount={10} color="textMuted" selectable>
            {product.description}
          </ExpandableText>
        </>
      )}
      <Row>
        <Badge icon="tag-outline" label={t(`reference.sectors.${product.sector}`)} />
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  details: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
