import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/generated/reference';
import {
  CurrencyField,
  DateField,
  DecimalField,
  FieldRow,
  FormScreen,
  FormSection,
  IncotermField,
  TextField,
} from '../../components';
import { calculateTotal } from '../../utils';
import { TotalRow } from './TermsFacts';
import { getDeadlineRange } from './useRequestActions';

const EMPTY_TERMS = {
  unitPrice: null,
  currency: null,
  quantity: null,
  leadTimeDays: null,
  incoterm: null,
  incotermLocation: '',
  paymentTerms: '',
  validUntil: null,
  note: '',
};

function LiveTotal() {
  const [quantity, unitPrice, currency] = useWatch({ name: ['quantity', 'unitPrice', 'currency'] });
  const total = quantity && unitPrice ? calculateTotal(quantity, unitPrice) : null;
  return <TotalRow total={total} currency={currency} />;
}

/**
 * The form of a first offer or a counter.
 *
 * @param {object} props Also takes the props of FormScreen.
 * @param {Partial<typeof EMPTY_TERMS>} props.initialTerms
 * @param {string} props.unit
 * @param {(terms: object) => unknown} props.onSubmit Receives the terms as the API takes them.
 * @param {import('react').ReactNode} [props.notice] Stays in view above the total.
 * @param {import('react').ReactNode} props.children What the terms answer, shown above the fields.
 */
export function OfferForm({ initialTerms, unit, onSubmit, notice, children, ...screenProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { ...EMPTY_TERMS, ...initialTerms } });
  const unitSymbol = t(`reference.unitSymbols.${unit}`);
  return (
    <FormScreen
      form={form}
      onSubmit={values => onSubmit({ ...values, leadTimeDays: Number(values.leadTimeDays) })}
      summary={
        <>
          {notice}
          <LiveTotal />
        </>
      }
      {...screenProps}
    >
      {children}
      <FormSection title={t('trade.offerForm.priceSection')}>
        <FieldRow>
          <DecimalField
            name="unitPrice"
            label={t('trade.fields.unitPrice')}
            suffix={`/ ${unitSymbol}`}
            required
          />
          <CurrencyField name="currency" label={t('trade.fields.currency')} required />
        </FieldRow>
        <FieldRow>
          <DecimalField
            name="quantity"
            kind="quantity"
            label={t('trade.fields.quantity')}
            suffix={unitSymbol}
            required
          />
          <DecimalField
            name="leadTimeDays"
            kind="integer"
            label={t('trade.fields.leadTimeDays')}
            max={LIMITS.leadTimeDays}
            allowZero
            required
          />
        </FieldRow>
      </FormSection>
      <FormSection title={t('trade.offerForm.termsSection')}>
        <FieldRow>
          <IncotermField name="incoterm" label={t('trade.fields.incoterm')} required />
          <TextField name="incotermLocation" label={t('trade.fields.incotermLocation')} />
        </FieldRow>
        <TextField
          name="paymentTerms"
          label={t('trade.fields.paymentTerms')}
          placeholder={t('trade.offerForm.paymentPlaceholder')}
          maxLength={LIMITS.paymentTermsLength}
        />
        <DateField name="validUntil" label={t('trade.fields.validUntil')} {...getDeadlineRange()} />
        <TextField
          name="note"
          label={t('trade.fields.note')}
          hint={t('trade.offerForm.recordHint')}
          multiline
        />
      </FormSection>
    </FormScreen>
  );
}
