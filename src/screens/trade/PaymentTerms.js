import { useTranslation } from 'react-i18next';

import { useGetOfferQuery } from '../../api/trade';
import { Stack, Text } from '../../components';
import { TranslatedText } from '../translation/TranslatedText';

/**
 * Returns the revision that wrote the offer's payment terms, and so has their language. A revision
 * after the first may have carried them over, which only the offer's thread says.
 */
function useSourceRevision({ id: offerId, latestRevision: terms }) {
  const isFirst = terms.n === 1;
  const { currentData: thread } = useGetOfferQuery({ offerId }, { skip: isFirst });
  if (isFirst) {
    return terms;
  }
  return thread?.revisions.findLast(
    revision =>
      revision.n <= terms.n &&
      revision.hasOwnPaymentTerms &&
      revision.paymentTerms === terms.paymentTerms,
  );
}

/** The payment terms of the offer's latest revision as written, above their translation. */
export function PaymentTerms({ offer }) {
  const { t } = useTranslation();
  const source = useSourceRevision(offer);
  const { paymentTerms } = offer.latestRevision;
  return (
    <Stack gap="xs">
      <Text variant="label">{paymentTerms}</Text>
      {source && (
        <TranslatedText
          sourceType="revision"
          sourceId={source.id}
          sourceLang={source.sourceLang}
          texts={{ paymentTerms }}
          variant="secondary"
          caption={t('translation.originalCounts')}
        />
      )}
    </Stack>
  );
}
