import { useNavigation } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetAboutQuery } from '../../api/auth';
import { Chip, Row, Stack, Text } from '../../components';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n';

function PageLink({ page, children }) {
  const navigation = useNavigation();
  return (
    <Text role="link" style={styles.link} onPress={() => navigation.navigate('WebPage', { page })}>
      {children}
    </Text>
  );
}

/** The choice of language, and the links to the terms and the privacy notice. */
export function SignInFooter({ onLanguageChange }) {
  const { t, i18n } = useTranslation();
  // Loads the pages' addresses, so that opening one takes a single round trip.
  useGetAboutQuery();
  return (
    <Stack gap="lg">
      <Row gap="xs" justify="center" wrap style={styles.languages}>
        {Object.entries(NATIVE_LANGUAGE_NAMES).map(([language, name]) => (
          <Chip
            key={language}
            label={name}
            selected={language === i18n.language}
            style={styles.chip}
            onPress={() => onLanguageChange(language)}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted" align="center">
        <Trans
          t={t}
          i18nKey="auth.consent"
          components={{ terms: <PageLink page="terms" />, privacy: <PageLink page="privacy" /> }}
        />
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The four chips fit on one line at a width of 360.
  languages: { marginHorizontal: -16 },
  chip: { paddingHorizontal: 10 },
  link: { textDecorationLine: 'underline' },
});
