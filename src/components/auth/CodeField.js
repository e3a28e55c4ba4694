import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { CODE_LENGTH } from '../../schemas/accountSchemas';
import AppText from '../AppText';
import FieldFrame from '../FieldFrame';

const LABEL = `${CODE_LENGTH}-digit code`;

/** The form's `code` field. It takes a typed, pasted or autofilled code, then calls `onComplete`. */
const CodeField = ({ control, onComplete }) => {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value: code, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });

  const handleChangeText = (text) => {
    // Text that is added to a complete code, such as a second autofill, replaces that code.
    const isAppended = code.length === CODE_LENGTH && text.startsWith(code);
    const newText = isAppended ? text.slice(CODE_LENGTH) : text;
    const digits = newText.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== code) {
      onComplete();
    }
  };

  return (
    <FieldFrame label={LABEL} error={error?.message} isFocused={isFocused}>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={styles.cell}>
            <AppText variant="titleLarge" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {code[index] ?? ' '}
            </AppText>
            <View style={[styles.underline, isFocused && index === code.length && styles.next]} />
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={LABEL}
        value={code}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </FieldFrame>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cells: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
    cell: { flex: 1, gap: 2 },
    underline: { height: 3, borderRadius: RADIUS.round, backgroundColor: colors.outline },
    next: { backgroundColor: colors.primary },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: colors.surface },
  });

export default CodeField;
