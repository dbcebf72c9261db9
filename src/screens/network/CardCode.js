import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Stack, Text } from '../../components';
import { createLink } from '../../navigation/links';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';

const CODE_SIZE = 152;

/** The QR code of a card's link. It is dark on white in both themes, as scanners expect. */
export function CardCode({ userId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack gap="sm" align="center">
      <View accessible role="img" aria-label={t('network.card.code')} style={styles.frame}>
        <QRCode
          value={createLink('BusinessCard', { userId })}
          size={CODE_SIZE}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t('network.card.codeHint')}
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
}));
