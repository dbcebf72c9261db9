import { useTranslation } from 'react-i18next';

import { useListCompanyProductsInfiniteQuery } from '../../api/products';
import { Card, PagedList, Screen, ScreenHeader } from '../../components';
import { ProductSummary } from './cardSummaries';

/** Lists the active products of `companyId`, and attaches one in the chat with `userId`. */
export function ProductPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { companyId, userId } = route.params;
  const query = useListCompanyProductsInfiniteQuery({ companyId, status: 'active' });

  return (
    <Screen>
      <ScreenHeader title={t('messaging.productPicker.title')} />
      <PagedList
        query={query}
        renderItem={({ item: product }) => (
          <Card onPress={() => navigation.popTo('Chat', { userId, productId: product.id })}>
            <ProductSummary product={product} />
          </Card>
        )}
        empty={{
          icon: 'package-variant-closed',
          title: t('messaging.productPicker.emptyTitle'),
          message: t('messaging.productPicker.emptyMessage'),
        }}
      />
    </Screen>
  );
}
