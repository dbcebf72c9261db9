import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreatePostMutation } from '../../../api/feed';
import {
  FormScreen,
  FormSection,
  SectorsField,
  SegmentedControl,
  showToast,
  TextField,
} from '../../../components';
import { useAccount, useClientIdByContent } from '../../../hooks';
import { AudienceFields } from './AudienceFields';
import { MediaFields } from './MediaFields';

function createPostBody({ recordType, text, photos, video, sectors, organisationId, isPublic }) {
  const content = {
    text,
    sectors,
    photoIds: photos.map(({ id }) => id),
    videoId: video?.id ?? null,
  };
  return recordType === 'story'
    ? { ...content, isStory: true }
    : { ...content, organisationId, isPublic };
}

/** Its optional params preset the form: `isStory`, `sector` and `organisationId`. */
export function PostComposerScreen({ navigation, route }) {
  const { isStory = false, sector, organisationId = null } = route.params ?? {};
  const { t } = useTranslation();
  const account = useAccount();
  const getClientId = useClientIdByContent();
  const [createPost] = useCreatePostMutation();
  const form = useForm({
    defaultValues: {
      recordType: isStory ? 'story' : 'post',
      text: '',
      photos: [],
      video: null,
      sectors: sector ? [sector] : account.sectors,
      organisationId,
      isPublic: false,
    },
  });
  const [recordType, photos, video] = useWatch({
    control: form.control,
    name: ['recordType', 'photos', 'video'],
  });
  const hasMedia = photos.length > 0 || video !== null;

  async function publishPost(values) {
    const content = createPostBody(values);
    await createPost({ body: { ...content, clientId: getClientId(content) } }).unwrap();
    showToast(t(`feed.${recordType}.published`));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(`feed.${recordType}.composerTitle`)}
      submitLabel={t('feed.composer.publish')}
      onSubmit={publishPost}
    >
      {!organisationId && (
        <SegmentedControl
          options={[
            { value: 'post', label: t('feed.post.title') },
            { value: 'story', label: t('feed.story.title') },
          ]}
          value={recordType}
          onChange={value => form.setValue('recordType', value)}
        />
      )}
      <FormSection>
        <TextField
          name="text"
          label={t('feed.composer.text')}
          placeholder={t('feed.composer.placeholder')}
          hint={recordType === 'story' ? t('feed.composer.storyHint') : undefined}
          multiline
          required={!hasMedia}
          markOptional={false}
          requiredMessage={t('feed.composer.contentRequired')}
        />
        <MediaFields hasMedia={hasMedia} />
      </FormSection>
      <FormSection>
        {recordType === 'post' && <AudienceFields />}
        <SectorsField
          name="sectors"
          label={t('feed.composer.sectors')}
          hint={t('feed.composer.sectorsHint')}
          required
        />
      </FormSection>
    </FormScreen>
  );
}
