import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionBar,
  Button,
  CameraErrorState,
  Notice,
  Screen,
  ScreenHeader,
  useCameraAccess,
} from '../../components';
import { useAccount } from '../../hooks';
import { parseLink } from '../../navigation/links';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, radii } from '../../theme';

function ScanNotice({ hasForeignCode }) {
  const { t } = useTranslation();
  return hasForeignCode ? (
    <Notice tone="error" message={t('network.scan.foreignCode')} />
  ) : (
    <Notice tone="neutral" icon="qrcode-scan" message={t('network.scan.hint')} />
  );
}

export function ScanCardScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useAccount();
  const isFocused = useIsFocused();
  const { QrScanner } = usePlatform().components;
  const { isGranted, error, reportError } = useCameraAccess();
  const [hasForeignCode, setHasForeignCode] = useState(false);
  // The scanner reports a code on every frame, also while this screen is being replaced.
  const hasOpenedLinkRef = useRef(false);

  function handleScan(text) {
    const route = parseLink(text.trim());
    setHasForeignCode(route === null);
    if (route && !hasOpenedLinkRef.current) {
      hasOpenedLinkRef.current = true;
      navigation.replace(route.name, route.params);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('network.scan.title')} />
      {error ? (
        <CameraErrorState title={t('network.scan.noCamera')} error={error} />
      ) : (
        <View style={styles.viewfinder}>
          {isGranted && (
            <QrScanner
              testID="card-scanner"
              isActive={isFocused}
              onScan={handleScan}
              onError={reportError}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.frame} />
        </View>
      )}
      <ActionBar summary={!error && <ScanNotice hasForeignCode={hasForeignCode} />}>
        <Button
          grow
          variant="outline"
          icon="qrcode"
          label={t('network.scan.showOwnCode')}
          onPress={() => navigation.replace('BusinessCard', { userId: account.id })}
        />
      </ActionBar>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  frame: {
    width: 240,
    height: 240,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.white,
    pointerEvents: 'none',
  },
}));
