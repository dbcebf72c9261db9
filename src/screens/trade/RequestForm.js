import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateRequestMutation, useUpdateRequestMutation } from '../../api/trade';
import {
  CountryField,
  CurrencyField,
  DateField,
  DecimalField,
  DocumentsField,
  FieldRow,
  FormScreen,
  FormSection,
  Notice,
  SectorField,
  showToast,
  TextField,
  UnitField,
} from '../../components';
import { useAccount, useClientId } from '../../hooks';
import { ReachNotice } from './ReachNotice';
import { createRequestBody, getEmptyValues } from './requestValues';
import { getDeadlineRange } from './useRequestActions';

function TargetPriceField() {
  const { t } = useTranslation();
  const unit = useWatch({ name: 'unit' });
  return (
    <DecimalField
      name="targetPrice"
      label={t('trade.fields.targetPrice')}
      suffix={unit ? `/ ${t(`reference.unitSymbols.${unit}`)}` : undefined}
    />
  );
}

/** The form of a new request, or with `requestId` of a draft. */
export function RequestForm({ title, requestId, initialValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const clientId = useClientId();
  const [createRequest] = useCreateRequestMutation();
  const [updateRequest] = useUpdateRequestMutation();
  const form = useForm({ defaultValues: { ...getEmptyValues(account), ...initialValues } });

  /** The company's form opens above this one, which therefore keeps its values. */
  function openCompanyEditor() {
    navigation.navigate('CompanyEditor');
    return false;
  }

  function saveRequest(values, options) {
    const body = createRequestBody(values, options);
    const mutation = requestId
      ? updateRequest({ requestId, body })
      : createRequest({ body: { ...body, clientId } });
    return mutation.unwrap();
  }

  async function publishRequest(values) {
    const request = await saveRequest(values, { publish: true });
    showToast(t('trade.done.publish'));
    navigation.replace('RequestDetail', { requestId: request.id });
  }

  async function saveDraft(values) {
    // A draft may leave fields empty, but what it holds must be valid.
    const filledNames = Object.keys(values).filter(name => values[name] !== null);
    if (!(await form.trigger(filledNames, { shouldFocus: true }))) {
      return false;
    }
    await saveRequest(values, { publish: false });
    showToast(t('trade.done.saveDraft'));
    navigation.goBack();
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t('trade.actions.publish')}
      onSubmit={account.companyId ? publishRequest : openCompanyEditor}
      secondaryAction={{
        label: t('trade.actions.saveDraft'),
        onSubmit: account.companyId ? saveDraft : openCompanyEditor,
        validate: false,
      }}
    >
      {!account.companyId && (
        <Notice
          message={t('trade.editor.companyNeeded')}
          action={{ label: t('trade.createCompany'), onPress: openCompanyEditor }}
        />
      )}
      <FormSection title={t('trade.editor.needSection')}>
        <TextField
          name="title"
          label={t('trade.fields.title')}
          placeholder={t('trade.editor.titlePlaceholder')}
          required
        />
        <SectorField name="sector" label={t('trade.fields.sector')} required />
        <ReachNotice />
      </FormSection>
      <FormSection title={t('trade.editor.amountSection')}>
        <FieldRow>
          <DecimalField
            name="quantity"
            kind="quantity"
            label={t('trade.fields.quantity')}
            required
          />
          <UnitField name="unit" label={t('trade.fields.unit')} required />
        </FieldRow>
        <FieldRow>
          <TargetPriceField />
          <CurrencyField name="currency" label={t('trade.fields.currency')} required />
        </FieldRow>
      </FormSection>
      <FormSection title={t('trade.editor.deliverySection')}>
        <CountryField name="deliveryCountry" label={t('trade.fields.country')} required />
        <DateField
          name="deadline"
          label={t('trade.fields.deadline')}
          hint={t('trade.editor.deadlineHint')}
          requiredMessage={t('trade.editor.deadlineRequired')}
          required
          {...getDeadlineRange()}
        />
      </FormSection>
      <FormSection
        title={t('trade.editor.detailsSection')}
        description={t('trade.editor.detailsDescription')}
      >
        <TextField
          name="description"
          label={t('trade.fields.description')}
          placeholder={t('trade.editor.descriptionPlaceholder')}
          multiline
        />
        <DocumentsField
          name="attachments"
          label={t('trade.fields.attachments')}
          purpose="request_attachment"
        />
      </FormSection>
    </FormScreen>
  );
}
