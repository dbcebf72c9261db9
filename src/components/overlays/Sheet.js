import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Text } from '../Text';
import { ToastHost } from './toasts';

/**
 * A bottom sheet whose content scrolls and stays above the keyboard. `onClose` is called after the
 * closing animation, whether the member dismissed the sheet or `visible` became false. iOS shows
 * one modal at a time, so open a confirmation or another sheet only after `onClose`.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} [props.title]
 * @param {import('react').ReactNode} [props.header] Fixed beneath the title, such as a search.
 * @param {import('react').ReactNode} [props.footer] Fixed buttons, laid out in a row.
 * @param {boolean} [props.padded] False for ListRows, which have their own margins.
 * @param {boolean} [props.hasInput] A swipe or a tap outside no longer discards what was typed.
 * @param {boolean} [props.tall] Keeps a fixed height while the content changes.
 */
export function Sheet({
  visible,
  onClose,
  title,
  header,
  footer,
  padded = true,
  hasInput = false,
  tall = false,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef(null);

  useEffect(() => {
    if (visible) {
      sheetRef.current.show();
    } else if (sheetRef.current.isOpen()) {
      sheetRef.current.hide();
    }
  }, [visible]);

  return (
    <ActionSheet
      ref={sheetRef}
      onClose={() => onClose()}
      gestureEnabled={!hasInput}
      closeOnTouchBackdrop={!hasInput}
      headerAlwaysVisible
      animated={!isMotionReduced}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.5}
      backdropProps={{ 'aria-hidden': true }}
      containerStyle={tall ? { ...styles.container, height: '85%' } : styles.container}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={<ToastHost />}
    >
      {Boolean(title) && (
        <Row style={styles.titleRow}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            variant="plain"
            onPress={() => sheetRef.current.hide()}
          />
        </Row>
      )}
      {header && <View style={styles.header}>{header}</View>}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padded && styles.padded]}
      >
        {children}
      </ScrollView>
      {footer && (
        <Row align="stretch" wrap style={styles.footer}>
          {footer}
        </Row>
      )}
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  indicator: { width: 40, height: 4, marginTop: spacing.sm, backgroundColor: colors.border },
  titleRow: { paddingLeft: spacing.screen, paddingRight: spacing.sm, paddingBottom: spacing.sm },
  title: { flex: 1 },
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  content: { paddingBottom: spacing.lg },
  padded: { paddingHorizontal: spacing.screen, gap: spacing.md },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
