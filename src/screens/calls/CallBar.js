import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { Icon, IconButton, Row, Stack, Text, Touchable } from '../../components';
import { callMinimised } from '../../store/callSlice';
import { createThemedStyles, spacing } from '../../theme';
import { CallStatus } from './CallStatus';

/** A minimised call, below the current screen, so that a member can read an offer while talking. */
export function CallBar({ call, onHangUp }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const liveIcon = call.isCameraOn ? 'video' : 'phone-in-talk';
  // The screen above still leaves room for the bottom inset, and the bar covers most of that.
  const marginTop = Math.min(0, spacing.sm - bottom);

  return (
    <Row style={[styles.bar, { marginTop, paddingBottom: bottom + spacing.sm }]}>
      <Touchable
        aria-label={t('calls.returnToCall')}
        style={styles.summary}
        onPress={() => dispatch(callMinimised(false))}
      >
        <Icon name={call.isMuted ? 'microphone-off' : liveIcon} size="large" color="success" />
        <Stack gap="none" grow>
          <Text weight="semiBold" numberOfLines={1}>
            {call.peer.name}
          </Text>
          <CallStatus call={call} variant="secondary" color="success" numberOfLines={1} />
        </Stack>
        <Icon name="chevron-up" size="large" color="success" />
      </Touchable>
      <IconButton
        icon="phone-hangup"
        label={t('calls.controls.end')}
        variant="hangUp"
        round
        onPress={onHangUp}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.successContainer,
  },
  summary: { flex: 1, minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
