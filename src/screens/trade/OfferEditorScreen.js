import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCounterOfferMutation,
  useGetOfferQuery,
  useGetRequestQuery,
  useSubmitOfferMutation,
} from '../../api/trade';
import { FormSection, Notice, RecordScreen, showToast, Text, useConfirm } from '../../components';
import { useAccount, useClientId, useClientIdByContent, useFormatters } from '../../hooks';
import { getOtherCompany } from './OfferButtons';
import { OfferForm } from './OfferForm';
import { RequestFacts } from './RequestParts';
import { TermsFacts } from './TermsFacts';

/** Route params: `requestId` for the first offer, or `offerId` for a counter. */
export function OfferEditorScreen({ route }) {
  const { t } = useTranslation();
  const { requestId, offerId } = route.params;
  const requestQuery = useGetRequestQuery({ requestId }, { skip: !requestId });
  const offerQuery = useGetOfferQuery({ offerId, isForForm: true }, { skip: !offerId });
  return offerId ? (
    <RecordScreen isForm query={offerQuery} title={t('trade.offerForm.counterTitle')}>
      {offer => <CounterForm offer={offer} />}
    </RecordScreen>
  ) : (
    <RecordScreen isForm query={requestQuery} title={t('trade.offerForm.offerTitle')}>
      {request => <FirstOfferForm request={request} />}
    </RecordScreen>
  );
}

function FirstOfferForm({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clientId = useClientId();
  const [submitOffer] = useSubmitOfferMutation();

  async function sendOffer(terms) {
    const body = { ...terms, clientId };
    const offer = await submitOffer({ requestId: request.id, body }).unwrap();
    showToast(t('trade.done.offer'));
    navigation.replace('OfferThread', { offerId: offer.id });
  }

  return (
    <OfferForm
      title={t('trade.offerForm.offerTitle')}
      subtitle={request.company.name}
      submitLabel={t('trade.offerForm.sendOffer')}
      initialTerms={{ quantity: request.quantity, currency: request.currency }}
      unit={request.unit}
      onSubmit={sendOffer}
    >
      <FormSection title={request.title}>
        <RequestFacts request={request} />
      </FormSection>
    </OfferForm>
  );
}

function getCounterTerms(revision) {
  return {
    unitPrice: revision.unitPrice,
    currency: revision.currency,
    quantity: revision.quantity,
    leadTimeDays: String(revision.leadTimeDays),
    incoterm: revision.incoterm,
    incotermLocation: revision.incotermLocation,
    paymentTerms: revision.paymentTerms,
    validUntil: revision.isExpired ? null : revision.validUntil,
  };
}

function CounterForm({ offer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const confirm = useConfirm();
  const { formatUnitPrice } = useFormatters();
  const [counterOffer, attempt] = useCounterOfferMutation();
  const getClientId = useClientIdByContent();
  const [firstSeenNumber] = useState(offer.latestRevision.n);
  const { request, latestRevision: latest } = offer;
  // Once the form has been sent, the member's own revision is that attempt, whose reply was lost.
  const hasNewTerms = offer.revisions.some(
    ({ n, author }) => n > firstSeenNumber && (attempt.isUninitialized || author.id !== account.id),
  );
  const latestFacts = <TermsFacts offer={offer} unit={request.unit} isComplete />;

  function confirmNewTerms() {
    const { note } = offer.revisions.at(-1);
    return confirm({
      title: t('trade.confirm.newTerms.title'),
      message: t('trade.confirm.newTerms.message'),
      content: (
        <>
          {latestFacts}
          {Boolean(note) && <Text>{note}</Text>}
        </>
      ),
      confirmLabel: t('trade.confirm.newTerms.button'),
      cancelLabel: t('common.forms.keepEditing'),
    });
  }

  async function sendCounter(terms) {
    if (hasNewTerms && !(await confirmNewTerms())) {
      return false;
    }
    const body = { ...terms, clientId: getClientId(terms), revisionNumber: latest.n };
    await counterOffer({ offerId: offer.id, body }).unwrap();
    showToast(t('trade.done.counter'));
    navigation.goBack();
    return true;
  }

  const latestPrice = formatUnitPrice(latest.unitPrice, latest.currency, request.unit);
  return (
    <OfferForm
      title={t('trade.offerForm.counterTitle')}
      subtitle={getOtherCompany(offer, request).name}
      submitLabel={t('trade.offerForm.sendCounter')}
      initialTerms={getCounterTerms(latest)}
      unit={request.unit}
      onSubmit={sendCounter}
      notice={
        hasNewTerms && (
          <Notice tone="warning" message={t('trade.offerForm.newTerms', { price: latestPrice })} />
        )
      }
    >
      <FormSection title={t('trade.offerForm.currentTerms')} description={request.title}>
        {latestFacts}
      </FormSection>
    </OfferForm>
  );
}
