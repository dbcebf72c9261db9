import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useListIncomingRequestsInfiniteQuery,
  useListOwnOffersInfiniteQuery,
  useListOwnRequestsInfiniteQuery,
} from '../../api/trade';
import { ChipRow, PagedList } from '../../components';
import { useAccount } from '../../hooks';
import { IncomingRequestCard, OwnRequestCard } from './RequestCards';
import { OwnOfferCard } from './OwnOfferCard';

const renderOwnRequest = ({ item }) => <OwnRequestCard request={item} />;
const renderIncomingRequest = ({ item }) => <IncomingRequestCard request={item} />;
const renderOwnOffer = ({ item }) => <OwnOfferCard offer={item} />;

/** A segment's list under its stage filters. `emptyAction` belongs to the empty `active` stage. */
function StageList({ segment, stages, useListQuery, emptyIcon, emptyAction, ...listProps }) {
  const { t } = useTranslation();
  const { companyId } = useAccount();
  const [stage, setStage] = useState('active');
  // The server ignores `companyId`. It keeps one company's cached lists from another's.
  const query = useListQuery({ stage, companyId });
  return (
    <PagedList
      query={query}
      header={
        <ChipRow
          options={stages.map(value => ({ value, label: t(`trade.stages.${value}`) }))}
          value={stage}
          onChange={setStage}
        />
      }
      empty={{
        icon: emptyIcon,
        title: t(`trade.empty.${segment}.${stage}.title`),
        message: t(`trade.empty.${segment}.${stage}.message`),
        action: stage === 'active' ? emptyAction : undefined,
      }}
      errorTitle={t(`trade.loadFailed.${segment}`)}
      {...listProps}
    />
  );
}

export function OwnRequestList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StageList
      segment="requests"
      stages={['active', 'draft', 'awarded', 'ended']}
      useListQuery={useListOwnRequestsInfiniteQuery}
      renderItem={renderOwnRequest}
      emptyIcon="handshake-outline"
      emptyAction={{
        label: t('trade.empty.browseCatalogue'),
        onPress: () => navigation.navigate('Catalogue'),
      }}
      hasFloatingButton
    />
  );
}

/** Returns the member's next step towards being matched, if the member can take it. */
function useSupplierSetupAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companyId, companyRole } = useAccount();
  if (!companyId) {
    return { label: t('trade.createCompany'), onPress: () => navigation.navigate('CompanyEditor') };
  }
  return companyRole === 'admin'
    ? { label: t('trade.empty.addProduct'), onPress: () => navigation.navigate('ProductEditor') }
    : undefined;
}

export function IncomingRequestList() {
  return (
    <StageList
      segment="incoming"
      stages={['active', 'new', 'ended', 'dismissed']}
      useListQuery={useListIncomingRequestsInfiniteQuery}
      renderItem={renderIncomingRequest}
      emptyIcon="inbox-arrow-down-outline"
      emptyAction={useSupplierSetupAction()}
    />
  );
}

export function OwnOfferList() {
  return (
    <StageList
      segment="offers"
      stages={['active', 'awarded', 'ended']}
      useListQuery={useListOwnOffersInfiniteQuery}
      renderItem={renderOwnOffer}
      emptyIcon="tag-outline"
    />
  );
}
