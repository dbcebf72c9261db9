import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, MetaText, Row, Screen, Stack, Text, VerifiedName } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import { joinParts } from '../../utils';
import { CallControls } from './CallControls';
import { CallNotices } from './CallNotices';
import { CallStatus } from './CallStatus';
import { PeerPortrait } from './PeerPortrait';

const RINGING_PHASES = ['starting', 'outgoing', 'incoming'];

function PeerMutedLabel({ call, color }) {
  const { t } = useTranslation();
  if (!call.peerDevices.isMuted || call.phase === 'ended') {
    return null;
  }
  return (
    <MetaText icon="microphone-off" variant="secondary" color={color} aria-live="polite">
      {t('calls.peerMuted')}
    </MetaText>
  );
}

/** The other member, when there is no picture from their camera. */
function PeerSummary({ call }) {
  const styles = useStyles();
  const { peer, phase } = call;
  return (
    <ScrollView contentContainerStyle={styles.summary}>
      <PeerPortrait peer={peer} isRinging={RINGING_PHASES.includes(phase)} />
      <Stack gap="sm" align="center" style={styles.summaryText}>
        <Text role="heading" variant="title" align="center" numberOfLines={2}>
          {peer.name}
        </Text>
        <MetaText country={peer.country} variant="body">
          {joinParts([peer.companyName || peer.title, peer.city])}
        </MetaText>
      </Stack>
      <CallStatus call={call} variant="heading" align="center" />
      <PeerMutedLabel call={call} />
    </ScrollView>
  );
}

function VideoCaption({ call }) {
  const styles = useStyles();
  return (
    <Stack gap="none" style={styles.caption}>
      <VerifiedName name={call.peer.name} verified={call.peer.verified} />
      <CallStatus call={call} variant="secondary" />
      <PeerMutedLabel call={call} color="text" />
    </Stack>
  );
}

/**
 * @param {object} props
 * @param {import('../../store/callSlice').ActiveCall} props.call
 * @param {ReturnType<import('./session/callSession').createCallSession>} props.session
 * @param {{local?: MediaStream, remote?: MediaStream}} props.streams
 * @param {() => void} props.onBack
 */
export function CallScreen({ call, session, streams, onBack }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { RtcView } = usePlatform().components;
  const isLive = call.phase !== 'ended';
  const showsRemoteVideo = Boolean(isLive && call.peerDevices.isCameraOn && streams.remote);
  const showsSelfView = Boolean(isLive && call.isCameraOn && streams.local);

  return (
    <Screen testID="call-screen" style={{ paddingTop: insets.top }}>
      {showsRemoteVideo && (
        <>
          <RtcView testID="remote-video" stream={streams.remote} style={StyleSheet.absoluteFill} />
          <View style={[styles.statusBarScrim, { height: insets.top }]} />
        </>
      )}
      <Row align="flex-start" style={styles.header}>
        {isLive && call.phase !== 'incoming' && (
          <IconButton
            icon="chevron-down"
            label={t('calls.minimise')}
            variant="overlay"
            size="large"
            round
            onPress={onBack}
          />
        )}
        {showsRemoteVideo && <VideoCaption call={call} />}
      </Row>
      <View style={styles.stage}>
        {!showsRemoteVideo && <PeerSummary call={call} />}
        {showsSelfView && (
          <View style={[styles.selfView, showsRemoteVideo ? styles.low : styles.high]}>
            <RtcView
              testID="self-view"
              stream={streams.local}
              mirror={call.facingMode === 'user'}
              isOverlay
              style={StyleSheet.absoluteFill}
            />
            <IconButton
              icon="camera-flip-outline"
              label={t('calls.switchCamera')}
              variant="overlay"
              round
              style={styles.switchButton}
              onPress={session.switchCamera}
            />
          </View>
        )}
      </View>
      <Stack
        style={[
          styles.footer,
          showsRemoteVideo && styles.footerOverVideo,
          { paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        <CallNotices call={call} />
        <CallControls call={call} session={session} />
      </Stack>
    </Screen>
  );
}

const HEADER_HEIGHT = 56;

const useStyles = createThemedStyles(({ colors }) => ({
  statusBarScrim: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.scrim },
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  caption: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  stage: { flex: 1 },
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  summaryText: { maxWidth: '100%' },
  selfView: {
    position: 'absolute',
    right: spacing.screen,
    width: 100,
    height: 140,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  high: { top: spacing.sm - HEADER_HEIGHT },
  low: { bottom: spacing.lg },
  switchButton: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
  footerOverVideo: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
}));
