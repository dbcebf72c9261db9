import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CountryField,
  FormScreen,
  FormSection,
  ImageField,
  SectorsField,
  TextField,
  useChangedFields,
} from '../../components';

function getFormValues(company) {
  return {
    name: company.name ?? '',
    description: company.description ?? '',
    sectors: company.sectors,
    country: company.country,
    city: company.city,
    logo: company.logoId ? { id: company.logoId, url: company.logoUrl } : null,
    cover: company.coverId ? { id: company.coverId, url: company.coverUrl } : null,
  };
}

function getRequestBody({ logo, cover, ...values }) {
  return { ...values, logoId: logo?.id ?? null, coverId: cover?.id ?? null };
}

/**
 * @param {object} props Also takes the props of FormScreen.
 * @param {Partial<import('../../api/generated/types').Showcase>} props.company The initial values.
 * @param {import('react').ReactNode} [props.notice] Above the fields.
 * @param {(body: object, changes: object) => Promise<unknown>} props.onSave
 */
export function CompanyForm({ company, notice, onSave, ...screenProps }) {
  const { t } = useTranslation();
  const defaultValues = getFormValues(company);
  const form = useForm({ defaultValues });
  const pickChanges = useChangedFields(getRequestBody(defaultValues));

  function saveValues(values) {
    const body = getRequestBody(values);
    return onSave(body, pickChanges(body));
  }

  return (
    <FormScreen form={form} onSubmit={saveValues} {...screenProps}>
      {notice}
      <FormSection title={t('companies.sections.company')}>
        <TextField
          name="name"
          label={t('companies.fields.name')}
          hint={t('companies.hints.name')}
          autoCapitalize="words"
          textContentType="organizationName"
          required
        />
        <CountryField name="country" label={t('companies.fields.country')} required />
        <TextField
          name="city"
          label={t('companies.fields.city')}
          autoCapitalize="words"
          textContentType="addressCity"
          required
        />
        <SectorsField
          name="sectors"
          label={t('companies.fields.sectors')}
          hint={t('companies.hints.sectors')}
          required
        />
      </FormSection>
      <FormSection title={t('companies.sections.showcase')}>
        <TextField
          name="description"
          label={t('companies.fields.description')}
          hint={t('companies.hints.description')}
          multiline
        />
        <LogoField />
        <ImageField
          name="cover"
          label={t('companies.fields.cover')}
          purpose="cover"
          shape="cover"
        />
      </FormSection>
    </FormScreen>
  );
}

/** A component of its own, so that typing the name re-renders only the initials. */
export function LogoField() {
  const { t } = useTranslation();
  const name = useWatch({ name: 'name' });
  return (
    <ImageField
      name="logo"
      label={t('companies.fields.logo')}
      purpose="logo"
      shape="square"
      ownerName={name.trim()}
    />
  );
}
