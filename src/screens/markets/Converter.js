import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DecimalField, Form, IconButton, Row, Stack, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { convertAmount } from '../../utils';

export function Converter({ rates, currency, baseCurrency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const form = useForm({ mode: 'onChange', defaultValues: { amount: '1000' } });
  const amount = useWatch({ control: form.control, name: 'amount' });
  const [isSwapped, setIsSwapped] = useState(false);
  const [from, to] = isSwapped ? [baseCurrency, currency] : [currency, baseCurrency];
  const result = amount && convertAmount(amount, rates, from, to);

  return (
    <Form form={form}>
      <DecimalField name="amount" label={t('markets.converter')} suffix={from} allowZero required />
      <Row>
        <Stack grow>
          <Text variant="heading" tabular selectable aria-live="polite">
            {result ? formatMoney(result, to, { approximate: true, useCode: true }) : `— ${to}`}
          </Text>
        </Stack>
        <IconButton
          icon="swap-vertical"
          label={t('markets.swap')}
          onPress={() => setIsSwapped(!isSwapped)}
        />
      </Row>
    </Form>
  );
}
