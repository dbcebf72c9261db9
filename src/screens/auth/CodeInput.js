import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text } from '../../components';
import { createThemedStyles, radii } from '../../theme';

export const CODE_LENGTH = 6;

/** One text input drawn as a box per digit, so that paste and SMS autofill work. */
export function CodeInput({ label, value, onChange, hasError, disabled }) {
  const styles = useStyles();
  const activeIndex = disabled ? null : Math.min(value.length, CODE_LENGTH - 1);
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.activeBox,
              hasError && styles.invalidBox,
              disabled && styles.disabledBox,
            ]}
          >
            <Text variant="title" tabular maxFontSizeMultiplier={1.2}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        // `maxLength` would cut a pasted `123 456` before its space is removed.
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        readOnly={disabled}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.error },
  disabledBox: { opacity: 0.45 },
  // iOS passes no touches, and so offers no paste, to a view with an opacity of 0.01 or less.
  input: { opacity: 0.015, color: colors.transparent },
}));
