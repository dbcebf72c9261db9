import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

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
import { radii } from '../../../theme';
import { OfferSummary, ProductSummary } from '../cardSummaries';
import { useFrameStyles } from '../useFrameStyles';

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
  const { frame } = useFrameStyles();
  return (
    <Row style={frame}>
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
  const { frame } = useFrameStyles();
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
        <Row style={frame}>
          <View style={styles.fill}>
            <CardPreview card={card} />
          </View>
          <RemoveButton name={t(`messaging.types.${card.type}`)} onPress={card.remove} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  thumbnail: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.badge },
  fileName: { maxWidth: 160 },
});
