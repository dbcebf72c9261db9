import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { IconButton } from './IconButton';
import { OfflineBanner } from './Notice';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { VerifiedName } from './VerifiedMark';

/** The boxed back arrow. It goes back unless it has `onPress`. */
export function BackButton({ onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

/**
 * The white header of a screen. It covers the top safe area and shows the offline banner.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {boolean} [props.large] The header of a tab: a large title and no back button.
 * @param {boolean} [props.showBack] Default: true unless `large`.
 * @param {boolean} [props.bordered] False while white content continues the header.
 * @param {boolean} [props.verified] Shows the verified mark after the title.
 * @param {import('react').ReactNode} [props.leading] Before the title: an Avatar or the Logo.
 * @param {import('react').ReactNode} [props.actions] IconButtons at the end of the row.
 * @param {() => void} [props.onBack] Default: `navigation.goBack`.
 * @param {() => void} [props.onTitlePress]
 * @param {string} [props.offlineMessage] Replaces the text of the offline banner.
 * @param {import('react').ReactNode} [props.children] Beneath the row: search, segments.
 */
export function ScreenHeader({
  title,
  subtitle,
  large = false,
  showBack = !large,
  bordered = true,
  verified,
  leading,
  actions,
  onBack,
  onTitlePress,
  offlineMessage,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const compactVariant = leading ? 'subheading' : 'heading';
  const TitleContainer = onTitlePress ? Touchable : View;
  return (
    <View>
      <Stack
        style={[
          styles.header,
          !bordered && styles.borderless,
          { paddingTop: insets.top + spacing.sm },
        ]}
      >
        <Row gap={leading ? 'sm' : 'md'} style={styles.row}>
          {showBack && <BackButton onPress={onBack} />}
          <TitleContainer style={styles.title} onPress={onTitlePress}>
            {leading}
            <Stack gap="none" grow>
              {Boolean(title) && (
                <VerifiedName
                  role="heading"
                  variant={large ? 'title' : compactVariant}
                  name={title}
                  numberOfLines={subtitle || verified ? 1 : 2}
                  verified={verified}
                />
              )}
              {Boolean(subtitle) && (
                <Text variant="caption" color="textMuted" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </Stack>
          </TitleContainer>
          {actions && <Row>{actions}</Row>}
        </Row>
        {children}
      </Stack>
      <OfflineBanner message={offlineMessage} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  borderless: { borderBottomColor: colors.surface },
  row: { minHeight: 40 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
