import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/generated/reference';
import {
  CountryField,
  CurrencyField,
  DecimalField,
  FieldRow,
  FormScreen,
  FormSection,
  PhotosField,
  SectorField,
  SwitchField,
  TextField,
  UnitField,
  useChangedFields,
} from '../../components';
import { compareDecimals, formatHsCode, parseHsCode } from '../../utils';

function getFormValues(product) {
  return {
    photos: product.photos ?? [],
    title: product.title ?? '',
    description: product.description ?? '',
    sector: product.sector,
    hsCode: product.hsCode ? formatHsCode(product.hsCode) : '',
    moq: product.moq ?? null,
    unit: product.unit ?? null,
    priceMin: product.priceMin ?? null,
    priceMax: product.priceMax ?? null,
    currency: product.currency,
    exportCountries: product.exportCountries,
    isVisible: product.status !== 'hidden',
  };
}

function getRequestBody({ photos, hsCode, isVisible, ...values }) {
  return {
    ...values,
    photoIds: photos.map(photo => photo.id),
    hsCode: parseHsCode(hsCode),
    status: isVisible ? 'active' : 'hidden',
  };
}

/**
 * @param {object} props
 * @param {Partial<import('../../api/generated/types').Product>} props.product The initial values.
 * @param {(body: object, changes: object) => Promise<void>} props.onSave
 */
export function ProductForm({ title, product, onSave }) {
  const { t } = useTranslation();
  const defaultValues = getFormValues(product);
  const form = useForm({ defaultValues });
  const pickChanges = useChangedFields(getRequestBody(defaultValues));

  function saveValues(values) {
    const body = getRequestBody(values);
    return onSave(body, pickChanges(body));
  }

  const validateHsCode = text =>
    parseHsCode(text) ? undefined : t('products.errors.invalid_hs_code');
  const validateMaximumPrice = (priceMax, { priceMin }) =>
    priceMin && compareDecimals(priceMin, priceMax) > 0
      ? t('products.errors.below_minimum_price')
      : undefined;

  return (
    <FormScreen form={form} title={title} submitLabel={t('common.save')} onSubmit={saveValues}>
      <FormSection>
        <PhotosField
          name="photos"
          label={t('products.fields.photos')}
          hint={t('products.hints.photos', { limit: LIMITS.attachmentCount })}
          purpose="product_photo"
        />
      </FormSection>
      <FormSection title={t('products.sections.details')}>
        <TextField
          name="title"
          label={t('products.fields.title')}
          placeholder={t('products.hints.title')}
          required
        />
        <TextField
          name="description"
          label={t('products.fields.description')}
          hint={t('products.hints.description')}
          multiline
        />
        <SectorField name="sector" label={t('products.fields.sector')} required />
        <TextField
          name="hsCode"
          label={t('products.fields.hsCode')}
          hint={t('products.hints.hsCode')}
          placeholder="0802.22"
          inputMode="numeric"
          validate={validateHsCode}
        />
      </FormSection>
      <FormSection title={t('products.sections.price')} description={t('products.hints.price')}>
        <FieldRow>
          <DecimalField name="moq" label={t('products.facts.moq')} kind="quantity" required />
          <UnitField name="unit" label={t('products.fields.unit')} required />
        </FieldRow>
        <FieldRow>
          <DecimalField
            name="priceMin"
            label={t('products.fields.priceMin')}
            kind="price"
            markOptional={false}
          />
          <DecimalField
            name="priceMax"
            label={t('products.fields.priceMax')}
            kind="price"
            markOptional={false}
            validate={validateMaximumPrice}
          />
        </FieldRow>
        <CurrencyField name="currency" label={t('products.fields.currency')} required />
      </FormSection>
      <FormSection title={t('products.sections.reach')}>
        <CountryField
          name="exportCountries"
          label={t('products.fields.exportCountries')}
          hint={t('products.hints.exportCountries')}
          multiple
        />
        <SwitchField
          name="isVisible"
          label={t('products.fields.isVisible')}
          hint={t('products.hints.isVisible')}
        />
      </FormSection>
    </FormScreen>
  );
}
