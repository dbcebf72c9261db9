import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useAcceptOfferMutation,
  useRejectOfferMutation,
  useWithdrawOfferMutation,
} from '../../api/trade';
import { Button, Stack, useAction } from '../../components';
import { TermsFacts, TotalRow } from './TermsFacts';

/** The company with which the reader negotiates `offer`. */
export function getOtherCompany(offer, request) {
  return offer.side === 'buyer' ? offer.supplier : request.company;
}

/**
 * One button for each of the offer's allowed actions, for a Row or an ActionBar.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').OfferSummary} props.offer
 * @param {import('../../api/generated/types').RequestHeading} props.request
 * @param {'medium'|'small'} [props.size]
 */
export function OfferButtons({ offer, request, size }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useAction();
  const [acceptOffer, acceptance] = useAcceptOfferMutation();
  const [rejectOffer, rejection] = useRejectOfferMutation();
  const [withdrawOffer, withdrawal] = useWithdrawOfferMutation();
  const { id: offerId, latestRevision: terms } = offer;

  function confirmDecision(action, sendDecision, confirmationProps) {
    return runAction(sendDecision, {
      confirmation: {
        title: t(`trade.confirm.${action}.title`),
        message: t(`trade.confirm.${action}.message`, {
          company: getOtherCompany(offer, request).name,
          context: offer.side,
        }),
        confirmLabel: t(`trade.confirm.${action}.button`),
        ...confirmationProps,
      },
      successMessage: t(`trade.done.${action}`),
    });
  }

  function confirmAcceptance() {
    // The number is that of the terms in the sheet, even if a newer revision arrives meanwhile.
    const body = { revisionNumber: terms.n };
    const content = (
      <Stack>
        <TermsFacts offer={offer} unit={request.unit} isComplete />
        <TotalRow total={terms.total} currency={terms.currency} />
      </Stack>
    );
    return confirmDecision('accept', () => acceptOffer({ offerId, body }), { content });
  }

  const buttons = {
    reject: {
      variant: 'danger',
      loading: rejection.isLoading,
      onPress: () =>
        confirmDecision('reject', () => rejectOffer({ offerId }), { destructive: true }),
    },
    withdraw: {
      variant: 'danger',
      loading: withdrawal.isLoading,
      onPress: () =>
        confirmDecision('withdraw', () => withdrawOffer({ offerId }), { destructive: true }),
    },
    counter: {
      variant: 'outline',
      label: t(offer.isYourTurn ? 'trade.actions.counter' : 'trade.actions.revise'),
      onPress: () => navigation.navigate('OfferEditor', { offerId }),
    },
    accept: { loading: acceptance.isLoading, onPress: confirmAcceptance },
  };

  return Object.entries(buttons)
    .filter(([action]) => offer.allowedActions.includes(action))
    .map(([action, buttonProps]) => (
      <Button key={action} label={t(`trade.actions.${action}`)} size={size} grow {...buttonProps} />
    ));
}
