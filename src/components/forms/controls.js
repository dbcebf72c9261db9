import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createThemedStyles, radii, sizes, spacing, typography, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { MAX_FONT_SCALE, Text } from '../Text';
import { Touchable } from '../Touchable';

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/**
 * A bordered text input that belongs to no form. Return moves to the next input.
 *
 * @param {object} props Also takes the props of TextInput; `style` applies to the box.
 * @param {string} props.label The accessible name.
 * @param {boolean} [props.hasError]
 * @param {string} [props.suffix] A unit or currency at the end.
 */
export function Input({ label, hasError, suffix, style, onFocus, onBlur, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline } = inputProps;
  return (
    <View style={[styles.box, hasError ? styles.invalid : isFocused && styles.focused, style]}>
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, multiline && styles.multiline]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...(!multiline && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
      {Boolean(suffix) && <Text color="textMuted">{suffix}</Text>}
    </View>
  );
}

/**
 * A button that looks like an Input and opens a picker.
 *
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.label The accessible name, with `text`.
 * @param {string} [props.text] The chosen value.
 * @param {string} [props.placeholder]
 * @param {import('react').ReactNode} [props.leading]
 * @param {string} [props.icon]
 * @param {boolean} [props.hasError]
 */
export function PickerButton({
  label,
  text,
  placeholder,
  leading,
  icon = 'chevron-down',
  hasError,
  onPress,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={text ? `${label}: ${text}` : label}
      onPress={() => {
        KeyboardController.dismiss();
        onPress();
      }}
      style={[styles.box, styles.picker, hasError && styles.invalid, style]}
      {...pressableProps}
    >
      {leading}
      <Text
        color={text ? 'text' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        style={styles.pickerText}
      >
        {text || (placeholder ?? t('common.choose'))}
      </Text>
      <Icon name={icon} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error },
  input: { ...typography.input, flex: 1, alignSelf: 'stretch', color: colors.text },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  picker: { paddingRight: spacing.xs },
  pickerText: { flexGrow: 1, flexShrink: 1 },
}));
