import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, PhotosField } from '../../../components';
import { VideoField } from './VideoField';

/** Photos or one video. The choice between the two is offered until a file is attached. */
export function MediaFields({ hasMedia }) {
  const { t } = useTranslation();
  const [fieldName, setFieldName] = useState('photos');
  const options = [
    { value: 'photos', icon: 'image-multiple-outline', label: t('feed.composer.photos') },
    { value: 'video', icon: 'video-outline', label: t('feed.composer.video') },
  ];
  return (
    <>
      {!hasMedia && <ChipRow options={options} value={fieldName} onChange={setFieldName} />}
      {fieldName === 'photos' ? (
        <PhotosField
          name="photos"
          label={t('feed.composer.photos')}
          purpose="post_photo"
          markFirst={false}
        />
      ) : (
        <VideoField name="video" label={t('feed.composer.video')} />
      )}
    </>
  );
}
