import { StyleSheet } from 'react-native';

import { Logo, Screen } from '../components';

/** Continues the native launch screen until the session is known. */
export function LaunchView() {
  return (
    <Screen background="surface" style={styles.centred} testID="launch-view">
      <Logo size="large" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
