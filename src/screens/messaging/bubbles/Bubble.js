import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, MetaText, ProgressBar, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { TranslatedText } from '../../translation/TranslatedText';
import { isInOutbox, STATUS_MARKS } from '../messageDetails';
import { FileContent, ImageContent } from './attachmentContents';
import { CallContent } from './CallContent';
import { OfferContent, ProductContent } from './cardContents';
import { useMessageMenu } from './useMessageMenu';
import { VoiceNoteContent } from './VoiceNoteContent';

const CONTENT_BY_TYPE = {
  image: ImageContent,
  file: FileContent,
  audio: VoiceNoteContent,
  product: ProductContent,
  offer: OfferContent,
  call: CallContent,
};

/** The time and delivery mark of a stored message, or the state of one in the outbox. */
function Stamp({ message, status }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const mark = STATUS_MARKS[status];
  if (isInOutbox(message)) {
    return <MetaText {...mark}>{t(`messaging.status.${status}`)}</MetaText>;
  }
  return (
    <Row gap="xs">
      <Text variant="caption" color="textMuted" tabular>
        {formatTime(message.sentAt)}
      </Text>
      {mark && (
        <Icon
          name={mark.icon}
          size="small"
          color={mark.color}
          label={t(`messaging.status.${status}`)}
        />
      )}
    </Row>
  );
}

function Footer({ message, status }) {
  const stamp = <Stamp message={message} status={status} />;
  if (!message.text || isInOutbox(message)) {
    return <Row justify="flex-end">{stamp}</Row>;
  }
  return (
    <TranslatedText
      sourceType="message"
      sourceId={message.id}
      sourceLang={message.sourceLang}
      texts={{ text: message.text }}
      trailing={stamp}
    />
  );
}

export function Bubble({ message, isOwn, status }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const showMenu = useMessageMenu(message, isOwn);
  const Content = !message.isRemoved && CONTENT_BY_TYPE[message.type];
  const hasFixedWidth = Content && Content !== CallContent;

  return (
    <Pressable
      testID="message-bubble"
      // Screen readers reach the controls inside; the text offers the menu as an action.
      accessible={false}
      onLongPress={showMenu}
      style={[styles.bubble, isOwn ? styles.own : styles.received, hasFixedWidth && styles.wide]}
    >
      {Content && <Content message={message} isOwn={isOwn} onLongPress={showMenu} />}
      {message.uploadProgress !== undefined && (
        <ProgressBar progress={message.uploadProgress} label={message.file.name} />
      )}
      {message.isRemoved && (
        <MetaText icon="cancel" variant="secondary">
          {t('messaging.removed')}
        </MetaText>
      )}
      {Boolean(message.text) && (
        <Text
          accessibilityActions={[{ name: 'longpress', label: t('common.moreActions') }]}
          onAccessibilityAction={showMenu}
        >
          {message.text}
        </Text>
      )}
      {Content !== CallContent && <Footer message={message} status={status} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '86%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  wide: { width: 280, paddingTop: spacing.md },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
