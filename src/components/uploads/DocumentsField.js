import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/generated/reference';
import { describePurpose } from '../../utils';
import { Button } from '../Button';
import { Field } from '../forms/Field';
import { IconButton } from '../IconButton';
import { FileRow } from '../media/FileRow';
import { Stack } from '../Stack';
import { UploadList } from './UploadList';
import { useFilePicker } from './useFilePicker';
import { useUploadField } from './useUploadField';

/**
 * Documents or photos of them. The value is an array of media records.
 *
 * @param {import('../forms/Field').FieldProps & {purpose: string, maxCount?: number}} props
 */
export function DocumentsField({ purpose, maxCount = LIMITS.attachmentCount, ...fieldProps }) {
  const { t } = useTranslation();
  const pickFiles = useFilePicker();
  const { field, frameProps, ...uploader } = useUploadField(fieldProps, {
    purpose,
    multiple: true,
  });
  const documents = field.value ?? [];
  const freeCount = maxCount - documents.length - uploader.uploads.length;

  async function addDocuments() {
    uploader.addFiles(await pickFiles({ purpose, title: fieldProps.label, limit: freeCount }));
  }

  return (
    <Field
      {...frameProps}
      hint={fieldProps.hint ?? t('common.uploads.accepted', describePurpose(purpose))}
    >
      <Stack gap="sm">
        {documents.map(media => (
          <FileRow
            key={media.id}
            media={media}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                label={t('common.removeItem', { name: media.fileName })}
                onPress={() => field.onChange(documents.filter(other => other !== media))}
              />
            }
          />
        ))}
        <UploadList uploader={uploader} />
        {freeCount > 0 && (
          <Button
            label={t('common.uploads.addFile')}
            icon="paperclip"
            variant="outline"
            onPress={addDocuments}
          />
        )}
      </Stack>
    </Field>
  );
}
