import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE, TEXT_VARIANTS } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import AppText from '../AppText';
import Icon from '../Icon';

const MIN_LARGE_NOTE_SIZE = 180;
const SMALL_NOTE = { variant: 'keepsakeSmall', iconSize: 20, padding: 10, paddingVertical: 6 };
const LARGE_NOTE = { variant: 'keepsake', iconSize: 32, padding: 24, paddingVertical: 30 };

/** As many whole lines of a note as fit in a square tile of `size`. */
const NotePreview = ({ text, size, isQuoteMarkHidden }) => {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const { variant, iconSize, ...spacing } = size < MIN_LARGE_NOTE_SIZE ? SMALL_NOTE : LARGE_NOTE;
  const lineHeight = TEXT_VARIANTS[variant].lineHeight * Math.min(fontScale, COMPACT_FONT_SCALE);
  const lineCount = Math.floor((size - iconSize - 2 * spacing.paddingVertical) / lineHeight);

  return (
    <View style={[styles.note, spacing]}>
      <Icon
        name="format-quote-open"
        size={iconSize}
        color="note"
        style={[styles.quoteMark, isQuoteMarkHidden && styles.hidden]}
      />
      <AppText
        variant={variant}
        numberOfLines={Math.max(lineCount, 1)}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    note: { flex: 1, justifyContent: 'center', backgroundColor: colors.noteContainer },
    quoteMark: { marginLeft: -3 },
    hidden: { opacity: 0 },
  });

export default NotePreview;
