import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../i18n';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TOAST_TONES = {
  success: { icon: 'check-circle', duration: 2500 },
  info: { icon: 'information', duration: 3500 },
  error: { icon: 'alert-circle', duration: 5000 },
};

// A native modal covers the app's own views, so each modal has a ToastHost, and the last one that
// mounted shows the toast.
let hosts = [];
let currentToast = null;

function hideToast() {
  currentToast = null;
  hosts.at(-1)?.hideMessage();
}

function registerHost(host) {
  if (currentToast) {
    hosts.at(-1).hideMessage();
    host.showMessage(currentToast);
  }
  hosts = [...hosts, host];

  return function unregisterHost() {
    const wasOnTop = host === hosts.at(-1);
    hosts = hosts.filter(otherHost => otherHost !== host);
    if (hosts.length === 0) {
      currentToast = null;
    } else if (wasOnTop && currentToast) {
      hosts.at(-1).showMessage(currentToast);
    }
  };
}

/**
 * Shows a short message at the top of the screen.
 *
 * @param {string} message
 * @param {keyof typeof TOAST_TONES} [tone]
 */
export function showToast(message, tone = 'success') {
  if (hosts.length > 0) {
    currentToast = { message, tone };
    hosts.at(-1).showMessage(currentToast);
  }
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the translation of an API or platform error. Usable as `.catch(showErrorToast)`. */
export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'error');
}

function Toast({ message: toast }) {
  const { message, tone } = toast;
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // The library's own `autoHide` timer is not cleared when the host unmounts.
  useEffect(() => {
    const timer = setTimeout(hideToast, TOAST_TONES[toast.tone].duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.frame, { marginTop: insets.top + spacing.sm }]}>
      <Touchable role="alert" onPress={hideToast} style={styles.toast}>
        <Icon name={TOAST_TONES[tone].icon} color={tone} />
        <Text weight="medium" style={styles.message}>
          {message}
        </Text>
      </Touchable>
    </View>
  );
}

/** Renders the current toast. OverlayProvider includes one, and so must every native modal. */
export function ToastHost() {
  return (
    <FlashMessage
      ref={registerHost}
      canRegisterAsDefault={false}
      position="top"
      autoHide={false}
      animated={!useReducedMotion()}
      MessageComponent={Toast}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', marginHorizontal: spacing.screen, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  message: { flexShrink: 1 },
}));
