import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  FileIcon,
  IconButton,
  Photo,
  Row,
  SkeletonBlock,
  SkeletonGroup,
  Text,
} from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { OfferSummary, ProductSummary } from '../cardSummaries';

const PREVIEW_SIZE = 52;

function RemoveButton({ name, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      label={t('common.removeItem', { name })}
      variant="plain"
      size="small"
      onPress={onPress}
    />
  );
}

function CardPreview({ card: { type, content, error } }) {
  if (content) {
    return type === 'product' ? (
      <ProductSummary product={content.product} />
    ) : (
      <OfferSummary offer={content.offer} />
    );
  }
  return error ? (
    <Text role="alert" variant="secondary" color="error">
      {getErrorMessage(error)}
    </Text>
  ) : (
    <SkeletonGroup>
      <SkeletonBlock height={PREVIEW_SIZE} />
    </SkeletonGroup>
  );
}

function FilePreview({ content: { type, file }, onRemove }) {
  const styles = useStyles();
  return (
    <Row style={styles.frame}>
      {type === 'image' ? (
        <Photo uri={file.uri} label={file.name} style={styles.thumbnail} />
      ) : (
        <>
          <FileIcon mimeType={file.mimeType} />
          <Text variant="label" numberOfLines={2} style={styles.fileName}>
            {file.name}
          </Text>
        </>
      )}
      <RemoveButton name={file.name} onPress={onRemove} />
    </Row>
  );
}

/** What the next message will carry. `attachments` comes from useAttachments. */
export function PendingAttachments({ attachments: { card, fileContents, removeFile } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      {fileContents.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          <Row align="stretch">
            {fileContents.map((content, index) => (
              <FilePreview key={index} content={content} onRemove={() => removeFile(content)} />
            ))}
          </Row>
        </ScrollView>
      )}
      {card.type && (
        <Row style={styles.frame}>
          <View style={styles.fill}>
            <CardPreview card={card} />
          </View>
          <RemoveButton name={t(`messaging.types.${card.type}`)} onPress={card.remove} />
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  frame: {
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.badge },
  fileName: { maxWidth: 160 },
}));
