import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { LIMITS } from '../../../api/generated/reference';
import { ActionBar, IconButton, Notice, Row, showErrorToast } from '../../../components';
import { MAX_FONT_SCALE } from '../../../components/Text';
import { draftChanged, selectDraft } from '../../../store/draftsSlice';
import { queueMessages } from '../../../store/outbox';
import { createThemedStyles, sizes, spacing, typography, useTheme } from '../../../theme';
import { useTypingReporter } from '../chat/typing';
import { PendingAttachments } from './PendingAttachments';
import { RecordingBar } from './RecordingBar';
import { useAttachments } from './useAttachments';
import { useVoiceRecording } from './useVoiceRecording';

const MAX_VISIBLE_LINE_COUNT = 5;
const DOUBLE_TAP_MS = 500;

/** Returns one message per attachment, with `text` as the caption of the last. */
function buildContents(attachedContents, text) {
  const contents = attachedContents.length > 0 ? attachedContents : [{ type: 'text' }];
  return [...contents.slice(0, -1), { ...contents.at(-1), text: text || undefined }];
}

export function Composer({ peer }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(state => selectDraft(state, peer.id));
  const reportTyping = useTypingReporter(peer.id);
  const attachments = useAttachments(peer);
  const recording = useVoiceRecording(file =>
    dispatch(queueMessages(peer, [{ type: 'audio', file }])),
  );
  const [isCopyingFiles, setIsCopyingFiles] = useState(false);
  const sentAtRef = useRef(0);

  const text = draft.trim();
  const isTooLong = [...text].length > LIMITS.textLength;
  const hasContent = text !== '' || attachments.contents.length > 0;

  function changeDraft(newText) {
    dispatch(draftChanged({ userId: peer.id, text: newText }));
    if (newText) {
      reportTyping();
    }
  }

  function sendRecording() {
    sentAtRef.current = Date.now();
    recording.send();
  }

  /** The microphone replaces Send, so the second tap of a double tap lands on it. */
  function startRecording() {
    if (Date.now() - sentAtRef.current > DOUBLE_TAP_MS) {
      recording.start();
    }
  }

  async function sendDraft() {
    sentAtRef.current = Date.now();
    setIsCopyingFiles(attachments.contents.some(content => content.file));
    try {
      await dispatch(queueMessages(peer, buildContents(attachments.contents, text)));
      changeDraft('');
      attachments.clear();
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsCopyingFiles(false);
    }
  }

  if (recording.isActive) {
    return <RecordingBar recording={{ ...recording, send: sendRecording }} />;
  }

  return (
    <ActionBar
      summary={
        <>
          <PendingAttachments attachments={attachments} />
          {isTooLong && (
            <Notice
              tone="error"
              message={t('errors.fields.too_long', { limit: LIMITS.textLength })}
            />
          )}
        </>
      }
    >
      <Row align="flex-end" grow>
        <IconButton
          icon="plus"
          label={t('messaging.attach.title')}
          onPress={attachments.showMenu}
          style={styles.button}
        />
        <View style={styles.field}>
          <TextInput
            aria-label={t('messaging.composerLabel')}
            placeholder={t('messaging.composerLabel')}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            value={draft}
            onChangeText={changeDraft}
            readOnly={isCopyingFiles}
            multiline
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={hasContent ? 'send' : 'microphone'}
          label={t(hasContent ? 'messaging.send' : 'messaging.voice.record')}
          variant="primary"
          round
          loading={isCopyingFiles}
          disabled={isTooLong || (hasContent && attachments.isLoadingCard)}
          onPress={hasContent ? sendDraft : startRecording}
          style={styles.button}
        />
      </Row>
    </ActionBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
  field: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  input: {
    ...typography.input,
    maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINE_COUNT,
    color: colors.text,
  },
}));
