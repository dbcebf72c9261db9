import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const CLOSING_DISTANCE = 100;

/** Returns a downward swipe that calls `onClose`, and the style of the view that follows it. */
export function useSwipeToClose(onClose) {
  const offsetY = useSharedValue(0);
  const swipeGesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: event => {
      'worklet';
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (offsetY.get() > CLOSING_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        offsetY.set(withTiming(0));
      }
    },
  });
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { swipeGesture, swipeStyle };
}
