import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOfferQuery } from '../../api/trade';
import {
  ActionBar,
  IconButton,
  MetaText,
  Notice,
  RecordScreen,
  Row,
  Screen,
  ScreenContent,
  ScreenHeader,
  Stack,
  useActionMenu,
} from '../../components';
import { ApproximatePrice } from '../markets/ApproximatePrice';
import { ShareRecordButton } from './deals/ShareRecordButton';
import { DecisionItem } from './DecisionItem';
import { getOtherCompany, OfferButtons } from './OfferButtons';
import { RestrictionNotice } from './RestrictionNotice';
import { RevisionItem } from './RevisionItem';
import { isRequestActive } from './StatusBadges';
import { TotalRow } from './TermsFacts';

export function OfferThreadScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetOfferQuery({ offerId: route.params.offerId });
  return (
    <RecordScreen query={query} title={t('trade.thread.title')}>
      {offer => <OfferThread offer={offer} onRefresh={query.refetch} />}
    </RecordScreen>
  );
}

/** Returns the props that scroll a ScrollView to its end whenever `itemCount` has changed. */
function useScrollToNewItem(itemCount) {
  const scrollRef = useRef(null);
  const shownCountRef = useRef(0);
  return {
    ref: scrollRef,
    onContentSizeChange() {
      if (shownCountRef.current !== itemCount) {
        scrollRef.current.scrollToEnd({ animated: shownCountRef.current > 0 });
        shownCountRef.current = itemCount;
      }
    },
  };
}

/** Says what an undecided offer is waiting for, unless it is the reader's turn. */
function WaitingNotice({ offer }) {
  const { t } = useTranslation();
  const { request } = offer;
  if (offer.decision || offer.isYourTurn) {
    return null;
  }
  return isRequestActive(request) ? (
    <Notice
      tone="neutral"
      icon="timer-sand"
      message={t('trade.thread.waiting', { company: getOtherCompany(offer, request).name })}
    />
  ) : (
    <Notice tone="neutral" message={t(`trade.lapsed.${request.status}`)} />
  );
}

function OfferThread({ offer, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const { request, revisions, decision, contact, latestRevision } = offer;
  const company = getOtherCompany(offer, request);
  const scrollProps = useScrollToNewItem(revisions.length + (decision ? 1 : 0));

  function showMenu() {
    showActionMenu({
      actions: [
        {
          icon: 'clipboard-text-outline',
          label: t('trade.thread.viewRequest'),
          onPress: () => navigation.navigate('RequestDetail', { requestId: request.id }),
        },
        {
          icon: 'storefront-outline',
          label: t('trade.thread.viewCompany'),
          onPress: () => navigation.navigate('Showcase', { companyId: company.id }),
        },
      ],
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={company.name}
        verified={company.verified}
        subtitle={request.title}
        onTitlePress={showMenu}
        actions={
          <>
            {contact && (
              <IconButton
                icon="message-text-outline"
                label={t('trade.thread.message', { name: contact.name })}
                onPress={() =>
                  navigation.navigate('Chat', { userId: contact.id, offerId: offer.id })
                }
              />
            )}
            <ShareRecordButton offerId={offer.id} />
          </>
        }
      />
      <ScreenContent onRefresh={onRefresh} {...scrollProps}>
        <Row justify="center">
          <MetaText icon="lock-outline" numberOfLines={2}>
            {t('trade.thread.permanent')}
          </MetaText>
        </Row>
        {revisions.map((revision, index) => (
          <RevisionItem
            key={revision.id}
            offer={offer}
            revision={revision}
            previous={revisions[index - 1]}
          />
        ))}
        {decision && <DecisionItem offer={offer} />}
        <Stack gap="none">
          <TotalRow total={latestRevision.total} currency={latestRevision.currency} />
          <ApproximatePrice
            minimum={latestRevision.total}
            currency={latestRevision.currency}
            align="right"
          />
        </Stack>
        <WaitingNotice offer={offer} />
        <RestrictionNotice restriction={offer.restriction} />
      </ScreenContent>
      {offer.allowedActions.length > 0 && (
        <ActionBar>
          <OfferButtons offer={offer} request={request} />
        </ActionBar>
      )}
    </Screen>
  );
}
