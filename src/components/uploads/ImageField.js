import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Field } from '../forms/Field';
import { IconButton } from '../IconButton';
import { Photo } from '../Photo';
import { Row, Stack } from '../Stack';
import { UploadList } from './UploadList';
import { useFilePicker } from './useFilePicker';
import { useUploadField } from './useUploadField';

/**
 * One image: a member's photo, a logo or a cover. The value is a media record or null; an existing
 * image needs only its `url`.
 *
 * @param {import('../forms/Field').FieldProps & {purpose: string,
 *   shape?: 'round'|'square'|'cover', ownerName?: string}} props `ownerName` gives the initials.
 */
export function ImageField({ purpose, shape = 'round', ownerName, ...fieldProps }) {
  const { t } = useTranslation();
  const pickFiles = useFilePicker();
  const { field, frameProps, ...uploader } = useUploadField(fieldProps, {
    purpose,
    multiple: false,
  });
  const { label } = fieldProps;
  const uri = field.value?.url;
  const isCover = shape === 'cover';
  const actionLabel = uri ? t('common.photos.change') : t('common.photos.addOne');

  async function pickImage() {
    uploader.addFiles(await pickFiles({ purpose, title: label }));
  }

  return (
    <Field {...frameProps}>
      <Stack gap="sm">
        {isCover && <Photo uri={uri} style={styles.cover} />}
        <Row gap="md">
          {!isCover && <Avatar name={ownerName} uri={uri} shape={shape} size="xlarge" />}
          <Button
            label={actionLabel}
            aria-label={`${label}: ${actionLabel}`}
            icon="camera-outline"
            variant="outline"
            size="small"
            disabled={uploader.uploads.length > 0}
            onPress={pickImage}
            style={styles.button}
          />
          {Boolean(uri) && (
            <IconButton
              icon="trash-can-outline"
              label={t('common.removeItem', { name: label })}
              variant="plain"
              onPress={() => field.onChange(null)}
            />
          )}
        </Row>
      </Stack>
      <UploadList uploader={uploader} />
    </Field>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.4, borderRadius: radii.control },
  button: { flexShrink: 1 },
});
