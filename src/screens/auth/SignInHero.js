import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COUNTRIES } from '../../api/generated/reference';
import { BrandPattern, FlagRow, LightStatusBar, Logo, Text } from '../../components';
import { radii, spacing } from '../../theme';

/** The brand above the sign-in form. It takes the height that the form leaves. */
export function SignInHero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <BrandPattern style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
      <LightStatusBar />
      <Logo size="large" inverted />
      <Text variant="title" weight="bold" color="white" style={styles.tagline}>
        {t('auth.tagline')}
      </Text>
      <FlagRow countries={COUNTRIES} />
    </BrandPattern>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 2,
    justifyContent: 'center',
    gap: spacing.lg,
    marginBottom: -radii.sheet,
    paddingHorizontal: spacing.xl,
    paddingBottom: radii.sheet + spacing.xl,
  },
  tagline: { fontSize: 22, lineHeight: 28 },
});
