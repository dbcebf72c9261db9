import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** The play symbol at the centre of a video that is not playing. */
export function PlayMark() {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View style={styles.mark}>
        <Icon name="play" size="huge" color="white" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  mark: { padding: spacing.md, borderRadius: radii.round, backgroundColor: colors.scrim },
}));
