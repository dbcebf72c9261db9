import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { FileIcon } from '../media/FileRow';
import { Notice } from '../Notice';
import { Photo } from '../Photo';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

/** A determinate progress bar. `progress` is from 0 to 1. */
export function ProgressBar({ progress, label }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

function UploadRow({ upload: { file, progress, error }, onRetry, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = file.name;
  return (
    <Row gap="md" style={styles.row}>
      {file.mimeType.startsWith('image/') ? (
        <Photo uri={file.uri} style={styles.thumbnail} />
      ) : (
        <FileIcon mimeType={file.mimeType} />
      )}
      <Stack gap="xs" grow>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {error ? (
          <Text role="alert" variant="caption" color="error">
            {getErrorMessage(error)}
          </Text>
        ) : (
          <ProgressBar progress={progress} label={name} />
        )}
      </Stack>
      <Row gap="xs">
        {error && (
          <IconButton
            icon="refresh"
            label={t('common.uploads.retry', { name })}
            onPress={onRetry}
          />
        )}
        <IconButton
          icon="close"
          variant="plain"
          label={error ? t('common.removeItem', { name }) : t('common.uploads.cancel', { name })}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

/** The running, failed and refused uploads of `uploader`, the result of `useUploads`. */
export function UploadList({ uploader: { uploads, refusals, retryUpload, removeUpload } }) {
  return (
    <>
      {uploads.map(upload => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => retryUpload(upload)}
          onRemove={() => removeUpload(upload)}
        />
      ))}
      {refusals.map(({ file, error }, index) => (
        <Notice key={index} tone="error" title={file.name} message={getErrorMessage(error)} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: spacing.xs },
  thumbnail: { width: 40, height: 40, borderRadius: radii.control },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: 4, backgroundColor: colors.primary },
}));
