import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Field,
  Flag,
  Input,
  OptionSheet,
  PickerButton,
  Row,
  Stack,
  useFormField,
  useReferenceOptions,
} from '../../components';
import { NUMBERING_PLANS } from './numberingPlans';

const MAX_PHONE_LENGTH = 40;

/** Edits the form's `country` and `phone`. The server parses the number as it is typed. */
export function PhoneField({ hint, onSubmitEditing }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const label = t('auth.phoneLabel');
  const { field: countryField } = useController({ name: 'country' });
  const { field, frameProps } = useFormField(
    { name: 'phone', label, hint, required: true },
    { inputRef },
  );
  const { callingCode, example } = NUMBERING_PLANS[countryField.value];
  const countryOptions = useReferenceOptions('countries').map(option => ({
    ...option,
    description: NUMBERING_PLANS[option.value].callingCode,
  }));

  return (
    <Field {...frameProps}>
      <Row>
        <PickerButton
          label={t('auth.countryCode')}
          text={callingCode}
          leading={<Flag country={countryField.value} />}
          onPress={() => setIsChoosingCountry(true)}
        />
        <Stack grow>
          <Input
            ref={inputRef}
            label={label}
            placeholder={example}
            hasError={Boolean(frameProps.errorMessage)}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={onSubmitEditing}
            autoComplete="tel"
            inputMode="tel"
            maxLength={MAX_PHONE_LENGTH}
            enterKeyHint="send"
          />
        </Stack>
      </Row>
      <OptionSheet
        visible={isChoosingCountry}
        title={t('auth.countryCode')}
        options={countryOptions}
        value={countryField.value}
        onChange={countryField.onChange}
        onClose={() => setIsChoosingCountry(false)}
      />
    </Field>
  );
}
