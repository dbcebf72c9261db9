import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DarkThemeScope, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { ToastHost } from '../overlays/toasts';
import { Screen } from '../Screen';
import { Row } from '../Stack';
import { Text } from '../Text';

/** A dark full-screen modal with a title, a close button and `actions`. */
export function ViewerModal({ title, actions, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={styles.fill}>
        <DarkThemeScope>
          <Screen style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            <Row gap="md" style={styles.header}>
              <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
              <Text role="heading" variant="subheading" numberOfLines={1} style={styles.fill}>
                {title}
              </Text>
              {actions}
            </Row>
            {children}
          </Screen>
          <ToastHost />
        </DarkThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
