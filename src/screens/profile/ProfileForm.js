import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateAccountMutation } from '../../api/account';
import {
  CountryField,
  FormScreen,
  FormSection,
  ImageField,
  SectorsField,
  TextField,
} from '../../components';
import { useAccount } from '../../hooks';
import { LocateCityButton } from './LocateCityButton';

function getDefaultValues({ name, title, country, city, sectors, photoUrl }) {
  const photo = photoUrl && { url: photoUrl };
  return { name: name ?? '', title, country, city: city ?? '', sectors, photo };
}

function createRequestBody({ photo, ...values }, locatedCity) {
  // The position goes only with the city that it found, not with one typed afterwards.
  const isLocated = locatedCity?.city === values.city && locatedCity.country === values.country;
  // The stored photo has no id here, and an undefined `photoId` leaves it as it is.
  return { ...values, ...(isLocated && locatedCity), photoId: photo && photo.id };
}

function PhotoField() {
  const { t } = useTranslation();
  const name = useWatch({ name: 'name' });
  return (
    <ImageField
      name="photo"
      label={t('profile.form.photo')}
      purpose="avatar"
      ownerName={name.trim()}
    />
  );
}

/**
 * The form of the member's business card, for onboarding and for later edits.
 *
 * @param {object} props Also takes the props of FormScreen.
 * @param {() => void} [props.onSaved]
 * @param {object} [props.extraValues] The initial values of the fields in `children`.
 * @param {import('react').ReactNode} [props.footer] Below the last section.
 */
export function ProfileForm({ onSaved, extraValues, children, footer, ...screenProps }) {
  const { t } = useTranslation();
  const account = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const [locatedCity, setLocatedCity] = useState(null);
  const form = useForm({ defaultValues: { ...getDefaultValues(account), ...extraValues } });

  function applyLocation(location) {
    setLocatedCity(location);
    for (const name of ['country', 'city']) {
      form.setValue(name, location[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  async function saveProfile(values) {
    await updateAccount({ body: createRequestBody(values, locatedCity) }).unwrap();
    onSaved?.();
  }

  return (
    <FormScreen form={form} onSubmit={saveProfile} {...screenProps}>
      <FormSection title={t('profile.form.aboutYou')}>
        <PhotoField />
        <TextField
          name="name"
          label={t('profile.form.name')}
          required
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          name="title"
          label={t('profile.form.title')}
          placeholder={t('profile.form.titlePlaceholder')}
          autoComplete="organization-title"
        />
      </FormSection>
      <FormSection title={t('profile.form.location')} description={t('profile.location.privacy')}>
        <LocateCityButton onLocated={applyLocation} />
        <CountryField name="country" label={t('profile.form.country')} required />
        <TextField name="city" label={t('profile.form.city')} required autoCapitalize="words" />
      </FormSection>
      <FormSection title={t('profile.form.interests')}>
        <SectorsField
          name="sectors"
          label={t('profile.form.sectors')}
          hint={t('profile.form.sectorsHint')}
          required
        />
        {children}
      </FormSection>
      {footer}
    </FormScreen>
  );
}
