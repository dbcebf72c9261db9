import { useTranslation } from 'react-i18next';

import {
  useCreateCompanyMutation,
  useGetCompanyQuery,
  useUpdateCompanyMutation,
} from '../../api/companies';
import { RecordScreen, showToast, useConfirm } from '../../components';
import { useAccount, useClientId } from '../../hooks';
import { CompanyForm } from './CompanyForm';
import { InvitationNotice } from './team/InvitationLinks';

/** Edits the company `companyId`, or without it creates one. Either way it returns to its caller. */
export function CompanyEditorScreen({ route, navigation }) {
  const companyId = route.params?.companyId;
  return companyId ? (
    <ExistingCompanyEditor companyId={companyId} onSaved={navigation.goBack} />
  ) : (
    <NewCompanyEditor onSaved={navigation.goBack} />
  );
}

function NewCompanyEditor({ onSaved }) {
  const { t } = useTranslation();
  const { country, city, sectors } = useAccount();
  const clientId = useClientId();
  const [createCompany] = useCreateCompanyMutation();

  async function saveCompany(body) {
    await createCompany({ body: { ...body, clientId } }).unwrap();
    showToast(t('companies.editor.created'));
    onSaved();
  }

  return (
    <CompanyForm
      title={t('companies.editor.newTitle')}
      submitLabel={t('companies.editor.create')}
      company={{ country, city, sectors }}
      notice={<InvitationNotice />}
      onSave={saveCompany}
    />
  );
}

function ExistingCompanyEditor({ companyId, onSaved }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const companyQuery = useGetCompanyQuery({ companyId });
  const [updateCompany] = useUpdateCompanyMutation();
  const title = t('companies.editor.editTitle');

  const confirmReview = () =>
    confirm({
      title: t('verification.review.title'),
      message: t('verification.review.identityMessage'),
      confirmLabel: t('verification.review.confirm'),
    });

  async function saveCompany(company, body) {
    const { name, country } = { ...company, ...body };
    const changesIdentity = name.trim() !== company.name || country !== company.country;
    if (company.verified && changesIdentity && !(await confirmReview())) {
      return false;
    }
    await updateCompany({ companyId, body }).unwrap();
    showToast(t('companies.editor.saved'));
    onSaved();
    return true;
  }

  return (
    <RecordScreen isForm query={companyQuery} title={title}>
      {company => (
        <CompanyForm
          title={title}
          submitLabel={t('common.save')}
          company={company}
          onSave={(_body, changes) => saveCompany(company, changes)}
        />
      )}
    </RecordScreen>
  );
}
