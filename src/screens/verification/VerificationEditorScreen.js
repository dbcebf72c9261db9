import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetCompanyQuery } from '../../api/companies';
import { LIMITS } from '../../api/generated/reference';
import { useGetVerificationQuery, useSubmitVerificationMutation } from '../../api/verification';
import {
  DocumentsField,
  FormScreen,
  FormSection,
  Notice,
  RecordScreen,
  showToast,
  TextField,
  useConfirm,
} from '../../components';

export function VerificationEditorScreen({ route, navigation }) {
  const { companyId } = route.params;
  const { t } = useTranslation();
  const verificationQuery = useGetVerificationQuery({ companyId });
  const { data: company } = useGetCompanyQuery({ companyId });
  return (
    <RecordScreen isForm query={verificationQuery} title={t('verification.editorTitle')}>
      {verification => (
        <VerificationForm
          verification={verification}
          country={company?.country}
          onSubmitted={navigation.goBack}
        />
      )}
    </RecordScreen>
  );
}

function VerificationForm({ verification, country, onSubmitted }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [submitVerification] = useSubmitVerificationMutation();
  const { companyId, status, rejectReason } = verification;
  const form = useForm({
    defaultValues: { taxNumber: verification.taxNumber ?? '', documents: verification.documents },
  });

  const confirmReview = () =>
    confirm({
      title: t('verification.review.title'),
      message: t('verification.review.documentsMessage'),
      confirmLabel: t('verification.review.confirm'),
    });

  async function submitDocuments({ taxNumber, documents }) {
    if (status === 'verified' && !(await confirmReview())) {
      return false;
    }
    const body = { taxNumber, documentIds: documents.map(media => media.id) };
    const result = await submitVerification({ companyId, body }).unwrap();
    showToast(t(`verification.statuses.${result.status}.title`));
    onSubmitted();
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t('verification.editorTitle')}
      submitLabel={t('verification.submit')}
      onSubmit={submitDocuments}
    >
      {rejectReason && (
        <Notice tone="error" title={t('verification.reason')} message={rejectReason} />
      )}
      <FormSection>
        <TextField
          name="taxNumber"
          label={t('verification.fields.taxNumber')}
          hint={country && t(`verification.taxNumberHints.${country}`)}
          autoCapitalize="characters"
          autoCorrect={false}
          required
        />
      </FormSection>
      <FormSection
        title={t('verification.documentsTitle')}
        description={t('verification.documentsHint', { limit: LIMITS.verificationDocumentCount })}
      >
        <DocumentsField
          name="documents"
          label={t('verification.fields.documents')}
          purpose="verification_document"
          maxCount={LIMITS.verificationDocumentCount}
          required
        />
      </FormSection>
      <Notice tone="neutral" icon="lock-outline" message={t('verification.privacy')} />
    </FormScreen>
  );
}
