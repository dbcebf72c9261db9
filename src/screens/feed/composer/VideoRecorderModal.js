import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MEDIA_PURPOSES } from '../../../api/generated/reference';
import {
  CameraErrorState,
  IconButton,
  Stack,
  Text,
  Touchable,
  useCameraAccess,
  ViewerModal,
} from '../../../components';
import { useFormatters } from '../../../hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { createThemedStyles, radii, spacing } from '../../../theme';

const { maxDurationSeconds } = MEDIA_PURPOSES.post_video;

function RecordingTime({ isRecording }) {
  const { formatDuration } = useFormatters();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    if (!isRecording) {
      return undefined;
    }
    const intervalId = setInterval(() => setElapsedSeconds(seconds => seconds + 1), 1000);
    return () => clearInterval(intervalId);
  }, [isRecording]);
  return (
    <Text role="timer" weight="semiBold" tabular>
      {formatDuration(elapsedSeconds)} / {formatDuration(maxDurationSeconds)}
    </Text>
  );
}

function RecordButton({ status, onStatusChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isIdle = status === 'idle';
  return (
    <Touchable
      aria-label={isIdle ? t('feed.recorder.start') : t('feed.recorder.stop')}
      disabled={status === 'saving'}
      onPress={() => onStatusChange(isIdle ? 'recording' : 'saving')}
      style={styles.recordButton}
    >
      <View style={isIdle ? styles.startMark : styles.stopMark} />
    </Touchable>
  );
}

/** An overlay that records one video, and closes with its file. */
export function VideoRecorderModal({ onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { VideoRecorder } = usePlatform().components;
  const { isGranted, error, reportError } = useCameraAccess({ withMicrophone: true });
  const [status, setStatus] = useState('idle');
  const [usesFrontCamera, setUsesFrontCamera] = useState(false);

  function handleError(recorderError) {
    setStatus('idle');
    reportError(recorderError);
  }

  return (
    <ViewerModal
      title={t('feed.recorder.title')}
      onClose={onClose}
      actions={
        isGranted && (
          <IconButton
            icon="camera-flip-outline"
            label={t('feed.recorder.switchCamera')}
            disabled={status !== 'idle'}
            onPress={() => setUsesFrontCamera(!usesFrontCamera)}
          />
        )
      }
    >
      {error && <CameraErrorState title={t('feed.recorder.unavailable')} error={error} />}
      {isGranted && (
        <>
          <VideoRecorder
            isRecording={status === 'recording'}
            facingMode={usesFrontCamera ? 'user' : 'environment'}
            onRecorded={onClose}
            onError={handleError}
            style={styles.viewfinder}
          />
          <Stack align="center" style={styles.controls}>
            <RecordingTime isRecording={status === 'recording'} />
            <RecordButton status={status} onStatusChange={setStatus} />
          </Stack>
        </>
      )}
    </ViewerModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1 },
  controls: { padding: spacing.lg },
  recordButton: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.white,
  },
  startMark: {
    width: 56,
    height: 56,
    borderRadius: radii.round,
    backgroundColor: colors.destructive,
  },
  stopMark: {
    width: 28,
    height: 28,
    borderRadius: radii.badge,
    backgroundColor: colors.destructive,
  },
}));
