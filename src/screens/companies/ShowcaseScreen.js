import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCompanyQuery } from '../../api/companies';
import { useListCompanyProductsInfiniteQuery } from '../../api/products';
import {
  ChipRow,
  CoverHeader,
  CoverScreen,
  SegmentedControl,
  useCoverScroll,
} from '../../components';
import { ProductGrid } from '../products/ProductGrid';
import { AboutPanel } from './AboutPanel';
import { ShowcaseActionBar, ShowcaseHeaderActions } from './ShowcaseActions';
import { COVER_ASPECT_RATIO, ShowcaseHero } from './ShowcaseHero';
import { TeamPanel } from './team/TeamPanel';

const TABS = ['products', 'about', 'team'];
const PRODUCT_STATUSES = ['active', 'hidden'];
const PANEL_BY_TAB = { about: AboutPanel, team: TeamPanel };

/** The other tabs take the place of the grid's items, so that the hero and its scroll offset stay. */
function getPanelProps(tab, company) {
  const Panel = PANEL_BY_TAB[tab];
  return (
    Panel && {
      data: [],
      header: null,
      ListEmptyComponent: <Panel company={company} />,
      ListFooterComponent: null,
      onEndReached: null,
    }
  );
}

function getEmptyStateName(company, status) {
  if (status === 'hidden') {
    return 'hidden';
  }
  return company.viewerRole === 'admin' ? 'admin' : 'visitor';
}

export function ShowcaseScreen({ route }) {
  const { companyId } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState('products');
  const [status, setStatus] = useState('active');
  const companyQuery = useGetCompanyQuery({ companyId });
  const productsQuery = useListCompanyProductsInfiniteQuery({ companyId, status });
  const { isCoverHidden, scrollProps } = useCoverScroll(COVER_ASPECT_RATIO);

  const tabOptions = TABS.map(value => ({ value, label: t(`companies.tabs.${value}`) }));
  const statusOptions = PRODUCT_STATUSES.map(value => ({
    value,
    label: t(`products.statuses.${value}`),
  }));
  const refetchQueries = () =>
    Promise.all([companyQuery.refetch(), productsQuery.refetch({ refetchCachedPages: false })]);

  function renderShowcase(company) {
    const emptyStateName = getEmptyStateName(company, status);
    return (
      <>
        <ProductGrid
          query={productsQuery}
          onRefresh={refetchQueries}
          cover={
            <ShowcaseHero company={company}>
              <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
            </ShowcaseHero>
          }
          header={
            company.viewerRole && (
              <ChipRow options={statusOptions} value={status} onChange={setStatus} />
            )
          }
          empty={{
            icon: status === 'hidden' ? 'eye-off-outline' : 'package-variant-closed',
            title: t(`products.empty.${emptyStateName}.title`),
            message: t(`products.empty.${emptyStateName}.message`),
          }}
          {...scrollProps}
          {...getPanelProps(tab, company)}
        />
        <ShowcaseActionBar company={company} />
        <CoverHeader
          isCoverHidden={isCoverHidden}
          title={company.name}
          verified={company.verified}
          actions={<ShowcaseHeaderActions company={company} />}
        />
      </>
    );
  }

  return (
    <CoverScreen query={companyQuery} coverAspectRatio={COVER_ASPECT_RATIO}>
      {renderShowcase}
    </CoverScreen>
  );
}
