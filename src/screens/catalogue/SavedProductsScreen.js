import { useTranslation } from 'react-i18next';

import { useListSavedProductsInfiniteQuery, useSavedProductIdsPrefetch } from '../../api/catalogue';
import { Screen, ScreenHeader } from '../../components';
import { ProductGrid } from '../products/ProductGrid';
import { renderSaveButton } from '../products/SaveProductButton';

export function SavedProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListSavedProductsInfiniteQuery();
  useSavedProductIdsPrefetch();
  return (
    <Screen>
      <ScreenHeader title={t('catalogue.saved.title')} />
      <ProductGrid
        query={query}
        renderAction={renderSaveButton}
        errorTitle={t('catalogue.products.loadFailed')}
        empty={{
          icon: 'heart-outline',
          title: t('catalogue.saved.emptyTitle'),
          message: t('catalogue.saved.emptyMessage'),
          action: {
            label: t('catalogue.saved.browse'),
            onPress: () => navigation.popTo('Catalogue'),
          },
        }}
      />
    </Screen>
  );
}
