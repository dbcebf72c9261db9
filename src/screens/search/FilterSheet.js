import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Chip,
  Field,
  Input,
  Row,
  Sheet,
  SwitchRow,
  useSheetResult,
} from '../../components';
import { omitEmptyFilters } from './filterFields';

const HS_CODE_PREFIX_PATTERN = /^\d{2,12}$/;

function ChoiceFilter({ field, value, onChange }) {
  return (
    <Field label={field.label}>
      <Row wrap role="group" aria-label={field.label} style={styles.chips}>
        {field.options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            leading={option.leading}
            selected={option.value === value}
            trailingIcon={option.value === value ? 'check' : undefined}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

function SwitchFilter({ field, value, onChange }) {
  return (
    <SwitchRow
      icon="check-decagram"
      tone="info"
      title={field.label}
      value={Boolean(value)}
      onChange={onChange}
      padded={false}
    />
  );
}

function HsCodeFilter({ field, value = '', onChange, hasError }) {
  const { t } = useTranslation();
  return (
    <Field label={field.label} errorMessage={hasError && t('catalogue.filters.hsCodeError')}>
      <Input
        label={field.label}
        placeholder={t('catalogue.filters.hsCodePlaceholder')}
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, ''))}
        hasError={hasError}
        inputMode="numeric"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={undefined}
      />
    </Field>
  );
}

const FILTER_BY_TYPE = { choice: ChoiceFilter, switch: SwitchFilter, hsCode: HsCodeFilter };

function isInvalid(field, value) {
  return field.type === 'hsCode' && Boolean(value) && !HS_CODE_PREFIX_PATTERN.test(value);
}

/** An overlay that edits a copy of `value`, and closes with it, or with undefined when dismissed. */
export function FilterSheet({ fields, value, onClose }) {
  const { t } = useTranslation();
  const { sheetProps, closeWith } = useSheetResult(onClose);
  const [draft, setDraft] = useState(value);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function applyDraft() {
    setIsSubmitted(true);
    if (!fields.some(field => isInvalid(field, draft[field.name]))) {
      closeWith(omitEmptyFilters(draft));
    }
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('catalogue.filters.title')}
      footer={
        <>
          <Button
            label={t('catalogue.filters.reset')}
            variant="outline"
            onPress={() => setDraft({})}
          />
          <Button label={t('catalogue.filters.apply')} onPress={applyDraft} style={styles.apply} />
        </>
      }
    >
      {fields.map(field => {
        const Filter = FILTER_BY_TYPE[field.type ?? 'choice'];
        return (
          <Filter
            key={field.name}
            field={field}
            value={draft[field.name]}
            onChange={fieldValue => setDraft({ ...draft, [field.name]: fieldValue })}
            hasError={isSubmitted && isInvalid(field, draft[field.name])}
          />
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // With this gap, the touch targets of two rows of chips meet without overlapping.
  chips: { rowGap: 10 },
  apply: { flex: 1 },
});
