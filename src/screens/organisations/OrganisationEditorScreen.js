import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateOrganisationMutation,
  useGetOrganisationQuery,
  useUpdateOrganisationMutation,
} from '../../api/organisations';
import {
  CountryField,
  FormScreen,
  FormSection,
  Notice,
  RecordScreen,
  SelectField,
  showToast,
  TextField,
  useChangedFields,
  useConfirm,
} from '../../components';
import { useAccount, useClientId } from '../../hooks';
import { LogoField } from '../companies/CompanyForm';
import { useKindOptions } from './useKindOptions';

/** Returns whether saving `changes` takes a listed organisation out of the directory for review. */
function returnsToReview(organisation, changes) {
  const body = { ...organisation, ...changes };
  const changesIdentity = ['name', 'kind', 'country'].some(
    field => body[field].trim() !== organisation[field],
  );
  return organisation.status === 'listed' && body.kind !== 'community' && changesIdentity;
}

function getRequestBody({ logo, ...values }) {
  return { ...values, logoId: logo?.id ?? null };
}

function KindField() {
  const { t } = useTranslation();
  const kind = useWatch({ name: 'kind' });
  const hint =
    kind === 'community' ? t('organisations.hints.community') : t('organisations.hints.approval');
  return (
    <SelectField
      name="kind"
      label={t('organisations.fields.kind')}
      hint={hint}
      options={useKindOptions()}
      required
    />
  );
}

function OrganisationForm({ organisation, onSave, ...screenProps }) {
  const { t } = useTranslation();
  const { name = '', kind = null, description = '', country, city, logoId } = organisation;
  const initialLogo = logoId ? { id: logoId, url: organisation.logoUrl } : null;
  const defaultValues = { name, kind, description, country, city, logo: initialLogo };
  const form = useForm({ defaultValues });
  const pickChanges = useChangedFields(getRequestBody(defaultValues));

  function saveValues(values) {
    const body = getRequestBody(values);
    return onSave(body, pickChanges(body));
  }

  return (
    <FormScreen form={form} onSubmit={saveValues} {...screenProps}>
      {organisation.rejectReason && (
        <Notice
          tone="error"
          title={t('organisations.statuses.rejected.label')}
          message={organisation.rejectReason}
        />
      )}
      <FormSection>
        <TextField
          name="name"
          label={t('organisations.fields.name')}
          autoCapitalize="words"
          required
        />
        <KindField />
        <CountryField name="country" label={t('profile.form.country')} required />
        <TextField name="city" label={t('profile.form.city')} autoCapitalize="words" />
      </FormSection>
      <FormSection>
        <TextField
          name="description"
          label={t('organisations.fields.description')}
          hint={t('organisations.hints.description')}
          multiline
          required
        />
        <LogoField />
      </FormSection>
    </FormScreen>
  );
}

function showSavedToast(t, { status }) {
  showToast(status === 'pending' ? t('organisations.submitted') : t('organisations.saved'));
}

function NewOrganisationEditor({ navigation }) {
  const { t } = useTranslation();
  const { country, city } = useAccount();
  const clientId = useClientId();
  const [createOrganisation] = useCreateOrganisationMutation();

  async function saveOrganisation(body) {
    const organisation = await createOrganisation({ body: { ...body, clientId } }).unwrap();
    showSavedToast(t, organisation);
    navigation.replace('Organisation', { organisationId: organisation.id });
  }

  return (
    <OrganisationForm
      title={t('organisations.newTitle')}
      submitLabel={t('organisations.create')}
      organisation={{ country, city }}
      onSave={saveOrganisation}
    />
  );
}

function ExistingOrganisationEditor({ organisationId, navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = useGetOrganisationQuery({ organisationId });
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const title = t('organisations.editTitle');
  const reviewConfirmation = {
    title: t('organisations.review.title'),
    message: t('organisations.review.message'),
    confirmLabel: t('organisations.submit'),
  };

  async function saveOrganisation(organisation, body) {
    if (returnsToReview(organisation, body) && !(await confirm(reviewConfirmation))) {
      return false;
    }
    showSavedToast(t, await updateOrganisation({ organisationId, body }).unwrap());
    navigation.goBack();
    return true;
  }

  return (
    <RecordScreen isForm query={query} title={title}>
      {organisation => (
        <OrganisationForm
          title={title}
          submitLabel={
            organisation.status === 'rejected' ? t('organisations.submit') : t('common.save')
          }
          organisation={organisation}
          onSave={(_body, changes) => saveOrganisation(organisation, changes)}
        />
      )}
    </RecordScreen>
  );
}

/** Edits the organisation `organisationId`, or without it creates one. */
export function OrganisationEditorScreen({ route, navigation }) {
  const organisationId = route.params?.organisationId;
  const Editor = organisationId ? ExistingOrganisationEditor : NewOrganisationEditor;
  return <Editor organisationId={organisationId} navigation={navigation} />;
}
