import { ActivityIndicator } from 'react-native';

import { useFormatters } from '../../hooks';
import { useTheme } from '../../theme';
import { getFileTypeName, joinParts } from '../../utils';
import { IconTile } from '../Badge';
import { ListRow } from '../ListRow';
import { MetaText } from '../MetaText';
import { Text } from '../Text';
import { useOpenFile } from './useOpenFile';

const FILE_ICONS = {
  PDF: { icon: 'file-pdf-box', tone: 'error' },
  DOCX: { icon: 'file-word-box', tone: 'info' },
  XLSX: { icon: 'file-excel-box', tone: 'success' },
};

/** The icon of a file type, on a tile. */
export function FileIcon({ mimeType }) {
  const defaultIcon = mimeType.startsWith('image/') ? 'image-outline' : 'file-outline';
  const tileProps = FILE_ICONS[getFileTypeName(mimeType)] ?? { icon: defaultIcon, tone: 'neutral' };
  return <IconTile {...tileProps} />;
}

/**
 * The icon, name and size of a stored file. A tap opens it.
 *
 * @param {{media: {url: string, fileName: string, mimeType: string, size: number}}} props Also
 *   takes the props of ListRow.
 */
export function FileRow({ media, trailing, ...rowProps }) {
  const { colors } = useTheme();
  const { formatFileSize } = useFormatters();
  const { openFile, isOpening } = useOpenFile();
  return (
    <ListRow
      leading={<FileIcon mimeType={media.mimeType} />}
      title={
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {media.fileName}
        </Text>
      }
      subtitle={
        <MetaText>
          {joinParts([getFileTypeName(media.mimeType), formatFileSize(media.size)])}
        </MetaText>
      }
      trailing={isOpening ? <ActivityIndicator color={colors.primary} /> : trailing}
      endIcon={null}
      padded={false}
      hitSlop={2}
      disabled={isOpening}
      onPress={() => openFile(media)}
      {...rowProps}
    />
  );
}
