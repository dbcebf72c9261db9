import { useTranslation } from 'react-i18next';

import { Stack, Text } from '../../components';
import { TranslatedText } from '../translation/TranslatedText';

/** The payment terms of the offer's latest revision as written, above their translation. */
export function PaymentTerms({ offer }) {
  const { t } = useTranslation();
  const { paymentTerms } = offer.latestRevision;
  return (
    <Stack gap="xs">
      <Text variant="label">{paymentTerms}</Text>
      {/* An offer that release 1.0.0 stored on the phone lacks the id until it is refetched. */}
      {offer.paymentTermsRevisionId && (
        <TranslatedText
          sourceType="revision"
          sourceId={offer.paymentTermsRevisionId}
          sourceLang={offer.paymentTermsLang}
          texts={{ paymentTerms }}
          variant="secondary"
          caption={t('translation.originalCounts')}
        />
      )}
    </Stack>
  );
}
