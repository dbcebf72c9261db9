import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components';
import { DarkThemeScope } from '../../theme';

/** A dark screen for media, inside the safe area. Unlike a ViewerModal, it can open other screens. */
export function ViewerScreen({ children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <DarkThemeScope setsStatusBar={isFocused}>
      <Screen background="black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        {children}
      </Screen>
    </DarkThemeScope>
  );
}
