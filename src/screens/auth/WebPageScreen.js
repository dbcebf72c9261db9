import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetAboutQuery } from '../../api/auth';
import { createNetworkError } from '../../api/errors';
import { ErrorState, QueryView, Screen, ScreenHeader } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';

function WebPage({ url }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { WebView } = usePlatform().components;
  const [status, setStatus] = useState('loading');

  if (status === 'failed') {
    const error = createNetworkError(`Cannot load ${url}`);
    return <ErrorState error={error} onRetry={() => setStatus('loading')} />;
  }
  return (
    <View style={[styles.fill, { marginBottom: insets.bottom }]}>
      <WebView
        uri={url}
        style={styles.fill}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Shows the operator's page `route.params.page`: `terms` or `privacy`. */
export function WebPageScreen({ route }) {
  const { t } = useTranslation();
  const { page } = route.params;
  const query = useGetAboutQuery();
  return (
    <Screen background="surface">
      <ScreenHeader title={t(`auth.pages.${page}`)} />
      <QueryView query={query}>{about => <WebPage url={about[`${page}Url`]} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
