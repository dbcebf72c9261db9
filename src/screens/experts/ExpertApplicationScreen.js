import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteExpertProfileMutation,
  useGetOwnExpertProfileQuery,
  useSaveExpertProfileMutation,
} from '../../api/experts';
import { LIMITS } from '../../api/generated/reference';
import {
  Button,
  CountryField,
  DocumentsField,
  FormScreen,
  FormSection,
  Notice,
  RecordScreen,
  SelectField,
  showToast,
  useAction,
  useConfirm,
} from '../../components';
import { useAccount } from '../../hooks';
import { useExpertOptions } from './useExpertOptions';

const APPEARANCE_BY_STATUS = {
  none: { tone: 'secondary', icon: 'certificate-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  certified: { tone: 'success' },
  rejected: { tone: 'error' },
};

function changesCredentials(profile, { type, certificateIds }) {
  return (
    type !== profile.type ||
    certificateIds.length !== profile.certificates.length ||
    profile.certificates.some(media => !certificateIds.includes(media.id))
  );
}

function StatusNotice({ status, rejectReason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId } = useAccount();
  return (
    <Notice
      {...APPEARANCE_BY_STATUS[status]}
      title={t(`experts.statuses.${status}.title`)}
      message={rejectReason ?? t(`experts.statuses.${status}.message`)}
      action={
        status === 'certified' && {
          label: t('experts.viewProfile'),
          onPress: () => navigation.navigate('Expert', { userId }),
        }
      }
    />
  );
}

function DeleteProfileButton() {
  const { t } = useTranslation();
  const { runAction, isLoading } = useAction();
  const [deleteExpertProfile] = useDeleteExpertProfileMutation();
  const label = t('experts.delete.action');

  const requestDeletion = () =>
    runAction(() => deleteExpertProfile(), {
      confirmation: {
        title: t('experts.delete.title'),
        message: t('experts.delete.message'),
        confirmLabel: label,
        destructive: true,
      },
      successMessage: t('experts.delete.done'),
    });

  return <Button variant="danger" label={label} loading={isLoading} onPress={requestDeletion} />;
}

function ApplicationForm({ profile, onDone }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const account = useAccount();
  const { typeOptions, languageOptions } = useExpertOptions();
  const [saveExpertProfile] = useSaveExpertProfileMutation();
  const status = profile?.certStatus ?? 'none';
  const form = useForm({
    resetOptions: { keepDirtyValues: true },
    values: {
      type: profile?.type ?? null,
      languages: profile?.languages ?? [account.language],
      countries: profile?.countries ?? [account.country],
      certificates: profile?.certificates ?? [],
    },
  });

  const confirmReview = () =>
    confirm({
      title: t('experts.review.title'),
      message: t('experts.review.message'),
      confirmLabel: t('experts.submit'),
    });

  async function saveProfile({ certificates, ...values }) {
    const body = { ...values, certificateIds: certificates.map(media => media.id) };
    if (status === 'certified' && changesCredentials(profile, body) && !(await confirmReview())) {
      return false;
    }
    const { certStatus } = await saveExpertProfile({ body }).unwrap();
    showToast(certStatus === 'pending' ? t('experts.submitted') : t('profile.saved'));
    onDone();
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t('experts.profile')}
      submitLabel={['none', 'rejected'].includes(status) ? t('experts.submit') : t('common.save')}
      onSubmit={saveProfile}
    >
      <StatusNotice status={status} rejectReason={profile?.rejectReason} />
      <FormSection>
        <SelectField name="type" label={t('experts.fields.type')} options={typeOptions} required />
        <SelectField
          name="languages"
          label={t('experts.fields.languages')}
          options={languageOptions}
          multiple
          required
        />
        <CountryField name="countries" label={t('experts.fields.countries')} multiple required />
      </FormSection>
      <FormSection>
        <DocumentsField
          name="certificates"
          label={t('experts.fields.certificates')}
          purpose="certificate"
          maxCount={LIMITS.certificateCount}
          required
        />
        <Notice icon="eye-outline" message={t('experts.certificatesNotice')} />
      </FormSection>
      {profile && <DeleteProfileButton />}
    </FormScreen>
  );
}

export function ExpertApplicationScreen({ navigation }) {
  const { t } = useTranslation();
  // The certificates' links expire, so an entry cached by the Profile tab may be too old.
  const query = useGetOwnExpertProfileQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <RecordScreen isForm query={query} title={t('experts.profile')}>
      {({ profile }) => (
        <ApplicationForm key={Boolean(profile)} profile={profile} onDone={navigation.goBack} />
      )}
    </RecordScreen>
  );
}
