import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '../../api/generated/reference';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Badge } from '../Badge';
import { Field } from '../forms/Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useImageViewer } from '../media/ImageViewer';
import { useActionMenu } from '../overlays/useActionMenu';
import { Photo } from '../Photo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { UploadList } from './UploadList';
import { useFilePicker } from './useFilePicker';
import { useUploadField } from './useUploadField';

function moveItem(items, fromIndex, toIndex) {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

function PhotoTile({ photos, index, markFirst, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const showActionMenu = useActionMenu();
  const showImages = useImageViewer();
  const photo = photos[index];
  const name = t('common.photos.position', { position: index + 1, total: photos.length });
  const moveTo = toIndex => () => onChange(moveItem(photos, index, toIndex));

  const actions = [
    {
      label: t('common.photos.view'),
      icon: 'eye-outline',
      onPress: () => showImages(photos, index),
    },
    index > 0 && { label: t('common.photos.moveFirst'), icon: 'star-outline', onPress: moveTo(0) },
    index > 1 && {
      label: t('common.photos.moveEarlier'),
      icon: 'arrow-left',
      onPress: moveTo(index - 1),
    },
    index < photos.length - 1 && {
      label: t('common.photos.moveLater'),
      icon: 'arrow-right',
      onPress: moveTo(index + 1),
    },
  ];

  return (
    <View style={styles.cell}>
      <Touchable aria-label={name} onPress={() => showActionMenu({ title: name, actions })}>
        <Photo uri={photo.thumbnailUrl ?? photo.url} style={styles.tile} />
        {markFirst && index === 0 && (
          <Badge label={t('common.photos.main')} tone="primary" style={styles.badge} />
        )}
      </Touchable>
      <IconButton
        icon="close"
        label={t('common.removeItem', { name })}
        variant="overlay"
        size="small"
        round
        onPress={() => onChange(photos.filter(other => other !== photo))}
        style={styles.removeButton}
      />
    </View>
  );
}

/**
 * Ordered photos. The value is an array of media records; a tap on a photo moves or shows it.
 *
 * @param {import('../forms/Field').FieldProps & {purpose: string, maxCount?: number,
 *   markFirst?: boolean}} props `markFirst` labels the first photo as the main one.
 */
export function PhotosField({
  purpose,
  maxCount = LIMITS.attachmentCount,
  markFirst = true,
  ...fieldProps
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const pickFiles = useFilePicker();
  const { field, frameProps, ...uploader } = useUploadField(fieldProps, {
    purpose,
    multiple: true,
  });
  const photos = field.value ?? [];
  const usedCount = photos.length + uploader.uploads.length;

  async function addPhotos() {
    const limit = maxCount - usedCount;
    uploader.addFiles(await pickFiles({ purpose, title: fieldProps.label, limit }));
  }

  return (
    <Field {...frameProps}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photos={photos}
            index={index}
            markFirst={markFirst}
            onChange={field.onChange}
          />
        ))}
        {usedCount < maxCount && (
          <View style={styles.cell}>
            <Touchable
              aria-label={t('common.photos.add')}
              onPress={addPhotos}
              style={[styles.tile, styles.addTile]}
            >
              <Icon name="camera-plus-outline" size="large" color="onPrimaryContainer" />
              <Text variant="caption" weight="medium" color="textMuted" tabular>
                {`${usedCount} / ${maxCount}`}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
      <UploadList uploader={uploader} />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { aspectRatio: 1, borderRadius: radii.control },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    backgroundColor: colors.background,
  },
  badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
