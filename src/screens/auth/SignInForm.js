import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestCodeMutation } from '../../api/auth';
import { COUNTRIES } from '../../api/generated/reference';
import { Button, Form, Notice, SegmentedControl, TextField, useFormSubmit } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { PhoneField } from './PhoneField';

const METHODS = ['phone', 'email'];
const MAX_EMAIL_LENGTH = 254;

/** Asks for a phone number or an e-mail address, and leads to the code screen. */
export function SignInForm({ isLanguageChosen }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const deviceCountry = usePlatform().device.getCountryCode();
  const [method, setMethod] = useState('phone');
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({
    defaultValues: {
      country: COUNTRIES.includes(deviceCountry) ? deviceCountry : COUNTRIES[0],
      phone: '',
      email: '',
    },
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form);

  async function sendCode({ country, phone, email }) {
    const contact = method === 'phone' ? { phone, country } : { email: email.trim() };
    const { data, error } = await requestCode({ body: { ...contact, language: i18n.language } });
    // The member has come back from the code screen, and the code that was just sent still works.
    if (error && error.code !== 'resend_too_soon') {
      throw error;
    }
    navigation.navigate('VerifyCode', {
      contact,
      isLanguageChosen,
      recipient: data?.recipient ?? contact[method],
      resendAfterSeconds: data?.resendAfterSeconds ?? error.details.retryAfterSeconds,
    });
  }

  const fieldProps = { hint: t('auth.codeHint'), onSubmitEditing: () => submit(sendCode) };
  return (
    <Form form={form}>
      <SegmentedControl
        options={METHODS.map(value => ({ value, label: t(`auth.methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'phone' ? (
        <PhoneField {...fieldProps} />
      ) : (
        <TextField
          name="email"
          label={t('auth.emailLabel')}
          placeholder={t('auth.emailPlaceholder')}
          required
          maxLength={MAX_EMAIL_LENGTH}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          {...fieldProps}
        />
      )}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label={t('auth.sendCode')} loading={isSubmitting} onPress={() => submit(sendCode)} />
    </Form>
  );
}
