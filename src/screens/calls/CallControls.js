import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Icon, Row, Text, Touchable } from '../../components';
import { createLink, useOpenLink } from '../../navigation/links';
import { callDismissed, callRequested } from '../../store/callSlice';
import { radii, spacing, useTheme } from '../../theme';

const CONTROL_SIZE = 64;
const VARIANTS = {
  off: { background: 'whiteOverlay', foreground: 'white' },
  on: { background: 'white', foreground: 'background' },
  accept: { background: 'success', foreground: 'background' },
  hangUp: { background: 'destructive', foreground: 'white' },
};
const KIND_ICONS = { voice: 'phone', video: 'video' };

/** A round button above its label. With `isOn` it is a switch. */
function Control({ name, icon, isOn, variant = isOn ? 'on' : 'off', disabled, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const label = t(`calls.controls.${name}`);
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      style={[styles.control, disabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size="large" color={foreground} />
      </View>
      <Text variant="caption" weight="medium" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

function IncomingControls({ call, session }) {
  const video = call.kind === 'video';
  return (
    <>
      <Control name="decline" icon="phone-hangup" variant="hangUp" onPress={session.hangUp} />
      {video && (
        <Control
          name="acceptWithoutVideo"
          icon="video-off-outline"
          onPress={() => session.accept({ video: false })}
        />
      )}
      <Control
        name="accept"
        icon={KIND_ICONS[call.kind]}
        variant="accept"
        onPress={() => session.accept({ video })}
      />
    </>
  );
}

function LiveControls({ call, session }) {
  const disabled = call.phase === 'ended';
  return (
    <>
      <Control
        name="mute"
        icon={call.isMuted ? 'microphone-off' : 'microphone-outline'}
        isOn={call.isMuted}
        disabled={disabled}
        onPress={session.toggleMute}
      />
      <Control
        name="camera"
        icon={call.isCameraOn ? 'video-outline' : 'video-off-outline'}
        isOn={call.isCameraOn}
        disabled={disabled}
        onPress={session.toggleCamera}
      />
      <Control
        name="speaker"
        icon="volume-high"
        isOn={call.isSpeakerOn}
        disabled={disabled}
        onPress={session.toggleSpeaker}
      />
      <Control
        name="end"
        icon="phone-hangup"
        variant="hangUp"
        disabled={disabled}
        onPress={session.hangUp}
      />
    </>
  );
}

function RetryControls({ call }) {
  const dispatch = useDispatch();
  const openLink = useOpenLink();

  function openChat() {
    dispatch(callDismissed());
    openLink(createLink('Chat', { userId: call.peer.id }));
  }

  return (
    <>
      <Control name="close" icon="close" onPress={() => dispatch(callDismissed())} />
      <Control name="message" icon="message-text-outline" onPress={openChat} />
      <Control
        name="callAgain"
        icon={KIND_ICONS[call.kind]}
        variant="accept"
        onPress={() => dispatch(callRequested(call))}
      />
    </>
  );
}

export function CallControls({ call, session }) {
  const hasFailed = call.phase === 'ended' && call.endReason !== 'ended';
  const AnsweredControls = hasFailed ? RetryControls : LiveControls;
  const Controls = call.phase === 'incoming' ? IncomingControls : AnsweredControls;
  return (
    <Row gap="none" align="flex-start">
      <Controls call={call} session={session} />
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.45 },
});
