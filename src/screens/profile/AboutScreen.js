import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { version } from '../../../package.json';
import { useGetAboutQuery } from '../../api/auth';
import {
  ListCard,
  ListRow,
  Logo,
  Screen,
  ScreenContent,
  ScreenHeader,
  SectionHeader,
  showToast,
  Stack,
  Text,
} from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../../theme';

const GEONAMES_URL = 'https://www.geonames.org/';

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const supportEmail = useGetAboutQuery().data?.supportEmail;

  function openExternalLink(url) {
    links.open(url).catch(() => showToast(t('profile.about.cannotOpen'), 'error'));
  }

  return (
    <Screen>
      <ScreenHeader title={t('profile.about.title')} />
      <ScreenContent>
        <Stack align="center" gap="xs" style={styles.brand}>
          <Logo size="large" />
          <Text align="center">{t('profile.about.description')}</Text>
          <Text variant="secondary" color="textMuted">
            {t('profile.about.version', { version })}
          </Text>
        </Stack>
        <ListCard>
          <ListRow
            icon="file-document-outline"
            title={t('auth.pages.terms')}
            onPress={() => navigation.navigate('WebPage', { page: 'terms' })}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t('auth.pages.privacy')}
            onPress={() => navigation.navigate('WebPage', { page: 'privacy' })}
          />
          {Boolean(supportEmail) && (
            <ListRow
              icon="lifebuoy"
              title={t('profile.about.support')}
              subtitle={supportEmail}
              endIcon="open-in-new"
              onPress={() => openExternalLink(`mailto:${supportEmail}`)}
            />
          )}
        </ListCard>
        <SectionHeader title={t('profile.about.credits')} />
        <ListCard>
          <ListRow
            icon="map-marker-outline"
            title="GeoNames"
            subtitle={t('profile.about.geonames')}
            endIcon="open-in-new"
            onPress={() => openExternalLink(GEONAMES_URL)}
          />
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingVertical: spacing.xl },
});
