import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Avatar } from '../../components';
import { createThemedStyles, radii } from '../../theme';

const PULSE_DURATION_MS = 900;
const PULSE_SCALE = 1.12;
const RING_WIDTH = 14;

/** The other member's picture inside two rings, which pulse while the call is ringing. */
export function PeerPortrait({ peer, isRinging }) {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true);
    scale.set(isRinging ? pulse : 1);
  }, [isRinging, scale]);

  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.outerRing, pulseStyle]} />
      <View style={styles.innerRing}>
        <Avatar name={peer.name} uri={peer.photoUrl} size="huge" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { padding: RING_WIDTH },
  outerRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  innerRing: { padding: RING_WIDTH, borderRadius: radii.round, backgroundColor: colors.border },
}));
