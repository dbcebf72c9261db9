import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { Notice, Screen, Stack, Text } from '../../components';
import { selectIsAccountDeleted, selectIsSessionExpired } from '../../store/authSlice';
import { languageChanged } from '../../store/settingsSlice';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { SignInFooter } from './SignInFooter';
import { SignInForm } from './SignInForm';
import { SignInHero } from './SignInHero';

/** Leaves room between the field and the keyboard for the hint and the button. */
const KEYBOARD_CLEARANCE = sizes.control * 2.5;

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const isAccountDeleted = useSelector(selectIsAccountDeleted);
  const [isLanguageChosen, setIsLanguageChosen] = useState(false);

  function chooseLanguage(language) {
    setIsLanguageChosen(true);
    dispatch(languageChanged(language));
  }

  return (
    <Screen background="surface">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <SignInHero />
        <Stack gap="xl" style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Stack gap="lg">
            <Text role="heading" variant="title">
              {t('auth.title')}
            </Text>
            {isSessionExpired && <Notice message={t('auth.sessionExpired')} />}
            {isAccountDeleted && <Notice tone="success" message={t('deletion.done')} />}
            <SignInForm isLanguageChosen={isLanguageChosen} />
          </Stack>
          <SignInFooter onLanguageChange={chooseLanguage} />
        </Stack>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
