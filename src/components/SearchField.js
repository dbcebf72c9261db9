import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, typography, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 120;

/**
 * A search input with a clear button.
 *
 * @param {object} props Also takes the props of TextInput.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} props.placeholder Also the accessible name.
 * @param {boolean} [props.grow] Takes the free width of its row.
 */
export function SearchField({ value, onChangeText, placeholder, grow = false, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.field, grow && styles.grow]}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          variant="plain"
          size="small"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

/** A button that looks like a SearchField, to open a search screen. */
export function SearchButton({ placeholder, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={placeholder} onPress={onPress} style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <Text color="textMuted" numberOfLines={1} style={styles.grow}>
        {placeholder}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  grow: { flex: 1 },
  input: { ...typography.input, flex: 1, alignSelf: 'stretch', color: colors.text },
}));
