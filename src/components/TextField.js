import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONTS, MAX_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { SheetContext } from '../context/SheetContext';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import RoundIconButton from './RoundIconButton';

/**
 * A labelled text input with its error or hint. Other props go to the `TextInput`.
 * `hideLabel` keeps the label for screen readers, and `secureTextEntry` adds a reveal button.
 */
const TextField = ({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  suffix,
  pill = false,
  multiline = false,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const { colors, dark } = useTheme();
  const styles = useThemedStyles(createStyles);
  // A sheet needs to know which of its inputs has the focus.
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxRadius = multiline ? RADIUS.card : RADIUS.control;

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      radius={pill ? RADIUS.round : boxRadius}
      style={style}
    >
      {icon && <Icon name={icon} size={22} color="textSecondary" style={styles.icon} />}
      <Input
        aria-label={label}
        placeholder={hideLabel ? label : undefined}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        multiline={multiline}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, icon && styles.afterIcon, multiline && styles.multiline, inputStyle]}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <AppText variant="bodyMedium" color="textSecondary" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
      {secureTextEntry && (
        <RoundIconButton
          variant="plain"
          color="textSecondary"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      )}
    </FieldFrame>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    icon: { marginLeft: SPACING.lg },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      fontFamily: FONTS.regular,
      fontSize: 16,
      color: colors.text,
      // FieldFrame draws the focus indicator.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    afterIcon: { paddingLeft: SPACING.sm },
    multiline: { minHeight: 120, lineHeight: 22, textAlignVertical: 'top' },
    suffix: { marginRight: SPACING.lg },
    revealButton: { marginRight: SPACING.xs },
  });

export default TextField;
